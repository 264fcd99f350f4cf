import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

const EMPTY_LIST = [];

/** Returns the blocks and closures that have not ended. It is empty while they load. */
export function useUnavailabilities() {
  return useSubscription({ list: getUnavailabilitiesQuery(useSessionStart()) }).data?.list ?? EMPTY_LIST;
}
