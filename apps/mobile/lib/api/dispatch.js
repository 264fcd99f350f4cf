import { LIMITS } from '@ramplight/domain';
import { chunk } from 'es-toolkit';
import { defineOperation } from './operations';

const applyReplacementBatch = defineOperation('applyReplacements', { isBulk: true });

/** Reassigns any number of bookings in batches. Returns { bookingId, error } for each. */
export async function applyReplacements(client, replacements) {
  const results = [];
  for (const [batchIndex, batch] of chunk(replacements, LIMITS.replacementsPerRequest).entries()) {
    results.push(...(await applyReplacementBatch(client, { replacements: batch }, batchIndex)).results);
  }
  return results;
}

/** Confirms a requested booking. */
export const approveBooking = defineOperation('approveBooking');

/** Cancels a requested booking, with an optional note. */
export const declineBooking = defineOperation('declineBooking');

/** Starts a flight at the given meter readings. */
export const checkOutBooking = defineOperation('checkOutBooking');

/** Returns a checked-out booking to confirmed. */
export const undoCheckOut = defineOperation('undoCheckOut');

/** Changes the out readings of a flight that is out. */
export const correctOutReadings = defineOperation('correctOutReadings');

/** Records a flight that has happened, or completes a booking that was never checked out. Returns { bookingId }. */
export const recordFlight = defineOperation('recordFlight');

/** Completes a flight and queues it for billing. */
export const checkInBooking = defineOperation('checkInBooking');

/** Changes the readings of a completed flight. */
export const correctReadings = defineOperation('correctReadings');

/** Moves the end of a flight that is out. */
export const extendBooking = defineOperation('extendBooking');

/** Changes the aircraft or the instructor. */
export const reassignBooking = defineOperation('reassignBooking');

/** Ends a booking whose pilot did not come. */
export const markNoShow = defineOperation('markNoShow');

/** Waives the late flag of a cancelled booking. */
export const waiveLateCancel = defineOperation('waiveLateCancel');

/** Waives a no-show. */
export const waiveNoShow = defineOperation('waiveNoShow');

/** Waives one late move of a booking. */
export const waiveLateReschedule = defineOperation('waiveLateReschedule');

/** Records whether a booking stays with its aircraft or instructor when the schedule is repaired. */
export const keepResource = defineOperation('keepResource');
