import { sortByName } from '@ramplight/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { MemberRow } from '../../components/members/MemberRow';
import { CardList, EmptyState, PendingScreen, Screen, SearchField } from '../../components/ui';
import { useCurrencyWarnings } from '../../hooks/useCurrencyWarnings';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { getSeverity } from '../../lib/text/currencyText';

const TITLE = 'Students and pilots';

export function StudentsScreen({ navigation }) {
  const { member } = useSession();
  const subscription = useRoster();
  const profiles = subscription.data;
  const members = useMemo(() => sortByName(profiles ?? []).filter(({ id }) => id !== member.id), [profiles, member.id]);
  const warnings = useCurrencyWarnings(members);
  const { searchText, setSearchText, matches } = useMemberSearch(members);
  const handleSelect = useCallback((memberId) => navigation.navigate('MemberCurrency', { memberId }), [navigation]);

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }
  const {
    due_soon: dueSoon = [],
    expired = [],
    current = [],
  } = groupBy(matches, ({ id }) => (warnings.get(id) ? getSeverity(warnings.get(id)) : 'current'));
  const sections = [
    { title: 'Expiring soon', items: sortBy(dueSoon, [({ id }) => warnings.get(id).daysRemaining]) },
    { title: 'Expired or missing', items: expired },
    { title: 'Everyone else', items: current },
  ];

  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      subscription={subscription}
      toolbar={<SearchField label="Search by name" value={searchText} onChange={setSearchText} />}
    >
      <CardList
        sections={sections}
        renderRow={(profile) => (
          <MemberRow member={profile} warning={warnings.get(profile.id)} onSelect={handleSelect} />
        )}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="Nobody found"
            detail="Check the spelling, or ask an admin to add them."
          />
        }
      />
    </Screen>
  );
}
