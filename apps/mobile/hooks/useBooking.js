import { ApiError } from '../lib/api/ApiError';
import { getBookingQuery, getPastBookingsQuery, getScheduleQuery } from '../lib/api/bookings';
import { PAGE_SIZE } from './usePagedSubscription';
import { useIsOffline } from './useServices';
import { useSession, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/** Subscribes to `data.booking`. Until the server answers, and offline, it comes from the member's stored schedule. */
export function useBooking(bookingId) {
  const { member } = useSession();
  const sessionStart = useSessionStart();
  const live = useSubscription({ booking: getBookingQuery(bookingId) });
  const isDisconnected = useIsOffline() || Boolean(live.error);
  const findBooking = ({ partialData }) =>
    Object.values(partialData)
      .flat()
      .find((booking) => booking?.id === bookingId);
  const scheduledBooking = findBooking(useSubscription({ bookings: getScheduleQuery(member.id, sessionStart) }));
  const past = useSubscription({
    bookings: isDisconnected && !scheduledBooking ? getPastBookingsQuery(member.id, sessionStart, PAGE_SIZE) : null,
  });

  if (live.data?.booking === null) {
    return { ...live, data: undefined, error: new ApiError('not_found') };
  }
  if (live.error?.code === 'forbidden') {
    return live;
  }
  const storedBooking = scheduledBooking ?? findBooking(past);
  return live.data || !storedBooking ? live : { ...live, data: { booking: storedBooking } };
}
