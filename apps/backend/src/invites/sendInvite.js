import { randomBytes } from 'node:crypto';
import { DAY_MS, DomainError, isInvitable, LIMITS } from '@ramplight/domain';
import * as logger from 'firebase-functions/logger';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { buildLinkUrl } from '../links/buildLinkUrl.js';
import { getReceiptRef, writeReceipt } from '../requests/receipts.js';
import { buildInviteText } from '../text/userText.js';
import { getInviteRef, hashToken } from './inviteTokens.js';

/** Stores the invite and returns the member as it was. */
async function openInvite(transactionContext, memberId, tokenHash) {
  const invitee = await readRecord(transactionContext, 'members', memberId);
  if (!isInvitable(invitee)) {
    throw new DomainError('not_invitable', 'Member has no email, is inactive or has a login', { memberId });
  }
  const expiresAt = transactionContext.now + LIMITS.inviteValidityDays * DAY_MS;
  transactionContext.transaction.create(getInviteRef(transactionContext, tokenHash), {
    orgId: transactionContext.organization.id,
    memberId,
    acceptedRequestId: null,
  });
  updateRecord(transactionContext, 'members', {
    id: memberId,
    invite: { tokenHash, expiresAt },
  });
  writeReceipt(transactionContext, { memberId });
  return invitee;
}

async function restorePreviousInvite(transactionContext, invitee, tokenHash) {
  const member = await readRecord(transactionContext, 'members', invitee.id);
  if (member.invite?.tokenHash === tokenHash) {
    updateRecord(transactionContext, 'members', { id: invitee.id, invite: invitee.invite });
  }
  transactionContext.transaction.delete(getInviteRef(transactionContext, tokenHash));
  transactionContext.transaction.delete(getReceiptRef(transactionContext));
}

/** E-mails a new invite, which replaces the open one. When the e-mail fails, the previous invite stays valid. */
export async function sendInvite(context, memberId) {
  const token = randomBytes(32).toString('base64url');
  const tokenHash = hashToken(token);
  const invitee = await runTransaction(context, (transactionContext) =>
    openInvite(transactionContext, memberId, tokenHash),
  );
  try {
    const text = buildInviteText(context.organization, invitee);
    await context.mailer.sendEmail({ ...text, to: invitee.email, url: buildLinkUrl(context, 'invite', { token }) });
  } catch (error) {
    logger.error(`Invite e-mail failed: memberId=${memberId}, reason=${error.message}`);
    await runTransaction(context, (transactionContext) =>
      restorePreviousInvite(transactionContext, invitee, tokenHash),
    );
    throw new DomainError('email_not_sent', 'SMTP server did not accept the invite', { memberId });
  }
}
