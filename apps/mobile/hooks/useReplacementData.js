import {
  buildBusyIndex,
  getDateRangeInterval,
  getLatestDate,
  listDates,
  SUGGESTION_DAY_COUNT,
} from '@ramplight/domain';
import { union } from 'es-toolkit';
import { useMemo } from 'react';
import { getFreeBusyQueries, getUnavailabilitiesQuery } from '../lib/api/availability';
import { useRecordLookup } from './useRecordLookup';
import { useBookingProfiles } from './useRoster';
import { useSession, useSessionStart, useToday } from './useSession';
import { combineSubscriptions, useSubscription } from './useSubscription';

/** Subscribes to what the replacement rules need for `bookings`: `data` is { busyIndex, recordLookup }. */
export function useReplacementData(bookings) {
  const { timeZone } = useSession();
  const today = useToday();
  const bookingDates = bookings.length > 0 ? bookings.flatMap(({ localDates }) => localDates) : [today];
  // The days in between count towards an inspection.
  const earlierDates = listDates(today, SUGGESTION_DAY_COUNT).filter((date) => date < getLatestDate(bookingDates));
  const dates = union(bookingDates, earlierDates).sort();
  const profiles = useBookingProfiles(bookings);
  const subscription = useSubscription({
    unavailabilities: getUnavailabilitiesQuery(useSessionStart()),
    ...getFreeBusyQueries(dates),
  });
  const recordLookup = useRecordLookup(profiles.data);

  const data = useMemo(() => {
    if (!subscription.data) {
      return undefined;
    }
    const { unavailabilities, ...freeBusyByDate } = subscription.data;
    const loadedDates = Object.keys(freeBusyByDate);
    const range = getDateRangeInterval(loadedDates[0], loadedDates.at(-1), timeZone);
    return {
      recordLookup,
      busyIndex: buildBusyIndex({
        freeBusyDays: Object.values(freeBusyByDate).filter(Boolean),
        unavailabilities,
        range,
        timeZone,
      }),
    };
  }, [subscription.data, recordLookup, timeZone]);

  return combineSubscriptions([subscription, profiles], profiles.isComplete ? data : undefined);
}
