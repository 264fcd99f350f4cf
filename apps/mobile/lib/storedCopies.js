import AsyncStorage from '@react-native-async-storage/async-storage';

// A release that changes the shape of stored documents raises the version, which makes older copies unreadable.
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'ramplight:copy:';

// A copy is only a cache of the server's data, so a storage failure is logged and the app goes on without it.
function logStorageError(error) {
  console.warn(`Stored copy is unavailable: ${error.message}`);
}

/** Returns { data, updatedAt }, or null. An unreadable copy is discarded. */
export async function readStoredCopy(key) {
  try {
    const copy = JSON.parse(await AsyncStorage.getItem(KEY_PREFIX + key));
    if (copy !== null && copy.version !== FORMAT_VERSION) {
      throw new Error(`Unsupported format: version=${copy.version}`);
    }
    return copy && { data: copy.data, updatedAt: copy.updatedAt };
  } catch {
    await AsyncStorage.removeItem(KEY_PREFIX + key).catch(logStorageError);
    return null;
  }
}

export function writeStoredCopy(key, { data, updatedAt }) {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify({ version: FORMAT_VERSION, data, updatedAt })).catch(
    logStorageError,
  );
}

/** Removes every copy, or those whose key satisfies `shouldRemove`. */
export function clearStoredCopies(shouldRemove = () => true) {
  return AsyncStorage.getAllKeys()
    .then((keys) => keys.filter((key) => key.startsWith(KEY_PREFIX) && shouldRemove(key.slice(KEY_PREFIX.length))))
    .then((keys) => keys.length > 0 && AsyncStorage.multiRemove(keys))
    .catch(logStorageError);
}

/** Returns the key of a query's copy. `collectionPath` is absolute, so the key is per user and organization. */
export function getStoredCopyKey(userId, { collectionPath, storageKey }) {
  return `${userId}${collectionPath}/${storageKey}/`;
}

export function isOtherOrganizationKey(key, orgIds) {
  const [, rootCollection, orgId] = key.split('/');
  return rootCollection === 'organizations' && !orgIds.includes(orgId);
}

/** Removes the user's copies of every organization that is not in `orgIds`. */
export function clearOtherOrganizationCopies(userId, orgIds) {
  return clearStoredCopies((key) => key.startsWith(`${userId}/`) && isOtherOrganizationKey(key, orgIds));
}
