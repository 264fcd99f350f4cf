import {
  buildTimeViolationError,
  extendBookingSchema,
  findLengthViolation,
  INSTRUCTOR_AND_STAFF_ROLES,
} from '@ramplight/domain';
import { assertNotBlocked } from '../bookings/bookingChecks.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { assertSlotsFree } from '../bookings/slots.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';

export const inputSchema = extendBookingSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Moves the end of a flight that is out. The flight has left, so eligibility is not checked again. */
export function extendBooking(context, input) {
  return runBookingAction(context, 'extend', input, async (transactionContext, booking) => {
    const after = { ...booking, endAt: input.endAt };
    const extension = { ...after, startAt: booking.endAt };
    const code =
      findLengthViolation(extension, transactionContext.organization) ??
      findLengthViolation(after, transactionContext.organization);
    if (code) {
      throw buildTimeViolationError(code, after, transactionContext.organization);
    }
    await assertSlotsFree(transactionContext, { before: booking, after });
    await assertNotBlocked(transactionContext, extension);
    writeBookingChange(transactionContext, {
      before: booking,
      after,
      event: { kind: 'extended', details: { endAt: input.endAt } },
    });
  });
}
