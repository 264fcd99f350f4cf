import { SQUAWK_DEFAULTS } from '@ramplight/domain';
import { createRecord } from '../firestore/records.js';

/** Writes a squawk under the request id. */
export function writeNewSquawk(transactionContext, aircraftId, { description, isGrounding }) {
  const { requestId, member, now } = transactionContext;
  createRecord(transactionContext, 'squawks', {
    ...SQUAWK_DEFAULTS,
    id: requestId,
    aircraftId,
    description,
    isGrounding,
    reportedBy: member.id,
    reportedAt: now,
    updatedAt: now,
  });
}
