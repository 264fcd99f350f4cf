import { findActionViolation, formatDate, getLocalDate, SCHEDULED_STATUSES } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useRecordLookup } from '../../hooks/useRecordLookup';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { buildDraftFromBooking } from '../../lib/bookingDrafts';
import { findParticipantFailure } from '../../lib/bookingProblems';
import { getCheckTitle } from '../../lib/text/eligibilityText';
import { InlineActions, Notice, TextButton } from '../ui';

function getRemedyLabel({ subject, isUnverified }) {
  if (subject === 'instructor') {
    return 'Change instructor';
  }
  return isUnverified ? 'Add an instructor' : 'Add an instructor or renew';
}

/** Warns about the member's first booking that they can no longer fly as it stands. */
export function IneligibleBookingWarning({ bookings }) {
  const navigation = useNavigation();
  const { member, profile, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const recordLookup = useRecordLookup(useMemo(() => [profile], [profile]));
  const failures = bookings
    .filter(({ memberId, status }) => memberId === member.id && SCHEDULED_STATUSES.includes(status))
    .map((booking) => ({ booking, check: findParticipantFailure(booking, recordLookup) }))
    .filter(({ check }) => check);

  if (failures.length === 0) {
    return null;
  }
  const [{ booking, check }] = failures;
  const laterText = failures.length > 1 ? ` It's one of ${failures.length} bookings that need a change.` : '';

  return (
    <Notice
      tone="error"
      icon="airplane-alert"
      title={`You can't fly on ${formatDate(getLocalDate(booking.startAt, timeZone))} as booked`}
      detail={`${getCheckTitle(check)}.${laterText}`}
    >
      {!findActionViolation('reschedule', booking, ruleContext) && (
        <InlineActions>
          <TextButton
            requiresConnection
            color="error"
            label={getRemedyLabel(check)}
            onPress={() =>
              navigation.navigate('ConfirmBooking', { draft: buildDraftFromBooking(booking), movedBooking: booking })
            }
          />
        </InlineActions>
      )}
    </Notice>
  );
}
