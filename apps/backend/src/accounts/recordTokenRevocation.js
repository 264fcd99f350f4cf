import { DomainError } from '@ramplight/domain';
import { emptySchema } from '@ramplight/domain/schemas';

export const inputSchema = emptySchema;

/** Copies the instant of the caller's last password change to where the security rules can read it. */
export async function recordTokenRevocation({ auth, firestore, user }) {
  if (!user) {
    throw new DomainError('unauthenticated', 'Request has no signed-in user');
  }
  const { tokensValidAfterTime } = await auth.getUser(user.id);
  await firestore
    .collection('users')
    .doc(user.id)
    .set({ tokensValidFrom: Date.parse(tokensValidAfterTime) });
  return {};
}
