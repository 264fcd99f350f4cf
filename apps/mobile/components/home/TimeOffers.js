import { NotificationRow } from '../notifications/NotificationRow';
import { Card } from '../ui';

/** The unread notifications that lead to a time to book: after a closure, and from standby. */
export function TimeOffers({ notifications }) {
  return (
    notifications.length > 0 && (
      <Card isList>
        {notifications.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
      </Card>
    )
  );
}
