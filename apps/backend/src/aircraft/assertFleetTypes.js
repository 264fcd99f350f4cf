import { assertNoSharedSimulatorType } from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { omitTransaction, readCollection } from '../firestore/records.js';

/** Checks the fleet as it is once each of `changedAircraft` is saved. */
export async function assertFleetTypes(transactionContext, changedAircraft) {
  const fleet = await readCollection(omitTransaction(transactionContext), 'aircraft');
  assertNoSharedSimulatorType(unionBy(changedAircraft, fleet, ({ id }) => id));
}
