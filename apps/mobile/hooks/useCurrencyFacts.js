import { useMemo } from 'react';
import { useSession, useToday } from './useSession';

/** Returns what the domain's currency statuses take besides `profile`. */
export function useCurrencyFacts() {
  const { organization, fleet, currencyDefinitions } = useSession();
  const today = useToday();
  return useMemo(
    () => ({ organization, fleet, currencyDefinitions, today }),
    [organization, fleet, currencyDefinitions, today],
  );
}
