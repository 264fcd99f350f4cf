import { doc, runTransaction, writeBatch } from 'firebase/firestore';
import { ApiError } from './ApiError';
import { rejectAfterTimeout } from './timeout';

/** A member's latest notifications, newest first. */
export function getNotificationsQuery(memberId, maxCount) {
  return {
    collectionPath: 'notifications',
    filters: [['memberId', '==', memberId]],
    order: ['createdAt', 'desc'],
    maxCount,
    storageKey: 'own',
  };
}

/** A member's notification preferences, or null while all have their defaults. */
export function getPreferencesQuery(memberId) {
  return { collectionPath: 'preferences', id: memberId, storageKey: 'own' };
}

/** Sets `readAt` on the caller's own notifications. */
export function markNotificationsRead({ firebase, orgId }, { notifications, readAt }) {
  const batch = writeBatch(firebase.firestore);
  for (const { id } of notifications) {
    batch.update(doc(firebase.firestore, 'organizations', orgId, 'notifications', id), { readAt });
  }
  return rejectAfterTimeout(batch.commit());
}

/** Merges `changes` into the caller's own preferences. Unlike a plain write, a transaction is not queued for later. */
export function savePreferences({ firebase, orgId }, { memberId, changes }) {
  const reference = doc(firebase.firestore, 'organizations', orgId, 'preferences', memberId);
  const mergeChanges = async (transaction) => transaction.set(reference, changes, { merge: true });
  return rejectAfterTimeout(
    runTransaction(firebase.firestore, mergeChanges, { maxAttempts: 1 }).catch((error) =>
      Promise.reject(new ApiError(error.code === 'permission-denied' ? 'forbidden' : 'unreachable', { cause: error })),
    ),
  );
}
