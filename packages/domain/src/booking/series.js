import { DAY_MS } from '../time/duration.js';
import { fromFloatingTime, toFloatingTime } from '../time/timeZone.js';

/** Returns the interval that starts `weekIndex` weeks after the first, with both ends at the same wall time. */
export function getWeeklyInterval({ startAt, endAt }, weekIndex, timeZone) {
  // The first interval is kept as given, because its wall time can be ambiguous when daylight saving ends.
  if (weekIndex === 0) {
    return { startAt, endAt };
  }
  const addWeeks = (instant) => fromFloatingTime(toFloatingTime(instant, timeZone) + weekIndex * 7 * DAY_MS, timeZone);
  return { startAt: addWeeks(startAt), endAt: addWeeks(endAt) };
}
