import { getFlightDate } from '../time/slots.js';
import { checkEligibility } from './eligibility.js';

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** @returns {RecordLookup} */
export function buildRecordLookup({ aircraftList, profiles, instructors, currencyDefinitions, timeZone }) {
  return {
    aircraftById: indexById(aircraftList),
    profilesById: indexById(profiles),
    instructorsById: indexById(instructors),
    currencyDefinitions,
    timeZone,
  };
}

/** Evaluates eligibility for a booking whose ids a RecordLookup resolves. */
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
