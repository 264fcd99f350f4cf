import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useSubscription } from '../../hooks/useSubscription';
import { getDeletionRequestQuery, recordDeletionRequest } from '../../lib/api/members';
import { ConfirmSheet, MenuRow } from '../ui';

/** Lets an admin record a member's deletion request, or leads to the one that is open. */
export function RecordDeletionRow({ member }) {
  const navigation = useNavigation();
  const { organization } = useSession();
  const { openSheet, isOpen, closeSheet } = useSheets();
  const request = useSubscription({ request: getDeletionRequestQuery(organization.id, member.id) }).data?.request;

  return (
    <>
      <MenuRow
        icon={request ? 'timer-sand' : 'trash-can-outline'}
        title={request ? 'Deletion requested' : 'Record a deletion request'}
        onPress={() => (request ? navigation.navigate('DeletionRequests') : openSheet('confirm'))}
      />
      {isOpen('confirm') && (
        <ConfirmSheet
          title="Record a deletion request?"
          subtitle={member.fullName}
          message="For someone who has asked in person or in writing. They are told, and nothing is deleted until an admin completes it."
          confirmLabel="Record request"
          request={recordDeletionRequest}
          input={{ memberId: member.id }}
          successMessage="Request recorded"
          onClose={closeSheet}
        />
      )}
    </>
  );
}
