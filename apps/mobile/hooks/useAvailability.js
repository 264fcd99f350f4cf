import { buildBusyIndex, findConflict, getDayInterval, isStaff, listDates, listLocalDates } from '@ramplight/domain';
import { memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { getFreeBusyQueries, getUnavailabilitiesQuery } from '../lib/api/availability';
import { getUpcomingBookingsQuery } from '../lib/api/bookings';
import { getProfileQuery } from '../lib/api/members';
import { useSession, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Subscribes to the busy times of `dayCount` dates from `firstDate`, with one listener a date, so that moving by a day
 * reads one document. `getBusyIndex(date)` returns undefined until that date has loaded. `pilotId` adds that member's
 * profile as `pilot`, and their bookings where the caller may read them.
 */
export function useAvailability({ firstDate, dayCount, pilotId }) {
  const { member, timeZone } = useSession();
  const sessionStart = useSessionStart();
  const canReadBookings = pilotId === member.id || (pilotId && isStaff(member));
  const base = useSubscription({
    unavailabilities: getUnavailabilitiesQuery(sessionStart),
    pilot: pilotId ? getProfileQuery(pilotId) : null,
    pilotBookings: canReadBookings ? getUpcomingBookingsQuery(pilotId, sessionStart) : null,
  });
  const days = useSubscription(getFreeBusyQueries(listDates(firstDate, dayCount)));

  return useMemo(() => {
    const isDateLoaded = (date) => Boolean(base.data) && days.partialData[date] !== undefined;
    const getBusyIndex = memoize((date) => {
      const freeBusyDay = days.partialData[date];
      if (!isDateLoaded(date)) {
        return undefined;
      }
      return buildBusyIndex({
        freeBusyDays: freeBusyDay ? [freeBusyDay] : [],
        knownBookings: base.data.pilotBookings ?? [],
        unavailabilities: base.data.unavailabilities,
        range: getDayInterval(date, timeZone),
        timeZone,
      });
    });

    /** Returns the first conflict of a draft on the dates that have loaded, or null. */
    function findDraftConflict(draft) {
      const busyIndexes = listLocalDates(draft, timeZone).map((date) => getBusyIndex(date));
      return busyIndexes.map((busyIndex) => busyIndex && findConflict(busyIndex, draft)).find(Boolean) ?? null;
    }

    return {
      data: base.data,
      error: base.error ?? days.error,
      updatedAt: Math.min(base.updatedAt, days.updatedAt),
      retry: () => [base, days].forEach((subscription) => subscription.retry()),
      pilot: base.data?.pilot,
      isDateLoaded,
      getBusyIndex,
      findDraftConflict,
    };
  }, [base, days, timeZone]);
}
