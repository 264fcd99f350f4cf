import { useMemo } from 'react';
import { indexById } from '../lib/indexById';
import { useSession } from './useSession';

/** Returns the record lookup that resolves a booking's ids for the domain's rules. `profiles` can be undefined while it loads. */
export function useRecordLookup(profiles) {
  const { aircraftById, currencyDefinitions, timeZone } = useSession();
  const profilesById = useMemo(() => indexById(profiles ?? []), [profiles]);
  return useMemo(
    () => ({ aircraftById, profilesById, currencyDefinitions, timeZone }),
    [aircraftById, profilesById, currencyDefinitions, timeZone],
  );
}
