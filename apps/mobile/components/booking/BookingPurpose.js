import { canEditBookingDetails } from '@ramplight/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { updateBookingDetails } from '../../lib/api/bookings';
import { formatPurpose } from '../../lib/text/bookingText';
import { Text, ValueRow } from '../ui';
import { BookingDetailsSheet } from './BookingDetailsSheet';

function EditSheet({ booking, onClose }) {
  const submission = useSubmit(updateBookingDetails, { successMessage: 'Saved', onSuccess: onClose });
  return (
    <BookingDetailsSheet
      booking={booking}
      submission={submission}
      submitLabel="Save"
      onSubmit={(values) => submission.submit({ ...values, bookingId: booking.id })}
      onClose={onClose}
    />
  );
}

/** What a stored booking is for, which those who may edit it can tap. */
export function BookingPurpose({ booking }) {
  const { member } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ValueRow
        label="Purpose"
        value={formatPurpose(booking)}
        onPress={canEditBookingDetails(booking, member) ? () => setIsEditing(true) : undefined}
      />
      {booking.note && <Text style={styles.note}>“{booking.note}”</Text>}
      {isEditing && <EditSheet booking={booking} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: 12 },
});
