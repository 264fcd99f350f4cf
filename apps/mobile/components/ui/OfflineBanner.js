import { useIsOffline } from '../../hooks/useServices';
import { useSession, useToday } from '../../hooks/useSession';
import { formatRelativeTime, OFFLINE_MESSAGE } from '../../lib/text/commonText';
import { InlineActions } from './InlineActions';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

/** Says how old the data of `subscription` is while the phone is offline or its listener has failed. */
export function OfflineBanner({ subscription, style }) {
  const isOffline = useIsOffline();
  const today = useToday();
  const { timeZone } = useSession();

  if (!subscription.data || (!isOffline && !subscription.error)) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      title={isOffline ? OFFLINE_MESSAGE : "Can't update right now"}
      detail={`Last updated ${formatRelativeTime(subscription.updatedAt, today, timeZone)}`}
      style={style}
    >
      {!isOffline && (
        <InlineActions>
          <TextButton label="Retry" onPress={subscription.retry} />
        </InlineActions>
      )}
    </Notice>
  );
}
