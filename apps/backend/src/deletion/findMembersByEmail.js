import { uniqBy } from 'es-toolkit';
import { findAccount } from '../accounts/findAccount.js';
import { getMembershipsCollection } from '../members/memberDocuments.js';

/** Returns { orgId, memberId } for each member, of any organization, whose contact address or login is `email`. */
export async function findMembersByEmail(services, email) {
  const [members, account] = await Promise.all([
    services.firestore.collectionGroup('members').where('email', '==', email).get(),
    findAccount(services, email),
  ]);
  const memberships = account ? (await getMembershipsCollection(services, account.userId).get()).docs : [];
  return uniqBy(
    [
      ...members.docs.map((member) => ({ orgId: member.get('orgId'), memberId: member.id })),
      ...memberships.map((membership) => ({ orgId: membership.id, memberId: membership.get('memberId') })),
    ],
    ({ orgId, memberId }) => `${orgId}/${memberId}`,
  );
}
