import {
  isLateChangeExcused,
  isSamePlacement,
  MINUTE_MS,
  PLACEMENT_FIELDS,
  SCHEDULED_STATUSES,
} from '@ramplight/domain';
import { chunk, intersection, pick, sortBy, uniq, uniqBy } from 'es-toolkit';
import {
  createRecord,
  deleteRecord,
  findRecord,
  findRecordsById,
  getCollection,
  loadOrganizationContext,
  runTransaction,
} from '../firestore/records.js';
import { notifyParticipants, readRequestChanges } from '../notifications/notifyParticipants.js';
import { commitRequest, runStep } from '../requests/receipts.js';
import { countSlots } from './slots.js';
import { writeCancellation } from './writeBookingChange.js';

// Production refuses a commit above 10 MiB. A bulk cancellation therefore commits its cause, such as a closure, together
// with a list of batches, and then runs one batch in each commit.

const MAX_BATCH_WRITE_COUNT = 1000;
// The booking, its event and its entries in the day documents, weighted for their index entries.
const WRITE_COUNT_PER_BOOKING = 10;
const MAX_BATCH_RECIPIENT_COUNT = 100;
const STALE_AFTER_MS = 5 * MINUTE_MS;

function splitByWriteCount(bookings) {
  const groups = [];
  let writeCount = Infinity;
  for (const booking of bookings) {
    const bookingWriteCount = WRITE_COUNT_PER_BOOKING + countSlots(booking);
    if (writeCount + bookingWriteCount > MAX_BATCH_WRITE_COUNT) {
      groups.push([]);
      writeCount = 0;
    }
    groups.at(-1).push(booking);
    writeCount += bookingWriteCount;
  }
  return groups;
}

function listNotificationBatches({ member }, bookings) {
  const memberIds = uniq(bookings.flatMap(({ participantIds }) => participantIds)).filter((id) => id !== member.id);
  return chunk(memberIds, MAX_BATCH_RECIPIENT_COUNT).map((recipientIds) => ({
    recipientIds,
    bookings: bookings.filter(({ participantIds }) => intersection(participantIds, recipientIds).length > 0),
  }));
}

/** Writes the batches that cancel `bookings`, and then notify each member once of those and of `cancelledBookings`. */
export function queueCancellation(transactionContext, { bookings, cancelledBookings = [], cancellation }) {
  const { requestId, member, now } = transactionContext;
  const batches = [
    ...splitByWriteCount(sortBy(bookings, ['startAt'])).map((group) => ({ recipientIds: [], bookings: group })),
    ...listNotificationBatches(transactionContext, [...cancelledBookings, ...bookings]),
  ];
  let doneCount = 0;
  for (const [index, batch] of batches.entries()) {
    createRecord(transactionContext, 'cancellationBatches', {
      id: `${requestId}-${String(index).padStart(5, '0')}`,
      requestId,
      createdBy: member.id,
      createdAt: now,
      cancellation,
      bookings: batch.bookings.map((booking) =>
        pick(booking, batch.recipientIds.length > 0 ? ['id'] : ['id', ...PLACEMENT_FIELDS]),
      ),
      recipientIds: batch.recipientIds,
      doneCount,
      totalCount: bookings.length,
    });
    doneCount = Math.min(doneCount + batch.bookings.length, bookings.length);
  }
}

/** A booking that was moved since the batch was queued has passed the booking rules in its new time. */
async function cancelBatchBookings(transactionContext, batch) {
  const bookingsById = await findRecordsById(
    transactionContext,
    'bookings',
    batch.bookings.map(({ id }) => id),
  );
  for (const queuedBooking of batch.bookings) {
    const booking = bookingsById.get(queuedBooking.id);
    if (SCHEDULED_STATUSES.includes(booking.status) && isSamePlacement(booking, queuedBooking)) {
      const shouldWaive = batch.cancellation.shouldWaive || isLateChangeExcused(booking, null);
      await writeCancellation(transactionContext, booking, { ...batch.cancellation, shouldWaive });
    }
  }
}

async function runBatch(transactionContext, batchId) {
  const batch = await findRecord(transactionContext, 'cancellationBatches', batchId);
  if (!batch) {
    return;
  }
  // The cancellation counts as made by its caller at the time of the request, whoever resumes it.
  const batchContext = {
    ...transactionContext,
    requestId: batch.requestId,
    member: { id: batch.createdBy },
    now: batch.createdAt,
    isBulk: true,
  };
  if (batch.recipientIds.length > 0) {
    const changes = await readRequestChanges(
      batchContext,
      batch.bookings.map(({ id }) => id),
    );
    await notifyParticipants(batchContext, changes, batch.recipientIds);
  } else {
    await cancelBatchBookings(batchContext, batch);
  }
  deleteRecord(transactionContext, 'cancellationBatches', batchId);
}

async function runBatches(context, requestId) {
  const { docs } = await getCollection(context, 'cancellationBatches')
    .where('requestId', '==', requestId)
    .select()
    .get();
  for (const { id } of docs) {
    await runTransaction(context, (transactionContext) => runBatch(transactionContext, id));
  }
}

/** Runs `commitCause(context)`, which may call queueCancellation, and then the batches. A repeated request resumes them. */
export async function runWithCancellations(context, commitCause) {
  const result = await runStep(context, 'cause', commitCause);
  await runBatches(context, context.requestId);
  return result;
}

/** runWithCancellations for a cause that is one plain transaction. */
export function commitWithCancellations(context, runInTransaction) {
  return runWithCancellations(context, (stepContext) => commitRequest(stepContext, runInTransaction));
}

/** Completes the bulk cancellations whose request was interrupted and not repeated. */
export async function resumeCancellations(services) {
  const query = services.firestore
    .collectionGroup('cancellationBatches')
    .where('createdAt', '<', services.now - STALE_AFTER_MS);
  const { docs } = await query.select('requestId').get();
  for (const snapshot of uniqBy(docs, (candidate) => candidate.get('requestId'))) {
    await runBatches(await loadOrganizationContext(services, snapshot.ref.parent.parent.id), snapshot.get('requestId'));
  }
}
