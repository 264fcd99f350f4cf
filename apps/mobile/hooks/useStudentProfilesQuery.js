import { isInstructor } from '@ramplight/domain';
import { uniq } from 'es-toolkit';
import { getScheduleQuery } from '../lib/api/bookings';
import { getStudentProfilesQuery } from '../lib/api/members';
import { useSession, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/** Returns the query for the pilots of the member's upcoming lessons, or null unless `isEnabled` and the member instructs. */
export function useStudentProfilesQuery(isEnabled) {
  const { member } = useSession();
  const sessionStart = useSessionStart();
  const bookings = useSubscription({
    bookings: isEnabled && isInstructor(member) ? getScheduleQuery(member.id, sessionStart) : null,
  }).data?.bookings;
  return bookings ? getStudentProfilesQuery(uniq([member.id, ...bookings.map(({ memberId }) => memberId)])) : null;
}
