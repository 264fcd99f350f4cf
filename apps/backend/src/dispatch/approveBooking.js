import { isExpiredRequest, STAFF_ROLES } from '@ramplight/domain';
import { bookingActionSchema } from '@ramplight/domain/schemas';
import { readValidBookingFacts } from '../bookings/bookingChecks.js';
import { writeExpiry } from '../bookings/expireRequests.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = STAFF_ROLES;

/** Confirms a request. One whose time has passed is cancelled instead, and the result has `isExpired`. */
export function approveBooking(context, input) {
  return runBookingAction(context, 'approve', input, async (transactionContext, booking) => {
    const isExpired = isExpiredRequest(booking, context.now);
    if (isExpired) {
      await writeExpiry(transactionContext, booking);
    } else {
      await readValidBookingFacts(transactionContext, booking, booking);
      await writeBookingChange(transactionContext, {
        before: booking,
        after: { ...booking, status: 'confirmed' },
        event: { kind: 'approved' },
      });
    }
    return { isExpired };
  });
}
