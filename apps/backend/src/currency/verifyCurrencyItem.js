import { canVerifyCurrencyItem, DomainError, INSTRUCTOR_AND_STAFF_ROLES, itemIdSchema } from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';

export const inputSchema = itemIdSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function verifyCurrencyItem(context, { itemId }) {
  return runTransaction(context, async (scope) => {
    if (!canVerifyCurrencyItem(scope.member, await readRecord(scope, 'currencyItems', itemId))) {
      throw new DomainError('self_attestation', 'Caller cannot verify their own item', { itemId });
    }
    updateRecord(scope, 'currencyItems', { id: itemId, verified: true });
    return { itemId };
  });
}
