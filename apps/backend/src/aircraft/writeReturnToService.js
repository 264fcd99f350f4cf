import { readRecord } from '../firestore/records.js';
import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';
import { writeAircraftChange } from './writeAircraftChange.js';

/** Makes an aircraft in maintenance available. `closingSquawkId` is a squawk that the same commit closes. */
export async function writeReturnToService(transactionContext, aircraftId, closingSquawkId) {
  const aircraft = await readRecord(transactionContext, 'aircraft', aircraftId);
  if (aircraft.status === 'maintenance') {
    await assertNoGroundingSquawk(transactionContext, aircraftId, closingSquawkId);
    await writeAircraftChange(transactionContext, { before: aircraft, after: { ...aircraft, status: 'available' } });
  }
}
