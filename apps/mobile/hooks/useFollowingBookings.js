import { isFollowingBooking, isStaff } from '@ramplight/domain';
import { sortBy } from 'es-toolkit';
import { getScheduleQuery } from '../lib/api/bookings';
import { useRuleContext, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/** Returns the later bookings of the series of `booking` that the member could cancel with it, earliest first. */
export function useFollowingBookings({ seriesId, memberId, startAt }) {
  const ruleContext = useRuleContext();
  const sessionStart = useSessionStart();
  const scheduleOwnerId = isStaff(ruleContext.member) ? memberId : ruleContext.member.id;
  const { data } = useSubscription({ bookings: seriesId && getScheduleQuery(scheduleOwnerId, sessionStart) });
  const bookings = (data?.bookings ?? []).filter(
    (booking) => booking.seriesId === seriesId && isFollowingBooking(booking, { memberId, startAt }, ruleContext),
  );
  return sortBy(bookings, ['startAt']);
}
