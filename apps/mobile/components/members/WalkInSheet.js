import { memberFormSchema } from '@ramplight/domain';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { createMember } from '../../lib/api/members';
import { FormSheet, TextField } from '../form';

export function WalkInSheet({ onClose }) {
  const form = useSchemaForm(memberFormSchema, { fullName: '', phone: '', role: 'pilot' });
  const submission = useSubmit(createMember, { successMessage: 'Walk-in added', onSuccess: onClose });
  return (
    <FormSheet
      title="Add a walk-in pilot"
      subtitle="An admin adds the e-mail address and account number."
      form={form}
      submission={submission}
      submitLabel="Add pilot"
      onClose={onClose}
    >
      <TextField form={form} name="fullName" label="Name" autoCapitalize="words" autoCorrect={false} nextName="phone" />
      <TextField form={form} name="phone" label="Phone (optional)" inputMode="tel" />
    </FormSheet>
  );
}
