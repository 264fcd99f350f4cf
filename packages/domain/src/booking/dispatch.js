import { findBlockingInspection } from '../aircraft/inspections.js';
import { DomainError } from '../errors.js';
import { SLOT_MS } from '../time/duration.js';
import { getSlotStart } from '../time/slots.js';

/** Returns the error that keeps `aircraft` from being checked out, or null. No role can override it. */
export function findAircraftDispatchError(aircraft, today) {
  if (aircraft.openBookingId) {
    return new DomainError('aircraft_checked_out', 'Aircraft has an open check-out', { aircraftId: aircraft.id });
  }
  const inspection = findBlockingInspection(aircraft, today);
  if (inspection) {
    return new DomainError('inspection_overdue', 'Required inspection is overdue', { label: inspection.label });
  }
  return null;
}

/** Returns the booking as its eligibility is checked at `now`. A flight that leaves after its booked end cannot end on the booked date. */
export function getDepartingFlight(booking, now) {
  return { ...booking, endAt: Math.max(booking.endAt, now) };
}

/** An early check-in shortens the booking to the end of the current slot, and to one slot at least. */
export function getEndAfterCheckIn({ startAt, endAt }, now, timeZone) {
  const currentSlotEnd = getSlotStart(now, timeZone) + SLOT_MS;
  return Math.min(endAt, Math.max(currentSlotEnd, startAt + SLOT_MS));
}
