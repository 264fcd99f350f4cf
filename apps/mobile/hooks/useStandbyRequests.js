import { getStandbyRequestsQuery } from '../lib/api/bookings';
import { useNow, useSession, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/** Returns the member's standby requests whose time has not passed. It is empty while they load. */
export function useStandbyRequests() {
  const { member } = useSession();
  const now = useNow();
  const { data } = useSubscription({ requests: getStandbyRequestsQuery(member.id, useSessionStart()) });
  return data?.requests.filter(({ endAt }) => endAt > now) ?? [];
}
