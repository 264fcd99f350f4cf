import { getClosureTitle } from './bookingText';
import { formatCount } from './commonText';
import { getFailureTitle } from './eligibilityText';
import { getFirstName } from './nameText';
import { formatLength } from './timeText';

/** Returns why a day of planDay has no time. */
export function describeEmptyDay({ kind, failureCode, closure }, { instructors, aircraftFilter }, aircraftById) {
  const name = instructors.length === 1 ? getFirstName(instructors[0].fullName) : null;
  const aircraftName = aircraftById.get(aircraftFilter.aircraftId)?.registration;
  const texts = {
    past: 'No time is left today',
    outside_hours: `It doesn't fit in the ${instructors.some(({ workingHours }) => workingHours) ? 'working' : 'opening'} hours then`,
    day_off: name ? `${name} doesn't work that day` : 'No instructor works that day',
    type_not_taught: name ? `${name} doesn't teach in this type` : 'Nobody teaches in this type',
    not_eligible: getFailureTitle(failureCode),
    closed: closure && getClosureTitle(closure),
    pilot_busy: 'Already booked that day',
    instructor_away: name ? `${name} is away` : 'Every instructor is away',
    instructor_full: name ? `Full with ${name}` : 'Every instructor is booked',
    aircraft_full: aircraftName ? `${aircraftName} is not free` : `No ${aircraftFilter.type ?? 'aircraft'} is free`,
    no_common_time: `Nothing fits with ${name ?? 'an instructor'}`,
  };
  return texts[kind];
}

/** Returns "Kai has 2 times" for the alternative of planDay. */
export function describeAlternative({ kind, drafts }, { instructors, aircraftById }) {
  const [{ instructorId, aircraftId, startAt, endAt }] = drafts;
  const countText = formatCount(drafts.length, 'time');
  const describers = {
    day_part: () => `${countText} at other hours`,
    instructor: () => `${getFirstName(instructors.find(({ id }) => id === instructorId).fullName)} has ${countText}`,
    aircraft: () => `The ${aircraftById.get(aircraftId).type} has ${countText}`,
    length: () => `${countText} for ${formatLength(endAt - startAt)}`,
  };
  return describers[kind]();
}
