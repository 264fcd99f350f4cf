import { FlightSearch } from '../../components/booking/FlightSearch';
import { PendingScreen } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useSession } from '../../hooks/useSession';
import { buildSearchFromBooking } from '../../lib/bookingDrafts';

const TITLE = 'Find a new time';

/** Opens the next free times for the aircraft type and instructor of a cancelled booking. */
export function RebookScreen({ route }) {
  const { timeZone, aircraftById } = useSession();
  const subscription = useBooking(route.params.bookingId);

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} shape="timeline" />;
  }
  const { booking } = subscription.data;
  const aircraftFilter = { type: aircraftById.get(booking.aircraftId)?.type };
  return (
    <FlightSearch title={TITLE} initialSearch={{ ...buildSearchFromBooking(booking, timeZone), aircraftFilter }} />
  );
}
