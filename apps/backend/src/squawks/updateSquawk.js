import { mergeEdit, STAFF_ROLES, updateSquawkSchema } from '@ramplight/domain';
import { applyGrounding, writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { writeReturnToService } from '../aircraft/writeReturnToService.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = updateSquawkSchema;
export const allowedRoles = STAFF_ROLES;

/** Grounds the aircraft for a squawk, or defers or resolves it and optionally returns its aircraft to service. */
export function updateSquawk(context, input) {
  const { squawkId, shouldReturnToService } = input;
  return commitRequest(context, async (transactionContext) => {
    const squawk = await readRecord(transactionContext, 'squawks', squawkId);
    const { state, note } = mergeEdit(input, squawk, inputSchema);
    if (state === 'grounding') {
      const aircraft = await readRecord(transactionContext, 'aircraft', squawk.aircraftId);
      await writeAircraftChange(transactionContext, { before: aircraft, after: applyGrounding(aircraft) });
    } else if (shouldReturnToService) {
      await writeReturnToService(transactionContext, squawk.aircraftId, squawkId);
    }
    const stateFields = state === 'grounding' ? { state: 'open', isGrounding: true } : { state };
    updateRecord(transactionContext, 'squawks', { id: squawkId, ...stateFields, note, updatedAt: context.now });
    return { squawkId };
  });
}
