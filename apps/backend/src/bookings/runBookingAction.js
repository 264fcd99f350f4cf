import { DomainError, findActionViolation } from '@ramplight/domain';
import { findRecord, readRecord, runTransaction } from '../firestore/records.js';
import { retryOnSlotConflict } from './slots.js';

function assertActionAllowed(transactionContext, action, booking, expectedRevision) {
  const code = findActionViolation(action, booking, transactionContext);
  if (code === 'forbidden') {
    throw new DomainError(code, 'Caller cannot act on the booking', { bookingId: booking.id, action });
  }
  const details = { bookingId: booking.id, action, status: booking.status, lastEventKind: booking.lastEventKind };
  if (expectedRevision !== undefined && expectedRevision !== booking.revision) {
    throw new DomainError('booking_changed', 'Booking has a newer revision', { ...details, expectedRevision });
  }
  if (code) {
    throw new DomainError(code, 'Booking state does not allow the action', details);
  }
}

/**
 * Runs `applyAction(transactionContext, booking)` in a transaction once the caller, the status and the revision allow `action`.
 * A repeated request finds its own event and changes nothing.
 */
export async function runBookingAction(context, action, { bookingId, expectedRevision }, applyAction) {
  await retryOnSlotConflict(() =>
    runTransaction(context, async (transactionContext) => {
      const [booking, earlierEvent] = await Promise.all([
        readRecord(transactionContext, 'bookings', bookingId),
        findRecord(transactionContext, `bookings/${bookingId}/events`, transactionContext.requestId),
      ]);
      if (earlierEvent?.actorId !== transactionContext.member.id) {
        assertActionAllowed(transactionContext, action, booking, expectedRevision);
        await applyAction(transactionContext, booking);
      }
    }),
  );
  return { bookingId };
}
