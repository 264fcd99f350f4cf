import { STAFF_ROLES, updateSquawkSchema } from '@ramplight/domain';
import { writeReturnToService } from '../aircraft/writeReturnToService.js';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';

export const inputSchema = updateSquawkSchema;
export const allowedRoles = STAFF_ROLES;

/** Defers or resolves a squawk, and optionally returns its aircraft to service. */
export function updateSquawk(context, { squawkId, state, note, shouldReturnToService }) {
  return runTransaction(context, async (transactionContext) => {
    const squawk = await readRecord(transactionContext, 'squawks', squawkId);
    if (shouldReturnToService) {
      await writeReturnToService(transactionContext, squawk.aircraftId, squawkId);
    }
    updateRecord(transactionContext, 'squawks', { id: squawkId, state, note, updatedAt: transactionContext.now });
    return { squawkId };
  });
}
