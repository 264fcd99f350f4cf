import { FlightSearch } from '../../components/booking/FlightSearch';
import { useSession, useToday } from '../../hooks/useSession';
import { buildSearchFromBooking, getSameTypeFilter } from '../../lib/bookingDrafts';

/** The Book tab, and the same grid as a pushed screen. */
export function BookFlightScreen({ route }) {
  const { timeZone, fleet } = useSession();
  const today = useToday();
  const { movedBooking, search } = route.params ?? {};
  if (!movedBooking) {
    return <FlightSearch title="Book a flight" initialSearch={search} />;
  }
  const initialSearch = {
    ...(search ?? buildSearchFromBooking(movedBooking, timeZone)),
    aircraftFilter: getSameTypeFilter(movedBooking, fleet, today),
  };
  return <FlightSearch title="Reschedule" movedBooking={movedBooking} initialSearch={initialSearch} />;
}
