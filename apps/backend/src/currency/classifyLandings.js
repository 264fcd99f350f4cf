import { getCompletedFlightsQuery } from '../aircraft/aircraftFlights.js';
import { iteratePages } from '../firestore/iteratePages.js';
import { loadOrganizationContext, runTransaction, updateRecord } from '../firestore/records.js';
import { refreshCurrencySummary } from './currencyRecords.js';
import { readLandingEntries } from './flightLandings.js';

async function writeLandingClasses(transactionContext, flights, { before, after }) {
  const entries = await readLandingEntries(transactionContext, flights);
  for (const { id, hasTailwheel } of entries.filter((entry) => entry.aircraftClass === before.aircraftClass)) {
    updateRecord(transactionContext, 'currencyItems', {
      id,
      aircraftClass: after.aircraftClass,
      hasTailwheel: hasTailwheel && after.hasTailwheel,
    });
  }
}

/**
 * When an aircraft gets its first class, or an admin corrects it, gives that class to its earlier landings. None
 * becomes a tailwheel landing, because nobody asked whether it was to a full stop. Safe to repeat.
 */
export async function classifyLandings(services, { orgId, before, after }) {
  const isFirstClass = before.aircraftClass === null && after.aircraftClass !== null;
  if (!isFirstClass && before.classCorrectedAt === after.classCorrectedAt) {
    return;
  }
  const context = await loadOrganizationContext(services, orgId);
  const memberIds = new Set();
  for await (const flights of iteratePages(getCompletedFlightsQuery(context, after.id))) {
    await runTransaction(context, (transactionContext) =>
      writeLandingClasses(transactionContext, flights, { before, after }),
    );
    flights.forEach(({ memberId }) => memberIds.add(memberId));
  }
  for (const memberId of memberIds) {
    await runTransaction(context, (transactionContext) => refreshCurrencySummary(transactionContext, memberId));
  }
}
