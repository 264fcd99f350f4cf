import { addDaysToDate, getDateRangeInterval, isBlockedBy, listDates, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { useMemo } from 'react';
import { getUnresolvedSquawksQuery } from '../lib/api/aircraft';
import { getFreeBusyQueries, getUnavailabilitiesQuery } from '../lib/api/availability';
import { getStoppedDeliveriesQuery } from '../lib/api/billing';
import { getAircraftBookingsQuery, getBookingsByStatusQuery, getScheduledBookingsQuery } from '../lib/api/bookings';
import { getProfilesQuery } from '../lib/api/members';
import { groupUpcomingByAircraft, listAttentionItems } from '../lib/attentionItems';
import { listUnverifiedItems } from '../lib/currencyRecords';
import { LEFT_OPEN_DAY_COUNT } from '../lib/pastFlights';
import { useRecordLookup } from './useRecordLookup';
import { useNow, useSession, useSessionStart, useToday } from './useSession';
import { useSubscription } from './useSubscription';

const CURRENCY_LOOKAHEAD_DAYS = 2;

/** Subscribes to the bookings that lie in a block which a maintainer saved over them. Returns { block, bookings } for each. */
function useBlockedBookings() {
  const { timeZone } = useSession();
  const sessionStart = useSessionStart();
  const unavailabilities = useSubscription({ list: getUnavailabilitiesQuery(sessionStart) }).data?.list;
  const blocks = useMemo(
    () => unavailabilities?.filter(({ hasKeptBookings }) => hasKeptBookings) ?? [],
    [unavailabilities],
  );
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
  const { organization, fleet, timeZone } = session;
  const now = useNow();
  const today = useToday();
  const subscription = useSubscription({
    checkedOut: getBookingsByStatusQuery('checked_out'),
    requested: getBookingsByStatusQuery('requested'),
    scheduled: getScheduledBookingsQuery(
      getDateRangeInterval(
        addDaysToDate(today, -LEFT_OPEN_DAY_COUNT),
        addDaysToDate(today, CURRENCY_LOOKAHEAD_DAYS),
        timeZone,
      ),
    ),
    deliveries: getStoppedDeliveriesQuery(),
    squawks: getUnresolvedSquawksQuery(),
    profiles: getProfilesQuery(),
  });
  const freeBusyByDate = useSubscription(getFreeBusyQueries(listDates(today, SUGGESTION_DAY_COUNT))).partialData;
  const blockedBookings = useBlockedBookings();
  const recordLookup = useRecordLookup(subscription.data?.profiles);

  const profiles = organization.requiresVerification ? subscription.data?.profiles : null;
  const unverifiedCount = useMemo(
    () => listUnverifiedItems(profiles ?? [], session, today).length,
    [profiles, session, today],
  );

  const data = useMemo(() => {
    if (!subscription.data) {
      return undefined;
    }
    const upcomingByAircraft = groupUpcomingByAircraft(Object.values(freeBusyByDate), now);
    return {
      checkedOut: subscription.data.checkedOut,
      items: listAttentionItems({
        ...subscription.data,
        upcomingByAircraft,
        blockedBookings,
        unverifiedCount,
        fleet,
        recordLookup,
        now,
        today,
      }),
    };
  }, [subscription.data, freeBusyByDate, blockedBookings, unverifiedCount, fleet, recordLookup, now, today]);

  return { ...subscription, data };
}
