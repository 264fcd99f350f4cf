import { FormerMemberships } from '../../components/auth/FormerMemberships';
import { SignOutButton } from '../../components/auth/SignOutButton';
import { Card, EmptyState, Hint, Icon, IconTile, ListRow, Screen } from '../../components/ui';
import { useSessionStore } from '../../hooks/useServices';

export function OrganizationPickerScreen({ memberships, formerMemberships }) {
  const email = useSessionStore((state) => state.user?.email);
  const selectOrganization = useSessionStore((state) => state.selectOrganization);

  if (memberships.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="account-lock-outline"
          title="No active membership"
          detail={`${email} isn't active at any flight school. Open your invite, or ask the front desk.`}
        >
          <SignOutButton />
        </EmptyState>
        <FormerMemberships memberships={formerMemberships} />
      </Screen>
    );
  }
  return (
    <Screen overline={email} title="Choose an organization">
      <Card isList>
        {memberships.map(({ id, organizationName }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="warehouse" />}
            title={organizationName}
            trailing={<Icon name="chevron-right" />}
            onPress={() => selectOrganization(id)}
          />
        ))}
      </Card>
      <Hint isCentered>You can switch at any time under More.</Hint>
      <FormerMemberships memberships={formerMemberships} />
      <SignOutButton />
    </Screen>
  );
}
