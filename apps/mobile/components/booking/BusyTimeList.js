import { formatTimeRange, getLocalDate } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { formatLength } from '../../lib/text/timeText';
import { Card, DateTile, ExpandableList, ListRow } from '../ui';

/** The times of an aircraft's bookings, for a member who may not see whose they are. */
export function BusyTimeList({ bookings }) {
  const { timeZone } = useSession();

  const renderBooking = (booking) => (
    <ListRow
      key={booking.startAt}
      leading={<DateTile date={getLocalDate(booking.startAt, timeZone)} tone="primary" />}
      title={formatTimeRange(booking, timeZone)}
      detail={`Booked for ${formatLength(booking.endAt - booking.startAt)}`}
    />
  );

  return (
    <ExpandableList items={bookings}>
      {(visibleBookings) => <Card isList>{visibleBookings.map(renderBooking)}</Card>}
    </ExpandableList>
  );
}
