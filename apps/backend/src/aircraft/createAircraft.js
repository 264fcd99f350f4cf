import { ADMIN_ROLES, aircraftFormSchema, getRegistrationKey } from '@ramplight/domain';
import { createRecord, findRecord, runTransaction } from '../firestore/records.js';
import { assertUniqueRegistration } from './assertUniqueRegistration.js';

export const inputSchema = aircraftFormSchema;
export const allowedRoles = ADMIN_ROLES;

export function createAircraft(context, input) {
  const aircraft = {
    ...input,
    id: context.requestId,
    orgId: context.organization.id,
    registrationKey: getRegistrationKey(input.registration),
    inspections: [],
    openBookingId: null,
    hobbsBookingId: null,
    tachBookingId: null,
  };
  return runTransaction(context, async (transactionContext) => {
    if (!(await findRecord(transactionContext, 'aircraft', aircraft.id))) {
      await assertUniqueRegistration(transactionContext, aircraft);
      createRecord(transactionContext, 'aircraft', aircraft);
    }
    return { aircraftId: aircraft.id };
  });
}
