import { expandUnavailability } from '@ramplight/domain';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { useNow, useSession, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/** Returns, by aircraft id, the occurrence of an unavailability that is in progress, with its `label`. */
export function useCurrentBlocks() {
  const { timeZone } = useSession();
  const now = useNow();
  const { data } = useSubscription({ unavailabilities: getUnavailabilitiesQuery(useSessionStart()) });
  const aircraftBlocks = data?.unavailabilities.filter(({ aircraftId }) => aircraftId) ?? [];
  return new Map(
    aircraftBlocks.flatMap((block) =>
      expandUnavailability(block, { startAt: now, endAt: now + 1 }, timeZone).map((occurrence) => [
        block.aircraftId,
        { ...occurrence, label: block.label },
      ]),
    ),
  );
}
