import { Button, EmptyState, Screen } from '../components/ui';
import { useIsOffline, useSessionStore } from '../hooks/useServices';
import { clearQueryCache } from '../lib/queryCache';

export function UnexpectedErrorScreen({ resetErrorBoundary }) {
  // A query cache with an unexpected shape would fail again, so it is dropped, unless it is all there is to show.
  const isOffline = useIsOffline();
  const closeLink = useSessionStore((state) => state.closeLink);

  async function handleRestart() {
    closeLink();
    if (!isOffline) {
      await clearQueryCache();
    }
    resetErrorBoundary();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        detail="Your bookings are safe. Start again from the first screen."
      >
        <Button label="Back to start" onPress={handleRestart} />
      </EmptyState>
    </Screen>
  );
}
