import { ADMIN_ROLES } from '@ramplight/domain';
import { definitionIdSchema } from '@ramplight/domain/schemas';
import { deleteRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = definitionIdSchema;
export const allowedRoles = ADMIN_ROLES;

/** Stops tracking an item. Members' entries stay stored, and no status or check refers to them. */
export function deleteCurrencyDefinition(context, { definitionId }) {
  return commitRequest(context, (transactionContext) => {
    deleteRecord(transactionContext, 'currencyDefinitions', definitionId);
    return { definitionId };
  });
}
