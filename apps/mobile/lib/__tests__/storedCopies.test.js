import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearOtherOrganizationCopies, getStoredCopyKey, readStoredCopy, writeStoredCopy } from '../storedCopies';

const COPY = { data: [{ id: 'a1' }], updatedAt: 1 };

function getFleetKey(orgId) {
  return getStoredCopyKey('u1', { collectionPath: `/organizations/${orgId}/aircraft`, storageKey: 'all' });
}

afterEach(() => AsyncStorage.clear());

it.each([
  ['is not JSON', '{"version":1,"da'],
  ['has another format version', '{"version":0,"data":[]}'],
])('discards a copy that %s', async (description, storedText) => {
  await writeStoredCopy(getFleetKey('o1'), COPY);
  const [storageKey] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(storageKey, storedText);

  expect(await readStoredCopy(getFleetKey('o1'))).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps only the copies of the given organizations', async () => {
  await writeStoredCopy(getFleetKey('o1'), COPY);
  await writeStoredCopy(getFleetKey('o2'), COPY);

  await clearOtherOrganizationCopies('u1', ['o2']);

  expect([await readStoredCopy(getFleetKey('o1')), await readStoredCopy(getFleetKey('o2'))]).toEqual([null, COPY]);
});
