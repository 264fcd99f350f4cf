import { sortBy } from 'es-toolkit';
import { BookingList } from '../booking/BookingList';
import { EmptyState, PendingContent, Sheet } from '../ui';

/** `bookings` is null until the subscription `source` has loaded them. */
export function BookingListSheet({ title, emptyTitle, bookings, source, onAction, onClose }) {
  function handleSelect(booking) {
    onClose();
    onAction('view', booking);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {!bookings && <PendingContent source={source} shape="rows" isCompact />}
      {bookings?.length === 0 && <EmptyState isCompact icon="check" title={emptyTitle} />}
      {bookings?.length > 0 && <BookingList bookings={sortBy(bookings, ['startAt'])} onSelect={handleSelect} />}
    </Sheet>
  );
}
