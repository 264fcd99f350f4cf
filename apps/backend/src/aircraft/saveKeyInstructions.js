import { mergeEdit, STAFF_ROLES } from '@ramplight/domain';
import { saveKeyInstructionsSchema } from '@ramplight/domain/schemas';
import { deleteRecord, findRecord, readRecord, setRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = saveKeyInstructionsSchema;
export const allowedRoles = STAFF_ROLES;

/** Saves where an aircraft's key is. Blank text removes the instructions. */
export function saveKeyInstructions(context, { aircraftId, ...input }) {
  return commitRequest(context, async (transactionContext) => {
    const [storedInstructions] = await Promise.all([
      findRecord(transactionContext, 'keyInstructions', aircraftId),
      readRecord(transactionContext, 'aircraft', aircraftId),
    ]);
    const { text } = mergeEdit(
      input,
      { text: storedInstructions?.text ?? null },
      inputSchema.omit({ aircraftId: true }),
    );
    if (text) {
      setRecord(transactionContext, 'keyInstructions', { id: aircraftId, text });
    } else {
      deleteRecord(transactionContext, 'keyInstructions', aircraftId);
    }
    updateRecord(transactionContext, 'aircraft', { id: aircraftId, hasKeyInstructions: text !== null });
    return { aircraftId };
  });
}
