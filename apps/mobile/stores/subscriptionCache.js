import { applyRecordDefaults } from '@ramplight/domain';
import { omit } from 'es-toolkit';
import { createStore } from 'zustand';
import { listenToQuery } from '../lib/api/listenToQuery';
import { getCacheEntryKey, isOtherOrganizationKey, readCacheEntry, writeCacheEntry } from '../lib/queryCache';
import { readClock } from './sessionStore';

/** An earlier release of the app may have cached the result. */
function applyResultDefaults({ collectionPath }, result) {
  const applyDefaults = (record) => record && applyRecordDefaults(collectionPath, record);
  return Array.isArray(result) ? result.map(applyDefaults) : applyDefaults(result);
}

/**
 * Shares one Firestore listener among all users of a query. A key is the JSON of { userId, query }, and `store` maps
 * it to { data, updatedAt, isLive, error }.
 */
export function createSubscriptionCache(firestore, sessionStore) {
  const store = createStore(() => ({}));
  const listeners = new Map();

  function updateEntry(key, fields) {
    store.setState((entries) => ({ [key]: { ...entries[key], ...fields } }));
  }

  async function restoreCacheEntry(key, cacheEntryKey, query) {
    const cacheEntry = await readCacheEntry(cacheEntryKey);
    const { data, error } = store.getState()[key] ?? {};
    if (cacheEntry && listeners.has(key) && data === undefined && error?.code !== 'forbidden') {
      updateEntry(key, { ...cacheEntry, data: applyResultDefaults(query, cacheEntry.data) });
    }
  }

  function startListener(key) {
    const { userId, query } = JSON.parse(key);
    const cacheEntryKey = query.storageKey && getCacheEntryKey(userId, query);
    if (cacheEntryKey) {
      restoreCacheEntry(key, cacheEntryKey, query);
    }
    return listenToQuery(firestore, query, {
      onData(data) {
        const cacheEntry = { data, updatedAt: readClock(sessionStore) };
        updateEntry(key, { ...cacheEntry, isLive: true, error: null });
        // A snapshot can arrive after sign-out or loss of membership has cleared the cache entries, before its listener stops.
        const { user, orgId } = sessionStore.getState();
        if (cacheEntryKey && user?.id === userId && !isOtherOrganizationKey(cacheEntryKey, [orgId])) {
          writeCacheEntry(cacheEntryKey, cacheEntry);
        }
      },
      onError: (error) =>
        updateEntry(key, { isLive: false, error, ...(error.code === 'forbidden' && { data: undefined }) }),
    });
  }

  /** Starts a failed listener again. */
  function retryQuery(key) {
    const listener = listeners.get(key);
    if (listener && store.getState()[key]?.error) {
      listener.unsubscribe();
      updateEntry(key, { error: null });
      listener.unsubscribe = startListener(key);
    }
  }

  function stopIfUnused(key) {
    if (listeners.get(key)?.userCount === 0) {
      listeners.get(key).unsubscribe();
      listeners.delete(key);
      store.setState((entries) => omit(entries, [key]), true);
    }
  }

  /** Returns the function that releases the query. */
  function retainQuery(key) {
    retryQuery(key);
    if (!listeners.has(key)) {
      listeners.set(key, { userCount: 0, unsubscribe: startListener(key) });
    }
    listeners.get(key).userCount += 1;
    return () => {
      listeners.get(key).userCount -= 1;
      // Deferred, so that a query which the same render retains again keeps its listener.
      Promise.resolve().then(() => stopIfUnused(key));
    };
  }

  function listFailedKeys() {
    return [...listeners.keys()].filter((key) => store.getState()[key]?.error);
  }

  return { store, retainQuery, retryQuery, listFailedKeys };
}
