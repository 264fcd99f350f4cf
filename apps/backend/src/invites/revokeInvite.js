import { ADMIN_ROLES, memberIdSchema } from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';

export const inputSchema = memberIdSchema;
export const allowedRoles = ADMIN_ROLES;

export function revokeInvite(context, { memberId }) {
  return runTransaction(context, async (transactionContext) => {
    const { id } = await readRecord(transactionContext, 'members', memberId);
    updateRecord(transactionContext, 'members', { id, invite: null });
    return { memberId };
  });
}
