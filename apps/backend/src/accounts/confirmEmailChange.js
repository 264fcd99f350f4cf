import { DomainError } from '@ramplight/domain';
import { linkTokenSchema } from '@ramplight/domain/schemas';
import { getCollection, queryRecords, readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { getMembershipsCollection } from '../members/memberDocuments.js';
import { getConfirmationRef, readConfirmation } from './emailConfirmations.js';
import { findAccount } from './findAccount.js';
import { queueAccountNotice } from './queueAccountEmail.js';

export const inputSchema = linkTokenSchema;

async function changeLoginEmail(context, user, { email, previousEmail, createdAt }) {
  // A password change withdraws the link, since someone else may have asked for it.
  if (user?.email !== previousEmail || Date.parse(user.tokensValidAfterTime) > createdAt) {
    throw new DomainError('link_expired', 'Login has changed since the link was sent');
  }
  if (await findAccount(context, email)) {
    throw new DomainError('email_in_use', 'Another login has the address');
  }
  await context.auth.updateUser(user.uid, { email, emailVerified: true });
}

/** A contact address follows the login, unless an admin has set another one or another member has the new one. */
async function changeContactEmail(transactionContext, memberId, { email, previousEmail }) {
  const [member, owners] = await Promise.all([
    readRecord(transactionContext, 'members', memberId),
    queryRecords(transactionContext, getCollection(transactionContext, 'members').where('email', '==', email)),
  ]);
  if (member.email === previousEmail && owners.length === 0) {
    updateRecord(transactionContext, 'members', { id: memberId, email });
  }
}

/** Gives a login the address that its link was sent to. Repeating it completes an attempt that was interrupted. */
export async function confirmEmailChange(context, { token }) {
  const confirmation = await readConfirmation(context, 'email_change', token);
  const [user] = (await context.auth.getUsers([{ uid: confirmation.userId }])).users;
  if (user?.email !== confirmation.email) {
    await changeLoginEmail(context, user, confirmation);
  }
  if (!confirmation.isNoticeQueued) {
    await queueAccountNotice(context, {
      id: confirmation.id,
      kind: 'email_changed',
      email: confirmation.previousEmail,
    });
    await getConfirmationRef(context, token).update({ isNoticeQueued: true });
  }
  for (const membership of (await getMembershipsCollection(context, user.uid).get()).docs) {
    await runTransaction({ ...context, organization: { id: membership.id } }, (transactionContext) =>
      changeContactEmail(transactionContext, membership.get('memberId'), confirmation),
    );
  }
  return { email: confirmation.email, userId: user.uid };
}
