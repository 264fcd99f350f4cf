import { INSTRUCTOR_AND_STAFF_ROLES, unavailabilityIdSchema } from '@ramplight/domain';
import { deleteRecord, findRecord, runTransaction } from '../firestore/records.js';
import { assertCanManageBlock } from './assertCanManageBlock.js';

export const inputSchema = unavailabilityIdSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

export function deleteUnavailability(context, { unavailabilityId }) {
  return runTransaction(context, async (scope) => {
    const block = await findRecord(scope, 'unavailabilities', unavailabilityId);
    if (block) {
      assertCanManageBlock(scope.member, block);
      deleteRecord(scope, 'unavailabilities', unavailabilityId);
    }
    return { unavailabilityId };
  });
}
