import { ADMIN_ROLES, saveCurrencyDefinitionSchema } from '@ramplight/domain';
import { readSaveTarget, runTransaction, setRecord } from '../firestore/records.js';

export const inputSchema = saveCurrencyDefinitionSchema;
export const allowedRoles = ADMIN_ROLES;

/** Adds or edits one of the organization's own items. Entries that exist keep their expiry dates. */
export function saveCurrencyDefinition(context, { definitionId, ...fields }) {
  return runTransaction(context, async (scope) => {
    const existingDefinition = await readSaveTarget(scope, 'currencyDefinitions', definitionId);
    const id = existingDefinition?.id ?? scope.requestId;
    setRecord(scope, 'currencyDefinitions', { id, ...fields });
    return { definitionId: id };
  });
}
