import { UNAVAILABILITY_DEFAULTS } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { FlightSearch } from '../../components/booking/FlightSearch';
import { Notice, PendingScreen } from '../../components/ui';
import { useBooking } from '../../hooks/useBooking';
import { useSession, useToday } from '../../hooks/useSession';
import { useStableValue } from '../../hooks/useStableValue';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingEventsQuery } from '../../lib/api/bookings';
import { buildSearchFromBooking, getSameTypeFilter } from '../../lib/bookingDrafts';
import { getClosureTitle } from '../../lib/text/bookingText';

const TITLE = 'Find a new time';

/** Opens the week view for the length, aircraft type and instructor of a booking that weather or a closure cancelled. */
export function RebookScreen({ route }) {
  const { timeZone, fleet } = useSession();
  const today = useToday();
  const subscription = useBooking(route.params.bookingId);
  const history = useSubscription({ events: getBookingEventsQuery(route.params.bookingId) });
  const booking = subscription.data?.booking;
  const event = history.data?.events.find(({ kind }) => kind === 'cancelled');
  // The search avoids this time, except with `isBlocking`: that closure is stored until it is reopened.
  const closure = useStableValue(
    booking && {
      ...UNAVAILABILITY_DEFAULTS,
      resourceId: 'all_flights',
      ...pick(booking, ['startAt', 'endAt']),
      ...event?.details.closure,
    },
  );
  if (!booking || !history.data) {
    return <PendingScreen title={TITLE} source={booking ? history : subscription} shape="timeline" />;
  }
  return (
    <FlightSearch
      title={TITLE}
      initialSearch={{
        ...buildSearchFromBooking(booking, timeZone),
        period: 'week',
        aircraftFilter: getSameTypeFilter(booking, fleet, today),
      }}
      closure={closure.isBlocking ? undefined : closure}
      notice={
        event?.note && (
          <Notice tone="primary" icon="weather-pouring" title={getClosureTitle(closure)} detail={`“${event.note}”`} />
        )
      }
    />
  );
}
