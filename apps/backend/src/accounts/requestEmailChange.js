import { DomainError, MINUTE_MS } from '@ramplight/domain';
import { emailFormSchema } from '@ramplight/domain/schemas';
import { hasAnyMembership } from '../members/memberDocuments.js';
import { assertTokenNotRevoked } from './assertTokenNotRevoked.js';
import { queueAccountEmail } from './queueAccountEmail.js';

export const inputSchema = emailFormSchema;

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** E-mails the new address a link that confirms it. The caller must have just entered their password. */
export async function requestEmailChange(context, { email }) {
  const { user, now } = context;
  if (!user || !(await hasAnyMembership(context, user.id))) {
    throw new DomainError('unauthenticated', 'Request has no signed-in member');
  }
  if (!(user.signedInAt > now - MAX_SIGN_IN_AGE_MS)) {
    throw new DomainError('recent_sign_in_required', 'auth_time of the ID token is too old');
  }
  await assertTokenNotRevoked(context, { uid: user.id, rawToken: user.rawToken });
  return queueAccountEmail(context, { kind: 'email_change', email, userId: user.id });
}
