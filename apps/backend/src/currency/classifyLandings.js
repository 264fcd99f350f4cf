import { iteratePages } from '../firestore/iteratePages.js';
import { getCollection, loadOrganizationContext, runTransaction, updateRecord } from '../firestore/records.js';
import { refreshCurrencySummary } from './currencyRecords.js';
import { readLandingEntries } from './flightLandings.js';

async function writeLandingClasses(transactionContext, flights, aircraftClass) {
  const entries = await readLandingEntries(transactionContext, flights);
  for (const { id } of entries.filter((entry) => entry.aircraftClass === null)) {
    updateRecord(transactionContext, 'currencyItems', { id, aircraftClass });
  }
}

/**
 * When an aircraft gets its first class, gives that class to the landings flown in it until then. They do not count as
 * tailwheel landings, because nobody asked whether they were to a full stop. Safe to repeat.
 */
export async function classifyLandings(services, { orgId, before, after }) {
  if (before.aircraftClass !== null || after.aircraftClass === null) {
    return;
  }
  const context = await loadOrganizationContext(services, orgId);
  const query = getCollection(context, 'bookings')
    .where('aircraftId', '==', after.id)
    .where('status', '==', 'completed')
    .orderBy('endAt', 'desc');
  const memberIds = new Set();
  for await (const flights of iteratePages(query)) {
    await runTransaction(context, (transactionContext) =>
      writeLandingClasses(transactionContext, flights, after.aircraftClass),
    );
    flights.forEach(({ memberId }) => memberIds.add(memberId));
  }
  for (const memberId of memberIds) {
    await runTransaction(context, (transactionContext) => refreshCurrencySummary(transactionContext, memberId));
  }
}
