import { canVerifyCurrencyItem, DomainError, INSTRUCTOR_AND_STAFF_ROLES } from '@ramplight/domain';
import { verifyCurrencyItemSchema } from '@ramplight/domain/schemas';
import { isEqual, pick } from 'es-toolkit';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = verifyCurrencyItemSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Verifies an item, unless its values have changed since the caller saw them. */
export function verifyCurrencyItem(context, { itemId, openedValues }) {
  return commitRequest(context, async (transactionContext) => {
    const item = await readRecord(transactionContext, 'currencyItems', itemId);
    if (!canVerifyCurrencyItem(context.member, item)) {
      throw new DomainError('self_attestation', 'Caller cannot verify their own item', { itemId });
    }
    if (!isEqual(pick(item, Object.keys(openedValues)), openedValues)) {
      throw new DomainError('item_changed', 'Item differs from openedValues', { itemId });
    }
    const records = await readCurrencyRecords(transactionContext, item.memberId);
    writeCurrencyChanges(transactionContext, records, { savedItems: [{ ...item, verified: true }] });
    return { itemId };
  });
}
