import { isAdmin } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { Card, IconButton, MenuRow, Sheet } from '../ui';
import { WalkInSheet } from './WalkInSheet';

/** An admin adds, invites or imports members. A dispatcher adds a walk-in. */
export function AddMembersButton() {
  const navigation = useNavigation();
  const { member } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function openScreen(routeName) {
    closeSheet();
    navigation.navigate(routeName);
  }

  return (
    <>
      <IconButton icon="plus" label="Add people" onPress={() => setIsOpen(true)} />
      {isOpen && !isAdmin(member) && <WalkInSheet onClose={closeSheet} />}
      {isOpen && isAdmin(member) && (
        <Sheet title="Add people" onClose={closeSheet}>
          <Card isList>
            <MenuRow icon="account-plus-outline" title="Add a person" onPress={() => openScreen('EditMember')} />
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
