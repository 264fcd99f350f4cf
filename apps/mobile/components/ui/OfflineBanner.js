import { useIsOffline } from '../../hooks/useServices';
import { useSession, useToday } from '../../hooks/useSession';
import { useOldestUpdate } from '../../hooks/useSubscription';
import { OFFLINE_MESSAGE } from '../../lib/text/commonText';
import { formatRelativeTime } from '../../lib/text/timeText';
import { InlineActions } from './InlineActions';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

function StaleDataNotice({ isOffline, onRetry, style }) {
  const today = useToday();
  const { timeZone } = useSession();
  const updatedAt = useOldestUpdate();
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      title={isOffline ? OFFLINE_MESSAGE : "Can't update right now"}
      detail={`Last updated ${formatRelativeTime(updatedAt, today, timeZone)}`}
      style={style}
    >
      {!isOffline && (
        <InlineActions>
          <TextButton label="Retry" onPress={onRetry} />
        </InlineActions>
      )}
    </Notice>
  );
}

/** Says how old the screen's data is while the phone is offline or the listener of `subscription` has failed. */
export function OfflineBanner({ subscription, style }) {
  const isOffline = useIsOffline();
  const isStale = Boolean(subscription.data) && (isOffline || Boolean(subscription.error));
  return isStale && <StaleDataNotice isOffline={isOffline} onRetry={subscription.retry} style={style} />;
}
