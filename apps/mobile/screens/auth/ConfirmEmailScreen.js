import { useState } from 'react';
import { Button, EmptyState, Screen, SubmitControls } from '../../components/ui';
import { useSubmit } from '../../hooks/useSubmit';
import { confirmEmailChange } from '../../lib/api/auth';

const TITLE = 'Change e-mail';

export function ConfirmEmailScreen({ link, onComplete, onClose }) {
  const [result, setResult] = useState(null);
  const submission = useSubmit(confirmEmailChange, { onSuccess: setResult });

  if (result) {
    return (
      <Screen title={TITLE} onBack={onComplete}>
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title="Your address is changed"
          detail={`Sign in with ${result.email} and your usual password.`}
        >
          <Button label="Continue" onPress={onComplete} />
        </EmptyState>
      </Screen>
    );
  }
  if (['link_expired', 'invalid_input'].includes(submission.error?.code)) {
    return (
      <Screen title={TITLE} onBack={onComplete}>
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title="This link no longer works"
          detail="It is valid for an hour. Ask for a new one under Settings, Change e-mail."
        >
          <Button label="Back to the app" onPress={onComplete} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      onBack={onClose}
      footer={
        <SubmitControls
          submission={submission}
          label="Use this address"
          onPress={() => submission.submit({ token: link.parameters.token })}
        />
      }
    >
      <EmptyState
        icon="email-sync-outline"
        title="Use your new address?"
        detail="You will be signed out on every phone, and sign in with the new address."
      />
    </Screen>
  );
}
