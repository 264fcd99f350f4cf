import { createContext, useDeferredValue } from 'react';

export const IsContentShownContext = createContext(true);

/** Has the Screen of a route draw its header first, so that a tap is answered before the content has rendered. */
export function StagedRoute({ children }) {
  return <IsContentShownContext value={useDeferredValue(true, false)}>{children}</IsContentShownContext>;
}
