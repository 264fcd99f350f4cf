import { pick } from 'es-toolkit';
import { buildLinkUrl } from '../links/buildLinkUrl.js';
import { ACCOUNT_EMAIL_TEXTS } from '../text/userText.js';
import { findAccount } from './findAccount.js';

const EMAIL_KINDS = {
  sign_in: {
    linkName: 'sign-in',
    generateLink: ({ auth, linkBaseUrl }, email) =>
      auth.generateSignInWithEmailLink(email, { url: linkBaseUrl, handleCodeInApp: true }),
  },
  password_reset: {
    linkName: 'reset-password',
    generateLink: ({ auth }, email) => auth.generatePasswordResetLink(email),
  },
};

/** Returns the parameters that the client SDK reads. Firebase may nest the action URL in a `link` parameter. */
function getActionParameters(firebaseLink) {
  const { searchParams } = new URL(firebaseLink);
  if (searchParams.has('link')) {
    return getActionParameters(searchParams.get('link'));
  }
  return pick(Object.fromEntries(searchParams), ['mode', 'oobCode', 'apiKey']);
}

/** Sends a queued account e-mail if its address belongs to a member. Throwing makes the trigger retry. */
export async function sendAccountEmail(services, { emailId }) {
  const snapshot = await services.firestore.collection('accountEmails').doc(emailId).get();
  if (!snapshot.exists) {
    return;
  }
  const { kind, email, deleteAt } = snapshot.data();
  const account = await findAccount(services, email);
  if (account?.isMember && services.now < deleteAt.toMillis()) {
    const { linkName, generateLink } = EMAIL_KINDS[kind];
    const url = buildLinkUrl(services, linkName, getActionParameters(await generateLink(services, email)));
    await services.mailer.sendEmail({ ...ACCOUNT_EMAIL_TEXTS[kind], to: email, url });
  }
  await snapshot.ref.delete();
}
