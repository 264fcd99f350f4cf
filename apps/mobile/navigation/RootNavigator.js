import { createElement } from 'react';
import { useBackPress } from '../hooks/useBackPress';
import { useConsumeLink } from '../hooks/useConsumeLink';
import { useSessionStore } from '../hooks/useServices';
import { AuthNavigator } from './AuthNavigator';
import { MembershipGate } from './MembershipGate';
import { LINK_ROUTES } from './routes';

/** An account link replaces every screen, signed in or not, until it is closed. */
export function RootNavigator() {
  const isRestored = useSessionStore((state) => state.isRestored);
  const userId = useSessionStore((state) => state.user?.id);
  const pendingLink = useSessionStore((state) => state.pendingLink);
  const closeLink = useSessionStore((state) => state.closeLink);
  const consumeLink = useConsumeLink();
  const linkRoute = LINK_ROUTES[pendingLink?.name];
  useBackPress(closeLink, Boolean(linkRoute));

  if (!isRestored) {
    return null;
  }
  if (linkRoute) {
    const screenProps = { key: pendingLink.url, link: pendingLink, onComplete: consumeLink, onClose: closeLink };
    return createElement(linkRoute.getComponent(), screenProps);
  }
  return userId ? <MembershipGate key={userId} userId={userId} /> : <AuthNavigator />;
}
