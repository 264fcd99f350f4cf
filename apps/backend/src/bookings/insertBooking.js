import { assertBookableTime, isInstructor } from '@ramplight/domain';
import { findRecord, runTransaction } from '../firestore/records.js';
import { readBookableFlight } from './bookingChecks.js';
import { assertSlotsFree, retryOnSlotConflict } from './slots.js';
import { writeBookingChange } from './writeBookingChange.js';

async function attemptInsert(context, booking) {
  assertBookableTime(booking, context);
  await assertSlotsFree(context, { before: null, after: booking });
  await runTransaction(context, async (transactionContext) => {
    const { pilot, aircraft } = await readBookableFlight(transactionContext, booking);
    writeBookingChange(transactionContext, {
      before: null,
      after: { ...booking, isPilotInstructor: isInstructor(pilot) },
      event: {
        kind: booking.status === 'requested' ? 'requested' : 'created',
        details: { registration: aircraft?.registration ?? null },
      },
    });
  });
}

/** Checks and writes a new booking. Succeeds without writing when the caller already created one with that id. */
export async function insertBooking(context, booking) {
  try {
    await retryOnSlotConflict(() => attemptInsert(context, booking));
  } catch (error) {
    const existingBooking = await findRecord(context, 'bookings', booking.id);
    if (existingBooking?.createdBy !== context.member.id) {
      throw error;
    }
  }
}
