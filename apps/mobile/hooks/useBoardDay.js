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
import { getDayBookingsQuery, getDaySummaryQueries } from '../lib/api/bookings';
import { listSummaryBookings } from '../lib/daySummaries';
import { useDebouncedValue } from './useDebouncedValue';
import { usePendingBookings } from './usePendingBookings';
import { useRecordLookup } from './useRecordLookup';
import { useBookingProfiles } from './useRoster';
import { useRuleContext, useSession, useSessionStart } from './useSession';
import { useStableValue } from './useStableValue';
import { combineSubscriptions, usePrefetch, useSubscription } from './useSubscription';

const EMPTY_LIST = [];
// A day's bookings load once it has been shown this long, so that a day that is stepped past costs only its summary.
const BOOKINGS_DELAY_MS = 600;

/** Subscribes to the bookings of `date` as `data`. Until they arrive, it holds the day's summary, with `isSummary`. */
function useDayBookings(date) {
  const { timeZone } = useSession();
  // Deferred, so that the new day is drawn before anything starts to load.
  const drawnDate = useDeferredValue(date);
  usePrefetch(getDaySummaryQueries(listDates(addDaysToDate(drawnDate, -1), 3)));
  const summary = useSubscription(getDaySummaryQueries([date])).data?.[date];
  const needsBookings = useDebouncedValue(date, BOOKINGS_DELAY_MS) === date || summary === null;
  const subscription = useSubscription({ bookings: needsBookings ? getDayBookingsQuery(date) : null });
  const liveBookings = subscription.data?.bookings;
  // A snapshot renders every block again, which must not hold up a touch.
  const loaded = useDeferredValue(useMemo(() => ({ date, bookings: liveBookings }), [date, liveBookings]));
  const bookings = loaded.date === date ? loaded.bookings : undefined;

  const data = useMemo(
    () => bookings ?? (summary === undefined ? undefined : listSummaryBookings(summary, timeZone)),
    [bookings, summary, timeZone],
  );
  return { ...subscription, data, isSummary: !bookings };
}

/**
 * Subscribes to one day of the board: `data` is { bookings, isSummary, recordLookup, busyIndex }. Its bookings include
 * the overdue flights of earlier days.
 */
export function useBoardDay(date) {
  const { timeZone } = useSession();
  const ruleContext = useRuleContext();
  const day = useDayBookings(date);
  const pending = usePendingBookings();
  const blocks = useSubscription({ unavailabilities: getUnavailabilitiesQuery(useSessionStart()) });

  const dayStartAt = getInstant(date, 0, timeZone);
  const earlierFlights = useStableValue(
    (pending.data?.checkedOut ?? EMPTY_LIST).filter(
      (booking) => booking.endAt <= dayStartAt && getHeldInterval(booking, ruleContext).endAt > dayStartAt,
    ),
  );
  const bookings = useMemo(() => unionBy(day.data ?? [], earlierFlights, ({ id }) => id), [day.data, earlierFlights]);
  const profiles = useBookingProfiles(bookings);
  const recordLookup = useRecordLookup(profiles.data);
  const unavailabilities = blocks.data?.unavailabilities ?? EMPTY_LIST;
  const busyIndex = useMemo(
    () =>
      buildBusyIndex({ knownBookings: bookings, unavailabilities, range: getDayInterval(date, timeZone), timeZone }),
    [bookings, unavailabilities, date, timeZone],
  );
  const { isSummary } = day;
  const data = useMemo(
    () => ({ bookings, isSummary, recordLookup, busyIndex }),
    [bookings, isSummary, recordLookup, busyIndex],
  );
  return combineSubscriptions([day, pending, blocks, profiles], data);
}
