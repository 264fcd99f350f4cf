import { DomainError } from '@ramplight/domain';

const REVOCATION_ERROR_CODES = ['auth/id-token-revoked', 'auth/user-disabled', 'auth/user-not-found'];

/**
 * Fails for an ID token from before a password change, which the callable framework accepts until it expires. A script
 * that runs an operation in its own process has no token.
 */
export async function assertTokenNotRevoked({ auth }, { uid, rawToken }) {
  if (!rawToken) {
    return;
  }
  try {
    await auth.verifyIdToken(rawToken, true);
  } catch (error) {
    if (REVOCATION_ERROR_CODES.includes(error.code)) {
      throw new DomainError('unauthenticated', 'ID token is revoked', { userId: uid });
    }
    throw error;
  }
}
