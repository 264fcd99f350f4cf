import { buildBillingBody, STAFF_ROLES } from '@ramplight/domain';
import { bookingIdSchema } from '@ramplight/domain/schemas';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { readStoppedDelivery } from './deliveries.js';

export const inputSchema = bookingIdSchema;
export const allowedRoles = STAFF_ROLES;

/** Records that staff entered a stopped delivery in the billing system by hand, with the flight's current times. */
export function settleDelivery(context, { bookingId }) {
  return commitRequest(context, async (transactionContext) => {
    const { booking, delivery } = await readStoppedDelivery(transactionContext, bookingId);
    updateRecord(transactionContext, 'billingDeliveries', {
      id: bookingId,
      state: 'settled',
      body: buildBillingBody(booking, delivery.body),
      updatedAt: context.now,
    });
    await writeBookingChange(transactionContext, {
      before: booking,
      after: { ...booking, billingSyncState: 'sent' },
      event: { kind: 'billing_settled' },
    });
    return { bookingId };
  });
}
