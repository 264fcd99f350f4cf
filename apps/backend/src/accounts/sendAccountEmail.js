import { pick } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import { findMembersByEmail } from '../deletion/findMembersByEmail.js';
import { toRecord } from '../firestore/records.js';
import { buildLinkUrl } from '../links/buildLinkUrl.js';
import { isPermanentFailure } from '../mail/mailer.js';
import { ACCOUNT_EMAIL_TEXTS } from '../text/emailText.js';
import { createConfirmation } from './emailConfirmations.js';
import { findAccount } from './findAccount.js';

/** Returns the parameters that the client SDK reads. Firebase may nest the action URL in a `link` parameter. */
function getActionParameters(firebaseLink) {
  const { searchParams } = new URL(firebaseLink);
  if (searchParams.has('link')) {
    return getActionParameters(searchParams.get('link'));
  }
  return pick(Object.fromEntries(searchParams), ['mode', 'oobCode', 'apiKey']);
}

async function hasMemberLogin(services, { email }) {
  return Boolean((await findAccount(services, email))?.isMember);
}

/** For each kind of AccountEmail, whether it is sent, if not always, and its link, if it has one. */
const EMAIL_KINDS = {
  sign_in: {
    shouldSend: hasMemberLogin,
    async createUrl(services, { email }) {
      const firebaseLink = await services.auth.generateSignInWithEmailLink(email, {
        url: services.linkBaseUrl,
        handleCodeInApp: true,
      });
      return buildLinkUrl(services, 'sign-in', getActionParameters(firebaseLink));
    },
  },
  password_reset: {
    shouldSend: hasMemberLogin,
    createUrl: async (services, { email }) =>
      buildLinkUrl(
        services,
        'reset-password',
        getActionParameters(await services.auth.generatePasswordResetLink(email)),
      ),
  },
  email_change: {
    async createUrl(services, accountEmail) {
      const { email: previousEmail } = await services.auth.getUser(accountEmail.userId);
      return buildLinkUrl(services, 'change-email', {
        token: await createConfirmation(services, { ...accountEmail, previousEmail }),
      });
    },
  },
  email_changed: {},
  deleted: {},
  deletion: {
    shouldSend: async (services, { email }) => (await findMembersByEmail(services, email)).length > 0,
    createUrl: async (services, accountEmail) =>
      `${services.linkBaseUrl}/delete/confirm?token=${await createConfirmation(services, accountEmail)}`,
  },
};

async function deliverEmail(services, accountEmail) {
  const { kind, email } = accountEmail;
  const url = await EMAIL_KINDS[kind].createUrl?.(services, accountEmail);
  try {
    await services.mailer.sendEmail({ ...ACCOUNT_EMAIL_TEXTS[kind], to: email, url });
  } catch (error) {
    if (!isPermanentFailure(error)) {
      throw error;
    }
    logger.warn(`Account e-mail was rejected: kind=${kind}, responseCode=${error.responseCode}`);
  }
}

/** Sends a queued account e-mail. Throwing makes the trigger retry. */
export async function sendAccountEmail(services, { emailId }) {
  const emailRef = services.firestore.collection('accountEmails').doc(emailId);
  const accountEmail = toRecord(await emailRef.get());
  if (!accountEmail) {
    return;
  }
  const { shouldSend = () => true } = EMAIL_KINDS[accountEmail.kind];
  if (services.now < accountEmail.deleteAt.toMillis() && (await shouldSend(services, accountEmail))) {
    await deliverEmail(services, accountEmail);
  }
  await emailRef.delete();
}
