import { randomUUID } from 'node:crypto';
import { DomainError, shouldRebuildDelivery, STAFF_ROLES } from '@ramplight/domain';
import { bookingIdSchema } from '@ramplight/domain/schemas';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readRecord, setRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertBillingLinkEnabled, buildDelivery, readCurrentCharge } from './deliveries.js';

export const inputSchema = bookingIdSchema;
export const allowedRoles = STAFF_ROLES;

/** Queues a stopped delivery again with a full set of attempts. */
export function retryBilling(context, { bookingId }) {
  assertBillingLinkEnabled(context);
  return commitRequest(context, async (transactionContext) => {
    const { booking, delivery } = await readStoppedDelivery(transactionContext, bookingId);
    const queuedDelivery = shouldRebuildDelivery(delivery)
      ? buildDelivery(context, booking, await readCurrentCharge(transactionContext, booking))
      : { ...delivery, state: 'queued', attemptCount: 0, taskId: randomUUID(), updatedAt: context.now };
    setRecord(transactionContext, 'billingDeliveries', queuedDelivery);
    await writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, billingSyncState: 'pending' },
      event: { kind: 'billing_retried' },
    });
    return { bookingId };
  });
}

/** Returns { booking, delivery }, and fails unless the delivery has no attempt left. */
async function readStoppedDelivery(context, bookingId) {
  const [booking, delivery] = await Promise.all([
    readRecord(context, 'bookings', bookingId),
    readRecord(context, 'billingDeliveries', bookingId),
  ]);
  if (delivery.state !== 'stopped') {
    throw new DomainError('billing_retry_unavailable', 'Delivery is not stopped', { bookingId, state: delivery.state });
  }
  return { booking, delivery };
}
