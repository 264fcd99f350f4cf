import { useState } from 'react';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getDeletionRequestQuery, requestDeletion } from '../../lib/api/members';
import { formatRelativeTime } from '../../lib/text/commonText';
import { ConfirmSheet, Icon, ListRow, MenuRow } from '../ui';

/** Offers "Request data deletion", or shows the state of the member's request. */
export function DeletionRow() {
  const { organization, member, timeZone } = useSession();
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useSubscription({ request: getDeletionRequestQuery(member.id) }).data?.request;

  return (
    <>
      {request ? (
        <ListRow
          leading={<Icon name="timer-sand" color="warning" />}
          title="Deletion requested"
          detail={`Sent ${formatRelativeTime(request.requestedAt, today, timeZone)}. An admin will complete it.`}
        />
      ) : (
        <MenuRow icon="trash-can-outline" title="Request data deletion" onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Request data deletion?"
          message={`An admin at ${organization.name} will remove your name, contact details, currency and notes, cancel your future bookings and end your access. Completed flights stay for billing, without your name.`}
          confirmLabel="Send request"
          isDestructive
          request={requestDeletion}
          successMessage="Request sent"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
