import { ADMIN_ROLES, DomainError, isDuplicateDefinition, mergeEdit } from '@ramplight/domain';
import { saveCurrencyDefinitionSchema } from '@ramplight/domain/schemas';
import { readCollection, readRecord, saveRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = saveCurrencyDefinitionSchema;
export const allowedRoles = ADMIN_ROLES;

/** Adds or edits one of the organization's own items. Entries that exist keep their expiry dates. */
export function saveCurrencyDefinition(context, { definitionId, ...input }) {
  return commitRequest(context, async (transactionContext) => {
    const storedDefinition = await readRecord(transactionContext, 'currencyDefinitions', definitionId);
    const id = definitionId ?? context.requestId;
    const values = mergeEdit(input, storedDefinition ?? {}, inputSchema);
    const definitions = await readCollection(transactionContext, 'currencyDefinitions');
    if (values.label !== storedDefinition?.label && isDuplicateDefinition(definitions, { id, ...values })) {
      throw new DomainError('duplicate_item_name', 'Another item has the label', { label: values.label });
    }
    saveRecord(transactionContext, 'currencyDefinitions', { id, ...values }, storedDefinition);
    return { definitionId: id };
  });
}
