import { ADMIN_ROLES, mergeEdit, setAccountNoSchema } from '@ramplight/domain';
import { readRecord } from '../firestore/records.js';
import { commitRequest } from '../requests/receipts.js';
import { assertUniqueMember } from './memberChecks.js';
import { writeMember } from './memberDocuments.js';

export const inputSchema = setAccountNoSchema;
export const allowedRoles = ADMIN_ROLES;

export function setAccountNo(context, { memberId, ...input }) {
  return commitRequest(context, async (transactionContext) => {
    const [before, profile] = await Promise.all([
      readRecord(transactionContext, 'members', memberId),
      readRecord(transactionContext, 'memberProfiles', memberId),
    ]);
    const { billingAccountNo } = mergeEdit(input, before, inputSchema.omit({ memberId: true }));
    await assertUniqueMember(transactionContext, { id: memberId, billingAccountNo });
    writeMember(transactionContext, { before, after: { ...before, billingAccountNo }, currency: profile.currency });
    return { memberId };
  });
}
