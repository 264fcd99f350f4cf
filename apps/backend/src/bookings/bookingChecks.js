import {
  assertEligible,
  buildBusyIndex,
  buildConflictError,
  checkEligibility,
  DomainError,
  findConflict,
  getFlightDate,
  isInstructor,
  listBlockingResourceIds,
} from '@ramplight/domain';
import { getCollection, queryRecords, readRecord } from '../firestore/records.js';

/** Reads the pilot, aircraft and instructor of a booking, and evaluates eligibility for its date. */
export async function readFlight(context, booking) {
  const [pilot, aircraft, instructor, currencyDefinitions] = await Promise.all([
    readRecord(context, 'memberProfiles', booking.memberId),
    readRecord(context, 'aircraft', booking.aircraftId),
    readRecord(context, 'memberProfiles', booking.instructorId),
    // Like the organization's other rules, these need no lock, so the read does not wait for the transaction to begin.
    queryRecords({ ...context, transaction: null }, getCollection(context, 'currencyDefinitions')),
  ]);
  const flightDate = getFlightDate(booking, context.organization.timezone);
  const eligibility = checkEligibility({ pilot, aircraft, instructor, currencyDefinitions, flightDate });
  return { pilot, aircraft, instructor, eligibility };
}

export function assertValidInstructor({ pilot, instructor }) {
  if (instructor && (!instructor.active || !isInstructor(instructor) || instructor.id === pilot.id)) {
    throw new DomainError('invalid_instructor', 'Member cannot instruct on this booking', {
      instructorId: instructor.id,
    });
  }
}

async function readUnavailabilities(context, booking) {
  const resourceIds = listBlockingResourceIds(booking);
  if (resourceIds.length === 0) {
    return [];
  }
  const query = getCollection(context, 'unavailabilities')
    .where('resourceId', 'in', resourceIds)
    .where('lastEndAt', '>', booking.startAt);
  return queryRecords(context, query);
}

function assertNoBlockOverlap(context, booking, unavailabilities) {
  const busyIndex = buildBusyIndex({ unavailabilities, range: booking, timeZone: context.organization.timezone });
  const conflict = findConflict(busyIndex, booking);
  if (conflict) {
    throw buildConflictError(conflict);
  }
}

/** Fails when the booking overlaps an unavailability on its aircraft or instructor, or a weather closure. */
export async function assertNotBlocked(context, booking) {
  assertNoBlockOverlap(context, booking, await readUnavailabilities(context, booking));
}

/** Runs every check on a booking's participants, aircraft and unavailabilities, and returns the records that it read. */
export async function readBookableFlight(context, booking) {
  const [flight, unavailabilities] = await Promise.all([
    readFlight(context, booking),
    readUnavailabilities(context, booking),
  ]);
  assertValidInstructor(flight);
  assertEligible(flight.eligibility);
  assertNoBlockOverlap(context, booking, unavailabilities);
  return flight;
}
