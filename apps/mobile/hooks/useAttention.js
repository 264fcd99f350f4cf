import { isBlockedBy, listDates, SCHEDULED_STATUSES, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { getUnresolvedSquawksQuery } from '../lib/api/aircraft';
import { getFreeBusyRangeQuery } from '../lib/api/availability';
import { getUnsettledDeliveriesQuery } from '../lib/api/billing';
import { getAircraftBookingsQuery, getDaySummaryQueries } from '../lib/api/bookings';
import { groupUpcomingByAircraft, listAttentionItems, listNotCurrentItems } from '../lib/attentionItems';
import { listUnverifiedItems } from '../lib/currencyRecords';
import { listSummaryBookings } from '../lib/daySummaries';
import { usePendingBookings } from './usePendingBookings';
import { useRecordLookup } from './useRecordLookup';
import { useBookingProfiles } from './useRoster';
import { useNow, useSession, useSessionStart, useToday } from './useSession';
import { combineSubscriptions, useSubscription } from './useSubscription';
import { useUnavailabilities } from './useUnavailabilities';

const CURRENCY_DAY_COUNT = 3;

/** Subscribes to the summaries of the requested and confirmed bookings from `today` on, earliest first. */
function useScheduledBookings(today) {
  const { timeZone } = useSession();
  const subscription = useSubscription(getDaySummaryQueries(listDates(today, CURRENCY_DAY_COUNT)));
  const bookings = useMemo(() => {
    const summaries = Object.values(subscription.partialData).flatMap((summary) =>
      listSummaryBookings(summary, timeZone),
    );
    const scheduled = summaries.filter(({ status }) => SCHEDULED_STATUSES.includes(status));
    return sortBy(
      uniqBy(scheduled, ({ id }) => id),
      ['startAt'],
    );
  }, [subscription.partialData, timeZone]);
  return { ...subscription, bookings };
}

/** Subscribes to the bookings that lie in a block which a maintainer saved over them. Returns { block, bookings } for each. */
function useBlockedBookings() {
  const { timeZone } = useSession();
  const sessionStart = useSessionStart();
  const unavailabilities = useUnavailabilities();
  const blocks = useMemo(() => unavailabilities.filter(({ hasKeptBookings }) => hasKeptBookings), [unavailabilities]);
  const bookingsByAircraftId = useSubscription(
    Object.fromEntries(
      blocks.map(({ aircraftId }) => [aircraftId, getAircraftBookingsQuery(aircraftId, sessionStart)]),
    ),
  ).partialData;

  return useMemo(
    () =>
      blocks.map((block) => ({
        block,
        bookings:
          bookingsByAircraftId[block.aircraftId]?.filter((booking) => isBlockedBy(booking, block, timeZone)) ?? [],
      })),
    [blocks, bookingsByAircraftId, timeZone],
  );
}

/**
 * Subscribes to everything that needs attention across days: `data` is { items, checkedOut }. Currency is checked for
 * today and the next two days, and aircraft against the next 14.
 */
export function useAttention() {
  const session = useSession();
  const { organization, fleet } = session;
  const now = useNow();
  const today = useToday();
  const pending = usePendingBookings();
  const scheduled = useScheduledBookings(today);
  const profiles = useBookingProfiles(scheduled.bookings);
  const records = useSubscription({ deliveries: getUnsettledDeliveriesQuery(), squawks: getUnresolvedSquawksQuery() });
  const freeBusyDays = useSubscription({ days: getFreeBusyRangeQuery(listDates(today, SUGGESTION_DAY_COUNT)) }).data
    ?.days;
  const blockedBookings = useBlockedBookings();
  const recordLookup = useRecordLookup(profiles.data);
  const unverifiedCount = useMemo(
    () => (organization.requiresVerification ? listUnverifiedItems(profiles.data ?? [], session, today).length : 0),
    [organization, profiles.data, session, today],
  );
  // Checking every booking of three days is the slow part, and does not depend on the clock.
  const notCurrentItems = useMemo(
    () => listNotCurrentItems(scheduled.bookings, recordLookup),
    [scheduled.bookings, recordLookup],
  );

  const items = useMemo(
    () =>
      pending.data &&
      records.data &&
      listAttentionItems({
        ...pending.data,
        ...records.data,
        scheduled: scheduled.bookings,
        upcomingByAircraft: groupUpcomingByAircraft(freeBusyDays ?? [], now),
        notCurrentItems,
        blockedBookings,
        unverifiedCount,
        fleet,
        recordLookup,
        now,
        today,
      }),
    [
      pending.data,
      records.data,
      scheduled.bookings,
      freeBusyDays,
      notCurrentItems,
      blockedBookings,
      unverifiedCount,
      fleet,
      recordLookup,
      now,
      today,
    ],
  );
  return combineSubscriptions([pending, scheduled, profiles, records], { items, checkedOut: pending.data?.checkedOut });
}
