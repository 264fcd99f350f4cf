import { acceptInviteSchema, DomainError } from '@ramplight/domain';
import { findAccount } from '../accounts/findAccount.js';
import { readRecord, runTransaction, toRecord, updateRecord } from '../firestore/records.js';
import { getMembershipRef, writeMembership } from '../members/memberDocuments.js';
import { assertInviteOpen, getInviteRef, hashToken, loadInvite } from './inviteTokens.js';

export const inputSchema = acceptInviteSchema;

/**
 * Creates the invitee's login. The token proves ownership of the address, so an account under that address without a
 * membership is replaced: whoever created it loses their password and sessions.
 */
async function createLogin({ auth }, { token, password, email, account }) {
  if (!password) {
    throw new DomainError('invalid_input', 'password is required to create the account');
  }
  // The id derives from the token, so a retry after an interruption finds the same user.
  const userId = hashToken(`user:${token}`).slice(0, 32);
  if (account?.userId === userId) {
    await auth.updateUser(userId, { password });
    return userId;
  }
  if (account) {
    await auth.deleteUser(account.userId);
  }
  try {
    await auth.createUser({ uid: userId, email, password, emailVerified: true });
  } catch (error) {
    // A simultaneous request with the same token may have created this user.
    const { users } = await auth.getUsers([{ uid: userId }]);
    if (users.length === 0) {
      throw error;
    }
  }
  return userId;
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
