import {
  formatDate,
  formatTime,
  formatTimeRange,
  getCompletedHours,
  getFlightDate,
  getHeldInterval,
  getLocalDate,
  isOverdue,
} from '@ramplight/domain';
import { compact, uniq } from 'es-toolkit';
import { findBookingProblem } from '../../lib/bookingProblems';
import { formatAircraftName, formatPurpose, getNotablePurpose, getStatusAppearance } from '../../lib/text/bookingText';
import { formatHours, joinParts } from '../../lib/text/commonText';
import { getFirstName, getInitials, getSurname } from '../../lib/text/nameText';
import { formatClock, formatElapsed } from '../../lib/text/timeText';
import { TimelineBlock } from '../timeline/TimelineBlock';

/** Returns what a block can say of a booking's progress, longest first. */
function listProgressTexts(booking, now, timeZone) {
  if (isOverdue(booking, now)) {
    return [`${formatElapsed(now - booking.endAt)} late`, 'Late'];
  }
  if (booking.status === 'checked_out') {
    const dueDate = getFlightDate(booking, timeZone);
    const weekday = dueDate === getLocalDate(now, timeZone) ? null : formatDate(dueDate, 'EEE');
    return [
      `Due ${weekday ? `${weekday} ${formatTime(booking.endAt, timeZone)}` : formatClock(booking.endAt, timeZone)}`,
      'Out',
    ];
  }
  if (booking.status === 'completed' && booking.isSummary) {
    return ['Done'];
  }
  if (booking.status === 'completed') {
    return [`Done · ${formatHours(getCompletedHours(booking))}`, 'Done'];
  }
  return [];
}

/** Returns the candidates for a block's second line, longest first. */
function listDetails(booking, { assignment, problem, now, timeZone }) {
  const progressTexts =
    booking.billingSyncState === 'failed' ? [problem.label, 'Not sent'] : listProgressTexts(booking, now, timeZone);
  const destination = booking.destination && `To ${booking.destination}`;
  const purpose = getNotablePurpose(booking);
  if (progressTexts.length > 0) {
    return [joinParts(destination, progressTexts[0]), ...progressTexts];
  }
  return [
    joinParts(purpose, destination, assignment),
    joinParts(purpose, destination),
    purpose,
    purpose?.split(' ')[0],
    destination,
    assignment,
  ];
}

function formatSurnameFirst(fullName) {
  return uniq([getSurname(fullName), getFirstName(fullName)]).join(', ');
}

/** An overdue flight can reach under the block that follows it at `nextStartAt`. */
export function BoardBlock({
  booking,
  nextStartAt = Infinity,
  rowTitle,
  showsAircraft,
  scale,
  recordLookup,
  ruleContext,
  onAction,
}) {
  const { profilesById, aircraftById, timeZone } = recordLookup;
  const { now } = ruleContext;
  const { label: statusLabel, tone } = getStatusAppearance(booking, now);
  const pilotName = profilesById.get(booking.memberId).fullName;
  const instructorName = profilesById.get(booking.instructorId)?.fullName;
  const aircraftName = booking.aircraftId ? formatAircraftName(booking, aircraftById) : 'Ground';
  const assignment = showsAircraft ? aircraftName : getSurname(instructorName ?? 'Solo');
  const problem = findBookingProblem(booking, recordLookup, ruleContext);
  const interval = getHeldInterval(booking, ruleContext);
  const labelParts = [
    pilotName,
    rowTitle,
    formatTimeRange(booking, timeZone),
    showsAircraft ? aircraftName : (instructorName ?? 'Solo'),
    (booking.purpose || booking.destination) && formatPurpose(booking),
    statusLabel,
    problem?.label,
  ];
  return (
    <TimelineBlock
      scale={scale}
      interval={interval}
      textInterval={{ startAt: interval.startAt, endAt: Math.min(interval.endAt, nextStartAt) }}
      tone={tone}
      titles={[!scale.isFit && formatSurnameFirst(pilotName), getSurname(pilotName), getInitials(pilotName)]}
      details={listDetails(booking, { assignment, problem, now, timeZone })}
      alertColor={problem?.tone}
      label={compact(labelParts).join(', ')}
      onPress={() => onAction('view', booking)}
    />
  );
}
