import { isAdmin, isBillable } from '@ramplight/domain';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { InlineActions, Notice, TextButton } from '../ui';
import { AccountNoSheet } from './AccountNoSheet';

/** Warns when the pilot of a flight has no account number. An admin can set it without leaving the sheet. */
export function AccountNoNotice({ pilot }) {
  const { organization, member } = useSession();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      {pilot && !isBillable(pilot, organization) && (
        <Notice
          tone="warning"
          icon="receipt-text-remove-outline"
          title={`${pilot.fullName} has no account number`}
          detail={`The flight can't be checked in until an admin sets one${pilot.isGuest ? ', or a guest account under Billing link' : ''}.`}
        >
          {isAdmin(member) && (
            <InlineActions>
              <TextButton
                requiresConnection
                color="warning"
                label="Set account number"
                onPress={() => setIsEditing(true)}
              />
            </InlineActions>
          )}
        </Notice>
      )}
      {isEditing && <AccountNoSheet pilot={pilot} onClose={() => setIsEditing(false)} />}
    </>
  );
}
