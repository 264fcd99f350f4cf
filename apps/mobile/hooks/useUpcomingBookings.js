import { SCHEDULED_STATUSES } from '@ramplight/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { getScheduleQuery } from '../lib/api/bookings';
import { useNow, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

function getListName({ status, endAt }, now) {
  if (status === 'checked_out' || (SCHEDULED_STATUSES.includes(status) && endAt > now)) {
    return 'upcoming';
  }
  return status === 'cancelled' && endAt > now ? 'cancelled' : 'ended';
}

/**
 * Subscribes to a member's bookings from today on. `data.upcoming` has those that are out or still to be flown and
 * `data.cancelled` the cancelled ones whose time has not passed, earliest first. `data.ended` has the others, latest first.
 */
export function useUpcomingBookings(memberId) {
  const now = useNow();
  const subscription = useSubscription({ bookings: getScheduleQuery(memberId, useSessionStart()) });

  return useMemo(() => {
    if (!subscription.data) {
      return subscription;
    }
    const bookings = sortBy(subscription.data.bookings, ['startAt']);
    const { upcoming = [], cancelled = [], ended = [] } = groupBy(bookings, (booking) => getListName(booking, now));
    return { ...subscription, data: { upcoming, cancelled, ended: ended.reverse() } };
  }, [subscription, now]);
}
