import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@ramplight/domain';

// Longer than the largest backoff, so that a delivery that waits for its next attempt is left alone.
const STALE_AFTER_MS = 20 * MINUTE_MS;
const MAX_DELIVERIES_PER_RUN = 2000;

/** Gives a new task to each queued delivery whose task was lost. Its idempotency key stays the same. */
export async function reconcileDeliveries({ firestore, now }) {
  const { docs } = await firestore
    .collectionGroup('billingDeliveries')
    .where('state', '==', 'queued')
    .where('updatedAt', '<', now - STALE_AFTER_MS)
    .limit(MAX_DELIVERIES_PER_RUN)
    .get();
  await Promise.all(docs.map((snapshot) => snapshot.ref.update({ taskId: randomUUID(), updatedAt: now })));
}
