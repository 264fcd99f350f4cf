import { STAFF_ROLES } from '@ramplight/domain';
import { reassignBookingSchema } from '@ramplight/domain/schemas';
import { applyResources, moveBooking } from '../bookings/placeBooking.js';
import { runBookingAction } from '../bookings/runBookingAction.js';

export const inputSchema = reassignBookingSchema;
export const allowedRoles = STAFF_ROLES;

/** Changes the aircraft or instructor. The times stay, so the time limits are not checked again. */
export function reassignBooking(context, input) {
  return runBookingAction(context, 'reassign', input, (transactionContext, booking) =>
    moveBooking(transactionContext, { before: booking, after: applyResources(booking, input), kind: 'reassigned' }),
  );
}
