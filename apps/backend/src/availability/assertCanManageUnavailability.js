import { DomainError, isStaff } from '@ramplight/domain';

/** Staff manage every unavailability, and an instructor their own. */
export function assertCanManageUnavailability(member, { memberId }) {
  if (!isStaff(member) && memberId !== member.id) {
    throw new DomainError('forbidden', 'Caller cannot manage the unavailability', { memberId, role: member.role });
  }
}
