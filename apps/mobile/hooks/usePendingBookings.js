import { addDaysToDate, getDateRangeInterval } from '@ramplight/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { getPendingBookingsQuery } from '../lib/api/bookings';
import { LEFT_OPEN_DAY_COUNT } from '../lib/pastFlights';
import { useLastDefined } from './useLastDefined';
import { useSession, useToday } from './useSession';
import { useSubscription } from './useSubscription';

/** Subscribes to what waits for the desk: `data` is { checkedOut, requested, leftOpen }, each earliest first. */
export function usePendingBookings() {
  const { timeZone } = useSession();
  const today = useToday();
  const pastDays = getDateRangeInterval(addDaysToDate(today, -LEFT_OPEN_DAY_COUNT), addDaysToDate(today, -1), timeZone);
  const subscription = useSubscription({ bookings: getPendingBookingsQuery(pastDays) });
  // The query changes at midnight.
  const bookings = useLastDefined(subscription.data?.bookings);

  const data = useMemo(() => {
    if (!bookings) {
      return undefined;
    }
    const groups = groupBy(sortBy(bookings, ['startAt']), ({ status }) => status);
    return {
      checkedOut: groups.checked_out ?? [],
      requested: groups.requested ?? [],
      leftOpen: groups.confirmed ?? [],
    };
  }, [bookings]);
  return { ...subscription, data };
}
