import { ADMIN_ROLES } from '@ramplight/domain';
import { memberFormSchema } from '@ramplight/domain/schemas';
import { commitRequest } from '../requests/receipts.js';
import { assertUniqueMember } from './memberChecks.js';
import { buildNewMember, writeMember } from './memberDocuments.js';

export const inputSchema = memberFormSchema;
export const allowedRoles = ADMIN_ROLES;

/** Adds a member without a login. */
export function createMember(context, input) {
  const member = buildNewMember(context, { ...input, id: context.requestId });
  return commitRequest(context, async (transactionContext) => {
    await assertUniqueMember(transactionContext, member);
    writeMember(transactionContext, { before: null, after: member });
    return { memberId: member.id };
  });
}
