import { readRecord, updateRecord } from '../firestore/records.js';
import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';

/** Makes an aircraft in maintenance available. `closingSquawkId` is a squawk that the same commit closes. */
export async function writeReturnToService(scope, aircraftId, closingSquawkId) {
  const aircraft = await readRecord(scope, 'aircraft', aircraftId);
  if (aircraft.status === 'maintenance') {
    await assertNoGroundingSquawk(scope, aircraftId, closingSquawkId);
    updateRecord(scope, 'aircraft', { id: aircraftId, status: 'available' });
  }
}
