import { FlightSearch } from '../../components/booking/FlightSearch';
import { useSession } from '../../hooks/useSession';
import { buildSearchFromBooking } from '../../lib/bookingDrafts';

/** The Book tab, and the same grid as a pushed screen. */
export function BookFlightScreen({ route }) {
  const { timeZone } = useSession();
  const { movedBooking, search } = route.params ?? {};
  return (
    <FlightSearch
      title={movedBooking ? 'Reschedule' : 'Book a flight'}
      movedBooking={movedBooking}
      initialSearch={search ?? (movedBooking && buildSearchFromBooking(movedBooking, timeZone))}
    />
  );
}
