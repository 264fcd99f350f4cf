import { DomainError } from '../errors.js';
import { isInstructor, isStaff } from '../roles.js';
import { HOUR_MS, MINUTE_MS } from '../time/duration.js';

/** The statuses of a booking that has not been checked out or ended. */
export const SCHEDULED_STATUSES = ['requested', 'confirmed'];
export const OPEN_STATUSES = [...SCHEDULED_STATUSES, 'checked_out'];

const NO_SHOW_DELAY_MS = 30 * MINUTE_MS;

/** For each action, the statuses that allow it and who besides staff may perform it. */
const ACTION_RULES = {
  approve: { statuses: ['requested'], participants: [] },
  checkOut: { statuses: ['confirmed'], participants: ['instructor'] },
  checkIn: { statuses: ['checked_out'], participants: ['instructor'] },
  extend: { statuses: ['checked_out'], participants: ['instructor'] },
  undoCheckOut: { statuses: ['checked_out'], participants: ['instructor'] },
  reschedule: { statuses: SCHEDULED_STATUSES, participants: ['pilot', 'instructor'] },
  reassign: { statuses: SCHEDULED_STATUSES, participants: [] },
  markNoShow: { statuses: ['confirmed'], participants: [] },
  decline: { statuses: ['requested'], participants: [] },
  cancel: { statuses: SCHEDULED_STATUSES, participants: ['pilot', 'instructor'] },
  correctReadings: { statuses: ['completed'], participants: [] },
  waiveLateCancel: { statuses: ['cancelled'], participants: [] },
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

function getParticipantRole(booking, member) {
  if (booking.instructorId === member.id && isInstructor(member)) {
    return 'instructor';
  }
  return booking.memberId === member.id ? 'pilot' : null;
}

/** Returns the error code that refuses `action`, or null when `member` may perform it now. */
export function findActionViolation(action, booking, { member, now }) {
  const { statuses, participants } = ACTION_RULES[action];
  if (!isStaff(member) && !participants.includes(getParticipantRole(booking, member))) {
    return 'forbidden';
  }
  if (!statuses.includes(booking.status)) {
    return 'invalid_transition';
  }
  if (action === 'waiveLateCancel' && (!booking.lateCancel || booking.lateCancelWaived)) {
    return 'invalid_transition';
  }
  if (
    action === 'reschedule' &&
    now > booking.startAt &&
    !isStaff(member) &&
    getParticipantRole(booking, member) === 'pilot'
  ) {
    return 'booking_started';
  }
  if (action === 'markNoShow' && now < booking.startAt + NO_SHOW_DELAY_MS) {
    return 'no_show_too_early';
  }
  return null;
}

export function listAllowedActions(booking, { member, now }) {
  return Object.keys(ACTION_RULES).filter((action) => findActionViolation(action, booking, { member, now }) === null);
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
