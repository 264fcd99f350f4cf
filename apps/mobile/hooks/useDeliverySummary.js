import { formatAircraftName } from '../lib/text/bookingText';
import { formatHours, joinParts } from '../lib/text/commonText';
import { formatShortDate } from '../lib/text/timeText';
import { useMemberName } from './useMemberName';
import { useSession, useToday } from './useSession';

/** Returns "Ravi Patel · Mar 9 · N172SP · 1.3 h" for a billing delivery. */
export function useDeliverySummary(delivery) {
  const { aircraftById } = useSession();
  const today = useToday();
  const pilotName = useMemberName(delivery.memberId);
  const { hobbsTime, instructorTime } = delivery.body;
  return joinParts(
    pilotName,
    delivery.flightDate && formatShortDate(delivery.flightDate, today),
    formatAircraftName(delivery, aircraftById),
    formatHours(delivery.aircraftId ? hobbsTime : instructorTime),
  );
}
