import { isStaff, sortByName } from '@ramplight/domain';
import { sortBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useRoster } from '../../hooks/useRoster';
import { useSession } from '../../hooks/useSession';
import { getRoleLabel } from '../../lib/text/memberText';
import { GuestSheet } from '../members/GuestSheet';
import { Avatar, Button, Hint, OptionList, PendingContent, SearchField, Sheet, StatusChip } from '../ui';

const MAX_OPTION_COUNT = 30;

/** Finds the member whom a booking is for. Staff can also add a guest, under the typed name. */
function PilotSearch({ value, excludedId, onSelect, onAddGuest }) {
  const { member } = useSession();
  const subscription = useRoster();
  const profiles = subscription.data;
  const activeProfiles = useMemo(
    () => sortByName((profiles ?? []).filter(({ id }) => id !== excludedId)),
    [profiles, excludedId],
  );
  const { searchText, setSearchText, matches } = useMemberSearch(activeProfiles);
  const typedName = searchText.trim();
  const options = sortBy(matches, [({ id }) => (id === member.id ? 0 : 1)])
    .slice(0, MAX_OPTION_COUNT)
    .map((profile) => ({
      value: profile.id,
      label: profile.fullName,
      detail: profile.id === member.id ? 'You' : getRoleLabel(profile),
      leading: <Avatar fullName={profile.fullName} />,
      status: profile.isOnHold && <StatusChip tone="error" label="On hold" />,
    }));

  return (
    <>
      <SearchField label="Search by name" value={searchText} onChange={setSearchText} />
      {isStaff(member) && (
        <Button
          requiresConnection
          isCompact
          variant="outlined"
          icon="account-plus-outline"
          label={typedName ? `Add “${typedName}” as a guest` : 'Add a guest'}
          onPress={() => onAddGuest(typedName)}
        />
      )}
      {!profiles && <PendingContent source={subscription} isCompact />}
      {options.length > 0 && <OptionList options={options} value={value} onSelect={onSelect} />}
      {matches.length > MAX_OPTION_COUNT && <Hint isCentered>Type a name to see the others.</Hint>}
      {profiles && matches.length === 0 && <Hint isCentered>Nobody by that name.</Hint>}
    </>
  );
}

/** With `staysOpen`, a choice does not call `onClose`, and the caller replaces the sheet. */
export function PilotSheet({ subtitle, value, excludedId, staysOpen = false, onSelect, onClose }) {
  const [guestName, setGuestName] = useState(null);

  function handleSelect(memberId) {
    if (!staysOpen) {
      onClose();
    }
    onSelect(memberId);
  }

  if (guestName !== null) {
    return <GuestSheet initialName={guestName} onSelect={handleSelect} onClose={() => setGuestName(null)} />;
  }

  return (
    <Sheet title="Who is flying?" subtitle={subtitle} isFullHeight onClose={onClose}>
      <PilotSearch value={value} excludedId={excludedId} onSelect={handleSelect} onAddGuest={setGuestName} />
    </Sheet>
  );
}
