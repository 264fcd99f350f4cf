import { compact } from 'es-toolkit';
import { findBlockingInspection } from '../aircraft/inspections.js';
import { METERS } from '../aircraft/meterDecreases.js';
import { buildBusyIndex, findConflict, getConflictDetails } from '../availability/busyIndex.js';
import { DomainError } from '../errors.js';
import { isAdmin, isStaff } from '../roles.js';
import { SLOT_MS } from '../time/duration.js';
import { getSlotStart, hasOverlap } from '../time/slots.js';
import { isSelfDispatcher } from './actions.js';
import { buildFailure, isOverridable, summarizeChecks } from './eligibility.js';
import { checkBookingEligibility } from './recordLookup.js';

/** Returns the required inspection that is overdue when the aircraft leaves at `tachOut`, if any. */
export function findDepartureInspection(aircraft, today, tachOut) {
  return findBlockingInspection({ ...aircraft, tach: Math.max(aircraft.tach, tachOut || 0) }, today);
}

/** Returns the error that keeps `aircraft` from being checked out at `tachOut`, or null. No role can override it. */
export function findAircraftDispatchError(aircraft, today, tachOut) {
  if (aircraft.openBookingId) {
    return new DomainError('aircraft_checked_out', 'Aircraft has an open check-out', { aircraftId: aircraft.id });
  }
  if (aircraft.unsafeSquawkIds.length > 0) {
    return new DomainError('squawk_unreviewed', 'Aircraft has an unsafe squawk that is not reviewed', {
      aircraftId: aircraft.id,
    });
  }
  const inspection = findDepartureInspection(aircraft, today, tachOut);
  if (inspection) {
    return new DomainError('inspection_overdue', 'Required inspection is overdue', { label: inspection.label });
  }
  return null;
}

/** Returns the booking as its eligibility is checked at `now`. It starts then, and cannot end before. */
export function getDepartingFlight(booking, now) {
  return { ...booking, startAt: now, endAt: Math.max(booking.endAt, now + 1) };
}

/** Returns the eligibility of a check-out by `member`. A pilot's own also needs verified items and an account number. */
export function checkDeparture(booking, recordLookup, { organization, member, now }) {
  const isSelfDispatch = isSelfDispatcher(booking, member);
  const pilot = recordLookup.profilesById.get(booking.memberId);
  const rules = isSelfDispatch ? { ...organization, requiresVerification: true } : organization;
  const { checks } = checkBookingEligibility(getDepartingFlight(booking, now), {
    ...recordLookup,
    organization: rules,
  });
  return summarizeChecks(
    compact([
      pilot.isOnHold && buildFailure('pilot', 'member_on_hold'),
      member.hold &&
        member.id === booking.instructorId &&
        !isStaff(member) &&
        buildFailure('instructor', 'instructor_on_hold'),
      isSelfDispatch && !pilot.hasAccountNo && buildFailure('pilot', 'account_no_missing'),
      ...checks,
    ]),
  );
}

/** True when `member` may override the failures of checkDeparture. Only an admin decides on their own hold. */
export function canOverrideDeparture(eligibility, booking, member) {
  const isOwnHold = booking.memberId === member.id && Boolean(member.hold);
  return isStaff(member) && isOverridable(eligibility) && (!isOwnHold || isAdmin(member));
}

/** Returns the error for the block or closure that `booking` would fly into by leaving now, or null. */
export function findDepartureConflict(booking, { unavailabilities, aircraftById }, { organization, now }) {
  const flight = getDepartingFlight(booking, now);
  const busyIndex = buildBusyIndex({ unavailabilities, range: flight, timeZone: organization.timezone });
  const conflict = findConflict(busyIndex, flight, aircraftById);
  return (
    conflict &&
    new DomainError(conflict.code, 'Flight overlaps an unavailability', {
      ...getConflictDetails(conflict),
      isDeparture: true,
    })
  );
}

/** Returns the interval from the current slot to the booked start. It is empty unless the check-out is early. */
export function getEarlyInterval({ startAt }, { organization, now }) {
  return { startAt: Math.min(getSlotStart(now, organization.timezone), startAt), endAt: startAt };
}

/**
 * Returns the start of a booking once it is checked out. `slotHolders` hold its aircraft or participants in its
 * early interval: it starts after the completed ones, and an open one refuses it. Their briefing time does neither.
 */
export function getStartAfterCheckOut(booking, slotHolders, context) {
  const earlierBookings = slotHolders.filter((holder) => hasOverlap(holder, getEarlyInterval(booking, context)));
  const openBooking = earlierBookings.find(({ status }) => status !== 'completed');
  if (openBooking) {
    const resource = booking.aircraftId && openBooking.aircraftId === booking.aircraftId ? 'aircraft' : 'participant';
    throw new DomainError('earlier_booking_open', 'Another open booking lies before startAt', { resource });
  }
  return Math.max(getEarlyInterval(booking, context).startAt, ...earlierBookings.map(({ endAt }) => endAt));
}

/** Returns the out readings that `nextFlight` took over from `flight` and that `correctedFlight` changes. */
export function getInheritedCorrections({ flight, correctedFlight, nextFlight }) {
  const isInherited = (meter) =>
    flight[`${meter}In`] !== null &&
    nextFlight[`${meter}Out`] === flight[`${meter}In`] &&
    correctedFlight[`${meter}In`] !== flight[`${meter}In`];
  return Object.fromEntries(METERS.filter(isInherited).map((meter) => [`${meter}Out`, correctedFlight[`${meter}In`]]));
}

/** An early check-in shortens the booking to the end of the current slot, and to one slot at least. */
export function getEndAfterCheckIn({ startAt, endAt }, now, timeZone) {
  const currentSlotEnd = getSlotStart(now, timeZone) + SLOT_MS;
  return Math.min(endAt, Math.max(currentSlotEnd, startAt + SLOT_MS));
}
