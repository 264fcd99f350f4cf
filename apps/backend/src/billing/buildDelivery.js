import { randomUUID } from 'node:crypto';

/** Returns a queued delivery under a new idempotency key. Each change of `taskId` enqueues one task. */
export function buildDelivery({ organization, now }, booking, body) {
  return {
    id: booking.id,
    orgId: organization.id,
    memberId: booking.memberId,
    aircraftId: booking.aircraftId,
    body,
    idempotencyKey: randomUUID(),
    taskId: randomUUID(),
    state: 'queued',
    attemptCount: 0,
    lastResult: null,
    hasUnansweredAttempt: false,
    updatedAt: now,
  };
}
