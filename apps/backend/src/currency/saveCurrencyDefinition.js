import { ADMIN_ROLES, mergeEdit, saveCurrencyDefinitionSchema } from '@ramplight/domain';
import { readRecord, saveRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = saveCurrencyDefinitionSchema;
export const allowedRoles = ADMIN_ROLES;

/** Adds or edits one of the organization's own items. Entries that exist keep their expiry dates. */
export function saveCurrencyDefinition(context, { definitionId, ...input }) {
  return commitRequest(context, async (transactionContext) => {
    const storedDefinition = await readRecord(transactionContext, 'currencyDefinitions', definitionId);
    const id = definitionId ?? context.requestId;
    const values = mergeEdit(input, storedDefinition ?? {}, inputSchema);
    saveRecord(transactionContext, 'currencyDefinitions', { id, ...values }, storedDefinition);
    return { definitionId: id };
  });
}
