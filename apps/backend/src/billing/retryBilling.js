import { randomUUID } from 'node:crypto';
import { bookingIdSchema, buildBillingBody, DomainError, shouldRebuildDelivery, STAFF_ROLES } from '@ramplight/domain';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readRecord, setRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { buildDelivery } from './buildDelivery.js';

export const inputSchema = bookingIdSchema;
export const allowedRoles = STAFF_ROLES;

async function rebuildDelivery(transactionContext, booking) {
  const [member, aircraft] = await Promise.all([
    readRecord(transactionContext, 'members', booking.memberId),
    readRecord(transactionContext, 'aircraft', booking.aircraftId),
  ]);
  if (!member.billingAccountNo) {
    throw new DomainError('account_no_missing', 'Member has no billingAccountNo', { memberId: member.id });
  }
  return buildDelivery(transactionContext, booking, buildBillingBody({ booking, member, aircraft }));
}

/** Queues a stopped delivery again with a full set of attempts. */
export function retryBilling(context, { bookingId }) {
  if (!context.organization.billingLinkEnabled) {
    throw new DomainError('billing_link_disabled', 'billingLinkEnabled is false', { orgId: context.organization.id });
  }
  return commitRequest(context, async (transactionContext) => {
    const [booking, delivery] = await Promise.all([
      readRecord(transactionContext, 'bookings', bookingId),
      readRecord(transactionContext, 'billingDeliveries', bookingId),
    ]);
    if (delivery.state !== 'stopped') {
      throw new DomainError('billing_retry_unavailable', 'Delivery is not stopped', {
        bookingId,
        state: delivery.state,
      });
    }

    const queuedDelivery = shouldRebuildDelivery(delivery)
      ? await rebuildDelivery(transactionContext, booking)
      : { ...delivery, state: 'queued', attemptCount: 0, taskId: randomUUID(), updatedAt: transactionContext.now };
    setRecord(transactionContext, 'billingDeliveries', queuedDelivery);
    writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, billingSyncState: 'pending' },
      event: { kind: 'billing_retried' },
    });
    return { bookingId };
  });
}
