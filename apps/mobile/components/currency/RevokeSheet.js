import { isStaff } from '@ramplight/domain';
import { useSession } from '../../hooks/useSession';
import { useSubmitWithReview } from '../../hooks/useSubmitWithReview';
import { revokeEndorsement } from '../../lib/api/currency';
import { getFirstName } from '../../lib/text/nameText';
import { AffectedBookingsSheet } from '../booking/AffectedBookingsSheet';
import { Sheet, SubmitControls, Text } from '../ui';

/** Revokes an endorsement, after showing the solo bookings that need it. */
export function RevokeSheet({ profile, endorsement, onClose }) {
  const { member } = useSession();
  const submission = useSubmitWithReview(revokeEndorsement, {
    successMessage: 'Endorsement revoked',
    onSuccess: onClose,
  });
  const firstName = getFirstName(profile.fullName);
  if (submission.review) {
    return (
      <AffectedBookingsSheet
        submission={submission}
        canKeep
        canCancel={isStaff(member)}
        verb="revoke"
        subtitle={`They can't be flown solo any more. ${firstName} is told, and the front desk sees them before they start.`}
      />
    );
  }
  return (
    <Sheet title="Revoke this endorsement?" subtitle={profile.fullName} onClose={onClose}>
      <Text>
        Solo flights in the {endorsement.aircraftType} that need it will be blocked, and {firstName} is told.
      </Text>
      <SubmitControls
        submission={submission}
        variant="destructive"
        label="Revoke endorsement"
        onPress={() => submission.submit({ endorsementId: endorsement.id })}
      />
    </Sheet>
  );
}
