import {
  BOOKING_DEFAULTS,
  BOOKING_DETAIL_FIELDS,
  getDefaultPurpose,
  isInstructorOrStaff,
  PURPOSE_LABELS,
} from '@ramplight/domain';
import { bookingDetailsFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { toOptions } from '../../lib/text/commonText';
import { ChoiceField, FormSheet, TextField } from '../form';

/** Edits the purpose, destination and note of a booking or a draft. `formProps` say how the result is saved. */
export function BookingDetailsSheet({ booking, ...formProps }) {
  const { member } = useSession();
  const form = useEditForm(bookingDetailsFormSchema, {
    ...pick(BOOKING_DEFAULTS, BOOKING_DETAIL_FIELDS),
    ...pick(booking, BOOKING_DETAIL_FIELDS),
  });
  const purposes = Object.keys(PURPOSE_LABELS).filter(
    (purpose) => purpose !== 'maintenance_flight' || isInstructorOrStaff(member) || purpose === booking.purpose,
  );
  // The default purpose is stored as null, so that it follows when an instructor is added or removed.
  const options = toOptions(PURPOSE_LABELS, purposes).map((option) =>
    option.value === getDefaultPurpose(booking) && option.value !== booking.purpose
      ? { ...option, value: null }
      : option,
  );
  return (
    <FormSheet
      title="Purpose and notes"
      subtitle="Only the people on this booking and the front desk see these."
      form={form}
      {...formProps}
    >
      <ChoiceField form={form} name="purpose" label="Purpose" options={options} />
      <TextField form={form} name="destination" label="Destination (optional)" autoCapitalize="words" nextName="note" />
      <TextField form={form} name="note" label="Note (optional)" multiline />
    </FormSheet>
  );
}
