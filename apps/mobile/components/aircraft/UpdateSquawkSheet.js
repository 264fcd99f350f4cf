import { updateSquawkSchema } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { useEditForm } from '../../hooks/useEditForm';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { updateSquawk } from '../../lib/api/aircraft';
import { toOptions } from '../../lib/text/commonText';
import { ChoiceField, FormSheet, SwitchField, TextField } from '../form';
import { Card } from '../ui';

const STATE_OPTIONS = toOptions({ resolved: 'Resolved', deferred: 'Deferred' });

export function UpdateSquawkSheet({ squawk, onClose }) {
  const aircraft = useSession().aircraftById.get(squawk.aircraftId);
  const isInMaintenance = aircraft.status === 'maintenance';
  const form = useEditForm(updateSquawkSchema, pick(squawk, ['state', 'note']), {
    squawkId: squawk.id,
    state: 'resolved',
    shouldReturnToService: isInMaintenance && squawk.isGrounding,
  });
  const submission = useSubmit(updateSquawk, { successMessage: 'Squawk updated', onSuccess: onClose });

  return (
    <FormSheet
      title={`Squawk on ${aircraft.registration}`}
      subtitle={squawk.description}
      form={form}
      submission={submission}
      submitLabel="Save"
      onClose={onClose}
    >
      <ChoiceField form={form} name="state" label="Mark as" options={STATE_OPTIONS} />
      <TextField form={form} name="note" label="Note (optional)" multiline />
      {isInMaintenance && (
        <Card isList>
          <SwitchField form={form} name="shouldReturnToService" label="Return the aircraft to service" />
        </Card>
      )}
    </FormSheet>
  );
}
