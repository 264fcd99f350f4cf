import { notifyAfterBulkChange } from '../notifications/notifyParticipants.js';
import { captureDomainError } from '../requests/captureDomainError.js';
import { runStep } from '../requests/receipts.js';

/** Runs each of `changes`, which has a `bookingId`, in its own commit, then notifies once. Returns { bookingId, error } for each. */
export async function runBulkSteps(context, changes, applyChange) {
  const results = [];
  for (const change of changes) {
    const step = runStep({ ...context, isBulk: true }, change.bookingId, (stepContext) =>
      applyChange(stepContext, change),
    );
    results.push({ bookingId: change.bookingId, error: await captureDomainError(step) });
  }
  const changedIds = results.filter(({ error }) => !error).map(({ bookingId }) => bookingId);
  if (changedIds.length > 0) {
    await notifyAfterBulkChange(context, changedIds);
  }
  return results;
}
