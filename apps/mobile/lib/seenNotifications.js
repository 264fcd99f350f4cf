import { readCacheEntry, writeCacheEntry } from './queryCache';

const getSeenKey = (userId) => `${userId}/seenUntil/`;

/** Returns the instant up to which the user has had their notifications in the app or on the phone, or null. */
export async function readSeenUntil(userId) {
  return (await readCacheEntry(getSeenKey(userId)))?.data ?? null;
}

export function writeSeenUntil(userId, instant) {
  return writeCacheEntry(getSeenKey(userId), { data: instant, updatedAt: instant });
}
