import { itemIdSchema, ROLES } from '@ramplight/domain';
import { findRecord, runTransaction } from '../firestore/records.js';
import { assertItemEditable } from './assertItemEditable.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = itemIdSchema;
export const allowedRoles = ROLES;

export function deleteCurrencyItem(context, { itemId }) {
  return runTransaction(context, async (transactionContext) => {
    const item = await findRecord(transactionContext, 'currencyItems', itemId);
    if (item) {
      assertItemEditable(transactionContext.member, item);
      writeCurrencyChanges(transactionContext, await readCurrencyRecords(transactionContext, item.memberId), {
        deletedItemIds: [itemId],
      });
    }
    return { itemId };
  });
}
