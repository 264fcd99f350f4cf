import { useMemo } from 'react';
import { useServices, useSessionStore } from './useServices';
import { useSession } from './useSession';

/** Returns the first argument of every request in lib/api. */
export function useClient() {
  const { firebase, device } = useServices();
  const orgId = useSessionStore((state) => state.orgId);
  const memberId = useSession()?.member.id;
  return useMemo(() => ({ firebase, device, orgId, memberId }), [firebase, device, orgId, memberId]);
}
