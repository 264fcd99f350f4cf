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
  NO_BRIEFING,
  PLACEMENT_FIELDS,
  STAFF_ROLES,
} from '@ramplight/domain';
import { recordFlightSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { commitSlotChange, readSlotHolders, readTakenSlots } from '../bookings/slots.js';
import { buildNewBooking } from '../bookings/writeBookingChange.js';
import { assertNotDeleted } from '../members/memberDocuments.js';
import { applyReadings } from './applyReadings.js';
import { getMeterFields, readCompletionRecords, writeFlightCompletion } from './flightCompletion.js';
import { readValidLatestMeters } from './meterOrder.js';

export const inputSchema = recordFlightSchema;
export const allowedRoles = STAFF_ROLES;

/**
 * Fails unless the time is free, and returns the bookings whose briefing time it takes. The flight has happened, so
 * neither eligibility nor the organization's limits apply.
 */
async function readValidSlotHolders(transactionContext, { flight, storedBooking, aircraft }) {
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

function assertValidParticipants({ memberId, aircraftId, instructorId }, { member, instructor }) {
  assertNotDeleted(member);
  if (instructorId ? instructorId === memberId || !isInstructor(instructor) : !aircraftId) {
    throw new DomainError('invalid_instructor', 'instructorId is missing or not an instructor', { instructorId });
  }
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
  assertValidParticipants(placedFlight, records);
  const slotHolders = await readValidSlotHolders(transactionContext, { flight: placedFlight, storedBooking, aircraft });
  const flight = { ...applyReadings(placedFlight, aircraft, input), isPilotInstructor: isInstructor(member) };
  if (aircraft) {
    const latestMeters = await readValidLatestMeters(transactionContext, flight, aircraft);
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
