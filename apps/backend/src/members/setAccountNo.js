import { ADMIN_ROLES, mergeEdit } from '@ramplight/domain';
import { setAccountNoSchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { assertUniqueMember } from './memberChecks.js';
import { readMemberRecords, writeMemberChange } from './memberDocuments.js';

export const inputSchema = setAccountNoSchema;
export const allowedRoles = ADMIN_ROLES;

export function setAccountNo(context, { memberId, ...input }) {
  return commitRequest(context, async (transactionContext) => {
    const records = await readMemberRecords(transactionContext, memberId);
    const { billingAccountNo } = mergeEdit(input, records.member, inputSchema.omit({ memberId: true }));
    await assertUniqueMember(transactionContext, { id: memberId, billingAccountNo });
    writeMemberChange(transactionContext, records, { billingAccountNo });
    return { memberId };
  });
}
