import { canVerifyCurrencyItem, DomainError, INSTRUCTOR_AND_STAFF_ROLES, itemIdSchema } from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';

export const inputSchema = itemIdSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function verifyCurrencyItem(context, { itemId }) {
  return runTransaction(context, async (transactionContext) => {
    if (
      !canVerifyCurrencyItem(transactionContext.member, await readRecord(transactionContext, 'currencyItems', itemId))
    ) {
      throw new DomainError('self_attestation', 'Caller cannot verify their own item', { itemId });
    }
    updateRecord(transactionContext, 'currencyItems', { id: itemId, verified: true });
    return { itemId };
  });
}
