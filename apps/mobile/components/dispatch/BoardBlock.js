import {
  checkBookingEligibility,
  formatTime,
  formatTimeRange,
  getHobbsTime,
  isOverdue,
  OPEN_STATUSES,
} from '@ramplight/domain';
import { listCurrencyAlerts } from '../../lib/currencyAlerts';
import { formatAircraftName, getStatusAppearance } from '../../lib/text/bookingText';
import { abbreviateName, formatElapsed, formatHours, joinParts } from '../../lib/text/commonText';
import { TimelineBlock } from '../timeline/TimelineBlock';

function describeProgress(booking, now, timeZone) {
  if (isOverdue(booking, now)) {
    return `${formatElapsed(now - booking.endAt)} late`;
  }
  if (booking.status === 'checked_out') {
    return `Out · due ${formatTime(booking.endAt, timeZone)}`;
  }
  if (booking.status === 'completed') {
    return `Done · ${formatHours(booking.aircraftId ? getHobbsTime(booking) : booking.instructorTime)}`;
  }
  return booking.status === 'requested' ? 'Requested' : null;
}

export function BoardBlock({ booking, rowTitle, showsAircraft, scale, recordLookup, now, onAction }) {
  const { profilesById, aircraftById, timeZone } = recordLookup;
  const { label: statusLabel, tone } = getStatusAppearance(booking, now);
  const pilotName = profilesById.get(booking.memberId).fullName;
  const instructorText = booking.instructorId
    ? abbreviateName(profilesById.get(booking.instructorId).fullName)
    : 'Solo';
  const assignment = showsAircraft ? formatAircraftName(booking, aircraftById) : instructorText;
  const [alert] = OPEN_STATUSES.includes(booking.status)
    ? listCurrencyAlerts(checkBookingEligibility(booking, recordLookup))
    : [];
  const progress = describeProgress(booking, now, timeZone);

  return (
    <TimelineBlock
      scale={scale}
      interval={booking}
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
