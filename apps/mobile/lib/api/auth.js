import * as firebaseAuth from 'firebase/auth';
import { ApiError } from './ApiError';
import { definePublicOperation } from './operations';
import { rejectAfterTimeout } from './timeout';

const CODE_BY_AUTH_ERROR = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/user-disabled': 'account_disabled',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/network-request-failed': 'unreachable',
  'auth/expired-action-code': 'link_expired',
  'auth/invalid-action-code': 'link_expired',
  'auth/argument-error': 'link_expired',
  'auth/invalid-email': 'link_wrong_email',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
};

function awaitAuthCall(promise) {
  return rejectAfterTimeout(
    promise.catch((error) =>
      Promise.reject(new ApiError(CODE_BY_AUTH_ERROR[error.code] ?? 'internal', { cause: error })),
    ),
  );
}

/** Calls `listener` with { id, email }, or null when signed out. Returns the function that unsubscribes. */
export function subscribeToUser({ auth }, listener) {
  return firebaseAuth.onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email }));
}

/** Signs in, or fails with `timeout` after 15 seconds. */
export function signInWithPassword({ firebase }, { email, password }) {
  return awaitAuthCall(firebaseAuth.signInWithEmailAndPassword(firebase.auth, email, password));
}

/** Completes a sign-in with the `url` that was e-mailed to `email`. */
export function signInWithLink({ firebase }, { email, url }) {
  return awaitAuthCall(firebaseAuth.signInWithEmailLink(firebase.auth, email, url));
}

const recordTokenRevocation = definePublicOperation('recordTokenRevocation');

/** A new password revokes every session, this one included. The password is changed even if the second call fails. */
async function renewSession(client, credentials) {
  await signInWithPassword(client, credentials);
  await recordTokenRevocation(client).catch((error) =>
    console.warn(`Token revocation is not recorded: code=${error.code}`),
  );
}

/** Returns { email } for the code of a reset link that still works. A truncated link can lack its code. */
export async function verifyResetLink({ firebase }, { oobCode }) {
  if (!oobCode) {
    throw new ApiError('link_expired');
  }
  return { email: await awaitAuthCall(firebaseAuth.verifyPasswordResetCode(firebase.auth, oobCode)) };
}

/** Sets the password with the code of an e-mailed reset link, then signs in. */
export async function resetPassword(client, { oobCode, email, password }) {
  await awaitAuthCall(firebaseAuth.confirmPasswordReset(client.firebase.auth, oobCode, password));
  await renewSession(client, { email, password });
}

/** Checks the signed-in user's password, and returns that user. */
async function reauthenticateUser({ firebase }, currentPassword) {
  const user = firebase.auth.currentUser;
  const credential = firebaseAuth.EmailAuthProvider.credential(user.email, currentPassword);
  try {
    await awaitAuthCall(firebaseAuth.reauthenticateWithCredential(user, credential));
  } catch (error) {
    throw error.code === 'wrong_credentials' ? new ApiError('wrong_current_password', { cause: error }) : error;
  }
  return user;
}

const sendEmailChangeLink = definePublicOperation('requestEmailChange');

/** E-mails the new address the link that confirms it. */
export async function requestEmailChange(client, { currentPassword, email }) {
  await reauthenticateUser(client, currentPassword);
  await sendEmailChangeLink(client, { email });
}

const applyEmailChange = definePublicOperation('confirmEmailChange');

/** A new address revokes every session of its login, so this one ends too. Returns { email }. */
export async function confirmEmailChange(client, { token }) {
  const { email, userId } = await applyEmailChange(client, { token });
  await client.firebase.auth.authStateReady();
  if (client.firebase.auth.currentUser?.uid === userId) {
    await signOut(client);
  }
  return { email };
}

const getPolicyUrl = definePublicOperation('getPolicyUrl');

/** Opens the privacy policy in the browser. */
export async function openPrivacyPolicy(client) {
  await client.device.links.openUrl((await getPolicyUrl(client)).url);
}

/** Changes the signed-in user's password after checking the current one. */
export async function changePassword(client, { currentPassword, password }) {
  const user = await reauthenticateUser(client, currentPassword);
  await awaitAuthCall(firebaseAuth.updatePassword(user, password));
  await renewSession(client, { email: user.email, password });
}

/** Ends the session. It needs no connection. */
export function signOut({ firebase }) {
  return firebaseAuth.signOut(firebase.auth);
}

/** E-mails a sign-in link. The reply is the same for an unknown address. */
export const sendSignInLinkToEmail = definePublicOperation('sendSignInLinkToEmail');

/** E-mails a password reset link. The reply is the same for an unknown address. */
export const sendPasswordResetEmail = definePublicOperation('sendPasswordResetEmail');
