import Constants from 'expo-constants';
import { useState } from 'react';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { ChangePasswordSheet } from '../../components/settings/ChangePasswordSheet';
import { DeletionRow } from '../../components/settings/DeletionRow';
import { Card, Hint, MenuRow, Screen, Section } from '../../components/ui';
import { useSessionStore } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

export function SettingsScreen({ navigation }) {
  const { organization } = useSession();
  const email = useSessionStore((state) => state.user?.email);
  const [isChangingPassword, setIsChangingPassword] = useState(false);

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
          icon="clipboard-text-outline"
          title="Booking rules"
          detail={organization.name}
          onPress={() => navigation.navigate('Rules')}
        />
      </Card>
      <Section title="Account">
        <Card isList>
          <MenuRow
            icon="lock-outline"
            title="Change password"
            detail={email}
            onPress={() => setIsChangingPassword(true)}
          />
          <MenuRow
            icon="shield-account-outline"
            title="Privacy"
            detail="What is collected and who sees it"
            onPress={() => navigation.navigate('Privacy')}
          />
          <DeletionRow />
        </Card>
      </Section>
      <SignOutButton />
      <Hint isCentered>Ramplight {Constants.expoConfig?.version}</Hint>
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </Screen>
  );
}
