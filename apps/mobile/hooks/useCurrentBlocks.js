import { expandUnavailability } from '@ramplight/domain';
import { useNow, useSession } from './useSession';
import { useUnavailabilities } from './useUnavailabilities';

/** Returns, by aircraft id, the occurrence of an unavailability that is in progress, with its `label`. */
export function useCurrentBlocks() {
  const { timeZone } = useSession();
  const now = useNow();
  const aircraftBlocks = useUnavailabilities().filter(({ aircraftId }) => aircraftId);
  return new Map(
    aircraftBlocks.flatMap((block) =>
      expandUnavailability(block, { startAt: now, endAt: now + 1 }, timeZone).map((occurrence) => [
        block.aircraftId,
        { ...occurrence, label: block.label },
      ]),
    ),
  );
}
