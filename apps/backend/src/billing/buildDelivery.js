import { randomUUID } from 'node:crypto';
import { BILLING_DELIVERY_DEFAULTS } from '@ramplight/domain';

/** Returns a queued delivery under a new idempotency key. Each change of `taskId` enqueues one task. */
export function buildDelivery({ organization, now }, booking, body) {
  return {
    ...BILLING_DELIVERY_DEFAULTS,
    id: booking.id,
    orgId: organization.id,
    memberId: booking.memberId,
    aircraftId: booking.aircraftId,
    body,
    idempotencyKey: randomUUID(),
    taskId: randomUUID(),
    state: 'queued',
    updatedAt: now,
  };
}
