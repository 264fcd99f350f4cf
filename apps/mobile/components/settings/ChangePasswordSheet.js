import { changePasswordFormSchema } from '@ramplight/domain/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { changePassword } from '../../lib/api/auth';
import { FormSheet, PasswordField } from '../form';

export function ChangePasswordSheet({ onClose }) {
  const form = useSchemaForm(changePasswordFormSchema, { currentPassword: '', password: '' });
  const submission = useSubmit(changePassword, { successMessage: 'Password changed', onSuccess: onClose });
  return (
    <FormSheet
      title="Change password"
      form={form}
      submission={submission}
      submitLabel="Save password"
      onClose={onClose}
    >
      <PasswordField form={form} name="currentPassword" label="Current password" nextName="password" />
      <PasswordField form={form} isNew label="New password" />
    </FormSheet>
  );
}
