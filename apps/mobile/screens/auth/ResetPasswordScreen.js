import { newPasswordFormSchema } from '@ramplight/domain';
import { RequestLinkForm } from '../../components/auth/RequestLinkForm';
import { PasswordField } from '../../components/form';
import { ErrorNotice, Screen, SubmitButton } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { resetPassword } from '../../lib/api/auth';

export function ResetPasswordScreen({ link, onClose }) {
  const form = useSchemaForm(newPasswordFormSchema, { password: '' });
  const submission = useSubmit(resetPassword, { successMessage: 'Password changed', onSuccess: onClose });
  const handleSubmit = form.handleSubmit(({ password }) =>
    submission.submit({ oobCode: link.parameters.oobCode, password }),
  );

  if (submission.error?.code === 'link_expired') {
    return <RequestLinkForm kind="passwordReset" notice={<ErrorNotice error={submission.error} />} onBack={onClose} />;
  }
  return (
    <Screen
      title="Choose a new password"
      onBack={onClose}
      footer={<SubmitButton submission={submission} label="Save and sign in" onPress={handleSubmit} />}
    >
      <PasswordField form={form} isNew label="New password" onSubmit={handleSubmit} />
      <ErrorNotice error={submission.error} />
    </Screen>
  );
}
