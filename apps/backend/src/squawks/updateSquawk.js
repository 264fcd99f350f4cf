import { mergeEdit, STAFF_ROLES, updateSquawkSchema } from '@ramplight/domain';
import { writeReturnToService } from '../aircraft/writeReturnToService.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = updateSquawkSchema;
export const allowedRoles = STAFF_ROLES;

/** Defers or resolves a squawk, and optionally returns its aircraft to service. */
export function updateSquawk(context, input) {
  const { squawkId, shouldReturnToService } = input;
  return commitRequest(context, async (transactionContext) => {
    const squawk = await readRecord(transactionContext, 'squawks', squawkId);
    const { state, note } = mergeEdit(input, squawk, inputSchema);
    if (shouldReturnToService) {
      await writeReturnToService(transactionContext, squawk.aircraftId, squawkId);
    }
    updateRecord(transactionContext, 'squawks', { id: squawkId, state, note, updatedAt: transactionContext.now });
    return { squawkId };
  });
}
