import { pick } from 'es-toolkit';
import { buildLinkUrl } from '../links/buildLinkUrl.js';
import { findAccount } from './findAccount.js';

const EMAIL_KINDS = {
  sign_in: {
    linkName: 'sign-in',
    subject: 'Sign in to Ramplight',
    body: 'Open this link on your phone to sign in.',
    actionLabel: 'Sign in',
    generateLink: ({ auth, linkBaseUrl }, email) =>
      auth.generateSignInWithEmailLink(email, { url: linkBaseUrl, handleCodeInApp: true }),
  },
  password_reset: {
    linkName: 'reset-password',
    subject: 'Reset your Ramplight password',
    body: 'Open this link on your phone to choose a new password.',
    actionLabel: 'Choose a new password',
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
    const { linkName, subject, body, actionLabel, generateLink } = EMAIL_KINDS[kind];
    const url = buildLinkUrl(services, linkName, getActionParameters(await generateLink(services, email)));
    const footer = "The link works once. If you didn't ask for it, you can ignore this e-mail.";
    await services.mailer.sendEmail({ to: email, subject, body, action: { label: actionLabel, url }, footer });
  }
  await snapshot.ref.delete();
}
