import { useEffect } from 'react';
import { useConsumeLink } from '../hooks/useConsumeLink';
import { useLateReceipts } from '../hooks/useLateReceipts';
import { useLocalReminders } from '../hooks/useLocalReminders';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { useOpenTarget } from '../hooks/useOpenTarget';
import { useSessionStore, useStatusStore } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import { useTemporaryPrefetch } from '../hooks/useTemporaryPrefetch';

/** The background work of a session. It is a component so that its updates do not render the tabs. */
export function SessionEffects() {
  const pendingLink = useSessionStore((state) => state.pendingLink);
  const consumeLink = useConsumeLink();
  const hasOpenSheet = useStatusStore((state) => state.openSheetCount > 0);
  const { organization } = useSession();
  const openTarget = useOpenTarget();

  useOfflinePrefetch();
  useTemporaryPrefetch();
  useLocalReminders();
  useLateReceipts();
  useEffect(() => {
    // A sheet would cover the target. One with unsaved changes stays open, and the target waits for it.
    if (pendingLink?.name !== 'notification' || hasOpenSheet) {
      return;
    }
    consumeLink();
    if (pendingLink.parameters.orgId === organization.id) {
      openTarget(pendingLink.parameters);
    }
  }, [pendingLink, hasOpenSheet, consumeLink, openTarget, organization.id]);

  return null;
}
