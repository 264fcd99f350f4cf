import { LIMITS } from '@ramplight/domain';
import { chunk } from 'es-toolkit';
import { clearQueryCache } from '../queryCache';
import { signInWithPassword } from './auth';
import { defineOperation, definePublicOperation } from './operations';

const inviteBatch = defineOperation('inviteMembers', { isBulk: true });

/** Invites any number of members in batches. Returns { memberId, error } for each, and reports the count done so far. */
export async function inviteMembers(client, { memberIds, onProgress }) {
  const results = [];
  for (const batchIds of chunk(memberIds, LIMITS.invitesPerRequest)) {
    results.push(...(await inviteBatch(client, { memberIds: batchIds }, batchIds[0])).results);
    onProgress?.(results.length);
  }
  return results;
}

/** Sends or resends one invite, and fails with its error. */
export async function inviteMember(client, { memberId }) {
  const [{ error }] = await inviteMembers(client, { memberIds: [memberId] });
  if (error) {
    throw error;
  }
}

/** Makes the member's open invite unusable. */
export const revokeInvite = defineOperation('revokeInvite');

/** Returns the organization and member that an open invite is for. */
export const getInvite = definePublicOperation('getInvite');

const acceptInviteToken = definePublicOperation('acceptInvite');

/** Joins the organization and leaves the invitee signed in. `password` is null when they already are. Returns { orgId }. */
export async function acceptInvite(client, { token, email, password, hasAccount }) {
  if (hasAccount && password) {
    await signInWithPassword(client, { email, password });
  }
  const result = await acceptInviteToken(client, { token, password: hasAccount ? null : password });
  if (!hasAccount) {
    await signInWithPassword(client, { email, password });
  }
  // The stored list of memberships lacks the new one, and would open another organization.
  await clearQueryCache((key) => key.includes('/memberships/'));
  return result;
}
