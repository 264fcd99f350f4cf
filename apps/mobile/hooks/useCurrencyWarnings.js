import { isCurrencyWarning, isStaff, listCurrencyStatuses } from '@ramplight/domain';
import { useMemo } from 'react';
import { useSession, useToday } from './useSession';

/** Returns, by member id, the most urgent warning that affects solo flight. Staff who do not fly have none. */
export function useCurrencyWarnings(profiles) {
  const { currencyDefinitions } = useSession();
  const today = useToday();

  return useMemo(() => {
    function findWarning(profile) {
      const isRelevant = (status) =>
        status.blocksSolo && isCurrencyWarning(status) && (status.expiresAt !== null || !isStaff(profile));
      return listCurrencyStatuses({ profile, currencyDefinitions, today }).find(isRelevant);
    }
    return new Map(profiles?.map((profile) => [profile.id, findWarning(profile)]));
  }, [profiles, currencyDefinitions, today]);
}
