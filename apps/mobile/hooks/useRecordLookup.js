import { buildRecordLookup } from '@ramplight/domain';
import { useMemo } from 'react';
import { useSession } from './useSession';

/** Returns the record lookup that resolves a booking's ids for the domain's rules. `profiles` can be undefined while it loads. */
export function useRecordLookup(profiles) {
  const { fleet, instructors, currencyDefinitions, organization } = useSession();
  return useMemo(
    () =>
      buildRecordLookup({
        aircraftList: fleet,
        profiles: profiles ?? [],
        instructors,
        currencyDefinitions,
        organization,
      }),
    [fleet, profiles, instructors, currencyDefinitions, organization],
  );
}
