import { useEffect } from 'react';
import { useLocalReminders } from '../hooks/useLocalReminders';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useSessionStore } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';

/** Schedules local notifications and opens the one that was pressed. As a component, its updates do not render the tabs. */
export function NotificationEffects() {
  const pendingLink = useSessionStore((state) => state.pendingLink);
  const closeLink = useSessionStore((state) => state.closeLink);
  const { organization } = useSession();
  const openTarget = useOpenTarget();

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
