import { canEditCurrencyItem, DomainError } from '@ramplight/domain';

export function assertItemEditable(member, item) {
  if (!canEditCurrencyItem(member, item)) {
    throw new DomainError('item_read_only', 'Caller cannot change the currency item', { itemId: item.id });
  }
}
