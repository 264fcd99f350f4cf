import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { listenToQuery } from '../../lib/api/listenToQuery';
import { getCacheEntryKey, writeCacheEntry } from '../../lib/queryCache';
import { createSubscriptionCache } from '../subscriptionCache';

jest.mock('../../lib/api/listenToQuery', () => ({ listenToQuery: jest.fn() }));

const CACHE_KEY = JSON.stringify({
  userId: 'u1',
  query: { collectionPath: '/organizations/o1/aircraft', storageKey: 'all' },
});

afterEach(() => AsyncStorage.clear());

function retainFleetQuery() {
  const cache = createSubscriptionCache(null, {
    getState: () => ({ user: { id: 'u1' }, orgId: 'o1', clockOffsetMs: 0 }),
  });
  cache.retainQuery(CACHE_KEY);
  return () => cache.store.getState()[CACHE_KEY]?.data;
}

it('applies the defaults to a result that an earlier release cached', async () => {
  await writeCacheEntry(getCacheEntryKey('u1', JSON.parse(CACHE_KEY).query), { data: [{ id: 'a1' }], updatedAt: 1 });

  const getData = retainFleetQuery();

  await waitFor(() => expect(getData()).toMatchObject([{ id: 'a1', inspections: [] }]));
});

it('discards a result once the rules refuse its query', () => {
  const getData = retainFleetQuery();
  const { onData, onError } = listenToQuery.mock.lastCall[2];
  onData([{ id: 'a1' }]);

  onError({ code: 'forbidden' });

  expect(getData()).toBeUndefined();
});

it.each([
  ['during the session', 1, { user: { id: 'u1' }, orgId: 'o1' }],
  ['after sign-out', 0, { user: null, orgId: null }],
  ['after loss of membership', 0, { user: { id: 'u1' }, orgId: null }],
])('a snapshot that arrives %s leaves %i cache entries', async (description, expectedCount, session) => {
  createSubscriptionCache(null, { getState: () => session }).retainQuery(CACHE_KEY);

  listenToQuery.mock.lastCall[2].onData([]);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(expectedCount);
});
