import { DomainError } from '@ramplight/domain';
import { acceptInviteSchema } from '@ramplight/domain/schemas';
import { findAccount } from '../accounts/findAccount.js';
import { hashToken } from '../accounts/tokens.js';
import { readRecord, runTransaction, toRecord, updateRecord } from '../firestore/records.js';
import { getMembershipRef, writeMembership } from '../members/memberDocuments.js';
import { assertInviteOpen, getInviteRef, loadInvite } from './inviteTokens.js';

export const inputSchema = acceptInviteSchema;

/** A client cannot choose a user id, so this prefix shows that an invite created the login. */
const INVITED_USER_PREFIX = 'invited-';

/**
 * Returns the id of the invitee's login, which gets `password`. The token proves ownership of the address, so an
 * account that has no membership and came from no invite is replaced: its creator loses their password and sessions.
 * One that came from an invite is kept, because another request may be about to give it a membership.
 */
async function createLogin(context, { token, password, email, account }) {
  const { auth } = context;
  if (!password) {
    throw new DomainError('invalid_input', 'password is required to create the account');
  }
  if (account?.userId.startsWith(INVITED_USER_PREFIX)) {
    await auth.updateUser(account.userId, { password });
    return account.userId;
  }
  if (account) {
    await auth.deleteUsers([account.userId]);
  }
  const userId = INVITED_USER_PREFIX + hashToken(`user:${token}`).slice(0, 32);
  try {
    await auth.createUser({ uid: userId, email, password, emailVerified: true });
    return userId;
  } catch (error) {
    const simultaneousAccount = await findAccount(context, email);
    if (!simultaneousAccount?.userId.startsWith(INVITED_USER_PREFIX)) {
      throw error;
    }
    return createLogin(context, { token, password, email, account: simultaneousAccount });
  }
}

async function resolveUserId(context, { email }, input) {
  const { user } = context;
  if (user && user.email?.toLowerCase() !== email) {
    throw new DomainError('invite_wrong_account', 'Signed-in user has another address than the invite');
  }
  const account = await findAccount(context, email);
  if (!account?.isMember) {
    return createLogin(context, { ...input, email, account });
  }
  if (user?.id !== account.userId) {
    throw new DomainError('invite_requires_sign_in', 'Address has an account that must be signed in');
  }
  return user.id;
}

async function attachMembership(transactionContext, tokenHash, userId) {
  const inviteRef = getInviteRef(transactionContext, tokenHash);
  const [inviteSnapshot, membershipSnapshot] = await transactionContext.transaction.getAll(
    inviteRef,
    getMembershipRef(transactionContext, userId),
  );
  const invite = toRecord(inviteSnapshot);
  if (invite.acceptedRequestId === transactionContext.requestId) {
    return;
  }
  const invitee = await readRecord(transactionContext, 'members', invite.memberId);
  assertInviteOpen(invite, invitee, transactionContext.now);
  if (membershipSnapshot.exists) {
    throw new DomainError('already_member', 'User already belongs to the organization', {
      orgId: transactionContext.organization.id,
    });
  }
  transactionContext.transaction.update(inviteRef, { acceptedRequestId: transactionContext.requestId });
  updateRecord(transactionContext, 'members', { id: invitee.id, userId, invite: null });
  writeMembership(transactionContext, { ...invitee, userId });
}

async function redeemInvite({ context, invite, invitee }, input) {
  assertInviteOpen(invite, invitee, context.now);
  const userId = await resolveUserId(context, invitee, input);
  await runTransaction(context, (transactionContext) => attachMembership(transactionContext, invite.id, userId));
}

/** Attaches the invited member to a new login, or to the signed-in caller whose address matches. */
export async function acceptInvite(publicContext, input) {
  const { context, invite, invitee } = await loadInvite(publicContext, input.token);
  try {
    await redeemInvite({ context, invite, invitee }, input);
  } catch (error) {
    // An earlier attempt of this request may have been committed, before this one began or while it ran.
    if ((await getInviteRef(context, invite.id).get()).get('acceptedRequestId') !== context.requestId) {
      throw error;
    }
  }
  return { orgId: invite.orgId, email: invitee.email };
}
