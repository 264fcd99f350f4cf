import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';
import { memoize } from 'es-toolkit';
import { getDateOfDay } from './calendarDate.js';
import { DAY_MS, MINUTE_MS } from './duration.js';

// All zone conversion is in this module. An instant is a number of milliseconds since the Unix epoch. A floating time
// is a local wall time encoded as if it were UTC.
//
// date-fns-tz computes wall times through the host's zone, which is wrong near the host's own daylight saving changes.
// Its UTC offset token does not depend on the host, so everything here is derived from that offset.

// Intl calls are slow, and a timeline converts hundreds of instants from the same few days.
const getOffsetsByDay = memoize(() => new Map());

function computeOffsetMs(instant, timeZone) {
  return getTimezoneOffset(formatInTimeZone(instant, timeZone, 'xxx'));
}

function getOffsetAtUtcMidnight(dayIndex, timeZone) {
  const offsetsByDay = getOffsetsByDay(timeZone);
  if (!offsetsByDay.has(dayIndex)) {
    offsetsByDay.set(dayIndex, computeOffsetMs(dayIndex * DAY_MS, timeZone));
  }
  return offsetsByDay.get(dayIndex);
}

function getOffsetMs(instant, timeZone) {
  const dayIndex = Math.floor(instant / DAY_MS);
  const offsetMs = getOffsetAtUtcMidnight(dayIndex, timeZone);
  const hasTransition = offsetMs !== getOffsetAtUtcMidnight(dayIndex + 1, timeZone);
  return hasTransition ? computeOffsetMs(instant, timeZone) : offsetMs;
}

export function toFloatingTime(instant, timeZone) {
  return instant + getOffsetMs(instant, timeZone);
}

/** An ambiguous wall time resolves to its first occurrence and a skipped one moves forward, per RFC 5545 3.3.5. */
export function fromFloatingTime(floatingTime, timeZone) {
  const withEarlierOffset = floatingTime - getOffsetMs(floatingTime - DAY_MS, timeZone);
  const withLaterOffset = floatingTime - getOffsetMs(floatingTime + DAY_MS, timeZone);
  const candidates = [withEarlierOffset, withLaterOffset];
  return candidates.find((instant) => toFloatingTime(instant, timeZone) === floatingTime) ?? withEarlierOffset;
}

/** Returns the calendar date (YYYY-MM-DD) of `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return getDateOfDay(Math.floor(toFloatingTime(instant, timeZone) / DAY_MS));
}

/** Returns the wall time of `instant` as minutes after 00:00. */
export function getLocalMinute(instant, timeZone) {
  return Math.floor((toFloatingTime(instant, timeZone) % DAY_MS) / MINUTE_MS);
}

/** Returns the instant at which clocks in `timeZone` show `localMinute` minutes after 00:00 on `localDate`. */
export function getInstant(localDate, localMinute, timeZone) {
  return fromFloatingTime(Date.parse(localDate) + localMinute * MINUTE_MS, timeZone);
}

/** True for an IANA zone name. A fixed offset such as +02:00 is rejected because it ignores daylight saving. */
export function isValidTimeZone(timeZone) {
  return (timeZone === 'UTC' || timeZone.includes('/')) && !Number.isNaN(getTimezoneOffset(timeZone));
}
