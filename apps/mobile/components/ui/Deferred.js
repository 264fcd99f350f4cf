import { useDeferredValue } from 'react';

/** Renders `children` after the rest of an update has been drawn, in a render that a touch can interrupt. */
export function Deferred({ children }) {
  return useDeferredValue(children, null);
}
