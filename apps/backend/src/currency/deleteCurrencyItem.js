import { ROLES } from '@ramplight/domain';
import { itemIdSchema } from '@ramplight/domain/schemas';
import { findRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertItemEditable } from './assertItemEditable.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = itemIdSchema;
export const allowedRoles = ROLES;

export function deleteCurrencyItem(context, { itemId }) {
  return commitRequest(context, async (transactionContext) => {
    const item = await findRecord(transactionContext, 'currencyItems', itemId);
    if (item) {
      await assertItemEditable(transactionContext, item);
      writeCurrencyChanges(transactionContext, await readCurrencyRecords(transactionContext, item.memberId), {
        deletedItemIds: [itemId],
      });
    }
    return { itemId };
  });
}
