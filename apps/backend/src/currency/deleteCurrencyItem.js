import { itemIdSchema, ROLES } from '@ramplight/domain';
import { findRecord, runTransaction } from '../firestore/records.js';
import { assertItemEditable } from './assertItemEditable.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = itemIdSchema;
export const allowedRoles = ROLES;

export function deleteCurrencyItem(context, { itemId }) {
  return runTransaction(context, async (scope) => {
    const item = await findRecord(scope, 'currencyItems', itemId);
    if (item) {
      assertItemEditable(scope.member, item);
      writeCurrencyChanges(scope, await readCurrencyRecords(scope, item.memberId), { deletedItemIds: [itemId] });
    }
    return { itemId };
  });
}
