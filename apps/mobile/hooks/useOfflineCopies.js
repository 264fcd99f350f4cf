import { getCurrencyRecordQueries } from '../lib/api/currency';
import { useSession } from './useSession';
import { useStudentProfilesQuery } from './useStudentProfilesQuery';
import { usePrefetch } from './useSubscription';

/** Keeps the stored copies of the member's currency and students fresh, whether or not a screen shows them. */
export function useOfflineCopies() {
  const { member, sessionDate } = useSession();
  usePrefetch({ ...getCurrencyRecordQueries(member.id, sessionDate), students: useStudentProfilesQuery(true) });
}
