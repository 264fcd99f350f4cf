import { saveCurrencyDefinitionSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { useEditForm } from '../../hooks/useEditForm';
import { useSubmit } from '../../hooks/useSubmit';
import { saveCurrencyDefinition } from '../../lib/api/currency';
import { toOptions } from '../../lib/text/commonText';
import { ChoiceField, FormSheet, NumberField, SwitchField, TextField } from '../form';
import { Button, Card } from '../ui';

const VALIDITY_OPTIONS = toOptions({ date: 'On a date', days: 'After days', months: 'After months', none: 'Never' });
const ENTRY_ROLE_OPTIONS = toOptions({ member: 'The pilot', instructor: 'Instructors', staff: 'Staff only' });
const NEW_DEFINITION = { label: '', validity: 'date', validityLength: null, entryRole: 'member', blocksSolo: false };

export function DefinitionSheet({ definition, onDelete, onClose }) {
  const form = useEditForm(saveCurrencyDefinitionSchema, definition && pick(definition, Object.keys(NEW_DEFINITION)), {
    ...(!definition && NEW_DEFINITION),
    definitionId: definition?.id ?? null,
  });
  const validity = useWatch({ control: form.control, name: 'validity' });
  const submission = useSubmit(saveCurrencyDefinition, { successMessage: 'Item saved', onSuccess: onClose });

  return (
    <FormSheet
      title={definition ? 'Edit item' : 'Add an item'}
      subtitle={definition && 'Existing entries keep their expiry dates.'}
      form={form}
      submission={submission}
      submitLabel="Save"
      footer={
        definition && (
          <Button requiresConnection variant="outlinedDestructive" label="Stop tracking" onPress={onDelete} />
        )
      }
      onClose={onClose}
    >
      <TextField form={form} name="label" label="Name" />
      <ChoiceField
        form={form}
        name="validity"
        label="Expires"
        options={VALIDITY_OPTIONS}
        onValueChange={() => form.setValue('validityLength', null)}
      />
      {['days', 'months'].includes(validity) && (
        <NumberField
          form={form}
          name="validityLength"
          label={validity === 'days' ? 'Days' : 'Calendar months'}
          isInteger
        />
      )}
      <ChoiceField form={form} name="entryRole" label="Entered by" options={ENTRY_ROLE_OPTIONS} />
      <Card isList>
        <SwitchField
          form={form}
          name="blocksSolo"
          label="Needed for solo"
          detail="Blocks solo bookings while it is missing or expired."
        />
      </Card>
    </FormSheet>
  );
}
