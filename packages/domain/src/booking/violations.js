import { findConflict } from '../availability/busyIndex.js';
import { DomainError } from '../errors.js';
import { checkBookingEligibility } from './recordLookup.js';
import { findLengthViolation, findTimeViolation } from './timeLimits.js';

// Each rule takes (draft, facts, context) and returns a violation, { code, details }, or null.

function isExtension({ storedBooking }) {
  return storedBooking?.status === 'checked_out';
}

function findTimeLimitCode(draft, facts, context) {
  const { storedBooking } = facts;
  if (isExtension(facts)) {
    return draft.endAt > storedBooking.endAt ? findLengthViolation(draft, context.organization) : 'invalid_time_range';
  }
  const hasSameTimes = storedBooking?.startAt === draft.startAt && storedBooking.endAt === draft.endAt;
  return hasSameTimes ? null : findTimeViolation(draft, context);
}

export function findTimeLimitViolation(draft, facts, context) {
  const code = findTimeLimitCode(draft, facts, context);
  const { maxBookingHours, maxDaysAhead } = context.organization;
  return code && { code, details: { maxBookingHours, maxDaysAhead } };
}

export function findInstructorViolation({ memberId, instructorId }, { instructorsById }) {
  const isValid = !instructorId || (instructorsById.has(instructorId) && instructorId !== memberId);
  return isValid ? null : { code: 'invalid_instructor', details: { instructorId } };
}

function findParticipantViolation(draft, facts) {
  return isExtension(facts) ? null : findInstructorViolation(draft, facts.recordLookup);
}

function findEligibilityViolation(draft, facts) {
  // The app checks a draft before its pilot is chosen, and a flight that is out has already been checked.
  if (!facts.recordLookup.profilesById.has(draft.memberId) || isExtension(facts)) {
    return null;
  }
  const { isEligible, failureCodes } = checkBookingEligibility(draft, facts.recordLookup);
  return isEligible ? null : { code: 'not_eligible', details: { failureCodes } };
}

function findConflictViolation(draft, facts) {
  const checkedTime = isExtension(facts) ? { ...draft, startAt: facts.storedBooking.endAt } : draft;
  const conflict = findConflict(facts.busyIndex, checkedTime);
  return conflict && { code: conflict.code, details: { resource: conflict.resource } };
}

// Conflicts come last, so that an error never reveals the schedule of a member who cannot be on the booking.
const BOOKING_RULES = [
  findTimeLimitViolation,
  findParticipantViolation,
  findEligibilityViolation,
  findConflictViolation,
];

/**
 * Returns the first rule that a new, moved or extended booking breaks, as { code, details }, or null.
 * @param {BookingDraft} draft
 * @param {{ recordLookup: RecordLookup, busyIndex: object, storedBooking?: Booking }} facts `storedBooking` is the
 *   booking that the draft changes.
 * @param {RuleContext} context
 */
export function findBookingViolation(draft, facts, context) {
  for (const findViolation of BOOKING_RULES) {
    const violation = findViolation(draft, facts, context);
    if (violation) {
      return violation;
    }
  }
  return null;
}

export function assertNoViolation(violation) {
  if (violation) {
    throw new DomainError(violation.code, 'Booking breaks a rule', violation.details);
  }
}
