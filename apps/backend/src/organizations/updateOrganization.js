import { ADMIN_ROLES, updateOrganizationSchema } from '@ramplight/domain';
import { getCollection, getOrganizationRef, queryRecords, runTransaction } from '../firestore/records.js';
import { writeMembership } from '../members/memberDocuments.js';

export const inputSchema = updateOrganizationSchema;
export const allowedRoles = ADMIN_ROLES;

/** Changes the name and rules. Existing bookings are left alone. */
export function updateOrganization(context, input) {
  const organization = { ...context.organization, ...input };
  return runTransaction({ ...context, organization }, async (transactionContext) => {
    if (input.name !== context.organization.name) {
      const members = await queryRecords(
        transactionContext,
        getCollection(transactionContext, 'members').where('userId', '!=', null),
      );
      members.forEach((member) => writeMembership(transactionContext, member));
    }
    transactionContext.transaction.update(getOrganizationRef(transactionContext), { ...input, areRulesReviewed: true });
    return { orgId: organization.id };
  });
}
