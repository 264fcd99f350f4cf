import { AcceptInviteForm } from '../../components/auth/AcceptInviteForm';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { Button, EmptyState, PendingScreen, Screen } from '../../components/ui';
import { useRequest } from '../../hooks/useRequest';
import { useSessionStore } from '../../hooks/useServices';
import { getInvite } from '../../lib/api/invites';
import { describeError } from '../../lib/text/errorMessages';

const TITLE = 'Accept invite';

const ICON_BY_ERROR_CODE = {
  invite_invalid: 'link-variant-off',
  invite_expired: 'clock-alert-outline',
  invite_used: 'account-check-outline',
  invite_revoked: 'email-remove-outline',
};

export function AcceptInviteScreen({ link, onComplete, onClose }) {
  const { token } = link.parameters;
  const user = useSessionStore((state) => state.user);
  const request = useRequest(getInvite, { token });
  const invite = request.data;
  const errorIcon = ICON_BY_ERROR_CODE[request.error?.code];

  if (errorIcon) {
    return (
      <Screen title={TITLE} onBack={onComplete}>
        <EmptyState icon={errorIcon} tone="warning" {...describeError(request.error)}>
          <Button label={user ? 'Back to the app' : 'Go to sign in'} onPress={onComplete} />
        </EmptyState>
      </Screen>
    );
  }
  if (!invite) {
    return <PendingScreen title={TITLE} onBack={onClose} source={request} shape="form" />;
  }
  if (user && user.email.toLowerCase() !== invite.email) {
    return (
      <Screen title={TITLE} onBack={onClose}>
        <EmptyState
          icon="account-switch-outline"
          tone="warning"
          title={describeError({ code: 'invite_wrong_account' }).title}
          detail={`It was sent to ${invite.email}, and you are signed in as ${user.email}. Sign out to accept it.`}
        >
          <SignOutButton variant="action" />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <AcceptInviteForm
      title={TITLE}
      token={token}
      invite={invite}
      isSignedIn={Boolean(user)}
      onAccountFound={request.retry}
      onComplete={onComplete}
      onClose={onClose}
    />
  );
}
