import { pick } from 'es-toolkit';
import { listFleetClasses } from '../currency/landingStatuses.js';
import { mayIncludeNight } from '../time/night.js';
import { getFlightDate } from '../time/slots.js';
import { checkEligibility } from './eligibility.js';

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** @returns {RecordLookup} */
export function buildRecordLookup({ aircraftList, profiles, instructors, currencyDefinitions, organization }) {
  return {
    aircraftById: indexById(aircraftList),
    profilesById: indexById(profiles),
    instructorsById: indexById(instructors),
    fleetClasses: listFleetClasses(aircraftList),
    currencyDefinitions,
    organization,
    timeZone: organization.timezone,
  };
}

/** Evaluates eligibility for a booking whose ids a RecordLookup resolves. */
export function checkBookingEligibility(booking, recordLookup) {
  const { aircraftById, profilesById, instructorsById, organization, timeZone } = recordLookup;
  const { memberId, aircraftId, instructorId } = booking;
  return checkEligibility({
    ...pick(recordLookup, ['organization', 'currencyDefinitions', 'fleetClasses']),
    pilot: profilesById.get(memberId),
    aircraft: aircraftById.get(aircraftId) ?? null,
    // A pilot's record lookup has no entry for an instructor who has left.
    instructor: instructorId
      ? (profilesById.get(instructorId) ?? instructorsById.get(instructorId) ?? { id: instructorId })
      : null,
    flightDate: getFlightDate(booking, timeZone),
    isAtNight: !instructorId && mayIncludeNight(booking, organization),
  });
}
