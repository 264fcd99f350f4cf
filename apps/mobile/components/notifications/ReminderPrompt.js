import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { InlineActions, Notice, TextButton } from '../ui';

/** Asks for the notification permission where its use is plain: on one of the member's own bookings. */
export function ReminderPrompt() {
  const { permission, requestPermission, declinePermission } = useNotificationPermission();
  return (
    permission === 'unasked' && (
      <Notice
        tone="primary"
        icon="bell-ring-outline"
        title="Want a reminder before you fly?"
        detail="And before your currency runs out."
      >
        <InlineActions>
          <TextButton label="Turn on reminders" onPress={requestPermission} />
          <TextButton label="Not now" onPress={declinePermission} />
        </InlineActions>
      </Notice>
    )
  );
}
