import { resetMeterSchema } from '@ramplight/domain';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { resetMeter } from '../../lib/api/aircraft';
import { toOptions } from '../../lib/text/commonText';
import { ChoiceField, FormSheet, NumberField } from '../form';

const METER_OPTIONS = toOptions({ hobbs: 'Hobbs', tach: 'Tach' });

export function ResetMeterSheet({ aircraft, onClose }) {
  const form = useSchemaForm(resetMeterSchema, { aircraftId: aircraft.id, meter: 'hobbs', reading: 0 });
  const submission = useSubmit(resetMeter, { successMessage: 'Meter reset', onSuccess: onClose });
  return (
    <FormSheet
      title="Reset a replaced meter"
      subtitle={aircraft.registration}
      form={form}
      submission={submission}
      submitLabel="Reset meter"
      onClose={onClose}
    >
      <ChoiceField form={form} name="meter" label="Which meter was replaced?" options={METER_OPTIONS} />
      <NumberField
        form={form}
        name="reading"
        label="The new meter shows"
        hint="Past flights keep their readings, and inspections keep their remaining hours."
      />
    </FormSheet>
  );
}
