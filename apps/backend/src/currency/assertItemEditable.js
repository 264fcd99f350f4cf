import { canEditCurrencyItem, DomainError } from '@ramplight/domain';
import { findRecord } from '../firestore/records.js';

export async function assertItemEditable(transactionContext, item) {
  const definition =
    item.definitionId && (await findRecord(transactionContext, 'currencyDefinitions', item.definitionId));
  if (!canEditCurrencyItem(transactionContext.member, item, definition)) {
    throw new DomainError('item_read_only', 'Caller cannot change the currency item', { itemId: item.id });
  }
}
