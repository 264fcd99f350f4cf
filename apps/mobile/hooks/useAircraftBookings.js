import { isStaff, listDates, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { sortBy } from 'es-toolkit';
import { getFreeBusyRangeQuery } from '../lib/api/availability';
import { getAircraftBookingsQuery } from '../lib/api/bookings';
import { groupUpcomingByAircraft } from '../lib/attentionItems';
import { useNow, useSession, useSessionStart, useToday } from './useSession';
import { useSubscription } from './useSubscription';

/** Subscribes to an aircraft's bookings that have not ended, as `data`. A mechanic gets only their times, for two weeks. */
export function useAircraftBookings(aircraftId) {
  const canReadBookings = isStaff(useSession().member);
  const now = useNow();
  const today = useToday();
  const sessionStart = useSessionStart();
  const subscription = useSubscription(
    canReadBookings
      ? { bookings: getAircraftBookingsQuery(aircraftId, sessionStart) }
      : { days: getFreeBusyRangeQuery(listDates(today, SUGGESTION_DAY_COUNT)) },
  );

  if (!subscription.data) {
    return subscription;
  }

  const bookings = canReadBookings
    ? subscription.data.bookings.filter(({ endAt }) => endAt > now)
    : sortBy(groupUpcomingByAircraft(subscription.data.days, now)[aircraftId] ?? [], ['startAt']);
  return { ...subscription, data: bookings };
}
