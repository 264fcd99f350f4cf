import AsyncStorage from '@react-native-async-storage/async-storage';

// A release that changes the shape of stored documents raises the version, which makes older cache entries unreadable.
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'ramplight:copy:';

// The server has all of this data, so a storage failure is logged and the app goes on without it.
function logStorageError(error) {
  console.warn(`Query cache is unavailable: ${error.message}`);
}

/** Returns { data, updatedAt }, or null. An unreadable cache entry is discarded. */
export async function readCacheEntry(key) {
  try {
    const cacheEntry = JSON.parse(await AsyncStorage.getItem(KEY_PREFIX + key));
    if (cacheEntry !== null && cacheEntry.version !== FORMAT_VERSION) {
      throw new Error(`Unsupported format: version=${cacheEntry.version}`);
    }
    return cacheEntry && { data: cacheEntry.data, updatedAt: cacheEntry.updatedAt };
  } catch {
    await AsyncStorage.removeItem(KEY_PREFIX + key).catch(logStorageError);
    return null;
  }
}

export function writeCacheEntry(key, { data, updatedAt }) {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify({ version: FORMAT_VERSION, data, updatedAt })).catch(
    logStorageError,
  );
}

/** Removes every cache entry, or those whose key satisfies `shouldRemove`. */
export function clearQueryCache(shouldRemove = () => true) {
  return AsyncStorage.getAllKeys()
    .then((keys) => keys.filter((key) => key.startsWith(KEY_PREFIX) && shouldRemove(key.slice(KEY_PREFIX.length))))
    .then((keys) => keys.length > 0 && AsyncStorage.multiRemove(keys))
    .catch(logStorageError);
}

/** Returns the key of a query's cache entry. `collectionPath` is absolute, so the key is per user and organization. */
export function getCacheEntryKey(userId, { collectionPath, storageKey }) {
  return `${userId}${collectionPath}/${storageKey}/`;
}

export function isOtherOrganizationKey(key, orgIds) {
  const [, rootCollection, orgId] = key.split('/');
  return rootCollection === 'organizations' && !orgIds.includes(orgId);
}

/** Removes the user's cache entries of every organization that is not in `orgIds`. */
export function clearOtherOrganizationEntries(userId, orgIds) {
  return clearQueryCache((key) => key.startsWith(`${userId}/`) && isOtherOrganizationKey(key, orgIds));
}

/** Removes the cache entries of a collection, except those of `storageKeys`. */
export function clearOtherCollectionEntries(collectionName, storageKeys) {
  return clearQueryCache(
    (key) => key.includes(`/${collectionName}/`) && !storageKeys.some((storageKey) => key.endsWith(`/${storageKey}/`)),
  );
}
