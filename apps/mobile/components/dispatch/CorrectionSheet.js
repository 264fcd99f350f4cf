import { correctionFormSchema, READING_FIELDS } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useEffect } from 'react';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useReadingsForm } from '../../hooks/useReadingsForm';
import { useStableValue } from '../../hooks/useStableValue';
import { useSubmit } from '../../hooks/useSubmit';
import { getBookingReference } from '../../lib/api/bookings';
import { correctReadings } from '../../lib/api/dispatch';
import { FormSheet, NumberField } from '../form';
import { Hint, Row } from '../ui';
import { ReadingsFields } from './ReadingsFields';

export function CorrectionSheet({ booking, change, onClose }) {
  const navigation = useNavigation();
  const summary = useBookingSummary(booking);
  const storedReadings = useStableValue(pick(booking, READING_FIELDS));
  const { form, flight, disabledReason } = useReadingsForm(correctionFormSchema, booking, storedReadings);
  // After someone else's correction is loaded, the fields that this user has not edited follow it.
  useEffect(
    () => form.reset({ ...form.formState.defaultValues, ...storedReadings }, { keepDirtyValues: true }),
    [form, storedReadings],
  );
  const submission = useSubmit(correctReadings, {
    successMessage: 'Readings corrected',
    onSuccess() {
      onClose();
      navigation.navigate('BookingDetail', { bookingId: booking.id });
    },
  });

  return (
    <FormSheet
      title="Correct readings"
      subtitle={summary}
      form={form}
      submission={submission}
      submitLabel="Save correction"
      disabledReason={disabledReason}
      onSubmit={(values) => submission.submit({ ...getBookingReference(booking), ...values })}
      change={change}
      onClose={onClose}
    >
      {booking.aircraftId && (
        <Row isEven gap={12}>
          <NumberField form={form} name="hobbsOut" label="Hobbs out" nextName="tachOut" />
          <NumberField form={form} name="tachOut" label="Tach out" nextName="hobbsIn" />
        </Row>
      )}
      <ReadingsFields form={form} flight={flight} />
      {booking.billingSyncState !== 'none' && (
        <Hint>A correction isn't sent to billing. The booking will show the difference to adjust there.</Hint>
      )}
    </FormSheet>
  );
}
