import { STAFF_ROLES, updateSquawkSchema } from '@ramplight/domain';
import { writeReturnToService } from '../aircraft/writeReturnToService.js';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';

export const inputSchema = updateSquawkSchema;
export const allowedRoles = STAFF_ROLES;

/** Defers or resolves a squawk, and optionally returns its aircraft to service. */
export function updateSquawk(context, { squawkId, state, note, shouldReturnToService }) {
  return runTransaction(context, async (scope) => {
    const squawk = await readRecord(scope, 'squawks', squawkId);
    if (shouldReturnToService) {
      await writeReturnToService(scope, squawk.aircraftId, squawkId);
    }
    updateRecord(scope, 'squawks', { id: squawkId, state, note, updatedAt: scope.now });
    return { squawkId };
  });
}
