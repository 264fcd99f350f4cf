import { CLOSURE_SCOPES } from '@ramplight/domain';
import { sortBy } from 'es-toolkit';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { useNow, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

const EMPTY_LIST = [];

/** Returns the blocks and closures that have not ended. It is empty while they load. */
export function useUnavailabilities() {
  return useSubscription({ list: getUnavailabilitiesQuery(useSessionStart()) }).data?.list ?? EMPTY_LIST;
}

/** Returns the closures that still block bookings, earliest first. */
export function useOpenClosures() {
  const now = useNow();
  const closures = useUnavailabilities().filter(
    ({ resourceId, endAt }) => CLOSURE_SCOPES.includes(resourceId) && endAt > now,
  );
  return sortBy(closures, ['startAt']);
}
