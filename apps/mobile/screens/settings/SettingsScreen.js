import Constants from 'expo-constants';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { ChangeEmailSheet } from '../../components/settings/ChangeEmailSheet';
import { ChangePasswordSheet } from '../../components/settings/ChangePasswordSheet';
import { DeletionRow } from '../../components/settings/DeletionRow';
import { Card, Hint, MenuRow, Screen, Section } from '../../components/ui';
import { useSessionStore } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';

export function SettingsScreen({ navigation }) {
  const { organization, member } = useSession();
  const email = useSessionStore((state) => state.user?.email);
  const { openSheet, isOpen, closeSheet } = useSheets();

  return (
    <Screen title="Settings">
      <Card isList>
        <MenuRow
          icon="bell-outline"
          title="Notifications"
          detail="Reminders and e-mails"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <MenuRow
          icon="calendar-sync-outline"
          title="Calendar feed"
          detail={member.calendarFeed ? 'On' : 'Keep your calendar up to date'}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
        <MenuRow
          icon="clipboard-text-outline"
          title="Booking rules"
          detail={organization.name}
          onPress={() => navigation.navigate('Rules')}
        />
      </Card>
      <Section title="Account">
        <Card isList>
          <MenuRow icon="email-outline" title="Change e-mail" detail={email} onPress={() => openSheet('email')} />
          <MenuRow icon="lock-outline" title="Change password" onPress={() => openSheet('password')} />
          <MenuRow
            icon="shield-account-outline"
            title="Privacy"
            detail="What is collected and who sees it"
            onPress={() => navigation.navigate('Privacy')}
          />
          <DeletionRow orgId={organization.id} organizationName={organization.name} memberId={member.id} />
        </Card>
      </Section>
      <SignOutButton />
      <Hint isCentered>Ramplight {Constants.expoConfig?.version}</Hint>
      {isOpen('email') && <ChangeEmailSheet currentEmail={email} onClose={closeSheet} />}
      {isOpen('password') && <ChangePasswordSheet onClose={closeSheet} />}
    </Screen>
  );
}
