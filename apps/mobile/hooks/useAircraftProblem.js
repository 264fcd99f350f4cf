import { findAircraftProblem } from '@ramplight/domain';
import { useRuleContext, useSession } from './useSession';

/** Returns the result of findAircraftProblem for a booking. */
export function useAircraftProblem(booking) {
  const { aircraftById } = useSession();
  return findAircraftProblem(booking, aircraftById.get(booking.aircraftId), useRuleContext());
}
