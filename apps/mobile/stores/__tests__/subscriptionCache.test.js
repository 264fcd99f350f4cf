import AsyncStorage from '@react-native-async-storage/async-storage';
import { listenToQuery } from '../../lib/api/listenToQuery';
import { createSubscriptionCache } from '../subscriptionCache';

jest.mock('../../lib/api/listenToQuery', () => ({ listenToQuery: jest.fn() }));

const CACHE_KEY = JSON.stringify({
  userId: 'u1',
  query: { collectionPath: '/organizations/o1/aircraft', storageKey: 'all' },
});

afterEach(() => AsyncStorage.clear());

it.each([
  ['during the session', 1, { user: { id: 'u1' }, orgId: 'o1' }],
  ['after sign-out', 0, { user: null, orgId: null }],
  ['after loss of membership', 0, { user: { id: 'u1' }, orgId: null }],
])('a snapshot that arrives %s leaves %i cache entries', async (description, expectedCount, session) => {
  createSubscriptionCache(null, { getState: () => session }).retainQuery(CACHE_KEY);

  listenToQuery.mock.lastCall[2].onData([]);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(expectedCount);
});
