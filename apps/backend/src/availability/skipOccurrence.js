import { DomainError, INSTRUCTOR_AND_STAFF_ROLES, isBlockedBy } from '@ramplight/domain';
import { skipOccurrenceSchema } from '@ramplight/domain/schemas';
import { pick, without } from 'es-toolkit';
import { readUpcomingBookings } from '../bookings/affectedBookings.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertCanManageUnavailability } from './assertCanManageUnavailability.js';

export const inputSchema = skipOccurrenceSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;
export const allowsMaintainers = true;

/** Frees the occurrence of a weekly unavailability that starts on the local `date`, or blocks it again. */
export function skipOccurrence(context, { unavailabilityId, date, isSkipped }) {
  return commitRequest(context, async (transactionContext) => {
    const unavailability = await readRecord(transactionContext, 'unavailabilities', unavailabilityId);
    assertCanManageUnavailability(transactionContext.member, unavailability);
    const otherDates = without(unavailability.skippedDates, date);
    const after = { ...unavailability, skippedDates: isSkipped ? [...otherDates, date] : otherDates };
    if (!isSkipped) {
      const { timezone } = context.organization;
      const isBlockedAgain = (booking) =>
        isBlockedBy(booking, after, timezone) && !isBlockedBy(booking, unavailability, timezone);
      const bookings = (await readUpcomingBookings(transactionContext, unavailability)).filter(isBlockedAgain);
      if (bookings.length > 0) {
        throw new DomainError('occurrence_booked', 'Skipped occurrence has bookings', {
          bookingCount: bookings.length,
        });
      }
    }
    updateRecord(transactionContext, 'unavailabilities', pick(after, ['id', 'skippedDates']));
    return { unavailabilityId };
  });
}
