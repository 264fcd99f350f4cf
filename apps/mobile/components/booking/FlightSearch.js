import { addDaysToDate, canFly, SUGGESTION_DAY_COUNT } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAvailability } from '../../hooks/useAvailability';
import { useBookableAircraft } from '../../hooks/useBookableAircraft';
import { useBookingSearch } from '../../hooks/useBookingSearch';
import { useIsOffline } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { SCREEN_PADDING } from '../../theme/tokens';
import { NoAircraftState } from '../aircraft/NoAircraftState';
import { Button, IconButton, Inset, PendingContent, Screen } from '../ui';
import { AvailabilityGrid } from './AvailabilityGrid';
import { BookableDateSheet } from './BookableDateSheet';
import { DateStrip } from './DateStrip';
import { NextFreeTimes } from './NextFreeTimes';
import { SearchFilters } from './SearchFilters';

/** The live availability grid with its date strip, filters and suggestions. */
export function FlightSearch({ title, initialSearch, movedBooking, notice }) {
  const navigation = useNavigation();
  const { fleet } = useSession();
  const [search, updateSearch] = useBookingSearch(initialSearch);
  const { date, memberId, instructorId, durationMs, aircraftFilter } = search;
  // The day before and the days that "Next free" searches stay loaded, so changing the date draws at once.
  const availability = useAvailability({
    firstDate: addDaysToDate(useDeferredValue(date), -1),
    dayCount: SUGGESTION_DAY_COUNT + 1,
    pilotId: memberId,
  });
  const aircraftList = useBookableAircraft(aircraftFilter, movedBooking?.aircraftId);
  // "Any aircraft" means one that flies: a simulator is suggested only when it is asked for.
  const suggestedAircraft =
    aircraftFilter.type || aircraftFilter.aircraftId ? aircraftList : aircraftList.filter(canFly);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const isOffline = useIsOffline();
  const isReady = !isOffline && Boolean(availability.getBusyIndex(date));
  const handleDateChange = useCallback((nextDate) => updateSearch({ date: nextDate }), [updateSearch]);

  function handleSelect(selection) {
    const draft = { id: movedBooking?.id, memberId, instructorId, ...selection };
    navigation.navigate('ConfirmBooking', {
      draft,
      movedBooking,
      isFromGrid: true,
      hadConflict: Boolean(availability.findDraftConflict(draft)),
    });
  }

  if (fleet.every(({ status }) => status === 'retired') && !aircraftFilter.isGroundLesson) {
    return (
      <Screen title={title}>
        <NoAircraftState />
      </Screen>
    );
  }
  const toolbar = (
    <>
      {notice}
      <DateStrip value={date} onChange={handleDateChange} />
      <SearchFilters search={search} canChangePilot={!movedBooking} onChange={updateSearch} />
    </>
  );
  return (
    <Screen
      title={title}
      isWide
      isScrollable={false}
      subscription={isReady ? availability : undefined}
      actions={
        <IconButton icon="calendar-month-outline" label="Choose a date" onPress={() => setIsChoosingDate(true)} />
      }
      toolbar={toolbar}
    >
      {isReady ? (
        <>
          <AvailabilityGrid
            search={search}
            availability={availability}
            aircraftList={aircraftList}
            movedBooking={movedBooking}
            onSelect={handleSelect}
          />
          {suggestedAircraft.length > 0 && (
            <NextFreeTimes
              availability={availability}
              firstDate={date}
              durationMs={durationMs}
              aircraftList={suggestedAircraft}
              instructorId={instructorId}
              onSelect={handleSelect}
              style={styles.suggestions}
            />
          )}
        </>
      ) : (
        <Inset>
          <PendingContent source={availability} shape="grid" isCompact />
          {isOffline && <Button requiresConnection label="Book flight" />}
        </Inset>
      )}
      {isChoosingDate && (
        <BookableDateSheet value={date} onSelect={handleDateChange} onClose={() => setIsChoosingDate(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12 },
});
