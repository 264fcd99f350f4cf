import { saveKeyInstructionsSchema } from '@ramplight/domain/schemas';
import { useState } from 'react';
import { useEditForm } from '../../hooks/useEditForm';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getKeyInstructionsQuery, saveKeyInstructions } from '../../lib/api/aircraft';
import { FormSheet, TextField } from '../form';
import { Hint, Section } from '../ui';
import { KeyCard } from './KeyCard';

function KeySheet({ aircraft, text, onClose }) {
  const form = useEditForm(saveKeyInstructionsSchema, { text }, { aircraftId: aircraft.id });
  const submission = useSubmit(saveKeyInstructions, { successMessage: 'Key instructions saved', onSuccess: onClose });

  return (
    <FormSheet
      title="Key instructions"
      subtitle={aircraft.registration}
      form={form}
      submission={submission}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="text"
        label="Where is the key?"
        hint="A pilot sees this only while they have the aircraft checked out. Leave it empty to remove it."
        multiline
      />
    </FormSheet>
  );
}

/** An aircraft's key instructions, to read and edit. Staff only. */
export function KeySection({ aircraft }) {
  const [isEditing, setIsEditing] = useState(false);
  const { data } = useSubscription({ instructions: getKeyInstructionsQuery(aircraft.id) });

  if (!data) {
    return null;
  }

  const text = data.instructions?.text ?? null;
  const label = text ? 'Edit' : 'Add';

  return (
    <Section
      title="Key"
      action={{
        label,
        accessibilityLabel: `${label} key instructions`,
        requiresConnection: true,
        onPress: () => setIsEditing(true),
      }}
    >
      {text ? <KeyCard text={text} /> : <Hint>Say where the key is, for pilots who check themselves out.</Hint>}
      {isEditing && <KeySheet aircraft={aircraft} text={text} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
