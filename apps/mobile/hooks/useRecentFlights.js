import { orderBy, unionBy } from 'es-toolkit';
import { getRecentFlightsQuery, getScheduleQuery, RECENT_FLIGHT_COUNT } from '../lib/api/bookings';
import { useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/** Subscribes to a member's last flights as `data`, latest first. They are read once, and the live schedule adds the newer ones. */
export function useRecentFlights(memberId) {
  const sessionStart = useSessionStart();
  const subscription = useSubscription({
    flights: memberId && getRecentFlightsQuery(memberId),
    schedule: memberId && getScheduleQuery(memberId, sessionStart),
  });
  if (!subscription.data) {
    return subscription;
  }
  const flights = unionBy(subscription.data.schedule ?? [], subscription.data.flights ?? [], ({ id }) => id).filter(
    (booking) => booking.status === 'completed' && booking.memberId === memberId,
  );
  return { ...subscription, data: orderBy(flights, ['endAt'], ['desc']).slice(0, RECENT_FLIGHT_COUNT) };
}
