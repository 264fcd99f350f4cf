import {
  CANCEL_REASON_LABELS,
  formatDateTime,
  formatInterval,
  formatTime,
  getParticipantInterval,
  isClosureCancellation,
  SCHEDULED_STATUSES,
} from '@ramplight/domain';
import { compact, uniq, without } from 'es-toolkit';
import { formatLines } from './formatLines.js';

/** By event kind, the title for one booking, and what follows the count of several. */
const CHANGE_TITLES = {
  created: ['New booking', 'new bookings'],
  requested: ['New booking request', 'new booking requests'],
  approved: ['Booking approved'],
  declined: ['Booking request declined'],
  rescheduled: ['Booking rescheduled'],
  reassigned: [null, 'bookings changed'],
  cancelled: ['Booking cancelled', 'bookings cancelled'],
  late_cancel_waived: ['Late cancellation waived'],
  late_reschedule_waived: ['Late reschedule waived'],
  no_show_waived: ['No-show waived'],
  no_show: ['Booking marked as a no-show'],
  check_out_undone: ['Check-out undone'],
  recorded: ['Flight recorded'],
  details_changed: ['Booking details changed'],
  extended: ['Booking extended'],
  corrected: ['Flight readings corrected', 'flights corrected'],
  briefing_shortened: ['Your briefing starts later'],
  converted: [null, 'bookings changed by a closure'],
  kept: ['Your flight goes ahead', 'bookings changed by a closure'],
  // These are special cases of a kind. The first three are the reasons of a closure.
  weather: ['Cancelled for weather', 'flights cancelled for weather'],
  airport_closed: ['Cancelled: the airport is closed', 'flights cancelled: the airport is closed'],
  other: ['Cancelled: flying is closed', 'flights cancelled: flying is closed'],
  expired: ['Booking request expired'],
  kept_request: ['Your request is still waiting for approval', 'bookings changed by a closure'],
  removed: ['You are no longer on a lesson', 'lessons are no longer yours'],
};

function getChangeKind(memberId, { booking, event }) {
  if (!booking.participantIds.includes(memberId)) {
    return 'removed';
  }
  if (isClosureCancellation({ booking, event })) {
    return booking.cancelReason;
  }
  if (event.kind === 'kept' && booking.status === 'requested') {
    return 'kept_request';
  }
  return event.kind === 'cancelled' && booking.cancelReason === 'expired' ? 'expired' : event.kind;
}

const CLOSURE_SENTENCES = {
  weather: 'Flying is closed for weather.',
  airport_closed: 'The airport is closed.',
  other: 'Flying is closed.',
};

function getReassignmentTitle({ from, to, closureReason }) {
  if (closureReason) {
    return to.aircraftId ? 'Your lesson moves to the simulator' : 'Your lesson is now a ground lesson';
  }
  if (from.aircraftId === to.aircraftId) {
    return 'Instructor changed';
  }
  return from.instructorId === to.instructorId ? 'Aircraft changed' : 'Aircraft and instructor changed';
}

/** True when the line of a change names the instructor. A guest has no app in which to look them up. */
function includesInstructorName(memberId, { booking, event }) {
  const isNewLesson = event.kind === 'created' && booking.instructorId && booking.memberId === memberId;
  return Boolean(isNewLesson || event.details?.to?.instructorId);
}

function describeChange(memberId, { booking, event }, { aircraftById, instructorsById, pilotsById, timeZone }) {
  const { from = booking } = event.details ?? {};
  const getAircraftName = ({ aircraftId }) => aircraftById.get(aircraftId)?.registration ?? 'Ground lesson';
  const instructorText = booking.instructorId
    ? `with ${instructorsById.get(booking.instructorId)?.fullName ?? 'another instructor'}`
    : 'solo';
  return compact([
    booking.memberId !== memberId && pilotsById.get(booking.memberId)?.fullName,
    formatInterval(booking, timeZone),
    getAircraftName(booking),
    event.kind === 'created' && includesInstructorName(memberId, { booking, event }) && instructorText,
    SCHEDULED_STATUSES.includes(booking.status) &&
      (booking.briefingMinutes > 0 || event.kind === 'briefing_shortened') &&
      `meet at ${formatTime(getParticipantInterval(booking).startAt, timeZone)}`,
    event.kind === 'kept' && (booking.status === 'requested' ? 'not cancelled' : 'goes ahead'),
    from.aircraftId !== booking.aircraftId && `was ${getAircraftName(from)}`,
    from.instructorId !== booking.instructorId && `now ${instructorText}`,
    from.startAt !== booking.startAt && `moved from ${formatDateTime(from.startAt, timeZone)}`,
  ]).join(' · ');
}

function describeReason(kind, { details }, isPilot) {
  if (kind === 'expired') {
    return 'Its time passed before it was approved.';
  }
  if (kind in CLOSURE_SENTENCES) {
    return isPilot ? 'You are welcome to book another time.' : null;
  }
  if (details?.closureReason) {
    return `${CLOSURE_SENTENCES[details.closureReason]} If you would rather not come, cancel with no late flag.`;
  }
  return details?.reason ? `Reason: ${CANCEL_REASON_LABELS[details.reason]}.` : null;
}

/** Describes for one member the `changes`, each { booking, event }, that one request made. */
export function buildBookingChangeText(memberId, changes, names) {
  const [{ booking, event }] = changes;
  const kind = getChangeKind(memberId, changes[0]);
  const [singularTitle, pluralTitle] = CHANGE_TITLES[kind];
  // The notes of these kinds are written for the pilot. Any other stays in the booking's history.
  const note =
    [...Object.keys(CLOSURE_SENTENCES), 'converted', 'kept', 'kept_request', 'declined'].includes(kind) && event.note;
  const lines = formatLines(changes.map((change) => describeChange(memberId, change, names)));
  return {
    title:
      changes.length > 1 ? `${changes.length} ${pluralTitle}` : (singularTitle ?? getReassignmentTitle(event.details)),
    body: compact([lines, note && `“${note}”`, describeReason(kind, event, booking.memberId === memberId)]).join('\n'),
    hasFreeText: Boolean(note) || changes.some((change) => includesInstructorName(memberId, change)),
    namedPilotIds: without(uniq(changes.map((change) => change.booking.memberId)), memberId),
  };
}
