import {
  CANCEL_REASON_LABELS,
  CLOSURE_REASON_LABELS,
  formatDateTime,
  formatDecimal,
  formatTime,
  getLocalDate,
} from '@ramplight/domain';
import { formatAircraftName } from './bookingText';
import { formatHours, joinParts } from './commonText';

function describeAircraftChange({ from, to }, { aircraftById }) {
  const [fromName, toName] = [from, to].map((placement) => formatAircraftName(placement, aircraftById));
  return from.aircraftId ? `Aircraft changed from ${fromName} to ${toName}` : `${toName} added`;
}

function describeInstructorChange({ from, to }, { instructors }) {
  if (!to.instructorId) {
    return 'Instructor removed';
  }
  const name = instructors.find(({ id }) => id === to.instructorId)?.fullName ?? 'a former instructor';
  return from.instructorId ? `Instructor changed to ${name}` : `Instructor added: ${name}`;
}

function describeResourceChange(details, session) {
  const { from, to } = details;
  return joinParts(
    from.aircraftId !== to.aircraftId && describeAircraftChange(details, session),
    from.instructorId !== to.instructorId && describeInstructorChange(details, session),
  );
}

function describeReschedule(details, session) {
  const { from, to, isLate } = details;
  const { timeZone } = session;
  const isSameDate = getLocalDate(from.startAt, timeZone) === getLocalDate(to.startAt, timeZone);
  const previousStart = isSameDate ? formatTime(from.startAt, timeZone) : formatDateTime(from.startAt, timeZone);
  const change = from.startAt === to.startAt ? 'Rescheduled' : `Rescheduled from ${previousStart}`;
  return joinParts(isLate ? `${change} (late)` : change, describeResourceChange(details, session));
}

function describeCancellation({ reason, isLate, isWaived }) {
  if (reason === 'expired') {
    return 'Request expired';
  }
  return joinParts(isLate && !isWaived ? 'Cancelled late' : 'Cancelled', CANCEL_REASON_LABELS[reason]);
}

function describeCorrection({ previousHobbsTime, hobbsTime }) {
  return previousHobbsTime === hobbsTime
    ? 'Readings corrected'
    : `Corrected from ${formatHours(previousHobbsTime)} to ${formatHours(hobbsTime)}`;
}

function describeOutCorrection({ previousHobbsOut, hobbsOut }) {
  return previousHobbsOut === hobbsOut
    ? 'Out readings corrected'
    : `Hobbs out corrected from ${formatDecimal(previousHobbsOut)} to ${formatDecimal(hobbsOut)}`;
}

