import { bookingActionSchema, STAFF_ROLES } from '@ramplight/domain';
import { readValidBookingFacts } from '../bookings/bookingChecks.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = STAFF_ROLES;

export function approveBooking(context, input) {
  return runBookingAction(context, 'approve', input, async (transactionContext, booking) => {
    await readValidBookingFacts(transactionContext, booking, booking);
    writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, status: 'confirmed' },
      event: { kind: 'approved' },
    });
  });
}
