import { compact, sortBy, takeWhile } from 'es-toolkit';
import { LIMITS } from '../limits.js';
import { SLOT_MS } from '../time/duration.js';
import { getLocalDate } from '../time/timeZone.js';

function countRowSlots({ draft: { startAt, endAt, aircraftId, instructorId } }) {
  return ((endAt - startAt) / SLOT_MS) * (1 + compact([aircraftId, instructorId]).length);
}

/** Returns the earliest valid rows that fit one commit. It ends with a whole day, unless the first day alone is too large. */
export function takeFirstPart(rows, timeZone) {
  const sortedRows = sortBy(rows, ['startAt']);
  let slotCount = 0;
  const part = takeWhile(
    sortedRows.slice(0, LIMITS.importPartBookingCount),
    (row) => (slotCount += countRowSlots(row)) <= LIMITS.importPartSlotCount,
  );
  const nextDate = sortedRows[part.length] && getLocalDate(sortedRows[part.length].startAt, timeZone);
  const wholeDays = part.filter(({ startAt }) => getLocalDate(startAt, timeZone) !== nextDate);
  return wholeDays.length > 0 ? wholeDays : part;
}
