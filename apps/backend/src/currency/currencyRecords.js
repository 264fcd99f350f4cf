import { DOCUMENT_KINDS, LANDING_KINDS, REQUIRED_LANDING_COUNT, summarizeCurrency } from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { deleteRecord, getCollection, queryRecords, readRecord, setRecord } from '../firestore/records.js';
import { writeMemberCurrency } from '../members/memberDocuments.js';

// Each entry has at least one landing, and one change removes at most one entry of a kind.
const LANDING_ENTRY_READ_COUNT = REQUIRED_LANDING_COUNT + 1;

/** Reads what writeCurrencyChanges needs. The read count does not grow with the member's flights. */
export async function readCurrencyRecords(transactionContext, memberId) {
  const itemsQuery = getCollection(transactionContext, 'currencyItems').where('memberId', '==', memberId);
  const [profile, endorsements, ...itemLists] = await Promise.all([
    readRecord(transactionContext, 'memberProfiles', memberId),
    queryRecords(
      transactionContext,
      getCollection(transactionContext, 'endorsements').where('memberId', '==', memberId),
    ),
    queryRecords(transactionContext, itemsQuery.where('kind', 'in', DOCUMENT_KINDS)),
    ...LANDING_KINDS.map((kind) =>
      queryRecords(
        transactionContext,
        itemsQuery.where('kind', '==', kind).orderBy('lastDate', 'desc').limit(LANDING_ENTRY_READ_COUNT),
      ),
    ),
  ]);
  return { profile, endorsements, items: itemLists.flat() };
}

/** Writes items and endorsements together with the member's currency summary. */
export function writeCurrencyChanges(
  transactionContext,
  records,
  { savedItems = [], deletedItemIds = [], savedEndorsements = [] },
) {
  savedItems.forEach((item) => setRecord(transactionContext, 'currencyItems', item));
  deletedItemIds.forEach((itemId) => deleteRecord(transactionContext, 'currencyItems', itemId));
  savedEndorsements.forEach((endorsement) => setRecord(transactionContext, 'endorsements', endorsement));

  const items = unionBy(savedItems, records.items, ({ id }) => id).filter(({ id }) => !deletedItemIds.includes(id));
  const endorsements = unionBy(savedEndorsements, records.endorsements, ({ id }) => id);
  writeMemberCurrency(transactionContext, records.profile, summarizeCurrency({ items, endorsements }));
}
