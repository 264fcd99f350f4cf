import { useCallback } from 'react';
import { useServices } from './useServices';

/** Returns the function that closes the pending link once it is acted on or found dead. A notification press has no URL. */
export function useConsumeLink() {
  const { device, sessionStore } = useServices();
  return useCallback(() => {
    const { pendingLink, closeLink } = sessionStore.getState();
    if (pendingLink?.url) {
      device.links.markLinkConsumed(pendingLink.url);
    }
    closeLink();
  }, [device, sessionStore]);
}
