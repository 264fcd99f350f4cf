import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { formatRelativeTime, joinParts } from '../../lib/text/commonText';
import { getCheckTitle } from '../../lib/text/eligibilityText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function NotCurrentCard({ item: { booking, check }, onAction, onNavigate }) {
  const { timeZone } = useSession();
  const today = useToday();
  const pilotName = useMemberName(booking.memberId);
  const flightText = `${booking.instructorId ? 'dual' : 'solo'}, ${formatRelativeTime(booking.startAt, today, timeZone)}`;

  return (
    <AttentionCard
      icon="shield-alert-outline"
      tone="error"
      title={`${pilotName ?? 'A pilot'} is not current`}
      detail={joinParts(getCheckTitle(check), flightText)}
    >
      {booking.instructorId ? (
        <TextButton label="See currency" onPress={() => onNavigate('MemberCurrency', { memberId: booking.memberId })} />
      ) : (
        <TextButton requiresConnection label="Add instructor" onPress={() => onAction('addInstructor', booking)} />
      )}
      <TextButton requiresConnection label="Cancel" onPress={() => onAction('cancel', booking)} />
    </AttentionCard>
  );
}
