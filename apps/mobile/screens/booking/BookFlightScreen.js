import { FlightSearch } from '../../components/booking/FlightSearch';
import { useSession } from '../../hooks/useSession';
import { buildSearchFromBooking } from '../../lib/bookingDrafts';

/** The Book tab, and the same grid as a pushed screen. `params.booking` is a booking to reschedule. */
export function BookFlightScreen({ route }) {
  const { timeZone } = useSession();
  const { booking, search } = route.params ?? {};
  return (
    <FlightSearch
      title={booking ? 'Reschedule' : 'Book a flight'}
      movedBooking={booking}
      initialSearch={booking ? buildSearchFromBooking(booking, timeZone) : search}
    />
  );
}
