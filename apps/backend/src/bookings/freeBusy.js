import { isHoldingSlots } from '@ramplight/domain';
import { isEqual, union } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection } from '../firestore/records.js';

/** Every member can read an entry, so it names the pilot only when that pilot is also a bookable instructor. */
function buildEntry(booking, localDate) {
  if (!booking || !isHoldingSlots(booking) || !booking.localDates.includes(localDate)) {
    return null;
  }
  const { startAt, endAt, aircraftId, instructorId, memberId, isPilotInstructor } = booking;
  return { startAt, endAt, aircraftId, instructorIds: [instructorId, isPilotInstructor && memberId].filter(Boolean) };
}

/** Merges without reading, because a transactional read would make all bookings of one day contend. */
export function writeFreeBusyChanges(transactionContext, { before, after }) {
  for (const localDate of union(before?.localDates ?? [], after.localDates)) {
    const entry = buildEntry(after, localDate);
    if (!isEqual(entry, buildEntry(before, localDate))) {
      const bookings = { [after.id]: entry ?? FieldValue.delete() };
      transactionContext.transaction.set(
        getCollection(transactionContext, 'freeBusy').doc(localDate),
        { bookings },
        { merge: true },
      );
    }
  }
}
