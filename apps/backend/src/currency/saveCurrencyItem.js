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

/** Adds or edits an item. It is verified exactly when an instructor or staff member saves it for someone else. A save without a change leaves that as it is. */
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
    const item = {
      ...buildCurrencyItemFields(input, definition),
      id: input.itemId ?? transactionContext.requestId,
      memberId: input.memberId,
      isFromFlight: false,
      ...getAuthorFields(context.member),
      verified: canVerifyCurrencyItem(transactionContext.member, input),
      createdAt: existingItem?.createdAt ?? transactionContext.now,
    };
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
