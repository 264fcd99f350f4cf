import { correctionFormSchema } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useBookingSummary } from '../../hooks/useBookingSummary';
import { useReadingsForm } from '../../hooks/useReadingsForm';
import { useSubmit } from '../../hooks/useSubmit';
import { getBookingReference } from '../../lib/api/bookings';
import { correctReadings } from '../../lib/api/dispatch';
import { FormSheet, NumberField } from '../form';
import { Hint, Row } from '../ui';
import { ReadingsFields } from './ReadingsFields';

const CORRECTABLE_FIELDS = [
  'hobbsOut',
  'hobbsIn',
  'tachOut',
  'tachIn',
  'fuelGal',
  'instructorTime',
  'dayLandingCount',
  'nightLandingCount',
];

export function CorrectionSheet({ booking, onClose }) {
  const navigation = useNavigation();
  const summary = useBookingSummary(booking);
  // The form starts from this revision, so it must not overwrite a correction that someone else saves meanwhile.
  const [reference] = useState(getBookingReference(booking));
  const { form, flight, disabledReason } = useReadingsForm(
    correctionFormSchema,
    booking,
    pick(booking, CORRECTABLE_FIELDS),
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
      onSubmit={(values) => submission.submit({ ...reference, ...values })}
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
