import { useMemberName } from './useMemberName';

/** Returns the name of the other person on a booking as seen by `viewerId`, or null for a solo flight. */
export function useCompanionName(booking, viewerId) {
  const isPilot = booking.memberId === viewerId;
  const companionId = isPilot ? booking.instructorId : booking.memberId;
  const name = useMemberName(companionId);
  return companionId && (name ?? (isPilot ? 'Instructor' : '…'));
}
