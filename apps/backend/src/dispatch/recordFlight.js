import {
  applyCheckOutToGaps,
  assertNoViolation,
  buildBusyIndex,
  DomainError,
  fillGaps,
  filterBusyIndex,
  findConflict,
  findLengthViolation,
  getNextSlotStart,
  isInstructor,
  LIMITS,
  listMeters,
  NO_BRIEFING,
  PLACEMENT_FIELDS,
  recordFlightSchema,
  STAFF_ROLES,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { readNextFlight, readPreviousFlight } from '../aircraft/aircraftFlights.js';
import { writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { commitSlotChange, readSlotHolders, readTakenSlots } from '../bookings/slots.js';
import { buildNewBooking } from '../bookings/writeBookingChange.js';
import { getCollection, queryRecords } from '../firestore/records.js';
import { applyReadings } from './applyReadings.js';
import { getMeterFields, readCompletionRecords, writeFlightCompletion } from './flightCompletion.js';

export const inputSchema = recordFlightSchema;
export const allowedRoles = STAFF_ROLES;

/**
 * Fails unless the time is free, and returns the bookings whose briefing time it takes. The flight has happened, so
 * neither eligibility nor the organization's limits apply.
 */
async function claimTime(transactionContext, { flight, storedBooking, aircraft }) {
  const { organization, now } = transactionContext;
  const lengthCode = findLengthViolation(flight, { ...organization, maxBookingHours: LIMITS.maxBookingHours });
  const code = flight.endAt > getNextSlotStart(now, organization.timezone) ? 'flight_in_future' : lengthCode;
  assertNoViolation(code && { code, details: { maxBookingHours: LIMITS.maxBookingHours } });
  const slotHolders = await readSlotHolders(
    transactionContext,
    await readTakenSlots(transactionContext, [flight], storedBooking),
  );
  const busyIndex = buildBusyIndex({ knownBookings: slotHolders, unavailabilities: [] });
  const conflict = findConflict(
    filterBusyIndex(busyIndex, ({ isBriefing }) => !isBriefing),
    flight,
  );
  assertNoViolation(conflict && { code: conflict.code, details: { resource: conflict.resource, isPast: true } });
  if (aircraft?.openBookingId && flight.endAt > aircraft.openFlightDueAt) {
    throw new DomainError('aircraft_checked_out', 'Aircraft was out on another flight', { aircraftId: aircraft.id });
  }
  return slotHolders;
}

function assertCrew({ memberId, aircraftId, instructorId }, { member, instructor }) {
  if (member.isDeleted) {
    throw new DomainError('not_found', 'Member was deleted', { memberId });
  }
  if (instructorId ? instructorId === memberId || !isInstructor(instructor) : !aircraftId) {
    throw new DomainError('invalid_instructor', 'instructorId is missing or not an instructor', { instructorId });
  }
}

/** Returns the function that tells whether `meter` was reset or edited between two instants. */
async function readMeterChanges(transactionContext, aircraftId, fromAt) {
  const query = getCollection(transactionContext, 'aircraftEvents')
    .where('aircraftId', '==', aircraftId)
    .where('at', '>=', fromAt)
    .orderBy('at', 'desc');
  const events = await queryRecords(transactionContext, query);
  const isChangeOf = (meter, { kind, details }) =>
    (kind === 'meter_reset' && details.meter === meter) ||
    (kind === 'meters_edited' && details.from[meter] !== details.to[meter]);
  return (meter, startAt, endAt) =>
    events.some((event) => isChangeOf(meter, event) && event.at >= startAt && event.at <= endAt);
}

/** Fails unless the readings lie between those of the flights before and after. Returns the meters for which this is the latest completed flight. */
async function checkMeterOrder(transactionContext, flight, aircraft) {
  const [previous, next] = await Promise.all([
    readPreviousFlight(transactionContext, flight),
    readNextFlight(transactionContext, flight),
  ]);
  const wasChanged = await readMeterChanges(transactionContext, aircraft.id, previous?.startAt ?? flight.startAt);
  for (const meter of listMeters(aircraft)) {
    const minimum = previous && !wasChanged(meter, previous.startAt, flight.endAt) ? previous[`${meter}In`] : null;
    const maximum = next && !wasChanged(meter, flight.startAt, next.endAt) ? next[`${meter}Out`] : null;
    if (flight[`${meter}Out`] < (minimum ?? 0) || flight[`${meter}In`] > (maximum ?? Infinity)) {
      throw new DomainError('meter_out_of_order', 'Readings are not between the neighbouring flights', {
        meter,
        minimum,
        maximum,
      });
    }
  }
  const isLatest = (meter) =>
    next?.status !== 'completed' &&
    flight[`${meter}In`] >= aircraft[meter] &&
    !wasChanged(meter, flight.endAt, Infinity);
  return listMeters(aircraft).filter(isLatest);
}

async function writeRecordedFlight(transactionContext, storedBooking, input) {
  const draft = { ...input, id: transactionContext.requestId };
  const placedFlight = {
    ...(storedBooking ?? buildNewBooking(transactionContext, draft)),
    ...pick(input, PLACEMENT_FIELDS),
    ...NO_BRIEFING,
  };
  const records = await readCompletionRecords(transactionContext, placedFlight);
  const { aircraft, member } = records;
  assertCrew(placedFlight, records);
  const slotHolders = await claimTime(transactionContext, { flight: placedFlight, storedBooking, aircraft });
  const flight = { ...applyReadings(placedFlight, aircraft, input), isPilotInstructor: isInstructor(member) };
  if (aircraft) {
    const latestMeters = await checkMeterOrder(transactionContext, flight, aircraft);
    // The check-out of a flight that is out has already recorded the gap before it.
    const knownGaps =
      latestMeters.includes('hobbs') && !aircraft.openBookingId
        ? applyCheckOutToGaps(aircraft, flight, transactionContext.now)
        : aircraft.hobbsGaps;
    const after = { ...aircraft, ...getMeterFields(flight, latestMeters), hobbsGaps: fillGaps(knownGaps, flight) };
    await writeAircraftChange(transactionContext, { before: aircraft, after });
  }
  await writeFlightCompletion(
    transactionContext,
    { before: storedBooking, flight, slotHolders, eventKind: 'recorded' },
    records,
  );
  return { bookingId: flight.id };
}

/** Records a flight that has happened, or completes a booking that was never checked out. The request id becomes a new flight's id. */
export function recordFlight(context, input) {
  if (input.bookingId) {
    return runBookingAction(context, 'recordFlight', input, (transactionContext, booking) =>
      writeRecordedFlight(transactionContext, booking, input),
    );
  }
  return commitSlotChange(context, (transactionContext) => writeRecordedFlight(transactionContext, null, input));
}
