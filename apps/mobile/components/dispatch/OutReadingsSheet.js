import { listMeterFields } from '@ramplight/domain';
import { outReadingsFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { getBookingReference } from '../../lib/api/bookings';
import { correctOutReadings } from '../../lib/api/dispatch';
import { findMissingReadings, findUnconfirmedReason } from '../../lib/readingErrors';
import { OverdueInspectionNotice } from '../booking/OverdueInspectionNotice';
import { FormSheet } from '../form';
import { OutReadingFields } from './OutReadingFields';

/** Corrects the out readings of a flight that is out. */
export function OutReadingsSheet({ booking, change, onClose }) {
  const aircraft = useSession().aircraftById.get(booking.aircraftId);
  const form = useSchemaForm(
    outReadingsFormSchema,
    { ...pick(booking, ['hobbsOut', 'tachOut']), isLowReadingConfirmed: false },
    (values) => findMissingReadings(values, listMeterFields(aircraft, 'Out')),
  );
  const values = useWatch({ control: form.control });
  const submission = useSubmit(correctOutReadings, { successMessage: 'Readings corrected', onSuccess: onClose });

  return (
    <FormSheet
      title="Correct the out readings"
      subtitle={`What the panel of ${aircraft.registration} showed before the flight`}
      form={form}
      submission={submission}
      submitLabel="Save readings"
      disabledReason={findUnconfirmedReason(values, aircraft)}
      onSubmit={(formValues) => submission.submit({ ...getBookingReference(booking), ...formValues })}
      change={change}
      onClose={onClose}
    >
      <OutReadingFields form={form} aircraft={aircraft} />
      <OverdueInspectionNotice aircraftId={aircraft.id} tachOut={values.tachOut} />
    </FormSheet>
  );
}
