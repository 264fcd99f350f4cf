import { findAircraftProblem } from '@ramplight/domain';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { useRuleContext, useSession, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/** Returns the function that gives the result of findAircraftProblem for a booking. */
export function useAircraftProblemFinder() {
  const { aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const unavailabilities = useSubscription({ list: getUnavailabilitiesQuery(useSessionStart()) }).data?.list;
  return (booking) => findAircraftProblem(booking, aircraftById.get(booking.aircraftId), ruleContext, unavailabilities);
}

export function useAircraftProblem(booking) {
  return useAircraftProblemFinder()(booking);
}
