import { ADMIN_ROLES } from '@ramplight/domain';
import { aircraftFormSchema } from '@ramplight/domain/schemas';
import { createRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertFleetTypes } from './assertFleetTypes.js';
import { assertUniqueRegistration } from './assertUniqueRegistration.js';
import { buildNewAircraft } from './buildNewAircraft.js';

export const inputSchema = aircraftFormSchema;
export const allowedRoles = ADMIN_ROLES;

export function createAircraft(context, input) {
  const aircraft = buildNewAircraft(context, context.requestId, input);
  return commitRequest(context, async (transactionContext) => {
    await assertUniqueRegistration(transactionContext, aircraft);
    await assertFleetTypes(transactionContext, [aircraft]);
    createRecord(transactionContext, 'aircraft', aircraft);
    return { aircraftId: aircraft.id };
  });
}
