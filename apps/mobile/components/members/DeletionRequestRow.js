import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useSubmitWithReview } from '../../hooks/useSubmitWithReview';
import { completeDeletion, removeDeletionRequest } from '../../lib/api/members';
import { formatRelativeTime } from '../../lib/text/timeText';
import { AffectedBookingsSheet } from '../booking/AffectedBookingsSheet';
import {
  Avatar,
  ConfirmSheet,
  ErrorNotice,
  InlineActions,
  ListRow,
  Sheet,
  SubmitControls,
  Text,
  TextButton,
} from '../ui';

export function DeletionRequestRow({ request: { memberId, requestedAt } }) {
  const { timeZone } = useSession();
  const today = useToday();
  const name = useMemberName(memberId) ?? 'Member';
  const { openSheet, isOpen, closeSheet } = useSheets();
  const submission = useSubmitWithReview(completeDeletion, { successMessage: 'Data deleted', onSuccess: closeSheet });

  // The list of lessons takes the place of the confirmation.
  if (submission.review && isOpen('complete')) {
    closeSheet();
  }
  return (
    <>
      <ListRow
        leading={<Avatar fullName={name} />}
        title={name}
        detail={`Asked ${formatRelativeTime(requestedAt, today, timeZone)}`}
      >
        {!isOpen('complete') && !submission.review && <ErrorNotice error={submission.error} />}
        <InlineActions>
          <TextButton
            requiresConnection
            label="Complete"
            color="error"
            isLoading={submission.isSubmitting}
            onPress={() => openSheet('complete')}
          />
          <TextButton requiresConnection label="Withdraw" onPress={() => openSheet('withdraw')} />
        </InlineActions>
      </ListRow>
      {isOpen('complete') && (
        <Sheet title={`Delete ${name}'s data?`} onClose={closeSheet}>
          <Text>
            Their name, contact details, currency, login and the notes of lessons that they took or taught are removed,
            and their future bookings are cancelled. Completed flights stay for billing, without the name. This can't be
            undone.
          </Text>
          <SubmitControls
            submission={submission}
            variant="destructive"
            label="Delete data"
            onPress={() => submission.submit({ memberId })}
          />
        </Sheet>
      )}
      {submission.review && (
        <AffectedBookingsSheet
          submission={submission}
          verb="delete"
          subtitle={`${name} teaches these. Give them to another instructor, or cancel them.`}
          replacementParams={{ instructorId: memberId }}
        />
      )}
      {isOpen('withdraw') && (
        <ConfirmSheet
          title="Withdraw this request?"
          subtitle={name}
          message="Do so only if they have asked you to. Their data stays, and they are told."
          confirmLabel="Withdraw request"
          request={removeDeletionRequest}
          input={{ memberId }}
          successMessage="Request withdrawn"
          onClose={closeSheet}
        />
      )}
    </>
  );
}
