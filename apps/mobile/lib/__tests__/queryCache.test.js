import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearOtherOrganizationEntries, getCacheEntryKey, readCacheEntry, writeCacheEntry } from '../queryCache';

const CACHE_ENTRY = { data: [{ id: 'a1' }], updatedAt: 1 };

function getFleetKey(orgId) {
  return getCacheEntryKey('u1', { collectionPath: `/organizations/${orgId}/aircraft`, storageKey: 'all' });
}

afterEach(() => AsyncStorage.clear());

it.each([
  ['is not JSON', '{"version":1,"da'],
  ['has another format version', '{"version":0,"data":[]}'],
])('discards a cache entry that %s', async (description, storedText) => {
  await writeCacheEntry(getFleetKey('o1'), CACHE_ENTRY);
  const [storageKey] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(storageKey, storedText);

  expect(await readCacheEntry(getFleetKey('o1'))).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps only the cache entries of the given organizations', async () => {
  await writeCacheEntry(getFleetKey('o1'), CACHE_ENTRY);
  await writeCacheEntry(getFleetKey('o2'), CACHE_ENTRY);

  await clearOtherOrganizationEntries('u1', ['o2']);

  expect([await readCacheEntry(getFleetKey('o1')), await readCacheEntry(getFleetKey('o2'))]).toEqual([
    null,
    CACHE_ENTRY,
  ]);
});
