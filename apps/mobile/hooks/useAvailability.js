import {
  addFullBriefing,
  buildBusyIndex,
  findActionViolation,
  findBookingViolation,
  findConflict,
  FREE_BUSY_DAY_DEFAULTS,
  getDayInterval,
  getParticipantInterval,
  isInstructorOrStaff,
  isSamePlacement,
  isStaff,
  listDates,
  listLocalDates,
  mergeBusyIndexes,
} from '@ramplight/domain';
import { compact, memoize } from 'es-toolkit';
import { useMemo } from 'react';
import { getUnavailabilitiesQuery } from '../lib/api/availability';
import { getScheduleQuery } from '../lib/api/bookings';
import { getProfileQuery } from '../lib/api/members';
import { useFreeBusyDays } from './useFreeBusyDays';
import { useRecordLookup } from './useRecordLookup';
import { useSession, useSessionStart } from './useSession';
import { useSubscription } from './useSubscription';

/**
 * Subscribes to the busy times of `dayCount` dates from `firstDate`, as useFreeBusyDays does. `getBusyIndex(date)`
 * returns undefined until that date has loaded. `pilotId` adds that member's profile as `pilot`, and their bookings
 * where the caller may read them. `instructorId` adds that profile likewise, and `closure` an unavailability that is
 * not stored.
 */
export function useAvailability({ firstDate, dayCount, isOneQuery, pilotId, instructorId, closure }) {
  const { member, timeZone } = useSession();
  const sessionStart = useSessionStart();
  const canReadBookings = pilotId === member.id || (pilotId && isStaff(member));
  const base = useSubscription({
    unavailabilities: getUnavailabilitiesQuery(sessionStart),
    pilot: pilotId ? getProfileQuery(pilotId) : null,
    pilotBookings: canReadBookings ? getScheduleQuery(pilotId, sessionStart) : null,
  });
  const days = useFreeBusyDays(listDates(firstDate, dayCount), isOneQuery);

  const pilot = base.data?.pilot;
  const instructor = useSubscription({
    profile: instructorId && isInstructorOrStaff(member) ? getProfileQuery(instructorId) : null,
  }).data?.profile;
  const recordLookup = useRecordLookup(useMemo(() => compact([pilot, instructor]), [pilot, instructor]));

  // A day's index outlasts the changes of the other days.
  const indexDay = useMemo(() => {
    const buildDayIndex = (freeBusyDay) =>
      buildBusyIndex({
        freeBusyDays: [freeBusyDay],
        knownBookings: base.data.pilotBookings ?? [],
        unavailabilities: compact([...base.data.unavailabilities, closure]),
        range: getDayInterval(freeBusyDay.id, timeZone),
        timeZone,
      });
    return memoize(buildDayIndex, { cache: new WeakMap() });
  }, [base.data, closure, timeZone]);

  return useMemo(() => {
    const isDateLoaded = (date) => Boolean(base.data) && days.daysByDate[date] !== undefined;
    const getBusyIndex = memoize((date) =>
      isDateLoaded(date) ? indexDay(days.daysByDate[date] ?? { ...FREE_BUSY_DAY_DEFAULTS, id: date }) : undefined,
    );

    /** Returns the busy index of the dates of `interval` that have loaded. */
    function getIntervalBusyIndex(interval) {
      return mergeBusyIndexes(compact(listLocalDates(interval, timeZone).map((date) => getBusyIndex(date))));
    }

    /** A briefing can reach into the day before or after. */
    const getLessonBusyIndex = (draft) =>
      getIntervalBusyIndex(getParticipantInterval(addFullBriefing(draft, recordLookup.organization)));

    function findViolation(draft, storedBooking, ruleContext) {
      return findBookingViolation(
        draft,
        {
          recordLookup,
          busyIndex: getLessonBusyIndex(draft),
          storedBooking,
          pilotBookings: base.data?.pilotBookings ?? [],
        },
        ruleContext,
      );
    }

    /** Returns the pilot's booking that conflicts with a new draft, if the caller could move it to the draft instead. */
    function findSwappableBooking(draft, ruleContext) {
      const bookingId = findViolation(draft, null, ruleContext)?.bookingId;
      const booking = base.data?.pilotBookings?.find(({ id }) => id === bookingId);
      const isSwappable =
        booking?.memberId === draft.memberId &&
        !isSamePlacement(draft, booking) &&
        !findActionViolation('reschedule', booking, ruleContext) &&
        !findViolation({ ...draft, id: bookingId }, booking, ruleContext);
      return isSwappable ? booking : null;
    }

    return {
      data: base.data,
      error: base.error ?? days.error,
      retry: () => [base, days].forEach((subscription) => subscription.retry()),
      pilot: base.data?.pilot,
      pilotBookings: base.data?.pilotBookings ?? [],
      isDateLoaded,
      getBusyIndex,
      recordLookup,
      findDraftConflict: (draft) => findConflict(getIntervalBusyIndex(draft), draft, recordLookup.aircraftById),
      getIntervalBusyIndex,
      getLessonBusyIndex,
      findViolation,
      findSwappableBooking,
    };
  }, [base, days, indexDay, recordLookup, timeZone]);
}

/** Returns the `dayCount` that covers `interval` and the day after, into which a debriefing can reach. */
export function countDatesToLoad(interval, timeZone) {
  return listLocalDates(interval, timeZone).length + 1;
}
