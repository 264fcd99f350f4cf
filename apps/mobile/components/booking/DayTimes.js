import { countFollowingDays, DAY_MINUTES, getLocalMinute } from '@ramplight/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { isTrip, listSuggestedAircraft } from '../../lib/bookingDrafts';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Deferred } from '../ui';
import { AvailabilityGrid } from './AvailabilityGrid';
import { NextFreeTimes } from './NextFreeTimes';
import { TripList } from './TripList';

// On a shorter screen, suggestions would leave the grid two rows.
const MIN_HEIGHT_FOR_SUGGESTIONS = 640;

/** A trip that outlasts the opening hours is suggested from its searched time of day on. */
function getStartMinutes({ interval, durationMs }, organization) {
  const searchedMinute = getLocalMinute(interval.startAt, organization.timezone);
  const isLong = countFollowingDays(durationMs, organization) > 0;
  return [isLong && searchedMinute < organization.closingMinute ? searchedMinute : 0, DAY_MINUTES];
}

export function DayTimes({ searchContext, closure, onSelect }) {
  const { height } = useWindowDimensions();
  const { organization, timeZone } = useSession();
  const { search, aircraftList, instructors, movedBooking } = searchContext;
  const renderSuggestions = (style) => (
    <Deferred>
      <NextFreeTimes
        pilotId={search.memberId}
        closure={closure}
        firstDate={search.date}
        durationMs={search.durationMs}
        startMinutes={getStartMinutes(search, organization)}
        aircraftList={listSuggestedAircraft(search.aircraftFilter, aircraftList)}
        instructors={instructors}
        storedBooking={movedBooking}
        onSelect={onSelect}
        style={style}
      />
    </Deferred>
  );
  if (isTrip(search.interval, timeZone) && !search.aircraftFilter.isGroundLesson) {
    return (
      <TripList
        searchContext={{ ...searchContext, aircraftList: listSuggestedAircraft(search.aircraftFilter, aircraftList) }}
        footer={renderSuggestions()}
        onSelect={onSelect}
      />
    );
  }
  return (
    <>
      <AvailabilityGrid searchContext={searchContext} onSelect={onSelect} />
      {height >= MIN_HEIGHT_FOR_SUGGESTIONS && renderSuggestions(styles.suggestions)}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12 },
});
