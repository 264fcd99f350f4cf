import { useMemo } from 'react';
import { indexById } from '../lib/indexById';
import { useSession } from './useSession';

/** Returns the directory that resolves a booking's ids for the domain's rules. `profiles` can be undefined while it loads. */
export function useDirectory(profiles) {
  const { aircraftById, currencyDefinitions, timeZone } = useSession();
  const profilesById = useMemo(() => indexById(profiles ?? []), [profiles]);
  return useMemo(
    () => ({ aircraftById, profilesById, currencyDefinitions, timeZone }),
    [aircraftById, profilesById, currencyDefinitions, timeZone],
  );
}
