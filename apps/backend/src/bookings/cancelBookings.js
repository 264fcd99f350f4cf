import { STAFF_ROLES } from '@ramplight/domain';
import { cancelBookingsSchema } from '@ramplight/domain/schemas';
import { readRecord } from '../firestore/records.js';
import { queueOperatorCancellation } from './affectedBookings.js';
import { commitWithCancellations } from './bulkCancellation.js';
import { assertActionAllowed } from './runBookingAction.js';

export const inputSchema = cancelBookingsSchema;
export const allowedRoles = STAFF_ROLES;

/** Cancels bookings on the operator's behalf. If one has changed since the caller saw it, none is cancelled. */
export function cancelBookings(context, { bookings: references, reason }) {
  return commitWithCancellations(context, async (transactionContext) => {
    const bookings = await Promise.all(
      references.map(({ bookingId }) => readRecord(transactionContext, 'bookings', bookingId)),
    );
    bookings.forEach((booking, index) =>
      assertActionAllowed(context, 'cancel', booking, references[index].expectedRevision),
    );
    queueOperatorCancellation(transactionContext, bookings, { reason });
    return { cancelledCount: bookings.length };
  });
}
