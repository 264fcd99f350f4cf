import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { NotificationRow } from '../notifications/NotificationRow';
import { Card, Hint, Section } from '../ui';

const MAX_REMINDER_COUNT = 3;

/** Shows unread notifications on Home when the phone may not show them. */
export function InAppReminders({ notifications }) {
  const { permission } = useNotificationPermission();
  if (permission !== 'denied' || notifications.length === 0) {
    return null;
  }
  return (
    <Section title="Reminders">
      <Card isList>
        {notifications.slice(0, MAX_REMINDER_COUNT).map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </Card>
      <Hint>Phone notifications are off, so reminders appear here.</Hint>
    </Section>
  );
}
