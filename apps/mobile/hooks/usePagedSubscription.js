import { useState } from 'react';
import { useSubscription } from './useSubscription';

export const PAGE_SIZE = 20;

/** Subscribes to `buildQuery(maxCount)` as `data.records`. `loadMore` adds a page, and the loaded ones stay meanwhile. */
export function usePagedSubscription(buildQuery, pageSize = PAGE_SIZE) {
  const [{ maxCount, previousData }, setPaging] = useState({ maxCount: pageSize, previousData: undefined });
  const subscription = useSubscription({ records: buildQuery(maxCount) });

  function loadMore() {
    if (subscription.isLive && subscription.data.records?.length === maxCount) {
      setPaging({ maxCount: maxCount + pageSize, previousData: subscription.data });
    }
  }

  return { ...subscription, data: subscription.data ?? previousData, maxCount, loadMore };
}
