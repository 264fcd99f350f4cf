import { isStaff } from '@ramplight/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { createMember, getProfilesQuery } from '../../lib/api/members';
import { ROLE_LABELS } from '../../lib/text/commonText';
import { Avatar, ErrorNotice, Hint, OptionList, PendingContent, SearchField, Sheet, SubmitButton } from '../ui';

const MAX_OPTION_COUNT = 30;

/** Finds the member whom a booking is for. Staff can also add the typed name as a walk-in. */
function PilotSearch({ value, onSelect }) {
  const { member } = useSession();
  const subscription = useSubscription({ profiles: getProfilesQuery() });
  const profiles = subscription.data?.profiles;
  const activeProfiles = useMemo(() => profiles?.filter(({ active }) => active) ?? [], [profiles]);
  const { searchText, setSearchText, matches } = useMemberSearch(activeProfiles);
  const submission = useSubmit(createMember, {
    successMessage: 'Walk-in added',
    onSuccess: ({ memberId }) => onSelect(memberId),
  });
  const typedName = searchText.trim();
  const options = sortBy(matches, [({ id }) => (id === member.id ? 0 : 1)])
    .slice(0, MAX_OPTION_COUNT)
    .map(({ id, fullName, role }) => ({
      value: id,
      label: fullName,
      detail: id === member.id ? 'You' : ROLE_LABELS[role],
      leading: <Avatar fullName={fullName} />,
    }));

  return (
    <>
      <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
      {!profiles && <PendingContent source={subscription} isCompact />}
      {options.length > 0 && <OptionList options={options} value={value} onSelect={onSelect} />}
      {matches.length > MAX_OPTION_COUNT && <Hint isCentered>Type a name to see the others.</Hint>}
      {profiles && matches.length === 0 && <Hint isCentered>Nobody by that name.</Hint>}
      <ErrorNotice error={submission.error} />
      {isStaff(member) && typedName !== '' && (
        <SubmitButton
          submission={submission}
          variant="outlined"
          icon="account-plus-outline"
          label={`Add “${typedName}” as a walk-in`}
          onPress={() => submission.submit({ fullName: typedName, role: 'pilot' })}
        />
      )}
    </>
  );
}

/** With `staysOpen`, a choice does not call `onClose`, and the caller replaces the sheet. */
export function PilotSheet({ subtitle, value, staysOpen = false, onSelect, onClose }) {
  function handleSelect(memberId) {
    if (!staysOpen) {
      onClose();
    }
    onSelect(memberId);
  }

  return (
    <Sheet title="Who is flying?" subtitle={subtitle} isFullHeight onClose={onClose}>
      <PilotSearch value={value} onSelect={handleSelect} />
    </Sheet>
  );
}
