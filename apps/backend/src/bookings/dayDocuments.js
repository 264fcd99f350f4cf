import {
  BOOKING_SUMMARY_FIELDS,
  BRIEFING_FIELDS,
  getParticipantInterval,
  isHoldingSlots,
  listLocalDates,
} from '@ramplight/domain';
import { compact, isEqual, pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { setMapEntries } from '../firestore/records.js';

// The only writer of the documents that list the bookings of a local date: freeBusy and daySummaries.

/** Every member can read an entry, so it names the pilot only when that pilot is also a bookable instructor. */
function buildFreeBusyEntries(booking, timeZone) {
  const entry = {
    ...pick(booking, ['startAt', 'endAt', 'aircraftId', ...BRIEFING_FIELDS]),
    instructorIds: compact([booking.instructorId, booking.isPilotInstructor && booking.memberId]),
    ...(booking.status === 'completed' && { isCompleted: true }),
  };
  return listLocalDates(getParticipantInterval(booking), timeZone).map((localDate) => [localDate, entry]);
}

function buildSummaryEntries(booking, timeZone) {
  return listLocalDates(booking, timeZone).map((localDate) => [localDate, pick(booking, BOOKING_SUMMARY_FIELDS)]);
}

/** Merges once for each date, and without reading, because a read would make all bookings of one day contend. */
function writeEntries(transactionContext, collectionPath, buildEntries, changes) {
  const getEntriesByDate = (booking) =>
    new Map(booking && isHoldingSlots(booking) ? buildEntries(booking, transactionContext.organization.timezone) : []);
  const bookingsByDate = {};

  for (const { before, after } of changes) {
    const [oldEntries, newEntries] = [before, after].map(getEntriesByDate);
    for (const localDate of [...oldEntries.keys(), ...newEntries.keys()]) {
      if (!isEqual(newEntries.get(localDate), oldEntries.get(localDate))) {
        bookingsByDate[localDate] ??= {};
        bookingsByDate[localDate][after.id] = newEntries.get(localDate) ?? FieldValue.delete();
      }
    }
  }
  for (const [id, entries] of Object.entries(bookingsByDate)) {
    setMapEntries(transactionContext, collectionPath, { id, field: 'bookings', entries });
  }
}

/** Each of `changes` is the { before, after } of a booking. */
export function writeDaySummaries(transactionContext, changes) {
  writeEntries(transactionContext, 'daySummaries', buildSummaryEntries, changes);
}

export function writeDayDocuments(transactionContext, changes) {
  writeEntries(transactionContext, 'freeBusy', buildFreeBusyEntries, changes);
  writeDaySummaries(transactionContext, changes);
}
