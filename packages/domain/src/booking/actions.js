import { compact, intersection } from 'es-toolkit';
import { DomainError } from '../errors.js';
import { isInstructor, isStaff } from '../roles.js';
import { HOUR_MS, MINUTE_MS } from '../time/duration.js';
import { getInstant, getLocalDate } from '../time/timeZone.js';

/** The statuses of a booking that has not been checked out or ended. */
export const SCHEDULED_STATUSES = ['requested', 'confirmed'];
export const OPEN_STATUSES = [...SCHEDULED_STATUSES, 'checked_out'];

/** The statuses of a booking that occupies its aircraft and participants. */
export const HOLDING_STATUSES = [...OPEN_STATUSES, 'completed'];

const NO_SHOW_DELAY_MS = 30 * MINUTE_MS;

export const SELF_CHECK_OUT_LEAD_MS = HOUR_MS;

/** For each action, the statuses that allow it and who besides staff may perform it. See listParticipantRoles. */
const ACTION_RULES = {
  approve: { statuses: ['requested'], participants: [] },
  checkOut: { statuses: ['confirmed'], participants: ['instructor', 'selfDispatcher'] },
  checkIn: { statuses: ['checked_out'], participants: ['instructor', 'selfDispatcher'] },
  extend: { statuses: ['checked_out'], participants: ['instructor', 'selfDispatcher'] },
  correctOutReadings: { statuses: ['checked_out'], participants: ['instructor', 'selfDispatcher'] },
  recordFlight: { statuses: ['confirmed'], participants: [] },
  undoCheckOut: { statuses: ['checked_out'], participants: ['instructor'] },
  reschedule: { statuses: SCHEDULED_STATUSES, participants: ['pilot', 'instructor'] },
  reassign: { statuses: SCHEDULED_STATUSES, participants: [] },
  markNoShow: { statuses: ['confirmed'], participants: [] },
  decline: { statuses: ['requested'], participants: [] },
  cancel: { statuses: SCHEDULED_STATUSES, participants: ['pilot', 'instructor'] },
  correctReadings: { statuses: ['completed'], participants: [] },
  waiveLateCancel: { statuses: ['cancelled'], participants: [] },
  waiveNoShow: { statuses: ['no_show'], participants: [] },
};

/** True while the booking occupies its aircraft and participants. */
export function isHoldingSlots(booking) {
  return booking.status !== 'cancelled' && booking.status !== 'no_show';
}

export function isOverdue(booking, now) {
  return booking.status === 'checked_out' && now > booking.endAt;
}

export function isExpiredRequest(booking, now) {
  return booking.status === 'requested' && now >= booking.endAt;
}

/** True when `member` checks their own solo flight out and in. Losing the permission in the air does not strand them. */
export function isSelfDispatcher(booking, member) {
  const isOwnSolo = booking.memberId === member.id && !booking.instructorId && !isStaff(member);
  return isOwnSolo && Boolean(member.canSelfDispatch || (booking.isSelfDispatched && booking.status === 'checked_out'));
}

function listParticipantRoles(booking, member) {
  return compact([
    booking.instructorId === member.id && isInstructor(member) && 'instructor',
    booking.memberId === member.id && 'pilot',
    isSelfDispatcher(booking, member) && 'selfDispatcher',
  ]);
}

function findSelfCheckOutViolation({ startAt, endAt }, now) {
  if (now < startAt - SELF_CHECK_OUT_LEAD_MS) {
    return 'self_check_out_too_early';
  }
  return now >= endAt ? 'booking_ended' : null;
}

/** By action, the error code of a condition beyond status and role. */
const ACTION_CONDITIONS = {
  checkOut: (booking, { member, now }) => isSelfDispatcher(booking, member) && findSelfCheckOutViolation(booking, now),
  correctOutReadings: ({ aircraftId }) => !aircraftId && 'invalid_transition',
  recordFlight: ({ startAt }, { now }) => now < startAt + NO_SHOW_DELAY_MS && 'flight_in_future',
  reschedule: ({ memberId, startAt }, { member, now }) =>
    now > startAt && memberId === member.id && !isStaff(member) && 'booking_started',
  waiveNoShow: ({ isNoShowWaived }) => isNoShowWaived && 'invalid_transition',
  markNoShow: ({ startAt }, { now }) => now < startAt + NO_SHOW_DELAY_MS && 'no_show_too_early',
  waiveLateCancel: ({ lateCancel, lateCancelWaived }) => (!lateCancel || lateCancelWaived) && 'invalid_transition',
};

/** Returns the error code that refuses `action`, or null when `member` may perform it now. */
export function findActionViolation(action, booking, { member, now }) {
  const { statuses, participants } = ACTION_RULES[action];
  if (!isStaff(member) && intersection(participants, listParticipantRoles(booking, member)).length === 0) {
    return 'forbidden';
  }
  if (!statuses.includes(booking.status)) {
    return 'invalid_transition';
  }
  return ACTION_CONDITIONS[action]?.(booking, { member, now }) || null;
}

export function listAllowedActions(booking, { member, now }) {
  return Object.keys(ACTION_RULES).filter((action) => findActionViolation(action, booking, { member, now }) === null);
}

/** True for a booking that ended before today and was neither flown nor cancelled. */
export function isLeftOpen(booking, { organization: { timezone }, now }) {
  return booking.status === 'confirmed' && booking.endAt <= getInstant(getLocalDate(now, timezone), 0, timezone);
}

/** Staff book for anyone, an instructor books their own lessons, and everyone else books for themself. */
export function assertCanBookFor(member, { memberId, instructorId }) {
  const isOwnLesson = isInstructor(member) && instructorId === member.id;
  if (memberId !== member.id && !isStaff(member) && !isOwnLesson) {
    throw new DomainError('forbidden', 'Caller cannot book for this member', { memberId, role: member.role });
  }
}

/** Returns the status of a booking for `interval` that `member` creates or reschedules. */
export function getInitialStatus({ startAt, endAt }, { organization, member }) {
  const isLongEnough = endAt - startAt > (organization.approvalAboveHours ?? 0) * HOUR_MS;
  return organization.requiresApproval && isLongEnough && !isStaff(member) ? 'requested' : 'confirmed';
}
