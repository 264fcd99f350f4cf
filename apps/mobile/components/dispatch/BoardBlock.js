import {
  checkBookingEligibility,
  findAircraftProblem,
  formatTimeRange,
  getHeldInterval,
  getHobbsTime,
  getLocalDate,
  isOverdue,
  OPEN_STATUSES,
} from '@ramplight/domain';
import { listCurrencyAlerts } from '../../lib/currencyAlerts';
import { formatAircraftName, getStatusAppearance } from '../../lib/text/bookingText';
import { abbreviateName, formatElapsed, formatHours, formatNearTime, joinParts } from '../../lib/text/commonText';
import { TimelineBlock } from '../timeline/TimelineBlock';

function describeProgress(booking, now, timeZone) {
  if (isOverdue(booking, now)) {
    return `${formatElapsed(now - booking.endAt)} late`;
  }
  if (booking.status === 'checked_out') {
    return `Out · due ${formatNearTime(booking.endAt, getLocalDate(now, timeZone), timeZone)}`;
  }
  if (booking.status === 'completed') {
    return `Done · ${formatHours(booking.aircraftId ? getHobbsTime(booking) : booking.instructorTime)}`;
  }
  return booking.status === 'requested' ? 'Requested' : null;
}

/** Returns the { tone, label } of what needs attention most. With `isStated`, the label is also the block's detail. */
function findAlert(booking, recordLookup, ruleContext) {
  if (booking.billingSyncState === 'failed') {
    return { tone: 'warning', label: 'Billing not sent', isStated: true };
  }
  if (findAircraftProblem(booking, recordLookup.aircraftById.get(booking.aircraftId), ruleContext) === 'not_back') {
    return { tone: 'warning', label: 'Aircraft not back', isStated: true };
  }
  return OPEN_STATUSES.includes(booking.status)
    ? listCurrencyAlerts(checkBookingEligibility(booking, recordLookup))[0]
    : null;
}

export function BoardBlock({ booking, rowTitle, showsAircraft, scale, recordLookup, ruleContext, onAction }) {
  const { profilesById, aircraftById, timeZone } = recordLookup;
  const { label: statusLabel, tone } = getStatusAppearance(booking, ruleContext.now);
  const pilotName = profilesById.get(booking.memberId).fullName;
  const instructorText = booking.instructorId
    ? abbreviateName(profilesById.get(booking.instructorId).fullName)
    : 'Solo';
  const assignment = showsAircraft ? formatAircraftName(booking, aircraftById) : instructorText;
  const alert = findAlert(booking, recordLookup, ruleContext);
  const progress = alert?.isStated ? alert.label : describeProgress(booking, ruleContext.now, timeZone);
  return (
    <TimelineBlock
      scale={scale}
      interval={getHeldInterval(booking, ruleContext)}
      tone={tone}
      title={abbreviateName(pilotName)}
      detail={progress ? joinParts(progress, booking.instructorId && assignment) : assignment}
      alertColor={alert?.tone}
      label={[pilotName, rowTitle, formatTimeRange(booking, timeZone), assignment, statusLabel, alert?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onAction('view', booking)}
    />
  );
}
