import { useMemberName } from './useMemberName';

/** Returns the name of the other participant on a booking as seen by `viewerId`, or null for a solo flight. */
export function useOtherParticipantName(booking, viewerId) {
  const isPilot = booking.memberId === viewerId;
  const otherParticipantId = isPilot ? booking.instructorId : booking.memberId;
  const name = useMemberName(otherParticipantId);
  return otherParticipantId && (name ?? (isPilot ? 'Instructor' : '…'));
}
