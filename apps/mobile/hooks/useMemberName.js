import { isInstructorOrStaff } from '@ramplight/domain';
import { getProfileQuery } from '../lib/api/members';
import { useSession } from './useSession';
import { useSubscription } from './useSubscription';

/** Returns a member's name, or null while it loads and when the caller may not see it. */
export function useMemberName(memberId) {
  const { member, instructors } = useSession();
  const knownPerson = [member, ...instructors].find(({ id }) => id === memberId);
  const shouldRead = memberId && !knownPerson && isInstructorOrStaff(member);
  const { data } = useSubscription({ profile: shouldRead ? getProfileQuery(memberId) : null });
  return (knownPerson ?? data?.profile)?.fullName ?? null;
}
