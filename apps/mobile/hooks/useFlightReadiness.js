import { checkBookingEligibility, getDepartingFlight, isStaff } from '@ramplight/domain';
import { useMemo } from 'react';
import { getMemberQuery, getProfileQuery } from '../lib/api/members';
import { useRecordLookup } from './useRecordLookup';
import { useNow, useSession } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Subscribes to what an instructor or staff member needs before a flight: `eligibility`, and for staff `pilotMember`
 * with the account number and phone. Both are undefined while loading.
 */
export function useFlightReadiness(booking) {
  const { member } = useSession();
  const now = useNow();
  const { data } = useSubscription({
    pilot: getProfileQuery(booking.memberId),
    instructor: booking.instructorId && getProfileQuery(booking.instructorId),
    pilotMember: isStaff(member) ? getMemberQuery(booking.memberId) : null,
  });
  const recordLookup = useRecordLookup(useMemo(() => data && [data.pilot, data.instructor].filter(Boolean), [data]));
  return {
    eligibility: data && checkBookingEligibility(getDepartingFlight(booking, now), recordLookup),
    pilot: data?.pilot,
    pilotMember: data?.pilotMember,
  };
}
