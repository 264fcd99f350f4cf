import { useState } from 'react';
import { cancelBookings, getBookingReference } from '../../lib/api/bookings';
import { formatCount } from '../../lib/text/commonText';
import { BookingList } from '../booking/BookingList';
import { CancellationProgress } from '../booking/CancellationProgress';
import { Button, ConfirmSheet, Hint } from '../ui';

const TEXT_BY_FIELD = {
  aircraftId: {
    reason: 'maintenance',
    hint: 'A booking is not moved when no other aircraft of its type is free and suits the pilot.',
  },
  instructorId: { reason: 'schedule_change', hint: 'A booking is not moved when no other instructor is free.' },
};

/** Explains the bookings that have no replacement, and offers to cancel them together. */
export function UnmovedBookings({ bookings, field }) {
  // The sheet keeps the bookings with which it opened, so that it cancels only those that the user saw.
  const [reviewedBookings, setReviewedBookings] = useState(null);
  const { reason, hint } = TEXT_BY_FIELD[field];
  const confirmLabel = `Cancel ${formatCount(reviewedBookings?.length ?? 0, 'booking')}`;

  if (bookings.length === 0 && !reviewedBookings) {
    return null;
  }
  return (
    <>
      <Hint>{hint}</Hint>
      <Button
        requiresConnection
        variant="outlinedDestructive"
        label={`Cancel the ${bookings.length} not moved`}
        onPress={() => setReviewedBookings(bookings)}
      />
      {reviewedBookings && (
        <ConfirmSheet
          title={`${confirmLabel}?`}
          message="Late flags are waived, and everyone on them is told."
          confirmLabel={confirmLabel}
          isDestructive
          request={cancelBookings}
          input={{ bookings: reviewedBookings.map(getBookingReference), reason }}
          successMessage="Bookings cancelled"
          onClose={() => setReviewedBookings(null)}
        >
          <BookingList bookings={reviewedBookings} onSelect={null} />
          <CancellationProgress />
        </ConfirmSheet>
      )}
    </>
  );
}
