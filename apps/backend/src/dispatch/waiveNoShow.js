import { STAFF_ROLES } from '@ramplight/domain';
import { bookingActionSchema } from '@ramplight/domain/schemas';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = STAFF_ROLES;

export function waiveNoShow(context, input) {
  return runBookingAction(context, 'waiveNoShow', input, (transactionContext, booking) =>
    writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, isNoShowWaived: true },
      event: { kind: 'no_show_waived' },
    }),
  );
}
