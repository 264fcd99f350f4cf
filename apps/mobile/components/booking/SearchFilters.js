import { formatTime, getLocalMinute, HOUR_MS, isInstructorOrStaff } from '@ramplight/domain';
import { inRange, sortBy, union } from 'es-toolkit';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { ANY_INSTRUCTOR, assignPilot, canChangeInstructor, isTrip } from '../../lib/bookingDrafts';
import { formatTrip } from '../../lib/text/bookingText';
import { abbreviateName } from '../../lib/text/nameText';
import { formatLength } from '../../lib/text/timeText';
import { ChoiceChip, HorizontalScroller, OptionSheet } from '../ui';
import { AircraftFilterSheet, getAircraftFilterLabel } from './AircraftFilterSheet';
import { InstructorSheet } from './InstructorSheet';
import { PilotSheet } from './PilotSheet';
import { TimeRangeSheet } from './TimeRangeSheet';

/** Returns "10:00–12:00", with AM or PM unless the flight starts in the usual morning hours. */
function formatCompactRange({ startAt, endAt }, timeZone) {
  if (isTrip({ startAt, endAt }, timeZone)) {
    return formatTrip({ startAt, endAt }, timeZone).replaceAll(':00', '');
  }
  const [startClock, startMeridiem] = formatTime(startAt, timeZone).split(' ');
  const [endClock, endMeridiem] = formatTime(endAt, timeZone).split(' ');
  const isMorningStart = inRange(getLocalMinute(startAt, timeZone), 7 * 60, 12 * 60);
  if (isMorningStart) {
    return `${startClock}–${endClock}`;
  }
  return `${startClock}${startMeridiem === endMeridiem ? '' : ` ${startMeridiem}`}–${endClock} ${endMeridiem}`;
}

const LENGTH_HOURS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 6, 8, 24, 48, 72];

function listLengthOptions({ durationMs }, { maxBookingHours }) {
  const lengths = LENGTH_HOURS.filter((hours) => hours <= maxBookingHours).map((hours) => hours * HOUR_MS);
  return sortBy(
    union(lengths, [durationMs]).map((value) => ({ value, label: formatLength(value) })),
    ['value'],
  );
}

export function SearchFilters({ search, canChangePilot, onChange }) {
  const { organization, member, timeZone, instructors, aircraftById } = useSession();
  const { openSheet, isOpen, closeSheet } = useSheets();
  const pilotName = useMemberName(search.memberId);
  const instructorName = instructors.find(({ id }) => id === search.instructorId)?.fullName;
  const noInstructorText =
    search.aircraftFilter.isGroundLesson || search.instructorId === ANY_INSTRUCTOR ? 'Any instructor' : 'Solo';
  const isWeek = search.period === 'week';

  function renderChip(name, text) {
    return <ChoiceChip isDropdown label={text} aria-label={`${name}: ${text}`} onPress={() => openSheet(name)} />;
  }

  function handleIntervalChange({ startAt, endAt }) {
    onChange({ startMinute: getLocalMinute(startAt, timeZone), durationMs: endAt - startAt });
  }

  return (
    <>
      <HorizontalScroller>
        {canChangePilot &&
          isInstructorOrStaff(member) &&
          renderChip('Pilot', pilotName ? `For ${abbreviateName(pilotName)}` : 'Choose pilot')}
        {isWeek
          ? renderChip('Length', formatLength(search.durationMs))
          : renderChip('Time', formatCompactRange(search.interval, timeZone))}
        {renderChip(
          'Aircraft',
          search.aircraftFilter.type ?? getAircraftFilterLabel(search.aircraftFilter, aircraftById),
        )}
        {canChangeInstructor(search, member) &&
          renderChip('Instructor', instructorName ? abbreviateName(instructorName) : noInstructorText)}
      </HorizontalScroller>
      {isOpen('Pilot') && (
        <PilotSheet
          value={search.memberId}
          onSelect={(memberId) => onChange(assignPilot(search, memberId, member))}
          onClose={closeSheet}
        />
      )}
      {isOpen('Time') && (
        <TimeRangeSheet interval={search.interval} onSelect={handleIntervalChange} onClose={closeSheet} />
      )}
      {isOpen('Length') && (
        <OptionSheet
          title="Length"
          options={listLengthOptions(search, organization)}
          value={search.durationMs}
          onSelect={(durationMs) => onChange({ durationMs })}
          onClose={closeSheet}
        />
      )}
      {isOpen('Aircraft') && (
        <AircraftFilterSheet
          value={search.aircraftFilter}
          onSelect={(aircraftFilter) => onChange({ aircraftFilter })}
          onClose={closeSheet}
        />
      )}
      {isOpen('Instructor') && (
        <InstructorSheet
          draft={{ ...search, ...search.interval }}
          allowsAny
          showsTime={!isWeek}
          onSelect={(instructorId) => onChange({ instructorId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
