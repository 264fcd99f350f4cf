import { isStaff } from '@ramplight/domain';
import { getUnresolvedSquawksQuery } from '../lib/api/aircraft';
import { getRecentFlightsQuery } from '../lib/api/bookings';
import { getCurrencyRecordQueries } from '../lib/api/currency';
import { useSession } from './useSession';
import { useStudentProfilesQuery } from './useStudentProfilesQuery';
import { usePrefetch } from './useSubscription';

/** Keeps the cache entries of the member's currency, students and last flights, and of the squawks, current, whether or not a screen shows them. */
export function useOfflinePrefetch() {
  const { member, sessionDate } = useSession();
  usePrefetch({
    ...getCurrencyRecordQueries(member.id, sessionDate),
    students: useStudentProfilesQuery(true),
    recentFlights: isStaff(member) ? null : getRecentFlightsQuery(member.id),
    squawks: getUnresolvedSquawksQuery(),
  });
}
