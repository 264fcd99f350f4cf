import { INSTRUCTOR_AND_STAFF_ROLES, skipOccurrenceSchema } from '@ramplight/domain';
import { union } from 'es-toolkit';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertCanManageUnavailability } from './assertCanManageUnavailability.js';

export const inputSchema = skipOccurrenceSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;
export const allowsMaintainers = true;

/** Frees the occurrence of a weekly unavailability that starts on the local `date`. */
export function skipOccurrence(context, { unavailabilityId, date }) {
  return commitRequest(context, async (transactionContext) => {
    const unavailability = await readRecord(transactionContext, 'unavailabilities', unavailabilityId);
    assertCanManageUnavailability(transactionContext.member, unavailability);
    updateRecord(transactionContext, 'unavailabilities', {
      id: unavailabilityId,
      skippedDates: union(unavailability.skippedDates, [date]),
    });
    return { unavailabilityId };
  });
}
