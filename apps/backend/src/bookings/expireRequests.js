import { randomUUID } from 'node:crypto';
import { isExpiredRequest } from '@ramplight/domain';
import { loadOrganizationContext, readRecord, runTransaction } from '../firestore/records.js';
import { writeCancellation } from './writeBookingChange.js';

const MAX_REQUESTS_PER_RUN = 500;

/** The pilot never got an answer, so the late flag is waived. */
export function writeExpiry(transactionContext, booking) {
  return writeCancellation(transactionContext, booking, { reason: 'expired', shouldWaive: true });
}

async function expireRequest(transactionContext, bookingId) {
  const booking = await readRecord(transactionContext, 'bookings', bookingId);
  if (isExpiredRequest(booking, transactionContext.now)) {
    await writeExpiry(transactionContext, booking);
  }
}

/** Cancels the requests whose time has passed without an answer. */
export async function expireRequests(services) {
  const { docs } = await services.firestore
    .collectionGroup('bookings')
    .where('status', '==', 'requested')
    .where('endAt', '<=', services.now)
    .limit(MAX_REQUESTS_PER_RUN)
    .select()
    .get();
  for (const { id, ref } of docs) {
    const context = await loadOrganizationContext(services, ref.parent.parent.id);
    const jobContext = { ...context, member: { id: null }, requestId: randomUUID() };
    await runTransaction(jobContext, (transactionContext) => expireRequest(transactionContext, id));
  }
}
