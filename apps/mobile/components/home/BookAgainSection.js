import { useIsOffline } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getLastFlightQuery } from '../../lib/api/bookings';
import { BookAgainOffer } from './BookAgainOffer';

/** Offers to repeat the member's last flight, once there is one. */
export function BookAgainSection() {
  const { member } = useSession();
  const isOffline = useIsOffline();
  const lastFlight = useSubscription({ flights: getLastFlightQuery(member.id) }).data?.flights[0];
  return lastFlight?.aircraftId && !isOffline ? <BookAgainOffer lastFlight={lastFlight} /> : null;
}
