import { randomUUID } from 'node:crypto';
import { getOrganizationRef, runTransaction } from '../firestore/records.js';
import { sendInvite } from '../invites/sendInvite.js';
import { buildNewMember, writeMember } from '../members/memberDocuments.js';
import { buildNewOrganization } from './buildNewOrganization.js';

/** Creates an organization and invites its first admin. Nothing remains when the invite cannot be sent. */
export async function createOrganization(services, { name, timezone, email, adminName }) {
  const organizationData = buildNewOrganization({ name, timezone });
  const context = {
    ...services,
    organization: { ...organizationData, id: randomUUID() },
    requestId: randomUUID(),
    requestHash: '',
  };
  const admin = buildNewMember(context, { id: randomUUID(), fullName: adminName, role: 'admin', email });

  await runTransaction(context, async (transactionContext) => {
    transactionContext.transaction.create(getOrganizationRef(transactionContext), organizationData);
    writeMember(transactionContext, { before: null, after: admin });
  });
  try {
    await sendInvite(context, admin.id);
  } catch (error) {
    await services.firestore.recursiveDelete(getOrganizationRef(context));
    throw error;
  }
  return { orgId: context.organization.id };
}
