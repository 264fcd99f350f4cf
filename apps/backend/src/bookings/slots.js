import { getParticipantInterval, HOUR_MS, isHoldingSlots, LIMITS, listSlotStarts, SLOT_MS } from '@ramplight/domain';
import { differenceBy } from 'es-toolkit';
import {
  deleteRecord,
  findRecordsById,
  getCollection,
  isAlreadyExistsError,
  saveRecord,
} from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

// A slot document exists while a booking holds one aircraft or member for 30 minutes. Creating one that exists fails
// the whole commit, which is what makes a double booking impossible.

const MAX_COMMIT_ATTEMPT_COUNT = 3;
const MAX_READ_DURATION_MS = LIMITS.maxBookingHours * HOUR_MS;

function listSlots(booking) {
  if (!booking || !isHoldingSlots(booking)) {
    return [];
  }
  const participantInterval = getParticipantInterval(booking);
  const resources = [
    { prefix: 'member', resourceId: booking.memberId, interval: participantInterval },
    { prefix: 'aircraft', resourceId: booking.aircraftId, interval: booking },
    { prefix: 'member', resourceId: booking.instructorId, interval: participantInterval },
  ];
  return resources
    .filter(({ resourceId }) => resourceId)
    .flatMap(({ prefix, resourceId, interval }) =>
      listSlotStarts(interval).map((startAt) => ({ id: `${prefix}_${resourceId}_${startAt}`, resourceId, startAt })),
    );
}

export function countSlots(booking) {
  return listSlots(booking).length;
}

function subtractSlots(booking, otherBooking) {
  return differenceBy(listSlots(booking), listSlots(otherBooking), (slot) => slot.id);
}

/**
 * Returns, as busy intervals, the taken slots among those that `drafts` need and `storedBooking` does not hold. The
 * read is outside any transaction: locking the slots would make competing callers wait for each other.
 */
export async function readTakenSlots(context, drafts, storedBooking) {
  // A draft of any other length breaks a time limit, and could name millions of slots.
  const isWithinLimit = ({ startAt, endAt }) => endAt > startAt && endAt - startAt <= MAX_READ_DURATION_MS;
  const slots = drafts.filter(isWithinLimit).flatMap((draft) => subtractSlots(draft, storedBooking));
  if (slots.length === 0) {
    return [];
  }
  const snapshots = await context.firestore.getAll(...slots.map(({ id }) => getCollection(context, 'slots').doc(id)));
  return slots
    .map((slot, index) => ({ ...slot, endAt: slot.startAt + SLOT_MS, bookingId: snapshots[index].get('bookingId') }))
    .filter(({ bookingId }) => bookingId);
}

/** Returns the bookings of `takenSlots`. They are read in the transaction, so their slots can be handed over. */
export async function readSlotHolders(transactionContext, takenSlots) {
  const bookingsById = await findRecordsById(
    transactionContext,
    'bookings',
    takenSlots.map(({ bookingId }) => bookingId),
  );
  return [...bookingsById.values()].filter(isHoldingSlots);
}

/** Writes the slots of `changes`, each { before, after }. A slot that one releases and another takes is handed over. */
export function writeSlotChanges(transactionContext, changes) {
  const releasedIds = new Set(changes.flatMap(({ before, after }) => subtractSlots(before, after)).map(({ id }) => id));
  for (const { before, after } of changes) {
    for (const { id } of subtractSlots(after, before)) {
      const isHandedOver = releasedIds.delete(id);
      saveRecord(transactionContext, 'slots', { id, bookingId: after.id }, isHandedOver);
    }
  }
  releasedIds.forEach((id) => deleteRecord(transactionContext, 'slots', id));
}

/** commitRequest for a change of slots. When its commit finds a slot taken, it runs again, so that its checks say why. */
export async function commitSlotChange(context, runInTransaction, attemptCount = 1) {
  try {
    return await commitRequest(context, runInTransaction);
  } catch (error) {
    if (!isAlreadyExistsError(error) || attemptCount === MAX_COMMIT_ATTEMPT_COUNT) {
      throw error;
    }
    return commitSlotChange(context, runInTransaction, attemptCount + 1);
  }
}
