import { useEffect } from 'react';
import { useLocalReminders } from '../hooks/useLocalReminders';
import { useOfflineCopies } from '../hooks/useOfflineCopies';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useSessionStore } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';

/** The background work of a session. It is a component so that its updates do not render the tabs. */
export function SessionEffects() {
  const pendingLink = useSessionStore((state) => state.pendingLink);
  const closeLink = useSessionStore((state) => state.closeLink);
  const { organization } = useSession();
  const openTarget = useOpenTarget();

  useOfflineCopies();
  useLocalReminders();
  useEffect(() => {
    if (pendingLink?.name !== 'notification') {
      return;
    }
    closeLink();
    if (pendingLink.parameters.orgId === organization.id) {
      openTarget(pendingLink.parameters);
    }
  }, [pendingLink, closeLink, openTarget, organization.id]);

  return null;
}
