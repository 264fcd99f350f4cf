import { changeEmailFormSchema } from '@ramplight/domain/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { requestEmailChange } from '../../lib/api/auth';
import { EmailField, FormSheet, PasswordField } from '../form';

export function ChangeEmailSheet({ currentEmail, onClose }) {
  const form = useSchemaForm(changeEmailFormSchema, { email: '', currentPassword: '' }, ({ email }) =>
    email.trim().toLowerCase() === currentEmail ? { email: 'That is your address now.' } : {},
  );
  const submission = useSubmit(requestEmailChange, {
    successMessage: 'Open the link that we sent to your new address',
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title="Change e-mail"
      subtitle={`You sign in with ${currentEmail} until you confirm the new address.`}
      form={form}
      submission={submission}
      submitLabel="Send link"
      onClose={onClose}
    >
      <EmailField form={form} label="New e-mail" nextName="currentPassword" />
      <PasswordField form={form} name="currentPassword" label="Current password" />
    </FormSheet>
  );
}
