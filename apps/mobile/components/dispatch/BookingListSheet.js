import { sortBy } from 'es-toolkit';
import { BookingList } from '../booking/BookingList';
import { EmptyState, Sheet } from '../ui';

export function BookingListSheet({ title, emptyTitle, bookings, onAction, onClose }) {
  function handleSelect(booking) {
    onClose();
    onAction('view', booking);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {bookings.length > 0 ? (
        <BookingList bookings={sortBy(bookings, ['startAt'])} onSelect={handleSelect} />
      ) : (
        <EmptyState isCompact icon="check" title={emptyTitle} />
      )}
    </Sheet>
  );
}
