import { hash } from 'node:crypto';
import { DomainError, HOUR_MS, LIMITS } from '@ramplight/domain';

/** Queues an AccountEmail that the server itself has caused, so no rate limit applies. */
export function queueAccountNotice({ firestore, now }, { id, kind, email }) {
  return firestore
    .collection('accountEmails')
    .doc(id)
    .set({ kind, email, userId: null, deleteAt: new Date(now + HOUR_MS) });
}

/**
 * Queues an AccountEmail for a trigger to send. The address is not looked up here, so neither
 * the reply, its timing nor the rate limit reveals whether it is known.
 */
export function queueAccountEmail({ firestore, requestId, now }, { kind, email, userId = null }) {
  const emailRef = firestore.collection('accountEmails').doc(requestId);
  const rateLimitRef = firestore.collection('emailRateLimits').doc(hash('sha256', email));
  // A TTL policy on `deleteAt` removes both documents. It requires a timestamp, not a number.
  const deleteAt = new Date(now + HOUR_MS);

  return firestore.runTransaction(async (transaction) => {
    const storedRequests = (await transaction.get(rateLimitRef)).get('requests') ?? [];
    const requests = storedRequests.filter(({ at }) => at > now - HOUR_MS);
    if (requests.some((request) => request.requestId === requestId)) {
      return {};
    }
    if (requests.length >= LIMITS.accountEmailsPerHour) {
      throw new DomainError('email_rate_limited', 'Too many e-mails for the address', {
        limitPerHour: LIMITS.accountEmailsPerHour,
      });
    }
    transaction.set(rateLimitRef, { requests: [...requests, { requestId, at: now }], deleteAt });
    transaction.set(emailRef, { kind, email, userId, deleteAt });
    return {};
  });
}
