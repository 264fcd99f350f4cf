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
import { getProfilesQuery } from '../lib/api/members';
import { useRecordLookup } from './useRecordLookup';
import { useSession, useSessionStart, useToday } from './useSession';
import { useSubscription } from './useSubscription';

/** Subscribes to what the replacement rules need for `bookings`: `data` is { busyIndex, recordLookup }. */
export function useReplacementData(bookings) {
  const { timeZone } = useSession();
  const today = useToday();
  const bookingDates = bookings.length > 0 ? bookings.flatMap(({ localDates }) => localDates) : [today];
  // The days in between count towards an inspection.
  const earlierDates = listDates(today, SUGGESTION_DAY_COUNT).filter((date) => date < getLatestDate(bookingDates));
  const dates = union(bookingDates, earlierDates).sort();
  const subscription = useSubscription({
    profiles: getProfilesQuery(),
    unavailabilities: getUnavailabilitiesQuery(useSessionStart()),
    ...getFreeBusyQueries(dates),
  });
  const recordLookup = useRecordLookup(subscription.data?.profiles);

  const data = useMemo(() => {
    if (!subscription.data) {
      return undefined;
    }
    const { profiles, unavailabilities, ...freeBusyByDate } = subscription.data;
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

  return { ...subscription, data };
}
