import { ADMIN_ROLES, mergeEdit } from '@ramplight/domain';
import { updateOrganizationSchema } from '@ramplight/domain/schemas';
import { getCollection, getOrganizationRef, queryRecords, readOrganization } from '../firestore/records.js';
import { writeMembership } from '../members/memberDocuments.js';
import { commitRequest } from '../requests/receipts.js';

export const inputSchema = updateOrganizationSchema;
export const allowedRoles = ADMIN_ROLES;

/** Changes the name and rules. Existing bookings are left alone. */
export function updateOrganization(context, input) {
  return commitRequest(context, async (transactionContext) => {
    const before = await readOrganization(transactionContext);
    const values = mergeEdit(input, before, inputSchema);
    if (values.name !== before.name) {
      const members = await queryRecords(
        transactionContext,
        getCollection(context, 'members').where('userId', '!=', null),
      );
      const renamedContext = { ...transactionContext, organization: { ...before, ...values } };
      members.forEach((member) => writeMembership(renamedContext, member));
    }
    transactionContext.transaction.update(getOrganizationRef(context), { ...values, areRulesReviewed: true });
    return { orgId: before.id };
  });
}
