import { canEditBookingDetails, DomainError, mergeEdit, ROLES } from '@ramplight/domain';
import { bookingDetailsFormSchema, updateBookingDetailsSchema } from '@ramplight/domain/schemas';
import { isEqual } from 'es-toolkit';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { writeBookingChange } from './writeBookingChange.js';

export const inputSchema = updateBookingDetailsSchema;
export const allowedRoles = ROLES;

/** Changes the purpose, destination or note. The history and the notification say that they changed, not how. */
export function updateBookingDetails(context, { bookingId, ...input }) {
  return commitRequest(context, async (transactionContext) => {
    const before = await readRecord(transactionContext, 'bookings', bookingId);
    if (!canEditBookingDetails(before, context.member)) {
      throw new DomainError('forbidden', 'Caller cannot edit the booking', { bookingId });
    }
    const after = { ...before, ...mergeEdit(input, before, bookingDetailsFormSchema) };
    if (!isEqual(after, before)) {
      await writeBookingChange(transactionContext, { before, after, event: { kind: 'details_changed' } });
    }
    return { bookingId };
  });
}
