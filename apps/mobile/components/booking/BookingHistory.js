import { useIsOffline } from '../../hooks/useServices';
import { useSubscription } from '../../hooks/useSubscription';
import { getBookingEventsQuery } from '../../lib/api/bookings';
import { Card, Hint, PendingContent, Section } from '../ui';
import { EventRow } from './EventRow';

export function BookingHistory({ booking }) {
  const subscription = useSubscription({ events: getBookingEventsQuery(booking.id) });
  const isOffline = useIsOffline();
  const pendingContent = isOffline ? (
    <Hint>The history loads when you're connected again.</Hint>
  ) : (
    <PendingContent source={subscription} shape="rows" isCompact />
  );

  return (
    <Section title="History">
      {subscription.data ? (
        <Card isList>
          {subscription.data.events.map((event) => (
            <EventRow key={event.id} event={event} instructorId={booking.instructorId} />
          ))}
        </Card>
      ) : (
        pendingContent
      )}
    </Section>
  );
}
