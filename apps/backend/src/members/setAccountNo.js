import { ADMIN_ROLES, setAccountNoSchema } from '@ramplight/domain';
import { readRecord, runTransaction } from '../firestore/records.js';
import { assertUniqueMember } from './memberChecks.js';
import { writeMember } from './memberDocuments.js';

export const inputSchema = setAccountNoSchema;
export const allowedRoles = ADMIN_ROLES;

export function setAccountNo(context, { memberId, billingAccountNo }) {
  return runTransaction(context, async (transactionContext) => {
    const [before, profile] = await Promise.all([
      readRecord(transactionContext, 'members', memberId),
      readRecord(transactionContext, 'memberProfiles', memberId),
    ]);
    await assertUniqueMember(transactionContext, { id: memberId, billingAccountNo });
    writeMember(transactionContext, { before, after: { ...before, billingAccountNo }, currency: profile.currency });
    return { memberId };
  });
}
