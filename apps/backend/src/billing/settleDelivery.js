import { buildBillingBody, canSettleDelivery, DomainError, STAFF_ROLES } from '@ramplight/domain';
import { bookingActionSchema } from '@ramplight/domain/schemas';
import { assertRevision } from '../bookings/runBookingAction.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readRecords, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = bookingActionSchema;
export const allowedRoles = STAFF_ROLES;

/** Records that staff entered a stopped delivery, or the correction of a sent one, in the billing system by hand. */
export function settleDelivery(context, { bookingId, expectedRevision }) {
  return commitRequest(context, async (transactionContext) => {
    const [booking, delivery] = await readRecords(transactionContext, [
      ['bookings', bookingId],
      ['billingDeliveries', bookingId],
    ]);
    if (!canSettleDelivery(booking, delivery)) {
      throw new DomainError('nothing_to_settle', 'Delivery is neither stopped nor corrected', {
        bookingId,
        state: delivery.state,
      });
    }
    assertRevision(booking, expectedRevision, 'settleDelivery');
    updateRecord(transactionContext, 'billingDeliveries', {
      id: bookingId,
      state: 'settled',
      body: buildBillingBody(booking, delivery.body),
      hasDifference: false,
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
