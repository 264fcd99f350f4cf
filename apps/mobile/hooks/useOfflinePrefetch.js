import { isStaff } from '@ramplight/domain';
import { mapValues, omit } from 'es-toolkit';
import { getUnresolvedSquawksQuery } from '../lib/api/aircraft';
import { getRecentFlightsQuery } from '../lib/api/bookings';
import { getCurrencyRecordQueries } from '../lib/api/currency';
import { useSession } from './useSession';
import { useStudentProfilesQuery } from './useStudentProfilesQuery';
import { usePrefetch } from './useSubscription';

/** Keeps these on the phone, whether or not a screen shows them: the member's currency, students and last flights, and the squawks. */
export function useOfflinePrefetch() {
  const { member, profile, sessionDate } = useSession();
  // The profile summarizes the currency records, so its listener tells when to read them again.
  const toSingleRead = (query) => ({ ...query, isReadOnce: true, version: profile.currency });
  const currencyQueries = omit(getCurrencyRecordQueries(member.id, sessionDate), ['profile']);
  usePrefetch({
    ...mapValues(currencyQueries, toSingleRead),
    students: useStudentProfilesQuery(true),
    recentFlights: isStaff(member) ? null : getRecentFlightsQuery(member.id),
    squawks: getUnresolvedSquawksQuery(),
  });
}
