import { isInstructor } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { readValidBookingFacts } from './bookingChecks.js';
import { writeBookingChange } from './writeBookingChange.js';

/** Returns the booking with the resources of `input`. An omitted resource stays, and null removes it. */
export function applyResources(booking, { aircraftId = booking.aircraftId, instructorId = booking.instructorId }) {
  return { ...booking, aircraftId, instructorId };
}

/** Checks and writes a change of times or resources. The event records the values before and after it. */
export async function moveBooking(transactionContext, { before, after, kind, isLate = false }) {
  const { pilot, aircraft } = await readValidBookingFacts(transactionContext, after, before);
  const recordedFields = ['startAt', 'endAt', 'aircraftId', 'instructorId'];
  const details = {
    from: pick(before, recordedFields),
    to: pick(after, recordedFields),
    registration: aircraft?.registration ?? null,
    isLate,
  };
  writeBookingChange(transactionContext, {
    before,
    after: { ...after, isPilotInstructor: isInstructor(pilot) },
    event: { kind, details },
  });
}
