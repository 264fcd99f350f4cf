import {
  CANCEL_REASON_LABELS,
  CLOSURE_SCOPES,
  formatDate,
  formatInterval,
  formatTime,
  getDefaultPurpose,
  getLocalDate,
  getParticipantInterval,
  getPurpose,
  isOverdue,
  PURPOSE_LABELS,
} from '@ramplight/domain';
import { compact, upperFirst } from 'es-toolkit';
import { joinParts } from './commonText';
import { SOLO_OPTION } from './resourceOptions';

const STATUS_APPEARANCES = {
  requested: { label: 'Requested', tone: 'tentative', icon: 'clock-outline' },
  confirmed: { label: 'Confirmed', tone: 'primary', icon: 'check' },
  checked_out: { label: 'Checked out', tone: 'solid', icon: 'airplane-takeoff' },
  overdue: { label: 'Overdue', tone: 'error', icon: 'clock-alert-outline' },
  completed: { label: 'Completed', tone: 'success', icon: 'check-all' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close' },
  no_show: { label: 'No-show', tone: 'warning', icon: 'account-off-outline' },
};

const STARTED_GROUND_LESSON_APPEARANCE = { label: 'Started', tone: 'solid', icon: 'school-outline' };

// The server can be newer than the installed app.
const UNKNOWN_STATUS_APPEARANCE = { label: 'Updated', tone: 'neutral', icon: 'pencil-outline' };

/** The reasons for which a request ends without having been confirmed. Its status then reads as the reason. */
const UNANSWERED_REASONS = ['declined', 'expired'];

/** Returns the reason of a cancelled booking, unless its status already states it. */
export function getCancelReasonLabel({ cancelReason }) {
  return UNANSWERED_REASONS.includes(cancelReason) ? null : CANCEL_REASON_LABELS[cancelReason];
}

export function describeApproval({ isExpired }) {
  return isExpired ? 'Its time has passed, so the request has expired' : 'Approved';
}

/** By the result of findAircraftProblem. */
export const AIRCRAFT_PROBLEM_LABELS = {
  out_of_service: 'out of service',
  under_review: 'reported unsafe',
  blocked: 'blocked for maintenance',
  not_back: 'not back yet',
};

/** Returns the { label, tone, icon } of a booking's status. */
export function getStatusAppearance(booking, now) {
  if (UNANSWERED_REASONS.includes(booking.cancelReason)) {
    return { ...STATUS_APPEARANCES.cancelled, label: CANCEL_REASON_LABELS[booking.cancelReason] };
  }
  if (isOverdue(booking, now)) {
    return STATUS_APPEARANCES.overdue;
  }
  if (booking.status === 'checked_out' && !booking.aircraftId) {
    return STARTED_GROUND_LESSON_APPEARANCE;
  }
  return STATUS_APPEARANCES[booking.status] ?? UNKNOWN_STATUS_APPEARANCE;
}

export function formatAircraftName({ aircraftId }, aircraftById) {
  return aircraftId ? (aircraftById.get(aircraftId)?.registration ?? 'Aircraft') : 'Ground lesson';
}

/** `instructorName` is null for an instructor who has left, whose name a pilot can no longer read. */
export function formatInstructorName({ instructorId }, instructorName) {
  return instructorId ? (instructorName ?? 'Former instructor') : SOLO_OPTION.label;
}

/** By the `kind` of listLimitUsages. */
export const LIMIT_NOUNS = { future: 'solo booking', weekend: 'weekend solo booking' };

/** An `isInline` action starts from the values that it changes, and has no button. */
export const ACTION_APPEARANCES = {
  approve: { label: 'Approve', icon: 'check-circle-outline', isPrimary: true },
  checkOut: { label: 'Check out', icon: 'airplane-takeoff', isPrimary: true },
  checkIn: { label: 'Check in', icon: 'airplane-landing', isPrimary: true },
  extend: { label: 'Extend', icon: 'clock-plus-outline' },
  correctOutReadings: { isInline: true },
  recordFlight: { label: 'Record flight', icon: 'playlist-plus' },
  undoCheckOut: { label: 'Undo check-out', icon: 'undo' },
  reschedule: { label: 'Reschedule', icon: 'calendar-edit' },
  reassign: { label: 'Reassign', icon: 'swap-horizontal' },
  markNoShow: { label: 'No-show', icon: 'account-off-outline', isDestructive: true },
  decline: { label: 'Decline', icon: 'cancel', isDestructive: true },
  cancel: { label: 'Cancel', icon: 'close-circle-outline', isDestructive: true },
  correctReadings: { label: 'Correct readings', icon: 'counter' },
  waiveLateCancel: { label: 'Waive late cancellation', icon: 'hand-heart-outline' },
  waiveNoShow: { label: 'Waive no-show', icon: 'hand-heart-outline' },
};

const CLOSURE_TITLES = {
  all_flights: { weather: 'Closed for weather', airport_closed: 'Airport closed', other: 'Closed' },
  solo_flights: {
    weather: 'No solo flights: weather',
    airport_closed: 'No solo flights: airport closed',
    other: 'No solo flights',
  },
};

export function getClosureTitle({ resourceId, closureReason }) {
  return CLOSURE_TITLES[resourceId]?.[closureReason] ?? 'Closed';
}

/** Returns the title of an unavailability on a timeline or in a list. */
export function getUnavailabilityTitle(unavailability) {
  const { resourceId, aircraftId, label } = unavailability;
  if (CLOSURE_SCOPES.includes(resourceId)) {
    return getClosureTitle(unavailability);
  }
  return aircraftId && label ? label : 'Unavailable';
}

/** Returns "From 9:30 AM, until 12:30 PM", or null for a booking without briefing time. */
export function formatBriefing(booking, timeZone) {
  const { startAt, endAt } = getParticipantInterval(booking);
  const parts = compact([
    startAt < booking.startAt && `from ${formatTime(startAt, timeZone)}`,
    endAt > booking.endAt && `until ${formatTime(endAt, timeZone)}`,
  ]);
  return parts.length > 0 ? upperFirst(parts.join(', ')) : null;
}

/** Returns "briefing at 9:30 AM", or null for a booking without a briefing before it. */
export function formatBriefingStart(booking, timeZone) {
  return booking.briefingMinutes > 0
    ? `briefing at ${formatTime(getParticipantInterval(booking).startAt, timeZone)}`
    : null;
}

/** Returns a line such as "Aircraft: N734QD, was N172SP" for each fact that differs between two versions of a booking. */
export function listBookingDifferences(before, after, { aircraftById, instructors, timeZone }) {
  const getInstructorName = ({ instructorId }) => instructors.find(({ id }) => id === instructorId)?.fullName;
  const formatters = {
    Time: (booking) => formatInterval(booking, timeZone),
    Aircraft: (booking) => formatAircraftName(booking, aircraftById),
    Instructor: (booking) => formatInstructorName(booking, getInstructorName(booking)),
  };
  return Object.entries(formatters)
    .filter(([, formatFact]) => formatFact(before) !== formatFact(after))
    .map(([label, formatFact]) => `${label}: ${formatFact(after)}, was ${formatFact(before)}`);
}

/** Returns the purpose of a booking, unless it is the one that goes without saying. */
export function getNotablePurpose(booking) {
  return getPurpose(booking) === getDefaultPurpose(booking) ? null : PURPOSE_LABELS[booking.purpose];
}

/** Returns "Checkride · to Sedona". */
export function formatPurpose(booking) {
  return joinParts(PURPOSE_LABELS[getPurpose(booking)], booking.destination && `to ${booking.destination}`);
}

/** Returns "Fri 4:00 PM – Sun 12:00 PM". */
export function formatTrip(interval, timeZone) {
  return [interval.startAt, interval.endAt]
    .map((instant) => `${formatDate(getLocalDate(instant, timeZone), 'EEE')} ${formatTime(instant, timeZone)}`)
    .join(' – ');
}
