import { ADMIN_ROLES, setAccountNoSchema } from '@ramplight/domain';
import { readRecord, runTransaction } from '../firestore/records.js';
import { assertUniqueMember } from './memberChecks.js';
import { writeMember } from './memberDocuments.js';

export const inputSchema = setAccountNoSchema;
export const allowedRoles = ADMIN_ROLES;

export function setAccountNo(context, { memberId, billingAccountNo }) {
  return runTransaction(context, async (scope) => {
    const [before, profile] = await Promise.all([
      readRecord(scope, 'members', memberId),
      readRecord(scope, 'memberProfiles', memberId),
    ]);
    await assertUniqueMember(scope, { id: memberId, billingAccountNo });
    writeMember(scope, { before, after: { ...before, billingAccountNo }, currency: profile.currency });
    return { memberId };
  });
}
