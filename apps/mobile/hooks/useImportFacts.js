import { getScheduleRange, HOLDING_STATUSES } from '@ramplight/domain';
import { useMemo } from 'react';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { getScheduledBookingsQuery } from '../lib/api/bookings';
import { getMembersQuery, getProfilesQuery } from '../lib/api/members';
import { useRuleContext, useSession, useSessionStart, useToday } from './useSession';
import { useSubscription } from './useSubscription';

const NO_SCHEDULE = { bookings: [], unavailabilities: [], profiles: [] };

/** Subscribes to what validateImportRows checks `rows` against. */
export function useImportFacts(kind, rows) {
  const { fleet, currencyDefinitions } = useSession();
  const ruleContext = useRuleContext();
  const today = useToday();
  const sessionStart = useSessionStart();
  const range = useMemo(() => (kind === 'bookings' ? getScheduleRange(rows) : null), [kind, rows]);
  const subscription = useSubscription({
    members: getMembersQuery(),
    ...(kind === 'bookings' && {
      profiles: getProfilesQuery(),
      unavailabilities: getUnavailabilitiesQuery(sessionStart),
    }),
    ...(range && { bookings: getScheduledBookingsQuery(range, HOLDING_STATUSES) }),
  });
  const records = subscription.data;
  const data = useMemo(
    () => records && { ...NO_SCHEDULE, ...records, ...ruleContext, fleet, currencyDefinitions, today },
    [records, ruleContext, fleet, currencyDefinitions, today],
  );
  return { ...subscription, data };
}
