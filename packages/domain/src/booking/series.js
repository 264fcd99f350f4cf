import { addDaysToDate } from '../time/calendarDate.js';
import { getInstant, getLocalDate, getLocalMinute } from '../time/timeZone.js';

/** Returns the interval that starts `weekIndex` weeks after the first, at the same wall time. */
export function getWeeklyInterval({ startAt, endAt }, weekIndex, timeZone) {
  // The first interval is kept as given, because its wall time can be ambiguous when daylight saving ends.
  if (weekIndex === 0) {
    return { startAt, endAt };
  }
  const date = addDaysToDate(getLocalDate(startAt, timeZone), weekIndex * 7);
  const weekStartAt = getInstant(date, getLocalMinute(startAt, timeZone), timeZone);
  return { startAt: weekStartAt, endAt: weekStartAt + (endAt - startAt) };
}
