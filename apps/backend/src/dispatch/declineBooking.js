import { STAFF_ROLES } from '@ramplight/domain';
import { declineBookingSchema } from '@ramplight/domain/schemas';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';

export const inputSchema = declineBookingSchema;
export const allowedRoles = STAFF_ROLES;

/** A declined request is cancelled and is never late. */
export function declineBooking(context, input) {
  return runBookingAction(context, 'decline', input, (transactionContext, booking) => {
    const after = { ...booking, status: 'cancelled', cancelReason: 'declined' };
    return writeBookingChange(transactionContext, {
      before: booking,
      after,
      event: { kind: 'declined', note: input.note },
    });
  });
}
