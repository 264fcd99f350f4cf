import {
  assertDateNotInFuture,
  buildCurrencyItemFields,
  canEnterCurrencyItem,
  canVerifyCurrencyItem,
  CURRENCY_ITEM_VALUE_FIELDS,
  DomainError,
  getLocalDate,
  listRequiredItemFields,
  mergeEdit,
  ROLES,
  saveCurrencyItemSchema,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { readRecord } from '../firestore/records.js';
import { assertRequestIdUnused, commitRequest } from '../requests/receipts.js';
import { assertItemEditable } from './assertItemEditable.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = saveCurrencyItemSchema;
export const allowedRoles = ROLES;

function assertValidItem(input, definition, existingItem) {
  const missingFields = listRequiredItemFields(input, definition).filter((field) => input[field] === null);
  if (missingFields.length > 0) {
    throw new DomainError('invalid_input', 'Currency item lacks required fields', { kind: input.kind, missingFields });
  }
  if (existingItem && (existingItem.memberId !== input.memberId || existingItem.kind !== input.kind)) {
    throw new DomainError('invalid_input', 'memberId and kind of an item cannot change', { itemId: existingItem.id });
  }
}

/** Adds or edits an item. It is verified exactly when an instructor or staff member saves it for someone else. */
export function saveCurrencyItem(context, formInput) {
  return commitRequest(context, async (transactionContext) => {
    const [definition, existingItem] = await Promise.all([
      readRecord(transactionContext, 'currencyDefinitions', formInput.definitionId),
      readRecord(transactionContext, 'currencyItems', formInput.itemId),
    ]);
    if (existingItem) {
      assertItemEditable(context.member, existingItem);
    } else {
      await assertRequestIdUnused(transactionContext, 'currencyItems');
    }
    const input = mergeEdit(formInput, pick(existingItem ?? {}, CURRENCY_ITEM_VALUE_FIELDS), inputSchema);
    if (!canEnterCurrencyItem(context.member, input, definition)) {
      throw new DomainError('forbidden', 'Caller cannot enter the currency item', {
        memberId: input.memberId,
        kind: input.kind,
      });
    }
    assertValidItem(input, definition, existingItem);

    const item = {
      ...buildCurrencyItemFields(input, definition),
      id: input.itemId ?? transactionContext.requestId,
      memberId: input.memberId,
      bookingId: null,
      enteredBy: transactionContext.member.id,
      verified: canVerifyCurrencyItem(transactionContext.member, input),
      createdAt: existingItem?.createdAt ?? transactionContext.now,
    };
    assertDateNotInFuture(
      item.lastDate,
      getLocalDate(transactionContext.now, transactionContext.organization.timezone),
    );
    writeCurrencyChanges(transactionContext, await readCurrencyRecords(transactionContext, input.memberId), {
      savedItems: [item],
    });
    return { itemId: item.id };
  });
}
