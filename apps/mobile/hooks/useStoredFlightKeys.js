import { useEffect } from 'react';
import { getScheduleQueries } from '../lib/api/bookings';
import { clearOtherFlightKeys, getFlightKeyQuery } from '../lib/flightKeys';
import { useSession, useSessionStart } from './useSession';
import { useStableValue } from './useStableValue';
import { usePrefetch, useSubscription } from './useSubscription';

/** Keeps the key instructions of the member's open flights on the phone, and removes them when the flight ends. */
export function useStoredFlightKeys() {
  const { member, aircraftById } = useSession();
  const flights = useSubscription(getScheduleQueries(member.id, useSessionStart())).partialData.checkedOut;
  const bookingIds = useStableValue(flights?.map(({ id }) => id));
  usePrefetch(Object.fromEntries(flights?.map((flight) => [flight.id, getFlightKeyQuery(flight, aircraftById)]) ?? []));

  useEffect(() => {
    if (bookingIds) {
      clearOtherFlightKeys(bookingIds);
    }
  }, [bookingIds]);
}
