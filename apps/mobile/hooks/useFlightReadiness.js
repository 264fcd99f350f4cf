import { checkDeparture, isStaff } from '@ramplight/domain';
import { useMemo } from 'react';
import { getMemberQuery, getProfileQuery } from '../lib/api/members';
import { useRecordLookup } from './useRecordLookup';
import { useRuleContext, useSession } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Subscribes to what is needed to dispatch a flight: `eligibility`, the `pilot`'s profile, and for staff `pilotMember`
 * with the account number and phone. All are undefined while loading.
 */
export function useFlightReadiness(booking) {
  const { member } = useSession();
  const ruleContext = useRuleContext();
  const { data } = useSubscription({
    pilot: getProfileQuery(booking.memberId),
    instructor: booking.instructorId && getProfileQuery(booking.instructorId),
    pilotMember: isStaff(member) ? getMemberQuery(booking.memberId) : null,
  });
  const recordLookup = useRecordLookup(useMemo(() => data && [data.pilot, data.instructor].filter(Boolean), [data]));
  return {
    eligibility: data && checkDeparture(booking, recordLookup, ruleContext),
    pilot: data?.pilot,
    pilotMember: data?.pilotMember,
  };
}
