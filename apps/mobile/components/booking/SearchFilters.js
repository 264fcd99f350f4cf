import { formatTime, getLocalMinute, isInstructorOrStaff } from '@ramplight/domain';
import { inRange } from 'es-toolkit';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { assignPilot, canChangeInstructor } from '../../lib/bookingDrafts';
import { abbreviateName } from '../../lib/text/commonText';
import { ChoiceChip, HorizontalScroller } from '../ui';
import { AircraftFilterSheet, getAircraftFilterLabel } from './AircraftFilterSheet';
import { InstructorSheet } from './InstructorSheet';
import { PilotSheet } from './PilotSheet';
import { TimeRangeSheet } from './TimeRangeSheet';

/** Returns "10:00–12:00", with AM or PM unless the flight starts in the usual morning hours. */
function formatCompactRange({ startAt, endAt }, timeZone) {
  const [startClock, startMeridiem] = formatTime(startAt, timeZone).split(' ');
  const [endClock, endMeridiem] = formatTime(endAt, timeZone).split(' ');
  const isMorningStart = inRange(getLocalMinute(startAt, timeZone), 7 * 60, 12 * 60);
  if (isMorningStart) {
    return `${startClock}–${endClock}`;
  }
  return `${startClock}${startMeridiem === endMeridiem ? '' : ` ${startMeridiem}`}–${endClock} ${endMeridiem}`;
}

export function SearchFilters({ search, canChangePilot, onChange }) {
  const { member, timeZone, aircraftById } = useSession();
  const { openSheet, isOpen, closeSheet } = useSheets();
  const pilotName = useMemberName(search.memberId);
  const instructorName = useMemberName(search.instructorId);
  const noInstructorText = search.aircraftFilter.isGroundLesson ? 'Any instructor' : 'Solo';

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
        {renderChip('Time', formatCompactRange(search.interval, timeZone))}
        {renderChip('Aircraft', getAircraftFilterLabel(search.aircraftFilter, aircraftById))}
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
          onSelect={(instructorId) => onChange({ instructorId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
