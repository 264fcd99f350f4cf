import { isInstructor } from '@ramplight/domain';
import { readValidBookingFacts } from './bookingChecks.js';
import { commitSlotChange } from './slots.js';
import { writeBookingChange } from './writeBookingChange.js';

/** Checks and writes a new booking. */
export function insertBooking(context, booking) {
  return commitSlotChange(context, async (transactionContext) => {
    const { pilot, aircraft } = await readValidBookingFacts(transactionContext, booking);
    writeBookingChange(transactionContext, {
      before: null,
      after: { ...booking, isPilotInstructor: isInstructor(pilot) },
      event: {
        kind: booking.status === 'requested' ? 'requested' : 'created',
        details: { registration: aircraft?.registration ?? null },
      },
    });
    return { bookingId: booking.id };
  });
}
