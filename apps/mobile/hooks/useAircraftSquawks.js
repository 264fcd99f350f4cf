import { orderBy } from 'es-toolkit';
import { getUnresolvedSquawksQuery } from '../lib/api/aircraft';
import { useSubscription } from './useSubscription';

/** Subscribes to the unresolved squawks of an aircraft as `data`, newest first. */
export function useAircraftSquawks(aircraftId) {
  const subscription = useSubscription({ squawks: getUnresolvedSquawksQuery() });
  const squawks = subscription.data?.squawks.filter((squawk) => squawk.aircraftId === aircraftId);
  return { ...subscription, data: squawks && orderBy(squawks, ['reportedAt'], ['desc']) };
}
