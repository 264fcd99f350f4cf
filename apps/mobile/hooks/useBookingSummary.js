import { formatInterval } from '@ramplight/domain';
import { formatAircraftName } from '../lib/text/bookingText';
import { joinParts } from '../lib/text/commonText';
import { useMemberName } from './useMemberName';
import { useSession } from './useSession';

/** Returns two lines that identify a booking: its pilot, unless that is the user, and aircraft, then its time. */
export function useBookingSummary(booking) {
  const { member, timeZone, aircraftById } = useSession();
  const pilotName = useMemberName(booking.memberId);
  const names = joinParts(booking.memberId !== member.id && pilotName, formatAircraftName(booking, aircraftById));
  return `${names}\n${formatInterval(booking, timeZone)}`;
}
