import { DomainError, findActionViolation } from '@ramplight/domain';
import { readRecord } from '../firestore/records.js';
import { commitSlotChange } from './slots.js';

/** An undefined `expectedRevision` accepts any. */
export function assertRevision({ id, revision, status, lastEventKind }, expectedRevision, action) {
  if (expectedRevision !== undefined && expectedRevision !== revision) {
    const details = { bookingId: id, action, status, lastEventKind, expectedRevision };
    throw new DomainError('booking_changed', 'Booking has a newer revision', details);
  }
}

export function assertActionAllowed(transactionContext, action, booking, expectedRevision) {
  const code = findActionViolation(action, booking, transactionContext);
  if (code === 'forbidden') {
    throw new DomainError(code, 'Caller cannot act on the booking', { bookingId: booking.id, action });
  }
  assertRevision(booking, expectedRevision, action);
  if (code) {
    const details = { bookingId: booking.id, action, status: booking.status, lastEventKind: booking.lastEventKind };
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
