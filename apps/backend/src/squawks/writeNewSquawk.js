import { createRecord, updateRecord } from '../firestore/records.js';

/** Writes a squawk under the request id. A grounding squawk also puts an available aircraft in maintenance. */
export function writeNewSquawk(transactionContext, aircraft, { description, isGrounding }) {
  createRecord(transactionContext, 'squawks', {
    id: transactionContext.requestId,
    aircraftId: aircraft.id,
    description,
    isGrounding,
    state: 'open',
    note: null,
    reportedBy: transactionContext.member.id,
    reportedAt: transactionContext.now,
    updatedAt: transactionContext.now,
  });
  if (isGrounding && aircraft.status === 'available') {
    updateRecord(transactionContext, 'aircraft', { id: aircraft.id, status: 'maintenance' });
  }
}
