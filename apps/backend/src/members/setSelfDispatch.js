import { ADMIN_ROLES } from '@ramplight/domain';
import { setSelfDispatchSchema } from '@ramplight/domain/schemas';
import { findRecordsById, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = setSelfDispatchSchema;
export const allowedRoles = ADMIN_ROLES;

/** Allows or withdraws self check-out for several members. */
export function setSelfDispatch(context, { members }) {
  return commitRequest(context, async (transactionContext) => {
    const membersById = await findRecordsById(
      transactionContext,
      'members',
      members.map(({ memberId }) => memberId),
    );
    const changes = members.filter(
      ({ memberId, canSelfDispatch }) =>
        membersById.get(memberId)?.canSelfDispatch === !canSelfDispatch && !membersById.get(memberId).isDeleted,
    );
    changes.forEach(({ memberId, canSelfDispatch }) =>
      updateRecord(transactionContext, 'members', { id: memberId, canSelfDispatch }),
    );
    return { changedCount: changes.length };
  });
}
