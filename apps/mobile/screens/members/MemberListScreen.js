import { isAdmin, isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { AddMembersButton } from '../../components/members/AddMembersButton';
import { MemberRow } from '../../components/members/MemberRow';
import {
  CardList,
  ChoiceChip,
  EmptyState,
  HorizontalScroller,
  IconButton,
  PendingScreen,
  Screen,
  SearchField,
  SplitView,
} from '../../components/ui';
import { useCurrencyWarnings } from '../../hooks/useCurrencyWarnings';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useRoster } from '../../hooks/useRoster';
import { useNow, useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getMembersQuery } from '../../lib/api/members';
import { formatCount } from '../../lib/text/commonText';
import { getAccessChip } from '../../lib/text/memberText';
import { MemberDetail } from './MemberDetailScreen';

const MEMBER_FILTERS = [
  { label: 'All', isMatch: () => true },
  { label: 'Pilots', isMatch: ({ role, isGuest }) => role === 'pilot' && !isGuest },
  { label: 'Students', isMatch: ({ role, isGuest }) => role === 'student' && !isGuest },
  { label: 'Instructors', isMatch: ({ role }) => role === 'instructor' },
  { label: 'Staff', isMatch: isStaff },
  { label: 'Guests', isMatch: ({ isGuest }) => isGuest },
  { label: 'On hold', isMatch: ({ hold }) => Boolean(hold) },
];

export function MemberListScreen() {
  const { selectedId, selectId } = useDetailSelection('MemberDetail', 'memberId');
  return (
    <SplitView
      detail={selectedId && <MemberDetail key={selectedId} memberId={selectedId} />}
      placeholder={{
        icon: 'account-outline',
        title: 'Choose a person',
        detail: 'Their details, currency and bookings appear here.',
      }}
    >
      <MemberList selectedId={selectedId} onSelect={selectId} />
    </SplitView>
  );
}

function MemberList({ selectedId, onSelect }) {
  const now = useNow();
  const navigation = useNavigation();
  const isViewerAdmin = isAdmin(useSession().member);
  const [memberFilter, setMemberFilter] = useState(MEMBER_FILTERS[0]);
  const subscription = useSubscription({ members: getMembersQuery() });
  const members = subscription.data?.members;
  const listedMembers = useMemo(
    () => members?.filter((member) => !member.isDeleted && memberFilter.isMatch(member)) ?? [],
    [members, memberFilter],
  );
  const warnings = useCurrencyWarnings(useRoster().data);
  const { searchText, setSearchText, matches } = useMemberSearch(listedMembers);

  function renderMember(member) {
    const chip = getAccessChip(member, now);
    return (
      <MemberRow
        member={member}
        warning={warnings.get(member.id)}
        chipLabel={chip?.label}
        chipTone={chip?.tone}
        isSelected={member.id === selectedId}
        onSelect={onSelect}
      />
    );
  }

  if (!subscription.data) {
    return <PendingScreen title="People" source={subscription} />;
  }
  const toolbar = (
    <>
      <SearchField label="Search name, e-mail or account" value={searchText} onChange={setSearchText} />
      <HorizontalScroller>
        {MEMBER_FILTERS.map((filter) => (
          <ChoiceChip
            key={filter.label}
            label={filter.label}
            isSelected={filter === memberFilter}
            onPress={() => setMemberFilter(filter)}
          />
        ))}
      </HorizontalScroller>
    </>
  );
  return (
    <Screen
      overline={formatCount(matches.length, 'person', 'people')}
      title="People"
      isScrollable={false}
      subscription={subscription}
      actions={
        <>
          {isViewerAdmin && (
            <IconButton
              icon="key-variant"
              label="Self check-out"
              onPress={() => navigation.navigate('SelfDispatchers')}
            />
          )}
          <AddMembersButton />
        </>
      }
      toolbar={toolbar}
    >
      <CardList
        sections={[{ items: matches }]}
        renderRow={renderMember}
        emptyState={
          <EmptyState
            icon="account-search-outline"
            title="Nobody found"
            detail="Try another search or filter, or add them with the plus button."
          />
        }
      />
    </Screen>
  );
}
