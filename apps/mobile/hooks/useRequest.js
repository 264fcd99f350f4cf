import { useEffect, useState } from 'react';
import { useClient } from './useClient';
import { useIsOffline } from './useServices';
import { useStableValue } from './useStableValue';

/**
 * Sends a read-only request, and again when its input changes or the connection returns. Returns { data, error, retry },
 * and during a retry the `previousData` of the same input. A null request is skipped.
 */
export function useRequest(sendRequest, input = {}) {
  const client = useClient();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState(null);
  const stableInput = useStableValue(input);
  const isCurrent = outcome?.input === stableInput && outcome.attemptCount === attemptCount;
  const hasData = isCurrent && outcome.data !== undefined;

  useEffect(() => {
    if (!sendRequest || isOffline || hasData) {
      return undefined;
    }
    let isCancelled = false;
    const storeOutcome = (fields) => !isCancelled && setOutcome({ input: stableInput, attemptCount, ...fields });
    sendRequest(client, stableInput).then(
      (data) => storeOutcome({ data }),
      (error) => storeOutcome({ error }),
    );
    return () => {
      isCancelled = true;
    };
  }, [sendRequest, client, stableInput, attemptCount, isOffline, hasData]);

  return {
    data: isCurrent ? outcome.data : undefined,
    previousData: outcome?.input === stableInput ? outcome.data : undefined,
    error: isCurrent ? outcome.error : null,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
