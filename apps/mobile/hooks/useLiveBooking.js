import { getBookingQuery } from '../lib/api/bookings';
import { useSubscription } from './useSubscription';

/** Subscribes to a listed booking, which can be a summary or undefined. `data` is the whole booking once that is known. */
export function useLiveBooking(booking) {
  const subscription = useSubscription({ booking: booking && getBookingQuery(booking.id) });
  return { ...subscription, data: subscription.data?.booking ?? (booking?.isSummary ? undefined : booking) };
}
