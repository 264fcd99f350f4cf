import { DomainError, HOUR_MS } from '@ramplight/domain';
import { toRecord } from '../firestore/records.js';
import { createToken, hashToken } from './tokens.js';

export function getConfirmationRef({ firestore }, token) {
  return firestore.collection('emailConfirmations').doc(hashToken(token));
}

/** Stores what an e-mailed link may confirm within an hour. Returns the link's token. */
export async function createConfirmation(services, { kind, email, userId = null, previousEmail = null }) {
  const token = createToken();
  await getConfirmationRef(services, token).create({
    kind,
    email,
    userId,
    previousEmail,
    isNoticeQueued: false,
    createdAt: services.now,
    deleteAt: new Date(services.now + HOUR_MS),
  });
  return token;
}

export async function readConfirmation(services, kind, token) {
  const confirmation = toRecord(await getConfirmationRef(services, token).get());
  if (confirmation?.kind !== kind || services.now > confirmation.deleteAt.toMillis()) {
    throw new DomainError('link_expired', 'No open confirmation matches the token', { kind });
  }
  return confirmation;
}
