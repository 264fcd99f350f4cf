import { newPasswordFormSchema, signInFormSchema } from '@ramplight/domain/schemas';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSessionStore } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { acceptInvite } from '../../lib/api/invites';
import { ROLE_LABELS } from '../../lib/text/commonText';
import { PasswordField } from '../form';
import { Card, EmptyState, ErrorNotice, Hint, Screen, SubmitButton, ValueRow } from '../ui';

/**
 * A new user chooses a password, a signed-out member enters theirs, and a signed-in member only confirms.
 * `onAccountFound` is called when the address has got an account since `invite` was read.
 */
export function AcceptInviteForm({ title, token, invite, isSignedIn, onAccountFound, onComplete, onClose }) {
  const { organizationName, fullName, email, role, hasAccount } = invite;
  const selectOrganization = useSessionStore((state) => state.selectOrganization);
  const requiresPassword = !hasAccount || !isSignedIn;
  const form = useSchemaForm(hasAccount ? signInFormSchema : newPasswordFormSchema, { email, password: '' });
  const submission = useSubmit(acceptInvite, {
    successMessage: `Welcome to ${organizationName}`,
    onSuccess({ orgId }) {
      selectOrganization(orgId);
      onComplete();
    },
    onError: ({ code }) => code === 'invite_requires_sign_in' && onAccountFound(),
  });
  const submitPassword = ({ password }) => submission.submit({ token, email, password, hasAccount });
  const handleSubmit = requiresPassword ? form.handleSubmit(submitPassword) : () => submitPassword({ password: null });

  return (
    <Screen
      title={title}
      onBack={onClose}
      footer={<SubmitButton submission={submission} label="Accept invite" onPress={handleSubmit} />}
    >
      <EmptyState
        isCompact
        icon="airplane-takeoff"
        title={`Join ${organizationName}`}
        detail="Book flights and keep track of your currency."
      />
      <Card isList>
        <ValueRow label="Name" value={fullName} />
        <ValueRow label="E-mail" value={email} />
        <ValueRow label="Role" value={ROLE_LABELS[role]} />
      </Card>
      {requiresPassword && (
        <PasswordField
          form={form}
          isNew={!hasAccount}
          label={hasAccount ? 'Your Ramplight password' : 'Choose a password'}
          onSubmit={handleSubmit}
        />
      )}
      {requiresPassword && hasAccount && (
        <Hint>
          You already have an account. If you forgot its password, go back, sign in with a link, and open this invite
          again.
        </Hint>
      )}
      <ErrorNotice error={submission.error} />
    </Screen>
  );
}
