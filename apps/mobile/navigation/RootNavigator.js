import { useBackPress } from '../hooks/useBackPress';
import { useSessionStore } from '../hooks/useServices';
import { AcceptInviteScreen } from '../screens/auth/AcceptInviteScreen';
import { CompleteSignInScreen } from '../screens/auth/CompleteSignInScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { AuthNavigator } from './AuthNavigator';
import { MembershipGate } from './MembershipGate';

const SCREEN_BY_LINK_NAME = {
  invite: AcceptInviteScreen,
  'sign-in': CompleteSignInScreen,
  'reset-password': ResetPasswordScreen,
};

/** An account link takes over the app, signed in or not, until it is closed. */
export function RootNavigator() {
  const isRestored = useSessionStore((state) => state.isRestored);
  const userId = useSessionStore((state) => state.user?.id);
  const pendingLink = useSessionStore((state) => state.pendingLink);
  const closeLink = useSessionStore((state) => state.closeLink);
  const LinkScreen = SCREEN_BY_LINK_NAME[pendingLink?.name];
  useBackPress(closeLink, Boolean(LinkScreen));

  if (!isRestored) {
    return null;
  }
  if (LinkScreen) {
    return <LinkScreen key={pendingLink.url} link={pendingLink} onClose={closeLink} />;
  }
  return userId ? <MembershipGate key={userId} userId={userId} /> : <AuthNavigator />;
}
