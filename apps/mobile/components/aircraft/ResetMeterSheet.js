import { listMeters } from '@ramplight/domain';
import { resetMeterSchema } from '@ramplight/domain/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { resetMeter } from '../../lib/api/aircraft';
import { METER_LABELS } from '../../lib/text/aircraftText';
import { toOptions } from '../../lib/text/commonText';
import { ChoiceField, FormSheet, NumberField } from '../form';

/** `onReset` gets the saved { meter, reading }. */
export function ResetMeterSheet({ aircraft, initialValues, onReset, onClose }) {
  const form = useSchemaForm(resetMeterSchema, {
    aircraftId: aircraft.id,
    meter: 'hobbs',
    reading: 0,
    ...initialValues,
  });
  const submission = useSubmit(resetMeter, {
    successMessage: 'Meter reset',
    onSuccess(result, input) {
      onClose();
      onReset?.(input);
    },
  });
  return (
    <FormSheet
      title="Reset a replaced meter"
      subtitle={aircraft.registration}
      form={form}
      submission={submission}
      submitLabel="Reset meter"
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="meter"
        label="Which meter was replaced?"
        options={toOptions(METER_LABELS, listMeters(aircraft))}
      />
      <NumberField
        form={form}
        name="reading"
        label="The new meter shows"
        hint="Past flights keep their readings, and inspections keep their remaining hours."
      />
    </FormSheet>
  );
}
