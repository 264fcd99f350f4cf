import { DomainError, findActionViolation } from '@ramplight/domain';
import { readRecord } from '../firestore/records.js';
import { commitSlotChange } from './slots.js';

export function assertActionAllowed(transactionContext, action, booking, expectedRevision) {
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

/** Runs `applyAction(transactionContext, booking)` once the caller, the status and the revision allow `action`. What it returns is added to the result. */
export function runBookingAction(context, action, { bookingId, expectedRevision }, applyAction) {
  return commitSlotChange(context, async (transactionContext) => {
    const booking = await readRecord(transactionContext, 'bookings', bookingId);
    assertActionAllowed(transactionContext, action, booking, expectedRevision);
    return { bookingId, ...(await applyAction(transactionContext, booking)) };
  });
}
