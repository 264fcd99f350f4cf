import { readRecord, updateRecord } from '../firestore/records.js';
import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';

/** Makes an aircraft in maintenance available. `closingSquawkId` is a squawk that the same commit closes. */
export async function writeReturnToService(transactionContext, aircraftId, closingSquawkId) {
  const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
  if (aircraft.status === 'maintenance') {
    await assertNoGroundingSquawk(transactionContext, aircraftId, closingSquawkId);
    updateRecord(transactionContext, 'aircraft', { id: aircraftId, status: 'available' });
  }
}
