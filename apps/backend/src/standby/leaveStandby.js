import { DomainError, ROLES, standbyIdSchema } from '@ramplight/domain';
import { deleteRecord, findRecord, runTransaction } from '../firestore/records.js';

export const inputSchema = standbyIdSchema;
export const allowedRoles = ROLES;

export function leaveStandby(context, { standbyId }) {
  return runTransaction(context, async (scope) => {
    const standby = await findRecord(scope, 'standbyRequests', standbyId);
    if (standby && standby.memberId !== scope.member.id) {
      throw new DomainError('forbidden', 'Standby request belongs to another member', { standbyId });
    }
    deleteRecord(scope, 'standbyRequests', standbyId);
    return { standbyId };
  });
}
