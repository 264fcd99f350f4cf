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

/** Sets the password with the code of an e-mailed reset link, then signs in. */
export async function resetPassword(client, { oobCode, password }) {
  const email = await awaitAuthCall(firebaseAuth.verifyPasswordResetCode(client.firebase.auth, oobCode));
  await awaitAuthCall(firebaseAuth.confirmPasswordReset(client.firebase.auth, oobCode, password));
  await renewSession(client, { email, password });
}

/** Changes the signed-in user's password after checking the current one. */
export async function changePassword(client, { currentPassword, password }) {
  const user = client.firebase.auth.currentUser;
  const credential = firebaseAuth.EmailAuthProvider.credential(user.email, currentPassword);
  await awaitAuthCall(firebaseAuth.reauthenticateWithCredential(user, credential));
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
