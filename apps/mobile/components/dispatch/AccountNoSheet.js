import { setAccountNoSchema } from '@ramplight/domain/schemas';
import { useEditForm } from '../../hooks/useEditForm';
import { useSubmit } from '../../hooks/useSubmit';
import { setAccountNo } from '../../lib/api/members';
import { FormSheet, TextField } from '../form';

export function AccountNoSheet({ pilot, onClose }) {
  const form = useEditForm(setAccountNoSchema, { billingAccountNo: null }, { memberId: pilot.id });
  const submission = useSubmit(setAccountNo, { successMessage: 'Account number saved', onSuccess: onClose });
  return (
    <FormSheet
      title="Set account number"
      subtitle={pilot.fullName}
      form={form}
      submission={submission}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField form={form} name="billingAccountNo" label="Account number" autoCapitalize="none" autoCorrect={false} />
    </FormSheet>
  );
}
