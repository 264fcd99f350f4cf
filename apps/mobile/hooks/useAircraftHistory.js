import { isStaff } from '@ramplight/domain';
import { useState } from 'react';
import { mergeAircraftHistory } from '../lib/aircraftHistory';
import { getAircraftEventsQuery, listAircraftFlights } from '../lib/api/aircraft';
import { getAircraftFlightsQuery } from '../lib/api/bookings';
import { useRequest } from './useRequest';
import { useSession } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Loads the latest entries of mergeAircraftHistory as `data`. `loadMore` adds a page. A mechanic cannot read bookings,
 * so their flights come from the server without the people.
 */
export function useAircraftHistory(aircraftId, pageSize) {
  const canReadBookings = isStaff(useSession().member);
  const [{ maxCount, previousEntries }, setPaging] = useState({ maxCount: pageSize, previousEntries: undefined });
  const subscription = useSubscription({
    events: getAircraftEventsQuery(aircraftId, maxCount),
    flights: canReadBookings ? getAircraftFlightsQuery(aircraftId, maxCount) : null,
  });
  const request = useRequest(canReadBookings ? null : listAircraftFlights, { aircraftId, maxCount });
  const flights = subscription.data?.flights ?? request.data?.flights;
  const entries =
    subscription.data && flights && mergeAircraftHistory({ flights, events: subscription.data.events }, maxCount);

  function loadMore() {
    if (entries?.length === maxCount) {
      setPaging({ maxCount: maxCount + pageSize, previousEntries: entries });
    }
  }

  return { ...(request.error ? request : subscription), data: entries ?? previousEntries, loadMore };
}
