import { canMarkAsGuest, isAdmin, isInstructor } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { setGuest, setHold } from '../../lib/api/members';
import { ActionTile, ConfirmSheet, InlineActions, RequestButton, Row, TextButton } from '../ui';
import { HoldNotice } from './HoldNotice';
import { HoldSheet } from './HoldSheet';

const GUEST_CHANGES = {
  toMember: {
    label: 'Make a member',
    icon: 'account-arrow-up-outline',
    message: 'They keep their flights and can be invited. From now on they need an account number of their own.',
    successMessage: 'Now a member',
  },
  toGuest: {
    label: 'Mark as a guest',
    icon: 'account-star-outline',
    message:
      'Without an account number of their own, their flights go to the guest account. An open invite is withdrawn.',
    successMessage: 'Now a guest',
  },
};

/** What staff can do with an active member, and that member's hold. */
export function MemberActions({ viewedMember }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const { openSheet, isOpen, closeSheet, sheetValue: isBecomingGuest } = useSheets();
  const { id: memberId, hold, isGuest } = viewedMember;
  const canHold = memberId !== member.id || isAdmin(member);
  const getGuestChange = (toGuest) => GUEST_CHANGES[toGuest ? 'toGuest' : 'toMember'];

  return (
    <>
      <HoldNotice memberId={memberId}>
        {canHold && (
          <InlineActions>
            <RequestButton
              color="error"
              label="Lift the hold"
              request={setHold}
              input={{ memberId, reason: null, openedValues: { reason: hold?.reason } }}
              successMessage="Hold lifted"
            />
            <TextButton requiresConnection color="error" label="Edit reason" onPress={() => openSheet('hold')} />
          </InlineActions>
        )}
      </HoldNotice>
      <Row>
        <ActionTile
          requiresConnection
          icon="airplane-plus"
          label="Book a flight"
          onPress={() => navigation.navigate('ChooseTime', { search: { memberId } })}
        />
        {isInstructor(viewedMember) && (
          <>
            <ActionTile
              icon="calendar-remove-outline"
              label="Availability"
              onPress={() => navigation.navigate('Availability', { memberId })}
            />
            <ActionTile
              icon="swap-horizontal"
              label="Move lessons"
              onPress={() => navigation.navigate('ReplaceResource', { instructorId: memberId })}
            />
          </>
        )}
        {(isGuest || canMarkAsGuest(member, viewedMember)) && (
          <ActionTile
            requiresConnection
            {...pick(getGuestChange(!isGuest), ['icon', 'label'])}
            onPress={() => openSheet('guest', !isGuest)}
          />
        )}
        {canHold && !hold && (
          <ActionTile
            requiresConnection
            isDestructive
            icon="hand-back-left-outline"
            label="Put on hold"
            onPress={() => openSheet('hold')}
          />
        )}
      </Row>
      {isOpen('hold') && <HoldSheet member={viewedMember} onClose={closeSheet} />}
      {isOpen('guest') && (
        <ConfirmSheet
          title={`${getGuestChange(isBecomingGuest).label}?`}
          subtitle={viewedMember.fullName}
          confirmLabel={getGuestChange(isBecomingGuest).label}
          {...pick(getGuestChange(isBecomingGuest), ['message', 'successMessage'])}
          request={setGuest}
          input={{ memberId, isGuest: isBecomingGuest }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
