import { useIsFocused } from '@react-navigation/native';
import { useIsOffline } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getLastFlightQuery } from '../../lib/api/bookings';
import { BookAgainOffer } from './BookAgainOffer';

/** Offers to repeat the member's last flight, once there is one. */
export function BookAgainSection() {
  const { member } = useSession();
  const isOffline = useIsOffline();
  // The offer listens to 14 days of free/busy data, which is wasted while Home is out of view.
  const isFocused = useIsFocused();
  const lastFlight = useSubscription({ flights: isFocused ? getLastFlightQuery(member.id) : null }).data?.flights?.[0];
  return lastFlight?.aircraftId && !isOffline ? <BookAgainOffer lastFlight={lastFlight} /> : null;
}
