import { ADMIN_ROLES } from '@ramplight/domain';
import { memberIdSchema } from '@ramplight/domain/schemas';
import { readRecord, updateRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = memberIdSchema;
export const allowedRoles = ADMIN_ROLES;

export function revokeInvite(context, { memberId }) {
  return commitRequest(context, async (transactionContext) => {
    const { id } = await readRecord(transactionContext, 'members', memberId);
    updateRecord(transactionContext, 'members', { id, invite: null });
    return { memberId };
  });
}
