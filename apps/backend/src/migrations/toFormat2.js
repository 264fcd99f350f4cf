import { randomUUID } from 'node:crypto';
import { getAuthorFields, isHoldingSlots, mayHaveCharged } from '@ramplight/domain';
import { omit } from 'es-toolkit';
import { writeDaySummaries } from '../bookings/dayDocuments.js';
import { readCurrencyRecords, writeCurrencyChanges } from '../currency/currencyRecords.js';
import { getAnonymousFields, getFlownDate, readLandingEntries, writeFlownType } from '../currency/flightLandings.js';
import {
  createRecord,
  deleteRecord,
  findRecord,
  findRecordsById,
  getCollection,
  queryRecords,
  readRecord,
  setRecord,
  updateRecord,
} from '../firestore/records.js';
import { writeStudentRecordChanges } from '../instruction/studentRecords.js';
import { writeRosterEntry } from '../members/roster.js';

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

/** Moves a flight's landing entries to ids that do not name it, and counts the flight as recent experience. */
async function migrateFlight(transactionContext, id) {
  const { timezone } = transactionContext.organization;
  const booking = await readRecord(transactionContext, 'bookings', id);
  if (booking.landingEntryId) {
    return;
  }
  const [aircraft, entries, profilesById] = await Promise.all([
    readRecord(transactionContext, 'aircraft', booking.aircraftId),
    readLandingEntries(transactionContext, [booking]),
    findRecordsById(transactionContext, 'memberProfiles', booking.participantIds),
  ]);
  const landingEntryId = randomUUID();
  updateRecord(transactionContext, 'bookings', { id, landingEntryId });
  for (const entry of entries) {
    deleteRecord(transactionContext, 'currencyItems', entry.id);
    createRecord(transactionContext, 'currencyItems', {
      ...omit(entry, ['bookingId']),
      ...getAnonymousFields(entry, timezone),
      id: `${landingEntryId}_${entry.kind}`,
      aircraftClass: entry.aircraftClass ?? aircraft.aircraftClass,
    });
  }
  const flownType = { aircraftType: aircraft.type, date: getFlownDate(booking, timezone) };
  for (const profile of profilesById.values()) {
    writeFlownType(transactionContext, profile, flownType);
  }
}

function buildAuthorStep(collectionPath) {
  async function migrateRecord(transactionContext, id) {
    const record = await findRecord(transactionContext, collectionPath, id);
    if (record) {
      const author = await readRecord(transactionContext, 'members', record.enteredBy);
      setRecord(transactionContext, collectionPath, { ...omit(record, ['bookingId']), ...getAuthorFields(author) });
    }
  }
  return { collectionPath, isAffected: ({ enteredBy }) => enteredBy !== null, migrateRecord };
}

/** A deleted member keeps no currency, which their stored flights must not bring back. */
async function migrateProfile(transactionContext, id) {
  const [{ isDeleted }, records] = await Promise.all([
    readRecord(transactionContext, 'members', id),
    readCurrencyRecords(transactionContext, id),
  ]);
  writeRosterEntry(transactionContext, records.profile);
  writeCurrencyChanges(transactionContext, records, isDeleted ? { flownTypes: [] } : {});
}

async function addToStudentRecord(transactionContext, id) {
  const before = await readRecord(transactionContext, 'bookings', id);
  updateRecord(transactionContext, 'bookings', { id, isInStudentRecord: true });
  writeStudentRecordChanges(transactionContext, { before, after: { ...before, isInStudentRecord: true } });
}

async function addToDaySummaries(transactionContext, id) {
  const after = await readRecord(transactionContext, 'bookings', id);
  writeDaySummaries(transactionContext, [{ before: null, after }]);
}

export const FORMAT_2_STEPS = [
  { collectionPath: 'bookings', isAffected: isHoldingSlots, migrateRecord: addToDaySummaries },
  {
    collectionPath: 'bookings',
    isAffected: (booking) => isHoldingSlots(booking) && !booking.isInStudentRecord,
    migrateRecord: addToStudentRecord,
  },
  {
    collectionPath: 'bookings',
    isAffected: ({ status, aircraftId, landingEntryId }) =>
      status === 'completed' && Boolean(aircraftId) && !landingEntryId,
    migrateRecord: migrateFlight,
  },
  buildAuthorStep('currencyItems'),
  buildAuthorStep('endorsements'),
  { collectionPath: 'memberProfiles', isAffected: () => true, migrateRecord: migrateProfile },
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
