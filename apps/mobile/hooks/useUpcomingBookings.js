import { partition, sortBy, unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { getScheduleQueries } from '../lib/api/bookings';
import { useNow, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Subscribes to a member's bookings from today on. `data.upcoming` has those that are out or have not ended, earliest
 * first, and `data.ended` the others, latest first.
 */
export function useUpcomingBookings(memberId) {
  const now = useNow();
  const subscription = useSubscription(getScheduleQueries(memberId, useSessionStart()));

  return useMemo(() => {
    if (!subscription.data) {
      return subscription;
    }
    const bookings = sortBy(
      unionBy(subscription.data.upcoming, subscription.data.checkedOut, ({ id }) => id),
      ['startAt'],
    );
    const isUpcoming = ({ status, endAt }) => status === 'checked_out' || (status !== 'completed' && endAt > now);
    const [upcoming, ended] = partition(bookings, isUpcoming);
    return { ...subscription, data: { upcoming, ended: ended.reverse() } };
  }, [subscription, now]);
}
