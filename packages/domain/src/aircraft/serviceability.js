import { isBlockedBy } from '../availability/unavailability.js';
import { SCHEDULED_STATUSES } from '../booking/actions.js';
import { HOUR_MS } from '../time/duration.js';
import { getNextSlotStart, hasOverlap } from '../time/slots.js';
import { getLocalDate } from '../time/timeZone.js';
import { findBlockingInspection } from './inspections.js';

const OVERDUE_HOLD_MS = HOUR_MS;

/** False for an aircraft that is in maintenance, retired, or overdue for a required inspection. */
export function isInService(aircraft, today) {
  return aircraft.status === 'available' && !findBlockingInspection(aircraft, today);
}

/** Returns the status, or for an available aircraft that cannot be checked out, 'inspection' or 'review'. */
export function getServiceState(aircraft, today) {
  if (aircraft.status !== 'available') {
    return aircraft.status;
  }
  if (!isInService(aircraft, today)) {
    return 'inspection';
  }
  return aircraft.unsafeSquawkIds.length > 0 ? 'review' : 'available';
}

/** Returns the end of the time that a flight due at `dueAt` holds: for an overdue one, the slot boundary an hour from now. */
function getHeldEnd(dueAt, { organization, now }) {
  return now > dueAt ? getNextSlotStart(now + OVERDUE_HOLD_MS, organization.timezone) : dueAt;
}

/** Returns the time that a booking occupies, which grows while it is overdue. */
export function getHeldInterval({ status, startAt, endAt }, context) {
  return { startAt, endAt: status === 'checked_out' ? getHeldEnd(endAt, context) : endAt };
}

/** Returns the interval for which an overdue flight holds its aircraft, or null. */
export function getOverdueHold({ openFlightDueAt }, context) {
  const isHeld = openFlightDueAt !== null && context.now > openFlightDueAt;
  return isHeld ? { startAt: openFlightDueAt, endAt: getHeldEnd(openFlightDueAt, context), isOverdue: true } : null;
}

/**
 * Returns why a scheduled booking cannot get its aircraft as things stand: 'out_of_service', 'under_review', 'blocked'
 * (by one of `unavailabilities`), 'not_back' or null.
 */
export function findAircraftProblem(booking, aircraft, context, unavailabilities = []) {
  if (!aircraft || !SCHEDULED_STATUSES.includes(booking.status) || booking.endAt <= context.now) {
    return null;
  }
  if (!isInService(aircraft, getLocalDate(context.now, context.organization.timezone))) {
    return 'out_of_service';
  }
  if (aircraft.unsafeSquawkIds.length > 0) {
    return 'under_review';
  }
  const blocks = unavailabilities.filter(({ aircraftId }) => aircraftId === aircraft.id);
  if (blocks.some((block) => isBlockedBy(booking, block, context.organization.timezone))) {
    return 'blocked';
  }
  const hold = getOverdueHold(aircraft, context);
  return hold && hasOverlap(hold, booking) ? 'not_back' : null;
}
