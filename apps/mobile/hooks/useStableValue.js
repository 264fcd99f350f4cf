import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Returns the previous object for as long as `value` deeply equals it, so that it can be a hook's dependency. */
export function useStableValue(value) {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
}
