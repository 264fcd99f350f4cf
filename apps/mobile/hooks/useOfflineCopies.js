import { getCurrencyRecordQueries } from '../lib/api/currency';
import { useSession, useToday } from './useSession';
import { usePrefetch } from './useSubscription';

/** Keeps the stored copy of the member's currency fresh, whether or not its screen has been opened. */
export function useOfflineCopies() {
  const { member } = useSession();
  usePrefetch(getCurrencyRecordQueries(member.id, useToday()));
}
