import { findAircraftProblem } from '@ramplight/domain';
import { useRuleContext, useSession } from './useSession';
import { useUnavailabilities } from './useUnavailabilities';

/** Returns the function that gives the result of findAircraftProblem for a booking. */
export function useAircraftProblemFinder() {
  const { aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const unavailabilities = useUnavailabilities();
  return (booking) => findAircraftProblem(booking, aircraftById.get(booking.aircraftId), ruleContext, unavailabilities);
}

export function useAircraftProblem(booking) {
  return useAircraftProblemFinder()(booking);
}
