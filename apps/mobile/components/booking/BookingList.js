import { Card, ExpandableList } from '../ui';
import { BookingRow } from './BookingRow';

/** Bookings in one card. Other props go to each BookingRow. */
export function BookingList({ bookings, ...rowProps }) {
  return (
    <ExpandableList items={bookings}>
      {(visibleBookings) => (
        <Card isList>
          {visibleBookings.map((booking) => (
            <BookingRow key={booking.id} booking={booking} {...rowProps} />
          ))}
        </Card>
      )}
    </ExpandableList>
  );
}
