import { pick } from 'es-toolkit';
import { findBlockingInspection } from '../aircraft/inspections.js';
import { getOverdueHold } from '../aircraft/serviceability.js';
import { filterBusyIndex, findConflict, getConflictDetails } from '../availability/busyIndex.js';
import { isOutsideWorkingHours, teachesIn } from '../availability/workingHours.js';
import { DomainError } from '../errors.js';
import { isStaff } from '../roles.js';
import { hasOverlap, listFreeIntervals } from '../time/slots.js';
import { getLocalDate } from '../time/timeZone.js';
import { SCHEDULED_STATUSES } from './actions.js';
import { BRIEFING_FIELDS, findBriefingConflict, keepsBriefing } from './briefing.js';
import { checkBookingEligibility } from './recordLookup.js';
import { listLimitUsages } from './soloLimits.js';
import { findExtensionViolation, findTimeViolation } from './timeLimits.js';

// Each rule takes (draft, facts, context) and returns a violation, { code, details }, or null. A conflict with a booking
// also has that `bookingId`, which is not sent to the caller.

function isExtension({ storedBooking }) {
  return storedBooking?.status === 'checked_out';
}

function hasSameTimes(draft, storedBooking) {
  return storedBooking?.startAt === draft.startAt && storedBooking.endAt === draft.endAt;
}

/** The fields that a move can change. */
export const PLACEMENT_FIELDS = ['startAt', 'endAt', 'aircraftId', 'instructorId'];

export function isSamePlacement(draft, booking) {
  return PLACEMENT_FIELDS.every((field) => draft[field] === booking[field]);
}

/** Returns the intervals in which the draft takes its aircraft and the stored booking does not. */
function listAddedAircraftTimes(draft, { storedBooking }) {
  return listFreeIntervals(draft, storedBooking?.aircraftId === draft.aircraftId ? [storedBooking] : []);
}

