import { assertNoSharedSimulatorType } from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { getCollection, omitTransaction, queryRecords } from '../firestore/records.js';

/** Checks the fleet as it is once each of `changedAircraft` is saved. */
export async function assertFleetTypes(transactionContext, changedAircraft) {
  const fleet = await queryRecords(omitTransaction(transactionContext), getCollection(transactionContext, 'aircraft'));
  assertNoSharedSimulatorType(unionBy(changedAircraft, fleet, ({ id }) => id));
}
