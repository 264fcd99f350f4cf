import * as rruleNamespace from 'rrule';
import { DAY_MS } from './duration.js';
import { getDayInterval } from './slots.js';
import { fromFloatingTime, getLocalDate, toFloatingTime } from './timeZone.js';

// Node's ESM loader exposes rrule's CommonJS build only as the default export; bundlers expose named exports.
const { RRule } = rruleNamespace.default ?? rruleNamespace;

/**
 * Expands an RFC 5545 rule from `localStart` (YYYY-MM-DDTHH:mm). Expansion runs in floating time, so occurrences keep
 * their wall time across daylight saving changes. A rule without COUNT or UNTIL requires `range`, which limits the
 * result to occurrences that start inside it.
 */
export function expandRecurrence({ rrule, localStart, timeZone, range }) {
  const toFloatingDate = (instant) => new Date(toFloatingTime(instant, timeZone));
  const options = RRule.parseString(rrule);
  const rule = new RRule({
    ...options,
    dtstart: new Date(`${localStart}:00Z`),
    until: options.until ? toFloatingDate(options.until.getTime()) : null,
  });

  const floatingDates = range
    ? rule.between(toFloatingDate(range.startAt - DAY_MS), toFloatingDate(range.endAt + DAY_MS))
    : rule.all();
  const occurrencesUtc = floatingDates
    .map((floatingDate) => fromFloatingTime(floatingDate.getTime(), timeZone))
    .filter((instant) => !range || (instant >= range.startAt && instant < range.endAt))
    .map((instant) => new Date(instant));
  return { occurrencesUtc };
}

/** Returns the rule for `weekdays` (0 is Monday) through the local `untilDate`, or without end when that is null. */
export function buildWeeklyRule({ weekdays, untilDate }, timeZone) {
  const until = untilDate ? new Date(getDayInterval(untilDate, timeZone).endAt - 1000) : null;
  return RRule.optionsToString({ freq: RRule.WEEKLY, byweekday: weekdays, until }).replace('RRULE:', '');
}

/** The inverse of buildWeeklyRule. */
export function parseWeeklyRule(rrule, timeZone) {
  const { byweekday, until } = RRule.parseString(rrule);
  return {
    weekdays: byweekday.map((day) => day.weekday),
    untilDate: until ? getLocalDate(until.getTime(), timeZone) : null,
  };
}
