import { addDaysToDate, countDaysBetween, isStaff, listLocalDates, omitRetired, teachesIn } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useBookingSearch } from '../../hooks/useBookingSearch';
import { useIsOffline } from '../../hooks/useServices';
import { useSession, useToday } from '../../hooks/useSession';
import { usePrefetch } from '../../hooks/useSubscription';
import { getFreeBusyQueries } from '../../lib/api/availability';
import { isTrip, listSearchInstructors } from '../../lib/bookingDrafts';
import { toOptions } from '../../lib/text/commonText';
import { NoAircraftState } from '../aircraft/NoAircraftState';
import { HoldNotice } from '../members/HoldNotice';
import { Button, EmptyState, Hint, Inset, PendingContent, Screen, SegmentedControl } from '../ui';
import { DateStrip } from './DateStrip';
import { DayTimes } from './DayTimes';
import { SearchFilters } from './SearchFilters';
import { WEEK_DAY_COUNT, WeekTimes } from './WeekTimes';

const PERIOD_OPTIONS = toOptions({ day: 'Day', week: 'Week' });

// The views of a search share a `searchContext`: { search, aircraftList, instructors, availability, movedBooking }.

/** Returns how many dates from the searched one on are shown. */
function countShownDates({ date, period, interval }, timeZone) {
  const laterDayCount = countDaysBetween(date, listLocalDates(interval, timeZone).at(-1));
  return 1 + laterDayCount + (period === 'week' ? WEEK_DAY_COUNT : 0);
}

/** Finds a time by day or by week. `closure` is an unavailability to avoid besides the stored ones. */
export function FlightSearch({ title, initialSearch, movedBooking, closure, notice }) {
  const navigation = useNavigation();
  const session = useSession();
  const isOffline = useIsOffline();
  const today = useToday();
  const [search, updateSearch] = useBookingSearch(initialSearch);
  const { date, period, aircraftFilter } = search;
  const dayCount = countShownDates(search, session.timeZone);
  const availability = useAvailability({ firstDate: date, dayCount, pilotId: search.memberId, closure });
  const filteredAircraft = useBookableAircraft(aircraftFilter, movedBooking?.aircraftId);
  const instructors = listSearchInstructors(search, session.instructors);
  const taughtAircraft = filteredAircraft.filter((aircraft) =>
    instructors.some((instructor) => teachesIn(instructor, aircraft)),
  );
  // With none left, the views keep them all and say why they cannot be booked.
  const aircraftList = taughtAircraft.length > 0 ? taughtAircraft : filteredAircraft;
  const searchContext = { search, aircraftList, instructors, availability, movedBooking };
  const isReady =
    !isOffline &&
    !search.isLoading &&
    [date, ...listLocalDates(search.interval, session.timeZone)].every(availability.isDateLoaded);
  // The days beside the shown ones load after them, so that a step to either side draws at once.
  const adjacentDates = [addDaysToDate(date, -1), addDaysToDate(date, dayCount)].filter(
    (candidate) => candidate >= today,
  );
  usePrefetch(getFreeBusyQueries(isReady ? adjacentDates : []));
  const handleDateChange = useCallback((nextDate) => updateSearch({ date: nextDate }), [updateSearch]);

  function handleSelect(draft) {
    navigation.navigate('ConfirmBooking', {
      draft,
      movedBooking,
      isFromGrid: true,
      hadConflict: Boolean(availability.findDraftConflict(draft)),
    });
  }

  function renderContent() {
    if (!isReady) {
      return (
        <Inset>
          <PendingContent source={availability} shape="grid" isCompact />
          {isOffline && <Button requiresConnection label="Book flight" />}
        </Inset>
      );
    }
    if ((aircraftFilter.isGroundLesson ? instructors : aircraftList).length === 0) {
      return (
        <EmptyState
          icon="wrench-outline"
          title="Nothing to book here right now"
          detail="No aircraft of this kind is in service. Change the filter, or check again later."
        />
      );
    }
    return period === 'week' ? (
      <WeekTimes searchContext={searchContext} onChange={updateSearch} onSelect={handleSelect} />
    ) : (
      <DayTimes searchContext={searchContext} closure={closure} onSelect={handleSelect} />
    );
  }

  if (session.member.hold && !isStaff(session.member)) {
    return (
      <Screen title={title}>
        <HoldNotice memberId={session.member.id} />
        <Hint isCentered>Your bookings stay in your schedule, where you can still cancel them.</Hint>
      </Screen>
    );
  }

  if (omitRetired(session.fleet).length === 0 && !aircraftFilter.isGroundLesson) {
    return (
      <Screen title={title}>
        <NoAircraftState />
      </Screen>
    );
  }
  const toolbar = (
    <>
      {notice}
      {period === 'day' && <DateStrip value={date} onChange={handleDateChange} />}
      <SearchFilters search={search} canChangePilot={!movedBooking} onChange={updateSearch} />
    </>
  );

  return (
    <Screen
      title={title}
      isWide={period === 'day' && !isTrip(search.interval, session.timeZone)}
      isScrollable={false}
      subscription={isReady ? availability : undefined}
      actions={
        <SegmentedControl
          options={PERIOD_OPTIONS}
          value={period}
          onChange={(nextPeriod) => updateSearch({ period: nextPeriod })}
        />
      }
      toolbar={toolbar}
    >
      {renderContent()}
    </Screen>
  );
}
