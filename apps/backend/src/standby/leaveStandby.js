import { DomainError, ROLES } from '@ramplight/domain';
import { standbyIdSchema } from '@ramplight/domain/schemas';
import { deleteRecord, findRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = standbyIdSchema;
export const allowedRoles = ROLES;

export function leaveStandby(context, { standbyId }) {
  return commitRequest(context, async (transactionContext) => {
    const standby = await findRecord(transactionContext, 'standbyRequests', standbyId);
    if (standby && standby.memberId !== transactionContext.member.id) {
      throw new DomainError('forbidden', 'Standby request belongs to another member', { standbyId });
    }
    deleteRecord(transactionContext, 'standbyRequests', standbyId);
    return { standbyId };
  });
}
