import { getLocalDate, isInstructorOrStaff } from '@ramplight/domain';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession, useToday } from '../../hooks/useSession';
import { joinParts } from '../../lib/text/commonText';
import { formatRelativeDate } from '../../lib/text/timeText';
import { ListRow, StatusChip } from '../ui';

const STATE_CHIPS = {
  grounding: { label: 'Grounded', tone: 'error' },
  unsafe: { label: 'Unsafe', tone: 'error' },
  open: { label: 'Open', tone: 'warning' },
  deferred: { label: 'Deferred', tone: 'neutral' },
  resolved: { label: 'Resolved', tone: 'success' },
};

function getStateChip({ state, isGrounding, isUnsafe }) {
  if (state !== 'open') {
    return STATE_CHIPS[state];
  }
  return isGrounding ? STATE_CHIPS.grounding : STATE_CHIPS[isUnsafe ? 'unsafe' : 'open'];
}

/** Pilots and students do not see who reported a squawk. */
export function SquawkRow({ squawk, onPress }) {
  const { member, timeZone } = useSession();
  const today = useToday();
  const reporterName = useMemberName(isInstructorOrStaff(member) ? squawk.reportedBy : null);
  const reportedText = `Reported ${formatRelativeDate(getLocalDate(squawk.reportedAt, timeZone), today)}`;

  return (
    <ListRow
      title={squawk.description}
      detail={joinParts(reportedText, reporterName, squawk.note)}
      status={<StatusChip {...getStateChip(squawk)} />}
      onPress={onPress}
    />
  );
}
