import { addDaysToDate, countDaysBetween, listDates } from './calendarDate.js';
import { SLOT_MS } from './duration.js';
import { getInstant, getLocalDate } from './timeZone.js';

// An interval is { startAt, endAt } and half-open: 10:00–12:00 and 12:00–14:00 do not overlap.

/** Returns the first instant of a local day and its number of slots, which daylight saving varies from 46 to 50. */
export function getLocalDayBounds({ localDate, timeZone }) {
  const startAt = getInstant(localDate, 0, timeZone);
  const endAt = getInstant(addDaysToDate(localDate, 1), 0, timeZone);
  return { dayStartUtc: new Date(startAt), slotCount: (endAt - startAt) / SLOT_MS };
}

export function getDayInterval(localDate, timeZone) {
  const { dayStartUtc, slotCount } = getLocalDayBounds({ localDate, timeZone });
  return { startAt: dayStartUtc.getTime(), endAt: dayStartUtc.getTime() + slotCount * SLOT_MS };
}

/** Returns the interval that covers `firstDate` through `lastDate`, both included. */
export function getDateRangeInterval(firstDate, lastDate, timeZone) {
  return { startAt: getDayInterval(firstDate, timeZone).startAt, endAt: getDayInterval(lastDate, timeZone).endAt };
}

/** Returns the start of the slot that contains `instant`. Slots count from local midnight. */
export function getSlotStart(instant, timeZone) {
  const dayStartAt = getInstant(getLocalDate(instant, timeZone), 0, timeZone);
  return instant - ((instant - dayStartAt) % SLOT_MS);
}

/** Returns the first slot boundary at or after `instant`. */
export function getNextSlotStart(instant, timeZone) {
  const slotStart = getSlotStart(instant, timeZone);
  return slotStart === instant ? slotStart : slotStart + SLOT_MS;
}

export function listSlotStarts({ startAt, endAt }) {
  return Array.from({ length: (endAt - startAt) / SLOT_MS }, (_, index) => startAt + index * SLOT_MS);
}

export function hasOverlap(first, second) {
  return first.startAt < second.endAt && second.startAt < first.endAt;
}

/** Returns the parts of `range` that no busy interval covers, in order. */
export function listFreeIntervals(range, busyIntervals) {
  const freeIntervals = [];
  let startAt = range.startAt;
  for (const busyInterval of [...busyIntervals].sort((first, second) => first.startAt - second.startAt)) {
    freeIntervals.push({ startAt, endAt: Math.min(busyInterval.startAt, range.endAt) });
    startAt = Math.max(startAt, busyInterval.endAt);
  }
  freeIntervals.push({ startAt, endAt: range.endAt });
  return freeIntervals.filter((interval) => interval.endAt > interval.startAt);
}

/** Returns the local date on which a flight ends. A flight that ends at midnight belongs to the day before. */
export function getFlightDate({ endAt }, timeZone) {
  return getLocalDate(endAt - 1, timeZone);
}

/** Returns every local date that the interval overlaps. */
export function listLocalDates(interval, timeZone) {
  const firstDate = getLocalDate(interval.startAt, timeZone);
  return listDates(firstDate, countDaysBetween(firstDate, getFlightDate(interval, timeZone)) + 1);
}
