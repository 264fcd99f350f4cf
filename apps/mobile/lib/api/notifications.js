import { chunk } from 'es-toolkit';
import { collection, doc, getDocsFromServer, query, runTransaction, where, writeBatch } from 'firebase/firestore';
import { ApiError } from './ApiError';
import { rejectAfterTimeout } from './timeout';

const MARK_READ_BATCH_SIZE = 400;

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

function rejectWithApiError(error) {
  return Promise.reject(
    new ApiError(error.code === 'permission-denied' ? 'forbidden' : 'unreachable', { cause: error }),
  );
}

/** Sets `readAt` on the caller's own notifications. */
export function markNotificationsRead({ firebase, orgId }, { notifications, readAt }) {
  const batch = writeBatch(firebase.firestore);
  for (const { id } of notifications) {
    batch.update(doc(firebase.firestore, 'organizations', orgId, 'notifications', id), { readAt });
  }
  return rejectAfterTimeout(batch.commit());
}

/** Sets `readAt` on every unread notification of the caller, whether or not it has been loaded. */
export async function markAllNotificationsRead(client, { memberId, readAt }) {
  const unreadQuery = query(
    collection(client.firebase.firestore, 'organizations', client.orgId, 'notifications'),
    where('memberId', '==', memberId),
    where('readAt', '==', null),
  );
  const { docs } = await rejectAfterTimeout(getDocsFromServer(unreadQuery).catch(rejectWithApiError));
  for (const notifications of chunk(docs, MARK_READ_BATCH_SIZE)) {
    await markNotificationsRead(client, { notifications, readAt });
  }
}

/** Merges `changes` into the caller's own preferences. Unlike a plain write, a transaction is not queued for later. */
export function savePreferences({ firebase, orgId }, { memberId, changes }) {
  const reference = doc(firebase.firestore, 'organizations', orgId, 'preferences', memberId);
  const mergeChanges = async (transaction) => transaction.set(reference, changes, { merge: true });
  return rejectAfterTimeout(
    runTransaction(firebase.firestore, mergeChanges, { maxAttempts: 1 }).catch(rejectWithApiError),
  );
}
