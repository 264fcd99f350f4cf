import { ADMIN_ROLES, saveCurrencyDefinitionSchema } from '@ramplight/domain';
import { readSaveTarget, runTransaction, setRecord } from '../firestore/records.js';

export const inputSchema = saveCurrencyDefinitionSchema;
export const allowedRoles = ADMIN_ROLES;

/** Adds or edits one of the organization's own items. Entries that exist keep their expiry dates. */
export function saveCurrencyDefinition(context, { definitionId, ...fields }) {
  return runTransaction(context, async (transactionContext) => {
    const existingDefinition = await readSaveTarget(transactionContext, 'currencyDefinitions', definitionId);
    const id = existingDefinition?.id ?? transactionContext.requestId;
    setRecord(transactionContext, 'currencyDefinitions', { id, ...fields });
    return { definitionId: id };
  });
}
