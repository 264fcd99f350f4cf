import { useSession, useToday } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { formatRelativeTime } from '../../lib/text/timeText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function RequestsCard({ item: { requested }, onNavigate }) {
  const { timeZone } = useSession();
  const today = useToday();
  return (
    <AttentionCard
      icon="calendar-question"
      tone="primary"
      title={`${formatCount(requested.length, 'request')} to approve`}
      detail={`First one starts ${formatRelativeTime(requested[0].startAt, today, timeZone)}`}
    >
      <TextButton label="Review" onPress={() => onNavigate('Requests')} />
    </AttentionCard>
  );
}
