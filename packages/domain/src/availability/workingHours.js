import { isSameAircraftType } from '../aircraft/identity.js';
import { getWeekdayIndex } from '../time/calendarDate.js';
import { listFreeIntervals, listLocalDates } from '../time/slots.js';
import { getInstant } from '../time/timeZone.js';

/** Returns the { startMinute, endMinute } that an instructor with working hours works on `date`, or undefined. */
export function findWorkingDay({ workingHours }, date) {
  return workingHours.find(({ weekday }) => weekday === getWeekdayIndex(date));
}

/** Returns the parts of `range` outside the working hours of `instructor`. Without working hours there are none. */
export function listOffHours(instructor, range, timeZone) {
  if (!instructor?.workingHours) {
    return [];
  }
  const workingIntervals = listLocalDates(range, timeZone).flatMap((date) => {
    const day = findWorkingDay(instructor, date);
    return day
      ? [{ startAt: getInstant(date, day.startMinute, timeZone), endAt: getInstant(date, day.endMinute, timeZone) }]
      : [];
  });
  return listFreeIntervals(range, workingIntervals);
}

export function isOutsideWorkingHours(instructor, interval, timeZone) {
  return listOffHours(instructor, interval, timeZone).length > 0;
}

/** True when `instructor` teaches in the type of `aircraft`, and when there is no instructor or no aircraft. */
export function teachesIn(instructor, aircraft) {
  return (
    !aircraft ||
    !instructor?.teachingTypes ||
    instructor.teachingTypes.some((type) => isSameAircraftType(type, aircraft.type))
  );
}

/** True when the working hours and the types of `instructor` suit a draft. Whether they are free is another matter. */
export function suitsInstructor(instructor, draft, { aircraftById, timeZone }) {
  return (
    teachesIn(instructor, aircraftById.get(draft.aircraftId)) && !isOutsideWorkingHours(instructor, draft, timeZone)
  );
}
