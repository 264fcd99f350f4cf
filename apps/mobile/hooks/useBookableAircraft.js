import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { filterBookableAircraft } from '../lib/bookingDrafts';
import { useSession, useToday } from './useSession';
import { useStableValue } from './useStableValue';

/** Returns the aircraft in service that match `filter`, with `preferredId` first. */
export function useBookableAircraft(filter, preferredId) {
  const { fleet } = useSession();
  const today = useToday();
  const stableFilter = useStableValue(filter);
  return useMemo(
    () => sortBy(filterBookableAircraft(fleet, stableFilter, today), [({ id }) => (id === preferredId ? 0 : 1)]),
    [fleet, stableFilter, today, preferredId],
  );
}
