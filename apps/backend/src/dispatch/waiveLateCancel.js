import { STAFF_ROLES } from '@ramplight/domain';
import { bookingActionSchema } from '@ramplight/domain/schemas';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = STAFF_ROLES;

export function waiveLateCancel(context, input) {
  return runBookingAction(context, 'waiveLateCancel', input, (transactionContext, booking) => {
    const after = { ...booking, lateCancelWaived: true };
    return writeBookingChange(transactionContext, { before: booking, after, event: { kind: 'late_cancel_waived' } });
  });
}
