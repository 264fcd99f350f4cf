import { useState } from 'react';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { completeDeletion } from '../../lib/api/members';
import { formatRelativeTime } from '../../lib/text/commonText';
import { Avatar, ConfirmSheet, ListRow, TextButton } from '../ui';

export function DeletionRequestRow({ request: { memberId, requestedAt } }) {
  const { timeZone } = useSession();
  const today = useToday();
  const name = useMemberName(memberId) ?? 'Member';
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        leading={<Avatar fullName={name} />}
        title={name}
        detail={`Asked ${formatRelativeTime(requestedAt, today, timeZone)}`}
        trailing={
          <TextButton requiresConnection label="Complete" color="error" onPress={() => setIsConfirming(true)} />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${name}'s data?`}
          message="Their name, contact details, currency, notes and login are removed, and their future bookings are cancelled. Completed flights stay for billing, without the name. This can't be undone."
          confirmLabel="Delete data"
          isDestructive
          request={completeDeletion}
          input={{ memberId }}
          successMessage="Data deleted"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
