import { formatTime } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useLiveBooking } from '../../hooks/useLiveBooking';
import { useMemberName } from '../../hooks/useMemberName';
import { useNow, useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getMemberQuery } from '../../lib/api/members';
import { formatAircraftName, getNotablePurpose } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';
import { getFirstName } from '../../lib/text/nameText';
import { formatElapsed, formatNearTime } from '../../lib/text/timeText';
import { TextButton } from '../ui';
import { AttentionCard } from './AttentionCard';

export function OverdueCard({ item: { booking, waitingBooking }, onAction }) {
  const { timeZone, aircraftById } = useSession();
  const now = useNow();
  const today = useToday();
  const waitingName = useMemberName(waitingBooking?.memberId);
  const movableBooking = useLiveBooking(waitingBooking).data;
  const callPhone = useCallPhone();
  const pilot = useSubscription({ pilot: getMemberQuery(booking.memberId) }).data?.pilot;

  return (
    <AttentionCard
      icon="clock-alert-outline"
      tone="error"
      title={`${formatAircraftName(booking, aircraftById)} is ${formatElapsed(now - booking.endAt)} overdue`}
      detail={compact([
        joinParts(
          pilot?.fullName,
          getNotablePurpose(booking),
          booking.destination && `to ${booking.destination}`,
          `due back ${formatNearTime(booking.endAt, today, timeZone)}`,
        ),
        booking.note && `“${booking.note}”`,
        waitingName && `${waitingName} has it at ${formatTime(waitingBooking.startAt, timeZone)}`,
      ]).join('\n')}
    >
      {pilot?.phone && <TextButton label="Call" onPress={() => callPhone(pilot.phone)} />}
      <TextButton requiresConnection label="Extend" onPress={() => onAction('extend', booking)} />
      <TextButton requiresConnection label="Check in" onPress={() => onAction('checkIn', booking)} />
      {waitingName && movableBooking && (
        <TextButton
          requiresConnection
          label={`Move ${getFirstName(waitingName)}`}
          onPress={() => onAction('reschedule', movableBooking)}
        />
      )}
    </AttentionCard>
  );
}
