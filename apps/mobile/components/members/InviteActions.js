import { formatDate, getLocalDate } from '@ramplight/domain';
import { useState } from 'react';
import { useNow, useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { inviteMember, revokeInvite } from '../../lib/api/invites';
import { ConfirmSheet, ErrorNotice, InlineActions, Notice, SubmitButton, TextButton } from '../ui';

/** Sends, resends or withdraws the invite of a member who has no login yet. */
export function InviteActions({ member }) {
  const { timeZone } = useSession();
  const [isRevoking, setIsRevoking] = useState(false);
  const input = { memberId: member.id };
  const submission = useSubmit(inviteMember, { successMessage: `Invite sent to ${member.email}` });
  const hasOpenInvite = member.invite?.expiresAt > useNow();

  return (
    <>
      {hasOpenInvite && !submission.isSubmitting ? (
        <Notice
          tone="primary"
          icon="email-check-outline"
          title="Waiting for them to accept"
          detail={`The invite is valid until ${formatDate(getLocalDate(member.invite.expiresAt, timeZone))}.`}
        >
          <InlineActions>
            <TextButton requiresConnection label="Resend" onPress={() => submission.submit(input)} />
            <TextButton requiresConnection label="Revoke" onPress={() => setIsRevoking(true)} />
          </InlineActions>
        </Notice>
      ) : (
        <SubmitButton
          submission={submission}
          icon="email-fast-outline"
          label="Send invite"
          onPress={() => submission.submit(input)}
        />
      )}
      <ErrorNotice error={submission.error} />
      {isRevoking && (
        <ConfirmSheet
          title="Revoke this invite?"
          subtitle={member.email}
          message="The link in their e-mail stops working."
          confirmLabel="Revoke invite"
          isDestructive
          request={revokeInvite}
          input={input}
          successMessage="Invite revoked"
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}
