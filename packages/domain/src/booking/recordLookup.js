import { getFlightDate } from '../time/slots.js';
import { checkEligibility } from './eligibility.js';

/** Checks a booking against a record lookup, which resolves its ids: { aircraftById, profilesById, currencyDefinitions, timeZone }. */
export function checkBookingEligibility(booking, { aircraftById, profilesById, currencyDefinitions, timeZone }) {
  const { memberId, aircraftId, instructorId } = booking;
  return checkEligibility({
    pilot: profilesById.get(memberId),
    aircraft: aircraftById.get(aircraftId) ?? null,
    // A pilot's record lookup has no entry for an instructor who has left.
    instructor: instructorId ? (profilesById.get(instructorId) ?? { id: instructorId }) : null,
    currencyDefinitions,
    flightDate: getFlightDate(booking, timeZone),
  });
}
