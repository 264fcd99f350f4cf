import { addDaysToDate, buildBusyIndex, getDayInterval, listDates } from '@ramplight/domain';
import { useDeferredValue, useMemo } from 'react';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { getDayBookingsQuery } from '../lib/api/bookings';
import { getProfilesQuery } from '../lib/api/members';
import { useRecordLookup } from './useRecordLookup';
import { useSession, useSessionStart } from './useSession';
import { usePrefetch, useSubscription } from './useSubscription';

const EMPTY_LIST = [];

/** Subscribes to one day of the board: `data` is { bookings, record lookup, busyIndex }. The adjacent days are prefetched. */
export function useBoardDay(date) {
  const { timeZone } = useSession();
  const subscription = useSubscription({
    bookings: getDayBookingsQuery(date),
    profiles: getProfilesQuery(),
    unavailabilities: getUnavailabilitiesQuery(useSessionStart()),
  });
  // Deferred, so that the new day is drawn before the next one starts to load.
  const drawnDate = useDeferredValue(date);
  usePrefetch(
    Object.fromEntries(
      listDates(addDaysToDate(drawnDate, -1), 3).map((nearbyDate) => [nearbyDate, getDayBookingsQuery(nearbyDate)]),
    ),
  );
  const { bookings = EMPTY_LIST, profiles, unavailabilities = EMPTY_LIST } = subscription.partialData;
  const recordLookup = useRecordLookup(profiles);
  const busyIndex = useMemo(
    () =>
      buildBusyIndex({ knownBookings: bookings, unavailabilities, range: getDayInterval(date, timeZone), timeZone }),
    [bookings, unavailabilities, date, timeZone],
  );

  return { ...subscription, data: subscription.data && { bookings, recordLookup, busyIndex } };
}
