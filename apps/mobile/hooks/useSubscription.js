import { compact, zipObject } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { getAbsolutePath } from '../lib/api/listenToQuery';
import { useServices, useSessionStore } from './useServices';
import { useSession } from './useSession';
import { useStableValue } from './useStableValue';

const SKIPPED_ENTRY = { data: null, isLive: true };

function buildCacheKey(query, { userId, orgId, memberId }) {
  if (!query) {
    return null;
  }

  const isOtherMembers = memberId && query.ownerId && query.ownerId !== memberId;
  return JSON.stringify({
    userId,
    query: {
      ...query,
      collectionPath: getAbsolutePath(query, orgId),
      storageKey: isOtherMembers ? undefined : query.storageKey,
    },
  });
}

/** Keeps named queries loaded without rendering on their results. Returns their names and cache keys. */
export function usePrefetch(queries) {
  const { subscriptionCache } = useServices();
  const userId = useSessionStore((state) => state.user?.id);
  const orgId = useSessionStore((state) => state.orgId);

  // The session does not exist yet while its own queries load.
  const memberId = useSession()?.member.id;

  const stableQueries = useStableValue(queries);
  const retained = useMemo(
    () => ({
      names: Object.keys(stableQueries),
      keys: Object.values(stableQueries).map((query) => buildCacheKey(query, { userId, orgId, memberId })),
    }),
    [stableQueries, userId, orgId, memberId],
  );

  useEffect(() => {
    const releases = retained.keys.filter(Boolean).map(subscriptionCache.retainQuery);
    return () => releases.forEach((releaseQuery) => releaseQuery());
  }, [retained, subscriptionCache]);

  return retained;
}

/**
 * Reads live data. Takes named queries from lib/api; a null query is skipped and yields null. Returns:
 *   data         the results by name, or undefined until every query has one
 *   partialData  the results that have arrived
 *   errors       the error of each failed query
 *   error        the first of `errors`; `data` then holds the last known results, unless the rules refused them
 *   isLive       whether the server has confirmed every result
 *   retry        starts the failed queries again
 */
export function useSubscription(queries) {
  const { subscriptionCache } = useServices();
  const { names, keys } = usePrefetch(queries);
  const entries = useStore(
    subscriptionCache.store,
    useShallow((state) => keys.map((key) => (key ? state[key] : SKIPPED_ENTRY))),
  );

  return useMemo(() => {
    const results = entries.map((entry) => entry?.data);
    const partialData = zipObject(names, results);
    const errors = compact(entries.map((entry) => entry?.error));
    return {
      data: results.includes(undefined) ? undefined : partialData,
      partialData,
      errors,
      error: errors[0] ?? null,
      isLive: entries.every((entry) => entry?.isLive),
      retry: () => keys.filter(Boolean).forEach(subscriptionCache.retryQuery),
    };
  }, [entries, names, keys, subscriptionCache]);
}

/** Returns when the server last confirmed the oldest result in use. Every part of a screen is at least that recent. */
export function useOldestUpdate() {
  return useStore(useServices().subscriptionCache.store, (entries) =>
    Math.min(...Object.values(entries).map((entry) => entry.updatedAt ?? Infinity)),
  );
}

/** Returns one subscription for several. It has `data` once each of them has its own. */
export function combineSubscriptions(subscriptions, data) {
  return {
    data: subscriptions.every((subscription) => subscription.data) ? data : undefined,
    error: subscriptions.find(({ error }) => error)?.error ?? null,
    retry: () => subscriptions.forEach((subscription) => subscription.retry()),
  };
}
