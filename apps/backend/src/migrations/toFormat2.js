import { mayHaveCharged } from '@ramplight/domain';
import { getCollection, queryRecords, readRecord, updateRecord } from '../firestore/records.js';

// Each step is { collectionPath, isAffected(record), migrateRecord(transactionContext, id) }, and changes nothing when it runs again.

async function addOpenFlightDueAt(transactionContext, id) {
  const { openBookingId } = await readRecord(transactionContext, 'aircraft', id);
  const openFlight = await readRecord(transactionContext, 'bookings', openBookingId);
  if (openFlight) {
    updateRecord(transactionContext, 'aircraft', { id, openFlightDueAt: openFlight.endAt });
  }
}

/** Format 1 did not remember a 500. Any attempt before the last one, or before a Retry, may have been one. */
async function markPossibleCharge(transactionContext, id) {
  const { state, attemptCount, lastResult } = await readRecord(transactionContext, 'billingDeliveries', id);
  if (state === 'sent' || !lastResult) {
    return;
  }
  const retries = await queryRecords(
    transactionContext,
    getCollection(transactionContext, `bookings/${id}/events`).where('kind', '==', 'billing_retried'),
  );
  if (attemptCount > 1 || retries.length > 0 || mayHaveCharged(lastResult)) {
    updateRecord(transactionContext, 'billingDeliveries', { id, hasUnansweredAttempt: true });
  }
}

async function addFlightDate(transactionContext, id) {
  const { localDates } = await readRecord(transactionContext, 'bookings', id);
  updateRecord(transactionContext, 'billingDeliveries', { id, flightDate: localDates[0] });
}

export const FORMAT_2_STEPS = [
  { collectionPath: 'billingDeliveries', isAffected: ({ state }) => state !== 'sent', migrateRecord: addFlightDate },
  {
    collectionPath: 'aircraft',
    isAffected: ({ openBookingId }) => Boolean(openBookingId),
    migrateRecord: addOpenFlightDueAt,
  },
  {
    collectionPath: 'billingDeliveries',
    isAffected: ({ state }) => state !== 'sent',
    migrateRecord: markPossibleCharge,
  },
];
