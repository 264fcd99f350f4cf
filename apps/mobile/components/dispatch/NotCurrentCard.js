import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { joinParts } from '../../lib/text/commonText';
import { getCheckTitle } from '../../lib/text/eligibilityText';
import { formatRelativeTime } from '../../lib/text/timeText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function NotCurrentCard({ item: { booking, check }, onAction, onNavigate }) {
  const { timeZone } = useSession();
  const today = useToday();
  const isInstructorCheck = check.subject === 'instructor';
  const memberId = isInstructorCheck ? booking.instructorId : booking.memberId;
  const memberName = useMemberName(memberId);
  const flightText = `${booking.instructorId ? 'dual' : 'solo'}, ${formatRelativeTime(booking.startAt, today, timeZone)}`;

  const cancelButton = <TextButton requiresConnection label="Cancel" onPress={() => onAction('cancel', booking)} />;

  if (check.code === 'member_inactive') {
    return (
      <AttentionCard
        icon="account-off-outline"
        tone="error"
        title={`${memberName ?? 'A pilot'} is inactive`}
        detail={`Still booked: ${flightText}`}
      >
        <TextButton label="Open person" onPress={() => onNavigate('MemberDetail', { memberId })} />
        {cancelButton}
      </AttentionCard>
    );
  }
  return (
    <AttentionCard
      icon="shield-alert-outline"
      tone="error"
      title={`${memberName ?? 'A pilot'} is not current`}
      detail={joinParts(isInstructorCheck ? 'Nobody can be pilot in command' : getCheckTitle(check), flightText)}
    >
      {booking.instructorId && (
        <TextButton label="See currency" onPress={() => onNavigate('MemberCurrency', { memberId })} />
      )}
      {(isInstructorCheck || !booking.instructorId) && (
        <TextButton
          requiresConnection
          label={isInstructorCheck ? 'Reassign' : 'Add instructor'}
          onPress={() => onAction('addInstructor', booking)}
        />
      )}
      {cancelButton}
    </AttentionCard>
  );
}
