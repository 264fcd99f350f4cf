import { doc, setDoc, writeBatch } from 'firebase/firestore';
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
export function markNotificationsRead({ firebase, orgId }, notifications) {
  const batch = writeBatch(firebase.firestore);
  for (const { id } of notifications) {
    batch.update(doc(firebase.firestore, 'organizations', orgId, 'notifications', id), { readAt: Date.now() });
  }
  return rejectAfterTimeout(batch.commit());
}

/** Merges `changes` into the caller's own preferences. */
export function savePreferences({ firebase, orgId }, { memberId, changes }) {
  return rejectAfterTimeout(
    setDoc(doc(firebase.firestore, 'organizations', orgId, 'preferences', memberId), changes, { merge: true }),
  );
}
