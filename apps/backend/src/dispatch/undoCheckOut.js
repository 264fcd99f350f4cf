import { bookingActionSchema, INSTRUCTOR_AND_STAFF_ROLES } from '@ramplight/domain';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { updateRecord } from '../firestore/records.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function undoCheckOut(context, input) {
  return runBookingAction(context, 'undoCheckOut', input, (transactionContext, booking) => {
    if (booking.aircraftId) {
      updateRecord(transactionContext, 'aircraft', { id: booking.aircraftId, openBookingId: null });
    }
    const after = { ...booking, status: 'confirmed', hobbsOut: null, tachOut: null };
    writeBookingChange(transactionContext, { before: booking, after, event: { kind: 'check_out_undone' } });
  });
}
