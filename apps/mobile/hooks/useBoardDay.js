import {
  addDaysToDate,
  buildBusyIndex,
  getDayInterval,
  getHeldInterval,
  getInstant,
  listDates,
} from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { getBookingsByStatusQuery, getDayBookingsQuery } from '../lib/api/bookings';
import { getProfilesQuery } from '../lib/api/members';
import { useRecordLookup } from './useRecordLookup';
import { useRuleContext, useSession, useSessionStart } from './useSession';
import { useStableValue } from './useStableValue';
import { usePrefetch, useSubscription } from './useSubscription';

const EMPTY_LIST = [];

/**
 * Subscribes to one day of the board: `data` is { bookings, recordLookup, busyIndex }. Its bookings include the overdue
 * flights of earlier days. The adjacent days are prefetched.
 */
export function useBoardDay(date) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const subscription = useSubscription({
    bookings: getDayBookingsQuery(date),
    checkedOut: getBookingsByStatusQuery('checked_out'),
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
  const {
    bookings: dayBookings = EMPTY_LIST,
    checkedOut = EMPTY_LIST,
    profiles,
    unavailabilities = EMPTY_LIST,
  } = subscription.partialData;
  const dayStartAt = getInstant(date, 0, timeZone);
  const earlierFlights = useStableValue(
    checkedOut.filter(
      (booking) => booking.endAt <= dayStartAt && getHeldInterval(booking, ruleContext).endAt > dayStartAt,
    ),
  );
  const bookings = useMemo(() => unionBy(dayBookings, earlierFlights, ({ id }) => id), [dayBookings, earlierFlights]);
  const recordLookup = useRecordLookup(profiles);
  const busyIndex = useMemo(
    () =>
      buildBusyIndex({ knownBookings: bookings, unavailabilities, range: getDayInterval(date, timeZone), timeZone }),
    [bookings, unavailabilities, date, timeZone],
  );

  return { ...subscription, data: subscription.data && { bookings, recordLookup, busyIndex } };
}
