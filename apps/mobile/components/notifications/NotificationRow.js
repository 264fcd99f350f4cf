import { upperFirst } from 'es-toolkit';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useIsOffline } from '../../hooks/useServices';
import { useNow, useSession, useToday } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { markNotificationsRead } from '../../lib/api/notifications';
import { formatRelativeTime } from '../../lib/text/timeText';
import { Hint, IconTile, ListRow, StatusChip } from '../ui';

const ICON_BY_CATEGORY = {
  bookingChange: 'calendar-edit',
  currency: 'shield-alert-outline',
  standby: 'airplane-check',
  safety: 'alert-octagon-outline',
  organization: 'account-alert-outline',
  announcement: 'bullhorn-outline',
};

/** Opens its target and marks itself as read. */
export function NotificationRow({ notification }) {
  const { timeZone } = useSession();
  const today = useToday();
  const now = useNow();
  const isOffline = useIsOffline();
  const openTarget = useOpenTarget();
  const markRead = useSubmit(markNotificationsRead);
  const isUnread = !notification.readAt;

  function handlePress() {
    if (isUnread && !isOffline) {
      markRead.submit({ notifications: [notification], readAt: now });
    }
    openTarget(notification.target);
  }

  return (
    <ListRow
      leading={
        <IconTile
          icon={ICON_BY_CATEGORY[notification.category] ?? 'bell-outline'}
          tone={isUnread ? 'primary' : 'neutral'}
        />
      }
      title={notification.title}
      detail={notification.body}
      detailColor="onSurface"
      status={isUnread && <StatusChip tone="solid" label="New" />}
      onPress={handlePress}
    >
      <Hint>{upperFirst(formatRelativeTime(notification.createdAt, today, timeZone))}</Hint>
    </ListRow>
  );
}
