import {
  assertDateNotInFuture,
  assertMedicalExpiryPossible,
  buildCurrencyItemFields,
  canEnterCurrencyItem,
  canVerifyCurrencyItem,
  DomainError,
  getAuthorFields,
  getLocalDate,
  listMissingItemFields,
  listRequiredItemFields,
  mergeEdit,
  ROLES,
} from '@ramplight/domain';
import { CURRENCY_ITEM_VALUE_FIELDS, saveCurrencyItemSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { readRecord, updateRecord } from '../firestore/records.js';
import { readUndeletedMember } from '../members/memberDocuments.js';
import { assertRequestIdUnused, commitRequest } from '../requests/receipts.js';
import { assertItemEditable } from './assertItemEditable.js';
import { readCurrencyRecords, writeCurrencyChanges } from './currencyRecords.js';

export const inputSchema = saveCurrencyItemSchema;
export const allowedRoles = ROLES;

function assertValidItem(input, definition, existingItem) {
  const missingFields = listMissingItemFields(input, definition);
  if (missingFields.length > 0) {
    throw new DomainError('invalid_input', 'Currency item lacks required fields', { kind: input.kind, missingFields });
  }
  if (existingItem && (existingItem.memberId !== input.memberId || existingItem.kind !== input.kind)) {
    throw new DomainError('invalid_input', 'memberId and kind of an item cannot change', { itemId: existingItem.id });
  }
}

/** Confirming the class that an entry was assumed to have changes nothing. */
function isUnchanged(input, definition, existingItem) {
  const [values, storedValues] = [input, existingItem].map((item) => ({
    ...item,
    aircraftClass: item.aircraftClass ?? 'asel',
  }));
  return listRequiredItemFields(input, definition).every((field) => values[field] === storedValues[field]);
}

/** The item is verified exactly when `member` is an instructor or staff, and enters it for someone else. */
export function buildEnteredItem({ member, now, requestId }, input, { definition, existingItem } = {}) {
  return {
    ...buildCurrencyItemFields(input, definition),
    id: input.itemId ?? requestId,
    memberId: input.memberId,
    isFromFlight: false,
    ...getAuthorFields(member),
    verified: canVerifyCurrencyItem(member, input),
    createdAt: existingItem?.createdAt ?? now,
  };
}

/** Adds or edits an item. A save without a change leaves its verification as it is. */
export function saveCurrencyItem(context, formInput) {
  return commitRequest(context, async (transactionContext) => {
    const [definition, existingItem] = await Promise.all([
      readRecord(transactionContext, 'currencyDefinitions', formInput.definitionId),
      readRecord(transactionContext, 'currencyItems', formInput.itemId),
    ]);
    if (existingItem) {
      await assertItemEditable(transactionContext, existingItem);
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

    if (existingItem && isUnchanged(input, definition, existingItem)) {
      updateRecord(transactionContext, 'currencyItems', { id: existingItem.id, aircraftClass: input.aircraftClass });
      return { itemId: existingItem.id };
    }
    const item = buildEnteredItem(transactionContext, input, { definition, existingItem });
    const today = getLocalDate(context.now, context.organization.timezone);
    assertDateNotInFuture(item.lastDate, today);
    assertMedicalExpiryPossible(item, today);
    await readUndeletedMember(transactionContext, input.memberId);
    writeCurrencyChanges(transactionContext, await readCurrencyRecords(transactionContext, input.memberId), {
      savedItems: [item],
    });
    return { itemId: item.id };
  });
}
