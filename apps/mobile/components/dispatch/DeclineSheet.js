import { noteFormSchema } from '@ramplight/domain/schemas';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { getBookingReference } from '../../lib/api/bookings';
import { declineBooking } from '../../lib/api/dispatch';
import { FormSheet, TextField } from '../form';
import { Text } from '../ui';

export function DeclineSheet({ booking, change, onClose }) {
  const summary = useBookingSummary(booking);
  const form = useSchemaForm(noteFormSchema, { note: '' });
  const submission = useSubmit(declineBooking, { successMessage: 'Request declined', onSuccess: onClose });

  return (
    <FormSheet
      title="Decline this request?"
      subtitle={summary}
      form={form}
      submission={submission}
      submitLabel="Decline request"
      submitVariant="destructive"
      onSubmit={(values) => submission.submit({ ...getBookingReference(booking), ...values })}
      change={change}
      onClose={onClose}
    >
      <Text>The time becomes free and the pilot is told.</Text>
      <TextField form={form} name="note" label="Note for the pilot (optional)" multiline />
    </FormSheet>
  );
}
