import { retimeBooking, ROLES } from '@ramplight/domain';
import { extendBookingSchema } from '@ramplight/domain/schemas';
import { readValidBookingFacts } from '../bookings/bookingChecks.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { updateRecord } from '../firestore/records.js';

export const inputSchema = extendBookingSchema;
export const allowedRoles = ROLES;

/** Moves the end of a flight that is out. The flight has left, so eligibility is not checked again. */
export function extendBooking(context, input) {
  return runBookingAction(context, 'extend', input, async (transactionContext, booking) => {
    const after = retimeBooking(booking, { endAt: input.endAt });
    const { slotHolders } = await readValidBookingFacts(transactionContext, after, booking);
    if (booking.aircraftId) {
      updateRecord(transactionContext, 'aircraft', { id: booking.aircraftId, openFlightDueAt: input.endAt });
    }
    await writeBookingChange(transactionContext, {
      before: booking,
      after,
      slotHolders,
      event: { kind: 'extended', details: { endAt: input.endAt } },
    });
  });
}
