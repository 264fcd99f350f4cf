import { emailFormSchema } from '@ramplight/domain/schemas';
import { useEffect, useEffectEvent } from 'react';
import { RequestLinkForm } from '../../components/auth/RequestLinkForm';
import { EmailField } from '../../components/form';
import { ErrorNotice, Screen, SubmitButton, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSessionStore } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { signInWithLink } from '../../lib/api/auth';

/** Signs in with an e-mailed link: at once on the phone that asked for it, and after asking for the address elsewhere. */
export function CompleteSignInScreen({ link, onComplete, onClose }) {
  const rememberedEmail = useSessionStore((state) => state.signInLinkEmail);
  const rememberSignInLinkEmail = useSessionStore((state) => state.rememberSignInLinkEmail);
  const form = useSchemaForm(emailFormSchema, { email: rememberedEmail ?? '' });
  const submission = useSubmit(signInWithLink, {
    onSuccess() {
      rememberSignInLinkEmail(null);
      onComplete();
    },
  });
  const handleSubmit = form.handleSubmit(({ email }) => submission.submit({ email, url: link.url }));

  const handleOpen = useEffectEvent(() => {
    if (rememberedEmail) {
      handleSubmit();
    }
  });
  useEffect(() => handleOpen(), []);

  if (submission.error?.code === 'link_expired') {
    return (
      <RequestLinkForm
        kind="signIn"
        defaultEmail={form.getValues('email')}
        notice={<ErrorNotice error={submission.error} />}
        onBack={onComplete}
      />
    );
  }
  return (
    <Screen
      title="Sign in"
      onBack={onClose}
      footer={<SubmitButton submission={submission} label="Sign in" onPress={handleSubmit} />}
    >
      <Text color="onSurfaceVariant">To keep your account safe, confirm the address that this link was sent to.</Text>
      <EmailField form={form} onSubmit={handleSubmit} />
      <ErrorNotice error={submission.error} />
    </Screen>
  );
}
