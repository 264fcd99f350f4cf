import { isAdmin } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { Card, IconButton, MenuRow, Sheet } from '../ui';
import { GuestSheet } from './GuestSheet';

/** An admin adds, invites or imports members. All staff add guests. */
export function AddMembersButton() {
  const navigation = useNavigation();
  const { member } = useSession();
  const { openSheet, isOpen, closeSheet } = useSheets();

  function openScreen(routeName, params) {
    closeSheet();
    navigation.navigate(routeName, params);
  }

  return (
    <>
      <IconButton icon="plus" label="Add people" onPress={() => openSheet(isAdmin(member) ? 'menu' : 'guest')} />
      {isOpen('guest') && (
        <GuestSheet onSelect={(memberId) => openScreen('MemberDetail', { memberId })} onClose={closeSheet} />
      )}
      {isOpen('menu') && (
        <Sheet title="Add people" onClose={closeSheet}>
          <Card isList>
            <MenuRow icon="account-plus-outline" title="Add a person" onPress={() => openScreen('EditMember')} />
            <MenuRow icon="account-star-outline" title="Add a guest" onPress={() => openSheet('guest')} />
            <MenuRow icon="file-upload-outline" title="Import from a file" onPress={() => openScreen('Import')} />
            <MenuRow
              icon="email-multiple-outline"
              title="Invite people already added"
              onPress={() => openScreen('InviteMembers')}
            />
          </Card>
        </Sheet>
      )}
    </>
  );
}
