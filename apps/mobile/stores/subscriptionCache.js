import { omit } from 'es-toolkit';
import { createStore } from 'zustand';
import { listenToQuery } from '../lib/api/listenToQuery';
import { getStoredCopyKey, isOtherOrganizationKey, readStoredCopy, writeStoredCopy } from '../lib/storedCopies';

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

  async function restoreCopy(key, storedCopyKey) {
    const copy = await readStoredCopy(storedCopyKey);
    if (copy && listeners.has(key) && store.getState()[key]?.data === undefined) {
      updateEntry(key, copy);
    }
  }

  function startListener(key) {
    const { userId, query } = JSON.parse(key);
    const storedCopyKey = query.storageKey && getStoredCopyKey(userId, query);
    if (storedCopyKey) {
      restoreCopy(key, storedCopyKey);
    }
    return listenToQuery(firestore, query, {
      onData(data) {
        const copy = { data, updatedAt: Date.now() };
        updateEntry(key, { ...copy, isLive: true, error: null });
        // A snapshot can arrive after sign-out or loss of membership has cleared the copies, before its listener stops.
        const { user, orgId } = sessionStore.getState();
        if (storedCopyKey && user?.id === userId && !isOtherOrganizationKey(storedCopyKey, [orgId])) {
          writeStoredCopy(storedCopyKey, copy);
        }
      },
      onError: (error) => updateEntry(key, { isLive: false, error }),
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
