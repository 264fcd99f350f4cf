import { useCallPhone } from '../../hooks/useCallPhone';
import { useNow, useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getMemberQuery } from '../../lib/api/members';
import { formatAircraftName } from '../../lib/text/bookingText';
import { formatElapsed, formatNearTime, joinParts } from '../../lib/text/commonText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function OverdueCard({ item: { booking }, onAction }) {
  const { timeZone, aircraftById } = useSession();
  const now = useNow();
  const today = useToday();
  const callPhone = useCallPhone();
  const pilot = useSubscription({ pilot: getMemberQuery(booking.memberId) }).data?.pilot;

  return (
    <AttentionCard
      icon="clock-alert-outline"
      tone="error"
      title={`${formatAircraftName(booking, aircraftById)} is ${formatElapsed(now - booking.endAt)} overdue`}
      detail={joinParts(pilot?.fullName, `due back ${formatNearTime(booking.endAt, today, timeZone)}`)}
    >
      {pilot?.phone && <TextButton label="Call" onPress={() => callPhone(pilot.phone)} />}
      <TextButton requiresConnection label="Extend" onPress={() => onAction('extend', booking)} />
      <TextButton requiresConnection label="Check in" onPress={() => onAction('checkIn', booking)} />
    </AttentionCard>
  );
}
