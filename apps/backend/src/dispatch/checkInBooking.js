import { getBookedInterval, getEndAfterCheckIn, hasLessonNotes, listMeters, ROLES } from '@ramplight/domain';
import { checkInSchema } from '@ramplight/domain/schemas';
import { writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { mergeRecord } from '../firestore/records.js';
import { assertLessonInstructor, notifyOfLessonNotes } from '../instruction/studentRecords.js';
import { assertSquawkAllowed, writeNewSquawk } from '../squawks/writeNewSquawk.js';
import { applyReadings } from './applyReadings.js';
import { getMeterFields, readCompletionRecords, writeFlightCompletion } from './flightCompletion.js';

export const inputSchema = checkInSchema;
export const allowedRoles = ROLES;

async function writeAircraftReturn(transactionContext, { aircraft, flight, squawk }) {
  const returnedAircraft = {
    ...aircraft,
    ...getMeterFields(flight, listMeters(aircraft)),
    openBookingId: null,
    openFlightDueAt: null,
  };
  const after = squawk ? await writeNewSquawk(transactionContext, returnedAircraft, squawk) : returnedAircraft;
  await writeAircraftChange(transactionContext, { before: aircraft, after });
}

/** Completes the booking, updates the meters, records the landings and queues the billing delivery in one commit. */
export function checkInBooking(context, input) {
  return runBookingAction(context, 'checkIn', input, async (transactionContext, booking) => {
    assertSquawkAllowed(context.member, input.squawk ?? {}, booking);
    if (input.notes) {
      assertLessonInstructor(context.member, booking);
    }
    const records = await readCompletionRecords(transactionContext, booking);
    const { aircraft } = records;
    const flight = {
      ...applyReadings(booking, aircraft, input),
      endAt: getEndAfterCheckIn(booking, context.now, context.organization.timezone),
      bookedEndAt: getBookedInterval(booking).endAt,
    };
    if (aircraft) {
      await writeAircraftReturn(transactionContext, { aircraft, flight, squawk: input.squawk });
    }
    await writeFlightCompletion(transactionContext, { before: booking, flight, eventKind: 'checked_in' }, records);
    if (input.notes && hasLessonNotes(input.notes)) {
      mergeRecord(transactionContext, 'lessons', { id: booking.id, ...input.notes });
      notifyOfLessonNotes(transactionContext, records.member, booking);
    }
  });
}
