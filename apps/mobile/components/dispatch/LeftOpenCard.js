import { useSession, useToday } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { formatRelativeTime } from '../../lib/text/timeText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function LeftOpenCard({ item: { bookings }, onNavigate }) {
  const { timeZone } = useSession();
  const today = useToday();
  const latestText = formatRelativeTime(bookings.at(-1).startAt, today, timeZone);

  return (
    <AttentionCard
      icon="calendar-clock-outline"
      tone="warning"
      title={`${formatCount(bookings.length, 'booking')} neither flown nor cancelled`}
      detail={`${bookings.length > 1 ? 'The latest' : 'It'} was ${latestText}`}
    >
      <TextButton
        label="Review"
        accessibilityLabel="Review the bookings that were not flown"
        onPress={() => onNavigate('LeftOpen')}
      />
    </AttentionCard>
  );
}
