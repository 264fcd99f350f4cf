import { useSheets } from '../../hooks/useSheets';
import { useSubscription } from '../../hooks/useSubscription';
import { getDeletionRequestQuery, requestDeletion, withdrawDeletion } from '../../lib/api/members';
import { ConfirmSheet, Icon, InlineActions, ListRow, MenuRow, RequestButton } from '../ui';

/** Offers "Request data deletion", or shows the member's request. It needs no session, so an inactive member can use it. */
export function DeletionRow({ orgId, organizationName, memberId }) {
  const { openSheet, isOpen, closeSheet } = useSheets();
  const { data, error } = useSubscription({ request: getDeletionRequestQuery(orgId, memberId) });

  if (!data && !error) {
    return <MenuRow icon="trash-can-outline" title="Data deletion" detail="Checking…" trailing={null} />;
  }

  return (
    <>
      {data?.request ? (
        <ListRow
          leading={<Icon name="timer-sand" color="warning" />}
          title="Deletion requested"
          detail={`An admin at ${organizationName} will complete it.`}
        >
          <InlineActions>
            <RequestButton
              label="Withdraw"
              request={withdrawDeletion}
              input={{ orgId }}
              successMessage="Request withdrawn"
            />
          </InlineActions>
        </ListRow>
      ) : (
        <MenuRow
          icon="trash-can-outline"
          title="Request data deletion"
          detail={organizationName}
          onPress={() => openSheet('confirm')}
        />
      )}
      {isOpen('confirm') && (
        <ConfirmSheet
          title="Request data deletion?"
          message={`An admin at ${organizationName} will remove your name, contact details, currency and notes, cancel your future bookings and end your access. Completed flights stay for billing, without your name.`}
          confirmLabel="Send request"
          isDestructive
          request={requestDeletion}
          input={{ orgId }}
          successMessage="Request sent"
          onClose={closeSheet}
        />
      )}
    </>
  );
}
