import { updateSquawkSchema } from '@ramplight/domain/schemas';
import { omit, pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useEditForm } from '../../hooks/useEditForm';
import { useOfferReplacements } from '../../hooks/useOfferReplacements';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { updateSquawk } from '../../lib/api/aircraft';
import { toOptions } from '../../lib/text/commonText';
import { ChoiceField, FormSheet, SwitchField, TextField } from '../form';
import { Card, Hint } from '../ui';

const STATE_LABELS = { resolved: 'Resolved', deferred: 'Deferred', grounding: 'Unsafe to fly' };

export function UpdateSquawkSheet({ squawk, onClose }) {
  const aircraft = useSession().aircraftById.get(squawk.aircraftId);
  const isInMaintenance = aircraft.status === 'maintenance';
  const form = useEditForm(updateSquawkSchema, pick(squawk, ['state', 'note']), {
    squawkId: squawk.id,
    state: 'resolved',
    shouldReturnToService: isInMaintenance && squawk.isGrounding,
  });
  const offerReplacements = useOfferReplacements();
  const isGrounding = useWatch({ control: form.control, name: 'state' }) === 'grounding';
  const canGround = aircraft.status !== 'retired' && !(squawk.isGrounding && squawk.state === 'open');
  const submission = useSubmit(updateSquawk, {
    successMessage: 'Squawk updated',
    onSuccess(result, { state }) {
      onClose();
      offerReplacements({ aircraftId: aircraft.id, isGrounding: state === 'grounding' });
    },
  });

  return (
    <FormSheet
      title={`Squawk on ${aircraft.registration}`}
      subtitle={squawk.description}
      form={form}
      submission={submission}
      submitLabel={isGrounding ? `Ground ${aircraft.registration}` : 'Save'}
      submitVariant={isGrounding ? 'destructive' : 'action'}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="state"
        label="Mark as"
        options={toOptions(canGround ? STATE_LABELS : omit(STATE_LABELS, ['grounding']))}
      />
      {isGrounding && (
        <Hint>
          It can't be booked or checked out until it is returned to service. Everyone who has it booked is told.
        </Hint>
      )}
      <TextField form={form} name="note" label="Note (optional)" multiline />
      {isInMaintenance && !isGrounding && (
        <Card isList>
          <SwitchField form={form} name="shouldReturnToService" label="Return the aircraft to service" />
        </Card>
      )}
    </FormSheet>
  );
}
