import { DomainError } from '@ramplight/domain';
import { hashToken } from '../accounts/tokens.js';
import { loadOrganizationContext, readRecord, toRecord } from '../firestore/records.js';

export function getInviteRef({ firestore }, tokenHash) {
  return firestore.collection('invites').doc(tokenHash);
}

/** Returns the invite of `token`, its member, and the context of its organization. */
export async function loadInvite(publicContext, token) {
  const invite = toRecord(await getInviteRef(publicContext, hashToken(token)).get());
  if (!invite) {
    throw new DomainError('invite_invalid', 'No invite matches the token');
  }
  const context = await loadOrganizationContext(publicContext, invite.orgId);
  return { context, invite, invitee: await readRecord(context, 'members', invite.memberId) };
}

/** An invite is open only while its member points to it, so replacing or clearing `member.invite` revokes it. */
export function assertInviteOpen(invite, invitee, now) {
  if (invite.acceptedRequestId) {
    throw new DomainError('invite_used', 'Invite was already accepted');
  }
  if (invitee.invite?.tokenHash !== invite.id) {
    throw new DomainError('invite_revoked', 'Invite was revoked or replaced');
  }
  if (now > invitee.invite.expiresAt) {
    throw new DomainError('invite_expired', 'Invite has expired', { expiresAt: invitee.invite.expiresAt });
  }
}
