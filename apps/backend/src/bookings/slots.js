import { buildConflictError, isHoldingSlots, listSlotStarts } from '@ramplight/domain';
import { differenceBy } from 'es-toolkit';
import { createRecord, deleteRecord, getCollection, isAlreadyExistsError } from '../firestore/records.js';

// A slot document exists while a booking holds one aircraft or member for 30 minutes. Creating one that exists fails
// the whole commit, which is what makes a double booking impossible.

const MAX_COMMIT_ATTEMPT_COUNT = 3;

function listSlots(booking) {
  if (!booking || !isHoldingSlots(booking)) {
    return [];
  }
  const resources = [
    { resource: 'pilot', prefix: 'member', resourceId: booking.memberId },
    { resource: 'aircraft', prefix: 'aircraft', resourceId: booking.aircraftId },
    { resource: 'instructor', prefix: 'member', resourceId: booking.instructorId },
  ];
  return resources
    .filter(({ resourceId }) => resourceId)
    .flatMap(({ resource, prefix, resourceId }) =>
      listSlotStarts(booking).map((startAt) => ({ id: `${prefix}_${resourceId}_${startAt}`, resource })),
    );
}

function subtractSlots(booking, otherBooking) {
  return differenceBy(listSlots(booking), listSlots(otherBooking), (slot) => slot.id);
}

/**
 * Fails with the conflict when a slot that the change needs is taken. The read is outside any transaction: locking the
 * slots would make competing callers wait for each other.
 */
export async function assertSlotsFree(context, { before, after }) {
  const slots = subtractSlots(after, before);
  if (slots.length === 0) {
    return;
  }
  const snapshots = await context.firestore.getAll(...slots.map(({ id }) => getCollection(context, 'slots').doc(id)));
  const takenSlot = slots.find((_, index) => snapshots[index].exists);
  if (takenSlot) {
    const { resource } = takenSlot;
    throw buildConflictError({ code: resource === 'pilot' ? 'pilot_busy' : 'slot_taken', resource });
  }
}

export function writeSlotChanges(transactionContext, { before, after }) {
  subtractSlots(before, after).forEach(({ id }) => deleteRecord(transactionContext, 'slots', id));
  subtractSlots(after, before).forEach(({ id }) =>
    createRecord(transactionContext, 'slots', { id, bookingId: after.id }),
  );
}

/** Runs `attemptChange` again when its commit loses a slot, so that its assertSlotsFree names the resource. */
export async function retryOnSlotConflict(attemptChange) {
  for (let attemptCount = 0; attemptCount < MAX_COMMIT_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return await attemptChange();
    } catch (error) {
      if (!isAlreadyExistsError(error)) {
        throw error;
      }
    }
  }
  throw buildConflictError({ code: 'slot_taken', resource: 'aircraft' });
}
