import { useIsOffline } from '../../hooks/useServices';
import { OFFLINE_MESSAGE } from '../../lib/text/commonText';
import { describeError } from '../../lib/text/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The offline, error or loading state of a subscription or request that has no data yet. */
export function PendingContent({ source, shape, isCompact }) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={OFFLINE_MESSAGE}
        detail="This loads when you reconnect."
        isCompact={isCompact}
      />
    );
  }
  if (source.error) {
    return (
      <EmptyState icon="alert-circle-outline" tone="error" isCompact={isCompact} {...describeError(source.error)}>
        <Button variant="outlined" label="Retry" onPress={source.retry} />
      </EmptyState>
    );
  }
  return <Skeleton shape={shape} />;
}
