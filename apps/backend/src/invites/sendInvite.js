import { DAY_MS, DomainError, INVITE_DEFAULTS, isInvitable, LIMITS } from '@ramplight/domain';
import * as logger from 'firebase-functions/logger';
import { createToken, hashToken } from '../accounts/tokens.js';
import { readRecord, runTransaction, updateRecord } from '../firestore/records.js';
import { buildLinkUrl } from '../links/buildLinkUrl.js';
import { isAddressRefused } from '../mail/mailer.js';
import { recordRefusedEmail } from '../members/recordRefusedEmail.js';
import { commitRequest, getReceiptRef } from '../requests/receipts.js';
import { buildInviteText } from '../text/emailText.js';
import { getInviteRef } from './inviteTokens.js';

function assertInvitable(member, email = member.email) {
  if (!isInvitable(member) || member.email !== email) {
    throw new DomainError('not_invitable', 'Member has no email or a new one, is inactive or has a login', {
      memberId: member.id,
    });
  }
}

async function sendInviteEmail(context, invitee, token) {
  try {
    const text = buildInviteText(context.organization, invitee);
    await context.mailer.sendEmail({ ...text, to: invitee.email, url: buildLinkUrl(context, 'invite', { token }) });
  } catch (error) {
    if (isAddressRefused(error)) {
      await recordRefusedEmail(context, invitee);
      throw new DomainError('email_refused', 'SMTP server refused the address', { memberId: invitee.id });
    }
    logger.error(`Invite e-mail failed: memberId=${invitee.id}, reason=${error.message}`);
    throw new DomainError('email_not_sent', 'SMTP server did not accept the invite', { memberId: invitee.id });
  }
}

async function openInvite(transactionContext, { id: memberId, email }, tokenHash) {
  assertInvitable(await readRecord(transactionContext, 'members', memberId), email);
  const { transaction, organization, now } = transactionContext;
  transaction.create(getInviteRef(transactionContext, tokenHash), {
    ...INVITE_DEFAULTS,
    orgId: organization.id,
    memberId,
  });
  updateRecord(transactionContext, 'members', {
    id: memberId,
    invite: { tokenHash, expiresAt: now + LIMITS.inviteValidityDays * DAY_MS },
    refusedEmail: null,
  });
}

/**
 * E-mails a new invite, which replaces the open one. Nothing is stored before the mail server has accepted it, so a
 * failure leaves the previous invite valid, and a repeated request reports only what was sent.
 */
export async function sendInvite(context, memberId) {
  if ((await getReceiptRef(context).get()).exists) {
    return;
  }
  const invitee = await readRecord(context, 'members', memberId);
  assertInvitable(invitee);
  const token = createToken();
  await sendInviteEmail(context, invitee, token);
  // This is apart from the receipt, so that the later e-mail of two overlapping attempts has the valid link.
  await runTransaction(context, (transactionContext) => openInvite(transactionContext, invitee, hashToken(token)));
  await commitRequest(context, async () => ({ memberId }));
}
