import { listSoloStatuses } from '@ramplight/domain';
import { useMemo } from 'react';
import { isWarningFor } from '../lib/currencyAlerts';
import { useCurrencyFacts } from './useCurrencyFacts';

/** Returns, by member id, the most urgent warning that affects solo flight. */
export function useCurrencyWarnings(profiles) {
  const facts = useCurrencyFacts();
  return useMemo(() => {
    const findWarning = (profile) =>
      listSoloStatuses({ ...facts, profile }).find((status) => isWarningFor(profile, status));
    return new Map(profiles?.map((profile) => [profile.id, findWarning(profile)]));
  }, [profiles, facts]);
}
