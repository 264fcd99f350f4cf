import { useIsOffline } from '../../hooks/useServices';
import { OFFLINE_MESSAGE } from '../../lib/text/commonText';

/** Returns why a control is disabled, or null. Every control that leads to a write passes `requiresConnection`. */
export function useDisabledReason({ requiresConnection, disabledReason = null }) {
  const isOffline = useIsOffline();
  return requiresConnection && isOffline ? OFFLINE_MESSAGE : disabledReason;
}
