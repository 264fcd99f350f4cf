import { ADMIN_ROLES, getLandingClass } from '@ramplight/domain';
import { setAircraftClassesSchema } from '@ramplight/domain/schemas';
import { findRecordsById, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertFleetTypes } from './assertFleetTypes.js';

export const inputSchema = setAircraftClassesSchema;
export const allowedRoles = ADMIN_ROLES;

/** Gives aircraft their first class. One that has got a class in the meantime keeps it, and is not counted. */
export function setAircraftClasses(context, { aircraft: choices }) {
  return commitRequest(context, async (transactionContext) => {
    const aircraftById = await findRecordsById(
      transactionContext,
      'aircraft',
      choices.map(({ aircraftId }) => aircraftId),
    );
    const newChoices = choices.filter(({ aircraftId }) => aircraftById.get(aircraftId)?.aircraftClass === null);
    await assertFleetTypes(
      transactionContext,
      newChoices.map((choice) => ({ ...aircraftById.get(choice.aircraftId), ...getLandingClass(choice) })),
    );
    newChoices.forEach((choice) =>
      updateRecord(transactionContext, 'aircraft', { id: choice.aircraftId, ...getLandingClass(choice) }),
    );
    return { changedCount: newChoices.length };
  });
}
