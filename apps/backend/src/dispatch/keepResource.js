import { STAFF_ROLES } from '@ramplight/domain';
import { keepResourceSchema } from '@ramplight/domain/schemas';
import { intersection, without } from 'es-toolkit';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = keepResourceSchema;
export const allowedRoles = STAFF_ROLES;

/** Records whether staff have decided to leave a booking with its aircraft or instructor, for later proposals. */
export function keepResource(context, { bookingId, resourceId, isKept }) {
  return commitRequest(context, async (transactionContext) => {
    const booking = await readRecord(transactionContext, 'bookings', bookingId);
    const otherIds = without(booking.keptResourceIds, resourceId);
    const keptResourceIds = intersection(isKept ? [...otherIds, resourceId] : otherIds, [
      booking.aircraftId,
      booking.instructorId,
    ]);
    updateRecord(transactionContext, 'bookings', { id: bookingId, keptResourceIds });
    return { bookingId };
  });
}
