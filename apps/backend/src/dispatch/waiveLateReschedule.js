import { STAFF_ROLES } from '@ramplight/domain';
import { waiveLateRescheduleSchema } from '@ramplight/domain/schemas';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = waiveLateRescheduleSchema;
export const allowedRoles = STAFF_ROLES;

/** Waives one late move of a booking. The booking itself is unchanged, apart from its history. */
export function waiveLateReschedule(context, { rescheduleId }) {
  return commitRequest(context, async (transactionContext) => {
    const { bookingId, isWaived } = await readRecord(transactionContext, 'lateReschedules', rescheduleId);
    const booking = await readRecord(transactionContext, 'bookings', bookingId);
    if (!isWaived) {
      updateRecord(transactionContext, 'lateReschedules', { id: rescheduleId, isWaived: true });
      await writeBookingChange(transactionContext, {
        before: booking,
        after: booking,
        event: { kind: 'late_reschedule_waived' },
      });
    }
    return { bookingId };
  });
}
