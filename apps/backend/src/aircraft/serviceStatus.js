import { assertNoGroundingSquawk } from '../squawks/assertNoGroundingSquawk.js';

/** Returns an aircraft in maintenance as available. `closingSquawkId` is a squawk that the same commit closes. */
export async function applyReturnToService(transactionContext, aircraft, closingSquawkId) {
  if (aircraft.status !== 'maintenance') {
    return aircraft;
  }
  await assertNoGroundingSquawk(transactionContext, aircraft.id, closingSquawkId);
  return { ...aircraft, status: 'available' };
}

/** Returns the aircraft in maintenance, unless it is retired. */
export function applyGrounding(aircraft) {
  return aircraft.status === 'available' ? { ...aircraft, status: 'maintenance' } : aircraft;
}
