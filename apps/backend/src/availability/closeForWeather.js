import {
  canFly,
  DomainError,
  isBlockedBy,
  SCHEDULED_STATUSES,
  STAFF_ROLES,
  UNAVAILABILITY_DEFAULTS,
} from '@ramplight/domain';
import { closeForWeatherSchema } from '@ramplight/domain/schemas';
import { intersection, pick, uniq } from 'es-toolkit';
import { assertBookingsReviewed, queueOperatorCancellation } from '../bookings/affectedBookings.js';
import { commitWithCancellations } from '../bookings/bulkCancellation.js';
import { moveBooking } from '../bookings/placeBooking.js';
import { runBookingAction } from '../bookings/runBookingAction.js';
import { runBulkSteps } from '../bookings/runBulkSteps.js';
import { writeBookingChange } from '../bookings/writeBookingChange.js';
import { createRecord, deleteRecord, readRecord } from '../firestore/records.js';
import { readClosureCandidates, readOpenClosures } from './closures.js';

export const inputSchema = closeForWeatherSchema;
export const allowedRoles = STAFF_ROLES;

/** Reads the scheduled flights that `closure` applies to. */
async function readClosedFlights(context, closure) {
  const { bookings, aircraftById } = await readClosureCandidates(context, closure, SCHEDULED_STATUSES);
  return bookings.filter((booking) => isBlockedBy(booking, closure, context.organization.timezone, aircraftById));
}

/** Keeps a flight, or moves it to a simulator or to the ground. */
function applyDecision(context, decision, { reason, note }) {
  return runBookingAction(context, 'reassign', decision, async (transactionContext, before) => {
    const after = { ...before, isChangedByClosure: true };
    const details = { closureReason: reason };
    if (decision.choice === 'keep') {
      await writeBookingChange(transactionContext, { before, after, event: { kind: 'kept', note, details } });
      return;
    }
    if (canFly(await readRecord(transactionContext, 'aircraft', decision.aircraftId))) {
      throw new DomainError('invalid_input', 'aircraftId is not a simulator', { aircraftId: decision.aircraftId });
    }
    await moveBooking(transactionContext, {
      before,
      after: { ...after, aircraftId: decision.aircraftId, destination: null },
      kind: 'converted',
      note,
      details,
      isReleasedTimeClosed: true,
    });
  });
}

/** Applies each decision in its own commit. Returns the ids of the bookings for which it succeeded. */
async function applyDecisions(context, input) {
  const results = await runBulkSteps(context, input.decisions, (stepContext, decision) =>
    applyDecision(stepContext, decision, input),
  );
  return results.filter(({ error }) => !error).map(({ bookingId }) => bookingId);
}

/** Stores `closure` in place of those of the same scope and reason that it overlaps or adjoins, with their time added. */
function writeMergedClosure(transactionContext, closure, openClosures) {
  const mergedClosures = openClosures.filter(
    (other) =>
      other.resourceId === closure.resourceId &&
      other.closureReason === closure.closureReason &&
      other.startAt <= closure.endAt &&
      other.endAt >= closure.startAt,
  );
  const parts = [closure, ...mergedClosures];
  const endAt = Math.max(...parts.map((part) => part.endAt));
  mergedClosures.forEach(({ id }) => deleteRecord(transactionContext, 'unavailabilities', id));
  createRecord(transactionContext, 'unavailabilities', {
    ...closure,
    startAt: Math.min(...parts.map((part) => part.startAt)),
    endAt,
    lastEndAt: endAt,
    exemptBookingIds: uniq(parts.flatMap((part) => part.exemptBookingIds)),
  });
}

/**
 * Converts or keeps the flights of `decisions`, cancels the others in a time range with the late flag waived, and
 * optionally blocks that range. A flight whose decision fails is never cancelled in its place: the request then fails
 * with `bookings_affected`, before anything is cancelled or blocked.
 */
export async function closeForWeather(context, input) {
  const { startAt, endAt, reason, decisions, affectedBookings } = input;
  const closure = {
    ...UNAVAILABILITY_DEFAULTS,
    id: context.requestId,
    resourceId: input.scope,
    closureReason: reason,
    startAt,
    endAt,
    lastEndAt: endAt,
  };
  const decidedIds = await applyDecisions(context, input);
  const keptIds = decisions.filter(({ choice }) => choice === 'keep').map(({ bookingId }) => bookingId);
  const exemptBookingIds = intersection(keptIds, decidedIds);

  return commitWithCancellations(context, async (transactionContext) => {
    const [bookings, openClosures] = await Promise.all([
      readClosedFlights(transactionContext, { ...closure, exemptBookingIds }),
      readOpenClosures(transactionContext),
    ]);
    assertBookingsReviewed(bookings, affectedBookings.bookingIds);
    queueOperatorCancellation(transactionContext, bookings, {
      reason,
      note: input.note,
      closure: { ...pick(closure, ['resourceId', 'startAt', 'endAt', 'closureReason']), isBlocking: input.shouldBlock },
    });
    if (input.shouldBlock) {
      writeMergedClosure(transactionContext, { ...closure, exemptBookingIds }, openClosures);
    }
    return { cancelledCount: bookings.length };
  });
}
