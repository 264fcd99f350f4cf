import { newPasswordFormSchema } from '@ramplight/domain/schemas';
import { RequestLinkForm } from '../../components/auth/RequestLinkForm';
import { PasswordField } from '../../components/form';
import { ErrorNotice, PendingScreen, Screen, SubmitButton, Text } from '../../components/ui';
import { useRequest } from '../../hooks/useRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSubmit } from '../../hooks/useSubmit';
import { resetPassword, verifyResetLink } from '../../lib/api/auth';

const TITLE = 'Choose a new password';

export function ResetPasswordScreen({ link, onComplete, onClose }) {
  const { oobCode } = link.parameters;
  const request = useRequest(verifyResetLink, { oobCode });
  const form = useSchemaForm(newPasswordFormSchema, { password: '' });
  const submission = useSubmit(resetPassword, { successMessage: 'Password changed', onSuccess: onComplete });
  const linkError = [request.error, submission.error].find((error) => error?.code === 'link_expired');

  if (linkError) {
    return (
      <RequestLinkForm
        kind="passwordReset"
        defaultEmail={request.data?.email}
        notice={<ErrorNotice error={linkError} />}
        onBack={onComplete}
      />
    );
  }
  if (!request.data) {
    return <PendingScreen title={TITLE} onBack={onClose} source={request} shape="form" />;
  }
  const { email } = request.data;
  const handleSubmit = form.handleSubmit(({ password }) => submission.submit({ oobCode, email, password }));
  return (
    <Screen
      title={TITLE}
      onBack={onClose}
      footer={<SubmitButton submission={submission} label="Save and sign in" onPress={handleSubmit} />}
    >
      <Text color="onSurfaceVariant">For {email}</Text>
      <PasswordField form={form} isNew label="New password" onSubmit={handleSubmit} />
      <ErrorNotice error={submission.error} />
    </Screen>
  );
}
