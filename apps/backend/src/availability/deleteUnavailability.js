import { CLOSURE_SCOPES, INSTRUCTOR_AND_STAFF_ROLES } from '@ramplight/domain';
import { unavailabilityIdSchema } from '@ramplight/domain/schemas';
import { deleteRecord, readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertCanManageUnavailability } from './assertCanManageUnavailability.js';
import { notifyPilotsOfReopening } from './notifyPilotsOfReopening.js';

export const inputSchema = unavailabilityIdSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;
export const allowsMaintainers = true;

export function deleteUnavailability(context, { unavailabilityId }) {
  return commitRequest(context, async (transactionContext) => {
    const unavailability = await readRecord(transactionContext, 'unavailabilities', unavailabilityId);
    assertCanManageUnavailability(transactionContext.member, unavailability);
    deleteRecord(transactionContext, 'unavailabilities', unavailabilityId);
    if (CLOSURE_SCOPES.includes(unavailability.resourceId)) {
      await notifyPilotsOfReopening(transactionContext, unavailability);
    }
    return { unavailabilityId };
  });
}
