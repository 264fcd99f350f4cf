import {
  ADMIN_ROLES,
  AIRCRAFT_DEFAULTS,
  aircraftFormSchema,
  getLandingClass,
  getRegistrationKey,
} from '@ramplight/domain';
import { createRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertFleetTypes } from './assertFleetTypes.js';
import { assertUniqueRegistration } from './assertUniqueRegistration.js';

export const inputSchema = aircraftFormSchema;
export const allowedRoles = ADMIN_ROLES;

export function createAircraft(context, input) {
  const aircraft = {
    ...AIRCRAFT_DEFAULTS,
    ...input,
    ...getLandingClass({ ...AIRCRAFT_DEFAULTS, ...input }),
    id: context.requestId,
    orgId: context.organization.id,
    registrationKey: getRegistrationKey(input.registration),
  };
  return commitRequest(context, async (transactionContext) => {
    await assertUniqueRegistration(transactionContext, aircraft);
    await assertFleetTypes(transactionContext, [aircraft]);
    createRecord(transactionContext, 'aircraft', aircraft);
    return { aircraftId: aircraft.id };
  });
}
