import { applyAttemptResult } from '@ramplight/domain';
import { loadOrganizationContext, readRecord, runTransaction, updateRecord } from '../firestore/records.js';

function isAwaitingTask(delivery, taskId) {
  return delivery.state === 'queued' && delivery.taskId === taskId;
}

async function postDelivery(context, delivery) {
  if (!context.organization.billingLinkEnabled) {
    return { outcome: 'link_disabled', httpStatus: null };
  }
  return context.billingClient.postDelivery(await readRecord(context, 'private', 'billing'), delivery);
}

/** Returns the delivery to post, or null. An attempt that is still open was interrupted, and may have charged. */
async function openAttempt(transactionContext, { bookingId, taskId }) {
  const delivery = await readRecord(transactionContext, 'billingDeliveries', bookingId);
  if (!isAwaitingTask(delivery, taskId)) {
    return null;
  }
  const hasUnansweredAttempt = delivery.hasUnansweredAttempt || delivery.isAttemptOpen;
  updateRecord(transactionContext, 'billingDeliveries', { id: bookingId, isAttemptOpen: true, hasUnansweredAttempt });
  return delivery;
}

/** Returns true when another attempt remains. A duplicate task can report a success, but cannot undo one. */
async function recordAttempt(transactionContext, { bookingId, taskId }, result) {
  const delivery = await readRecord(transactionContext, 'billingDeliveries', bookingId);
  if (result.outcome !== 'accepted' && !isAwaitingTask(delivery, taskId)) {
    return false;
  }
  const fields = applyAttemptResult(delivery, result);
  updateRecord(transactionContext, 'billingDeliveries', {
    id: bookingId,
    ...fields,
    updatedAt: transactionContext.now,
  });
  updateRecord(transactionContext, 'bookings', {
    id: bookingId,
    billingSyncState: fields.state === 'sent' ? 'sent' : 'failed',
  });
  return fields.state === 'queued';
}

/** Makes one attempt. Attempts are counted in the delivery, and throwing makes the task queue retry with backoff. */
export async function attemptDelivery(services, task) {
  const context = await loadOrganizationContext(services, task.orgId);
  const delivery = await runTransaction(context, (transactionContext) => openAttempt(transactionContext, task));
  if (!delivery) {
    return;
  }
  const result = await postDelivery(context, delivery);
  const shouldRetry = await runTransaction(context, (transactionContext) =>
    recordAttempt(transactionContext, task, result),
  );
  if (shouldRetry) {
    throw new Error(
      `Billing attempt failed: bookingId=${task.bookingId}, outcome=${result.outcome}, httpStatus=${result.httpStatus}`,
    );
  }
}
