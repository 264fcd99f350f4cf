import {
  DOCUMENT_KINDS,
  getLandingWindowStart,
  getLocalDate,
  LANDING_KINDS,
  REQUIRED_LANDING_COUNT,
  summarizeCurrency,
} from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { deleteRecord, getCollection, queryRecords, readRecord, setRecord } from '../firestore/records.js';
import { writeMemberCurrency } from '../members/memberDocuments.js';

// Entries of each kind beyond the 90 days, which say when currency ran out. A class that lapsed earlier drops out.
const LAPSED_ENTRY_READ_COUNT = REQUIRED_LANDING_COUNT + 1;

/** Reads what writeCurrencyChanges needs. The read count does not grow with the member's history. */
export async function readCurrencyRecords(transactionContext, memberId) {
  const { now, organization } = transactionContext;
  const windowStart = getLandingWindowStart(getLocalDate(now, organization.timezone));
  const itemsQuery = getCollection(transactionContext, 'currencyItems').where('memberId', '==', memberId);
  const itemQueries = [
    itemsQuery.where('kind', 'in', DOCUMENT_KINDS),
    itemsQuery.where('kind', 'in', LANDING_KINDS).where('lastDate', '>=', windowStart).orderBy('lastDate', 'desc'),
    ...LANDING_KINDS.map((kind) =>
      itemsQuery
        .where('kind', '==', kind)
        .where('lastDate', '<', windowStart)
        .orderBy('lastDate', 'desc')
        .limit(LAPSED_ENTRY_READ_COUNT),
    ),
  ];
  const [profile, endorsements, ...itemLists] = await Promise.all([
    readRecord(transactionContext, 'memberProfiles', memberId),
    queryRecords(
      transactionContext,
      getCollection(transactionContext, 'endorsements').where('memberId', '==', memberId),
    ),
    ...itemQueries.map((query) => queryRecords(transactionContext, query)),
  ]);
  return { profile, endorsements, items: itemLists.flat() };
}

/** Writes items and endorsements together with the member's currency summary. */
export function writeCurrencyChanges(
  transactionContext,
  records,
  {
    savedItems = [],
    deletedItemIds = [],
    savedEndorsements = [],
    flownTypes = records.profile.currency.flownTypes,
  } = {},
) {
  savedItems.forEach((item) => setRecord(transactionContext, 'currencyItems', item));
  deletedItemIds.forEach((itemId) => deleteRecord(transactionContext, 'currencyItems', itemId));
  savedEndorsements.forEach((endorsement) => setRecord(transactionContext, 'endorsements', endorsement));
  const items = unionBy(savedItems, records.items, ({ id }) => id).filter(({ id }) => !deletedItemIds.includes(id));
  const endorsements = unionBy(savedEndorsements, records.endorsements, ({ id }) => id);
  writeMemberCurrency(transactionContext, records.profile, summarizeCurrency({ items, endorsements, flownTypes }));
}

export async function refreshCurrencySummary(transactionContext, memberId) {
  writeCurrencyChanges(transactionContext, await readCurrencyRecords(transactionContext, memberId));
}
