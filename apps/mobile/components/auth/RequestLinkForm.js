import { emailFormSchema } from '@ramplight/domain/schemas';
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSessionStore } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { sendPasswordResetEmail, sendSignInLinkToEmail } from '../../lib/api/auth';
import { EmailField } from '../form';
import { Button, EmptyState, ErrorNotice, Screen, SubmitButton, Text } from '../ui';

const LINK_KINDS = {
  signIn: { title: 'Sign in with a link', request: sendSignInLinkToEmail, purpose: 'signs you in, with no password' },
  passwordReset: {
    title: 'Forgot password',
    request: sendPasswordResetEmail,
    purpose: 'lets you choose a new password',
  },
};

/** Asks for a sign-in link or a password reset link, then says to check the inbox. `notice` goes above the form. */
export function RequestLinkForm({ kind, defaultEmail, notice, onBack }) {
  const { title, request, purpose } = LINK_KINDS[kind];
  const rememberSignInLinkEmail = useSessionStore((state) => state.rememberSignInLinkEmail);
  const [sentEmail, setSentEmail] = useState(null);
  const form = useSchemaForm(emailFormSchema, { email: defaultEmail ?? '' });
  const submission = useSubmit(request, {
    onSuccess(result, { email }) {
      rememberSignInLinkEmail(email);
      setSentEmail(email);
    },
  });
  const handleSubmit = form.handleSubmit(submission.submit);

  if (sentEmail) {
    return (
      <Screen title={title} onBack={onBack}>
        <EmptyState
          icon="email-check-outline"
          title="Check your e-mail"
          detail={`If ${sentEmail} belongs to a member, a link is on its way. Open it on this phone.`}
        >
          <Button variant="outlined" label="Send another link" onPress={() => setSentEmail(null)} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={<SubmitButton submission={submission} label="Send link" onPress={handleSubmit} />}
    >
      {notice}
      <Text color="onSurfaceVariant">We'll e-mail you a link that {purpose}.</Text>
      <EmailField form={form} onSubmit={handleSubmit} />
      <ErrorNotice error={submission.error} />
    </Screen>
  );
}
