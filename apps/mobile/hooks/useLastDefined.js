import { useState } from 'react';

/** Returns `value`, or while that is undefined the one before. */
export function useLastDefined(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
