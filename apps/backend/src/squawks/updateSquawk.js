import { mergeEdit, STAFF_ROLES } from '@ramplight/domain';
import { updateSquawkSchema } from '@ramplight/domain/schemas';
import { without } from 'es-toolkit';
import { applyReturnToService, applyGrounding } from '../aircraft/serviceStatus.js';
import { writeAircraftChange } from '../aircraft/writeAircraftChange.js';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = updateSquawkSchema;
export const allowedRoles = STAFF_ROLES;
export const allowsMaintainers = true;

/** Grounds the aircraft for a squawk, or defers or resolves it and optionally returns its aircraft to service. Each counts as its review. */
export function updateSquawk(context, input) {
  const { squawkId, shouldReturnToService } = input;
  return commitRequest(context, async (transactionContext) => {
    const squawk = await readRecord(transactionContext, 'squawks', squawkId);
    const { state, note } = mergeEdit(input, squawk, inputSchema);
    const aircraft = await readRecord(transactionContext, 'aircraft', squawk.aircraftId);
    let after = { ...aircraft, unsafeSquawkIds: without(aircraft.unsafeSquawkIds, squawkId) };
    if (state === 'grounding') {
      after = applyGrounding(after);
    } else if (shouldReturnToService) {
      after = await applyReturnToService(transactionContext, after, squawkId);
    }
    await writeAircraftChange(transactionContext, { before: aircraft, after });
    const stateFields = state === 'grounding' ? { state: 'open', isGrounding: true } : { state };
    updateRecord(transactionContext, 'squawks', {
      id: squawkId,
      ...stateFields,
      note,
      notedBy: note === squawk.note ? squawk.notedBy : context.member.id,
      updatedAt: context.now,
    });
    return { squawkId };
  });
}