/** `participle` completes "This booking was just …". `getTitle` takes the event's details and the session. */
const EVENT_KINDS = {
  created: { icon: 'check-circle', color: 'success', participle: 'booked', getTitle: () => 'Booked and confirmed' },
  requested: { icon: 'clock-outline', color: 'primary', participle: 'requested', getTitle: () => 'Requested' },
  approved: { icon: 'check-circle', color: 'success', participle: 'approved', getTitle: () => 'Approved' },
  declined: { icon: 'cancel', color: 'error', participle: 'declined', getTitle: () => 'Request declined' },
  rescheduled: { icon: 'calendar-edit', color: 'primary', participle: 'rescheduled', getTitle: describeReschedule },
  reassigned: {
    icon: 'swap-horizontal',
    color: 'primary',
    participle: 'reassigned',
    getTitle: (details, session) => describeResourceChange(details, session) || 'Reassigned',
  },
  cancelled: { icon: 'close-circle', color: 'error', participle: 'cancelled', getTitle: describeCancellation },
  converted: {
    icon: 'weather-pouring',
    color: 'primary',
    participle: 'changed by a closure',
    getTitle: ({ to, closureReason }) =>
      joinParts(
        to.aircraftId ? 'Moved to the simulator' : 'Turned into a ground lesson',
        CLOSURE_REASON_LABELS[closureReason],
      ),
  },
  kept: {
    icon: 'airplane-check',
    color: 'success',
    participle: 'kept in a closure',
    getTitle: () => 'Kept in spite of a closure',
  },
  briefing_shortened: {
    icon: 'clock-edit-outline',
    color: 'primary',
    participle: 'given a shorter briefing',
    getTitle: () => 'Briefing shortened by another flight',
  },
  debriefing_shortened: {
    icon: 'clock-edit-outline',
    color: 'primary',
    participle: 'given a shorter debriefing',
    getTitle: () => 'Debriefing shortened by another flight',
  },
  details_changed: {
    icon: 'text-box-edit-outline',
    color: 'primary',
    participle: 'edited',
    getTitle: () => 'Purpose or notes changed',
  },
  late_cancel_waived: {
    icon: 'hand-heart-outline',
    color: 'success',
    participle: 'waived',
    getTitle: () => 'Late cancellation waived',
  },
  late_reschedule_waived: {
    icon: 'hand-heart-outline',
    color: 'success',
    participle: 'waived',
    getTitle: () => 'Late reschedule waived',
  },
  no_show_waived: {
    icon: 'hand-heart-outline',
    color: 'success',
    participle: 'waived',
    getTitle: () => 'No-show waived',
  },
  imported: {
    icon: 'file-upload-outline',
    color: 'primary',
    participle: 'imported',
    getTitle: () => 'Imported from a file',
  },
  no_show: {
    icon: 'account-off-outline',
    color: 'warning',
    participle: 'marked as a no-show',
    getTitle: () => 'Marked as a no-show',
  },
  checked_out: {
    icon: 'airplane-takeoff',
    color: 'primary',
    participle: 'checked out',
    getTitle: ({ overriddenCodes }) =>
      overriddenCodes.length > 0
        ? `Checked out with a ${overriddenCodes.includes('member_on_hold') ? 'hold' : 'currency'} override`
        : 'Checked out',
  },
  check_out_undone: {
    icon: 'undo',
    color: 'primary',
    participle: 'put back to confirmed',
    getTitle: () => 'Check-out undone',
  },
  extended: {
    icon: 'clock-plus-outline',
    color: 'primary',
    participle: 'extended',
    getTitle: ({ endAt }, { timeZone }) => `Extended to ${formatTime(endAt, timeZone)}`,
  },
  checked_in: { icon: 'airplane-landing', color: 'success', participle: 'checked in', getTitle: () => 'Checked in' },
  recorded: { icon: 'playlist-check', color: 'success', participle: 'recorded', getTitle: () => 'Recorded afterwards' },
  out_readings_corrected: {
    icon: 'counter',
    color: 'primary',
    participle: 'corrected',
    getTitle: describeOutCorrection,
  },
  corrected: { icon: 'counter', color: 'primary', participle: 'corrected', getTitle: describeCorrection },
  billing_queued: {
    icon: 'receipt-text-outline',
    color: 'primary',
    participle: 'sent to billing',
    getTitle: () => 'Sent to billing',
  },
  billing_settled: {
    icon: 'receipt-text-check-outline',
    color: 'success',
    participle: 'settled by hand',
    getTitle: () => 'Billing settled by hand',
  },
  billing_retried: {
    icon: 'receipt-text-outline',
    color: 'primary',
    participle: 'sent to billing again',
    getTitle: () => 'Billing retried',
  },
};

// The server can be newer than the installed app.
const UNKNOWN_EVENT_KIND = {
  icon: 'pencil-outline',
  color: 'primary',
  participle: 'changed',
  getTitle: () => 'Updated',
};

/** Returns the { icon, color, title } of a BookingEvent. */
export function describeEvent({ kind, details }, session) {
  const { icon, color, getTitle } = EVENT_KINDS[kind] ?? UNKNOWN_EVENT_KIND;
  return { icon, color, title: getTitle(details, session) };
}

export function getEventParticiple(kind) {
  return (EVENT_KINDS[kind] ?? UNKNOWN_EVENT_KIND).participle;
}
