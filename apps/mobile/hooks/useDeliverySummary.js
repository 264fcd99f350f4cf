import { formatAircraftName } from '../lib/text/bookingText';
import { formatHours, joinParts } from '../lib/text/commonText';
import { useMemberName } from './useMemberName';
import { useSession } from './useSession';

/** Returns "Ravi Patel · N172SP · 1.3 h" for a billing delivery. */
export function useDeliverySummary(delivery) {
  const { aircraftById } = useSession();
  const pilotName = useMemberName(delivery.memberId);
  const { hobbsTime, instructorTime } = delivery.body;
  return joinParts(
    pilotName,
    formatAircraftName(delivery, aircraftById),
    formatHours(delivery.aircraftId ? hobbsTime : instructorTime),
  );
}
