import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { joinParts } from '../../lib/text/commonText';
import { describeEvent } from '../../lib/text/eventText';
import { formatRelativeTime } from '../../lib/text/timeText';
import { Icon, ListRow, Text } from '../ui';

export function EventRow({ event, instructorId }) {
  const session = useSession();
  const today = useToday();
  const actorName =
    useMemberName(event.actorId) ??
    (event.actorId && (event.actorId === instructorId ? 'Former instructor' : 'Front desk'));
  const { icon, color, title } = describeEvent(event, session);
  const actor = event.actorId === session.member.id ? 'You' : actorName;

  return (
    <ListRow
      leading={<Icon name={icon} color={color} />}
      title={title}
      detail={joinParts(actor, formatRelativeTime(event.at, today, session.timeZone))}
    >
      {event.note && <Text variant="detail">“{event.note}”</Text>}
    </ListRow>
  );
}