function findTimeLimitCode(draft, facts, context) {
  const { storedBooking } = facts;
  if (isExtension(facts)) {
    return findExtensionViolation(storedBooking, draft.endAt, context);
  }
  return hasSameTimes(draft, storedBooking) ? null : findTimeViolation(draft, context);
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

function findInspectionViolation(draft, facts, { organization, now }) {
  const aircraft = facts.recordLookup.aircraftById.get(draft.aircraftId);
  if (!aircraft || isExtension(facts) || listAddedAircraftTimes(draft, facts).length === 0) {
    return null;
  }
  const inspection = findBlockingInspection(aircraft, getLocalDate(now, organization.timezone));
  return inspection ? { code: 'inspection_overdue', details: { resource: 'aircraft', label: inspection.label } } : null;
}

/** True when the caller decides on the instructor's time, and so is bound by neither working hours nor briefing time. */
export function canOverrideInstructorTime({ instructorId }, member) {
  return isStaff(member) || member.id === instructorId;
}

function findTeachingViolation(draft, facts, { member }) {
  const { storedBooking, recordLookup } = facts;
  const instructor = recordLookup.instructorsById.get(draft.instructorId);
  const aircraft = recordLookup.aircraftById.get(draft.aircraftId);
  if (!instructor || isExtension(facts)) {
    return null;
  }
  if (!teachesIn(instructor, aircraft)) {
    return { code: 'type_not_taught', details: { aircraftType: aircraft.type } };
  }

  const isRefused =
    !hasSameTimesAndInstructor(draft, storedBooking) &&
    !canOverrideInstructorTime(draft, member) &&
    isOutsideWorkingHours(instructor, draft, recordLookup.timeZone);
  return isRefused ? { code: 'outside_working_hours', details: {} } : null;
}

function findBriefingViolation(draft, facts, context) {
  const isExempt =
    isExtension(facts) || keepsBriefing(draft, facts.storedBooking) || canOverrideInstructorTime(draft, context.member);
  const briefingConflict = !isExempt && findBriefingConflict(draft, facts.busyIndex, context);
  return briefingConflict
    ? {
        code: 'briefing_not_free',
        details: { resource: briefingConflict.resource, ...pick(context.organization, BRIEFING_FIELDS) },
      }
    : null;
}

/**
 * A flight can be extended into briefing time, through the weather that keeps it away, and across a block that has
 * passed, or one of its instructor that began while it was out.
 */
function getExtensionBusyIndex({ busyIndex, storedBooking }, now) {
  const isBlocking = ({ startAt, endAt }, resourceId) =>
    endAt > now &&
    (resourceId === storedBooking.aircraftId ||
      (resourceId === storedBooking.instructorId && startAt >= storedBooking.endAt));
  return filterBusyIndex(busyIndex, (interval, resourceId) =>
    interval.bookingId ? !interval.isBriefing : isBlocking(interval, resourceId),
  );
}

/** True when the draft has the times and the instructor that the stored booking was agreed with. */
function hasSameTimesAndInstructor(draft, storedBooking) {
  return hasSameTimes(draft, storedBooking) && storedBooking.instructorId === draft.instructorId;
}

function findConflictViolation(draft, facts, { member, now }) {
  const {
    busyIndex,
    storedBooking,
    recordLookup: { aircraftById },
  } = facts;
  const conflict = isExtension(facts)
    ? findConflict(getExtensionBusyIndex(facts, now), { ...draft, startAt: storedBooking.endAt }, aircraftById)
    : findConflict(busyIndex, draft, aircraftById, {
        ignoresExemption: !isStaff(member) && !hasSameTimesAndInstructor(draft, storedBooking),
      });
  return conflict && { code: conflict.code, details: getConflictDetails(conflict), bookingId: conflict.bookingId };
}

function findOverdueViolation(draft, facts, context) {
  const aircraft = facts.recordLookup.aircraftById.get(draft.aircraftId);
  const hold = aircraft && !isExtension(facts) && getOverdueHold(aircraft, context);
  const isHeld = hold && listAddedAircraftTimes(draft, facts).some((interval) => hasOverlap(interval, hold));
  return isHeld ? { code: 'resource_unavailable', details: { resource: 'aircraft', isOverdue: true } } : null;
}

/** A hold stops what a member books themself. Staff on hold still book for others. */
export function findHoldViolation(draft, facts, { member }) {
  const isStopped = Boolean(member.hold) && !isExtension(facts) && (!isStaff(member) || draft.memberId === member.id);
  return isStopped ? { code: 'member_on_hold', details: {} } : null;
}

function findLimitViolation(draft, facts, context) {
  const usage = listLimitUsages(draft, facts, context).find(({ isExceeded }) => isExceeded);
  return usage && !isStaff(context.member) ? { code: 'booking_limit', details: pick(usage, ['kind', 'limit']) } : null;
}

// Conflicts come last, so that an error never reveals the schedule of a member who cannot be on the booking.
const BOOKING_RULES = [
  findHoldViolation,
  findTimeLimitViolation,
  findParticipantViolation,
  findTeachingViolation,
  findEligibilityViolation,
  findInspectionViolation,
  findConflictViolation,
  findOverdueViolation,
  findBriefingViolation,
  findLimitViolation,
];

/**
 * Returns the first rule that a new, moved or extended booking breaks, as { code, details }, or null.
 * @param {BookingDraft} draft
 * @param {{ recordLookup: RecordLookup, busyIndex: object, storedBooking?: Booking, pilotBookings?: Booking[] }} facts `storedBooking` is the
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

/**
 * Returns the teaching rule or booking limit that `draft` would break even if its time were free, or null. The pilot's
 * own booking at that time is not counted, because a standby offer moves it.
 */
export function findStandbyViolation(draft, { recordLookup, pilotBookings }, context) {
  const storedBooking = pilotBookings.find(
    (booking) =>
      booking.memberId === draft.memberId && SCHEDULED_STATUSES.includes(booking.status) && hasOverlap(booking, draft),
  );
  const movedDraft = { ...draft, id: storedBooking?.id };
  const facts = { recordLookup, pilotBookings, storedBooking };
  return findTeachingViolation(movedDraft, facts, context) ?? findLimitViolation(movedDraft, facts, context);
}

export function assertNoViolation(violation) {
  if (violation) {
    throw new DomainError(violation.code, 'Booking breaks a rule', violation.details);
  }
}
