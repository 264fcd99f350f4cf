import { isCurrencyWarning, isStaff, listSoloStatuses } from '@ramplight/domain';
import { useMemo } from 'react';
import { useCurrencyFacts } from './useCurrencyFacts';

/** Returns, by member id, the most urgent warning that affects solo flight. Guests and staff who do not fly have none. */
export function useCurrencyWarnings(profiles) {
  const facts = useCurrencyFacts();
  return useMemo(() => {
    function findWarning(profile) {
      const isRelevant = (status) =>
        isCurrencyWarning(status) && (status.expiresAt !== null || !(isStaff(profile) || profile.isGuest));
      return listSoloStatuses({ ...facts, profile }).find(isRelevant);
    }
    return new Map(profiles?.map((profile) => [profile.id, findWarning(profile)]));
  }, [profiles, facts]);
}
