import { INSTRUCTOR_AND_STAFF_ROLES, skipOccurrenceSchema } from '@ramplight/domain';
import { union } from 'es-toolkit';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { assertCanManageBlock } from './assertCanManageBlock.js';

export const inputSchema = skipOccurrenceSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Frees the occurrence of a weekly block that starts on the local `date`. */
export function skipOccurrence(context, { unavailabilityId, date }) {
  return runTransaction(context, async (scope) => {
    const block = await readRecord(scope, 'unavailabilities', unavailabilityId);
    assertCanManageBlock(scope.member, block);
    updateRecord(scope, 'unavailabilities', { id: unavailabilityId, skippedDates: union(block.skippedDates, [date]) });
    return { unavailabilityId };
  });
}
