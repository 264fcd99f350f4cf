import { BRIEFING_FIELDS, getPeopleInterval, isHoldingSlots, listLocalDates } from '@ramplight/domain';
import { compact, isEqual, pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { mergeRecord } from '../firestore/records.js';

/** Returns, by local date, the entry of a booking. Every member can read it, so it names the pilot only when that pilot is also a bookable instructor. */
function buildEntries(booking, timeZone) {
  if (!booking || !isHoldingSlots(booking)) {
    return {};
  }
  const entry = {
    ...pick(booking, ['startAt', 'endAt', 'aircraftId', ...BRIEFING_FIELDS]),
    instructorIds: compact([booking.instructorId, booking.isPilotInstructor && booking.memberId]),
  };
  return Object.fromEntries(
    listLocalDates(getPeopleInterval(booking), timeZone).map((localDate) => [localDate, entry]),
  );
}

/** Merges without reading, because a transactional read would make all bookings of one day contend. */
export function writeFreeBusyChanges(transactionContext, { before, after }) {
  const [oldEntries, newEntries] = [before, after].map((booking) =>
    buildEntries(booking, transactionContext.organization.timezone),
  );
  for (const localDate of Object.keys({ ...oldEntries, ...newEntries })) {
    const entry = newEntries[localDate];
    if (!isEqual(entry, oldEntries[localDate])) {
      const bookings = { [after.id]: entry ?? FieldValue.delete() };
      mergeRecord(transactionContext, 'freeBusy', { id: localDate, bookings });
    }
  }
}
