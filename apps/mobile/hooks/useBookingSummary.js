import { formatInterval } from '@ramplight/domain';
import { formatAircraftName } from '../lib/text/bookingText';
import { joinParts } from '../lib/text/commonText';
import { useMemberName } from './useMemberName';
import { useSession } from './useSession';

/** Returns one line that identifies a booking: its pilot, unless that is the user, its aircraft and its time. */
export function useBookingSummary(booking) {
  const { member, timeZone, aircraftById } = useSession();
  const pilotName = useMemberName(booking.memberId);
  return joinParts(
    booking.memberId !== member.id && pilotName,
    formatAircraftName(booking, aircraftById),
    formatInterval(booking, timeZone),
  );
}
