import { DOCUMENT_KINDS, LANDING_KINDS, REQUIRED_LANDING_COUNT, summarizeCurrency } from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { deleteRecord, getCollection, queryRecords, readRecord, setRecord } from '../firestore/records.js';
import { writeMemberCurrency } from '../members/memberDocuments.js';

// Each entry has at least one landing, and one change removes at most one entry of a kind.
const LANDING_ENTRY_READ_COUNT = REQUIRED_LANDING_COUNT + 1;

/** Reads what writeCurrencyChanges needs. The read count does not grow with the member's flights. */
export async function readCurrencyRecords(scope, memberId) {
  const itemsQuery = getCollection(scope, 'currencyItems').where('memberId', '==', memberId);
  const [profile, endorsements, ...itemLists] = await Promise.all([
    readRecord(scope, 'memberProfiles', memberId),
    queryRecords(scope, getCollection(scope, 'endorsements').where('memberId', '==', memberId)),
    queryRecords(scope, itemsQuery.where('kind', 'in', DOCUMENT_KINDS)),
    ...LANDING_KINDS.map((kind) =>
      queryRecords(
        scope,
        itemsQuery.where('kind', '==', kind).orderBy('lastDate', 'desc').limit(LANDING_ENTRY_READ_COUNT),
      ),
    ),
  ]);
  return { profile, endorsements, items: itemLists.flat() };
}

/** Writes items and endorsements together with the member's currency summary. */
export function writeCurrencyChanges(scope, records, { savedItems = [], deletedItemIds = [], savedEndorsements = [] }) {
  savedItems.forEach((item) => setRecord(scope, 'currencyItems', item));
  deletedItemIds.forEach((itemId) => deleteRecord(scope, 'currencyItems', itemId));
  savedEndorsements.forEach((endorsement) => setRecord(scope, 'endorsements', endorsement));

  const items = unionBy(savedItems, records.items, ({ id }) => id).filter(({ id }) => !deletedItemIds.includes(id));
  const endorsements = unionBy(savedEndorsements, records.endorsements, ({ id }) => id);
  writeMemberCurrency(scope, records.profile, summarizeCurrency({ items, endorsements }));
}
