import { addDaysToDate, buildBusyIndex, getDayInterval } from '@ramplight/domain';
import { useMemo } from 'react';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { getDayBookingsQuery } from '../lib/api/bookings';
import { getProfilesQuery } from '../lib/api/members';
import { useDirectory } from './useDirectory';
import { useSession, useTodayStart } from './useSession';
import { usePrefetch, useSubscription } from './useSubscription';

const EMPTY_LIST = [];

/** Subscribes to one day of the board: `data` is { bookings, directory, busyIndex }. The adjacent days are prefetched. */
export function useBoardDay(date) {
  const { timeZone } = useSession();
  const subscription = useSubscription({
    bookings: getDayBookingsQuery(date),
    profiles: getProfilesQuery(),
    unavailabilities: getUnavailabilitiesQuery(useTodayStart()),
  });
  usePrefetch({
    previous: getDayBookingsQuery(addDaysToDate(date, -1)),
    next: getDayBookingsQuery(addDaysToDate(date, 1)),
  });
  const { bookings = EMPTY_LIST, profiles, unavailabilities = EMPTY_LIST } = subscription.partialData;
  const directory = useDirectory(profiles);
  const busyIndex = useMemo(
    () =>
      buildBusyIndex({ knownBookings: bookings, unavailabilities, range: getDayInterval(date, timeZone), timeZone }),
    [bookings, unavailabilities, date, timeZone],
  );

  return { ...subscription, data: subscription.data && { bookings, directory, busyIndex } };
}
