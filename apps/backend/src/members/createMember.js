import { DomainError, isAdmin, memberFormSchema, STAFF_ROLES } from '@ramplight/domain';
import { commitRequest } from '../requests/receipts.js';
import { assertUniqueMember } from './memberChecks.js';
import { buildNewMember, writeMember } from './memberDocuments.js';

export const inputSchema = memberFormSchema;
export const allowedRoles = STAFF_ROLES;

/** Adds a member without a login. A dispatcher can add only a walk-in: a pilot without e-mail or account number. */
export function createMember(context, input) {
  const isWalkIn = input.role === 'pilot' && !input.email && !input.billingAccountNo;
  if (!isAdmin(context.member) && !isWalkIn) {
    throw new DomainError('forbidden', 'Only an admin can set role, email or billingAccountNo', {
      role: context.member.role,
    });
  }
  const member = buildNewMember(context, { ...input, id: context.requestId });
  return commitRequest(context, async (transactionContext) => {
    await assertUniqueMember(transactionContext, member);
    writeMember(transactionContext, { before: null, after: member });
    return { memberId: member.id };
  });
}
