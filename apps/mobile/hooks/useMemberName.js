import { isInstructorOrStaff } from '@ramplight/domain';
import { getProfileQuery } from '../lib/api/members';
import { useIsOffline } from './useServices';
import { useSession } from './useSession';
import { useStudentProfilesQuery } from './useStudentProfilesQuery';
import { useSubscription } from './useSubscription';

/** Returns a member's name, or null while it loads and when the caller may not see it. */
export function useMemberName(memberId) {
  const { member, instructors } = useSession();
  const isOffline = useIsOffline();
  const findMember = (members) => members?.find(({ id }) => id === memberId);
  const knownMember = findMember([member, ...instructors]);
  const shouldRead = Boolean(memberId) && !knownMember && isInstructorOrStaff(member);
  const live = useSubscription({ profile: shouldRead ? getProfileQuery(memberId) : null });
  const stored = useSubscription({
    students: useStudentProfilesQuery(shouldRead && (isOffline || Boolean(live.error))),
  });
  return (knownMember ?? live.data?.profile ?? findMember(stored.data?.students))?.fullName ?? null;
}
