import { canVerifyCurrencyItem, DomainError, INSTRUCTOR_AND_STAFF_ROLES, itemIdSchema } from '@ramplight/domain';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = itemIdSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function verifyCurrencyItem(context, { itemId }) {
  return commitRequest(context, async (transactionContext) => {
    if (
      !canVerifyCurrencyItem(transactionContext.member, await readRecord(transactionContext, 'currencyItems', itemId))
    ) {
      throw new DomainError('self_attestation', 'Caller cannot verify their own item', { itemId });
    }
    updateRecord(transactionContext, 'currencyItems', { id: itemId, verified: true });
    return { itemId };
  });
}
