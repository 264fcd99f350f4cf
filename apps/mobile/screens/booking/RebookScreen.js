import { FlightSearch } from '../../components/booking/FlightSearch';
import { Notice, PendingScreen } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingEventsQuery } from '../../lib/api/bookings';
import { buildSearchFromBooking, getSameTypeFilter } from '../../lib/bookingDrafts';

const TITLE = 'Find a new time';

/** Opens the next free times for the aircraft type and instructor of a cancelled booking. */
export function RebookScreen({ route }) {
  const { timeZone, fleet } = useSession();
  const today = useToday();
  const events = useSubscription({ events: getBookingEventsQuery(route.params.bookingId) }).data?.events;
  const subscription = useBooking(route.params.bookingId);

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} shape="timeline" />;
  }
  const { booking } = subscription.data;
  const aircraftFilter = getSameTypeFilter(booking, fleet, today);
  const note = events?.find(({ kind }) => kind === 'cancelled')?.note;
  return (
    <FlightSearch
      title={TITLE}
      initialSearch={{ ...buildSearchFromBooking(booking, timeZone), aircraftFilter }}
      notice={
        note && <Notice tone="primary" icon="weather-pouring" title="Cancelled for weather" detail={`“${note}”`} />
      }
    />
  );
}
