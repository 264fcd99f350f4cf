import { StyleSheet } from 'react-native';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { CardList, EmptyState, PendingScreen, RequestButton, Screen } from '../../components/ui';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useNow, useSession } from '../../hooks/useSession';
import { getNotificationsQuery, markAllNotificationsRead } from '../../lib/api/notifications';

export function NotificationsScreen() {
  const { member } = useSession();
  const now = useNow();
  const subscription = usePagedSubscription((maxCount) => getNotificationsQuery(member.id, maxCount));

  if (!subscription.data) {
    return <PendingScreen title="Notifications" source={subscription} />;
  }
  const notifications = subscription.data.records;
  return (
    <Screen title="Notifications" isScrollable={false} subscription={subscription}>
      <CardList
        header={
          notifications.some(({ readAt }) => !readAt) && (
            <RequestButton
              label="Mark all as read"
              request={markAllNotificationsRead}
              input={{ memberId: member.id, readAt: now }}
              style={styles.markRead}
            />
          )
        }
        sections={[{ items: notifications }]}
        renderRow={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon="bell-check-outline"
            title="You're all caught up"
            detail="Changes to your bookings and currency reminders appear here."
          />
        }
        onEndReached={subscription.loadMore}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  markRead: { alignSelf: 'flex-end', marginBottom: -12 },
});
