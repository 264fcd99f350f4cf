import { randomUUID } from 'node:crypto';
import { shouldRebuildDelivery, STAFF_ROLES } from '@ramplight/domain';
import { bookingIdSchema } from '@ramplight/domain/schemas';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { setRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertBillingLinkEnabled, buildDelivery, readCurrentCharge, readStoppedDelivery } from './deliveries.js';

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
