import { ADMIN_ROLES, setAccountNoSchema } from '@ramplight/domain';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { assertUniqueMember } from './memberChecks.js';

export const inputSchema = setAccountNoSchema;
export const allowedRoles = ADMIN_ROLES;

export function setAccountNo(context, { memberId, billingAccountNo }) {
  return runTransaction(context, async (scope) => {
    const { id } = await readRecord(scope, 'members', memberId);
    await assertUniqueMember(scope, { id, billingAccountNo });
    updateRecord(scope, 'members', { id, billingAccountNo });
    return { memberId };
  });
}
