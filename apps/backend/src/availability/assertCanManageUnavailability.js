import { DomainError, isMaintainer, isStaff } from '@ramplight/domain';

/** Staff manage every unavailability, an instructor their own, and a maintainer those of aircraft. */
export function assertCanManageUnavailability(member, { memberId, aircraftId }) {
  const isAllowed = aircraftId ? isMaintainer(member) : isStaff(member) || memberId === member.id;
  if (!isAllowed) {
    throw new DomainError('forbidden', 'Caller cannot manage the unavailability', { memberId, role: member.role });
  }
}
