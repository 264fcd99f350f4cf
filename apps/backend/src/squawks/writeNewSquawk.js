import { createRecord, updateRecord } from '../firestore/records.js';

/** Writes a squawk under the request id. A grounding squawk also puts an available aircraft in maintenance. */
export function writeNewSquawk(scope, aircraft, { description, isGrounding }) {
  createRecord(scope, 'squawks', {
    id: scope.requestId,
    aircraftId: aircraft.id,
    description,
    isGrounding,
    state: 'open',
    note: null,
    reportedBy: scope.member.id,
    reportedAt: scope.now,
    updatedAt: scope.now,
  });
  if (isGrounding && aircraft.status === 'available') {
    updateRecord(scope, 'aircraft', { id: aircraft.id, status: 'maintenance' });
  }
}
