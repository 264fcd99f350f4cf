import { DEFAULT_PREFERENCES, isAdmin } from '@ramplight/domain';
import { PreferenceSwitch } from '../../components/settings/PreferenceSwitch';
import { Card, Hint, InlineActions, Notice, PendingScreen, Screen, Section, TextButton } from '../../components/ui';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getPreferencesQuery } from '../../lib/api/notifications';

export function NotificationSettingsScreen() {
  const { member } = useSession();
  const { permission, requestPermission } = useNotificationPermission();
  const subscription = useSubscription({ preferences: getPreferencesQuery(member.id) });

  if (!subscription.data) {
    return <PendingScreen title="Notifications" source={subscription} />;
  }
  const preferences = { ...DEFAULT_PREFERENCES, ...subscription.data.preferences };
  const renderSwitch = (name, label, detail) => (
    <PreferenceSwitch name={name} label={label} detail={detail} value={preferences[name]} />
  );

  return (
    <Screen title="Notifications" subscription={subscription}>
      <Section title="On this phone">
        {permission !== 'granted' && (
          <Notice
            tone="warning"
            icon="bell-off-outline"
            title="Phone notifications are off"
            detail="Reminders appear in the app, on Home."
          >
            <InlineActions>
              <TextButton color="warning" label="Turn on" onPress={requestPermission} />
            </InlineActions>
          </Notice>
        )}
        <Card isList>
          {renderSwitch('flightReminderDevice', 'Upcoming flights', '2 hours before each one')}
          {renderSwitch('currencyDevice', 'Currency running out', 'At 30 days, 7 days and on the day')}
          {renderSwitch('updateDevice', 'Changes and news', 'When your phone lets the app check. E-mail is faster.')}
        </Card>
      </Section>
      <Section title="By e-mail">
        <Card isList>
          {renderSwitch('bookingChangeEmail', 'Changes to my bookings', 'When someone else makes them')}
          {renderSwitch('currencyEmail', 'Currency reminders', 'At 30 days, 7 days and on the day')}
          {renderSwitch('standbyEmail', 'Standby', 'When a time that I wait for is free')}
          {renderSwitch('announcementEmail', 'Announcements', 'When the school e-mails one')}
          {isAdmin(member) && renderSwitch('organizationEmail', 'Deletion requests and refused addresses')}
        </Card>
      </Section>
      <Hint isCentered>
        The bell on Home always shows these. Safety alerts, such as an overdue flight, are always e-mailed.
      </Hint>
    </Screen>
  );
}
