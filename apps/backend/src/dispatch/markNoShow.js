import { STAFF_ROLES } from '@ramplight/domain';
import { bookingActionSchema } from '@ramplight/domain/schemas';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = STAFF_ROLES;

export function markNoShow(context, input) {
  return runBookingAction(context, 'markNoShow', input, (transactionContext, booking) => {
    return writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, status: 'no_show' },
      event: { kind: 'no_show' },
    });
  });
}
