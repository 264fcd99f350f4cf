import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit';
import { DAY_MS } from './duration.js';

// A calendar date is a YYYY-MM-DD string. Date.parse reads that form as UTC, where every day has 24 hours.

/** Returns the date that is `dayIndex` days after 1970-01-01. A screen asks for the same few hundreds of times. */
export const getDateOfDay = memoize((dayIndex) => new Date(dayIndex * DAY_MS).toISOString().slice(0, 10));

export function addDaysToDate(date, dayCount) {
  return getDateOfDay(Date.parse(date) / DAY_MS + dayCount);
}

/** Returns the number of days from `fromDate` to `toDate`, negative when `toDate` is earlier. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(firstDate, index));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function addMonthsToDate(date, monthCount) {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

/** Returns the last day of the month that is `monthCount` calendar months after `date`. */
export function getCalendarMonthEnd(date, monthCount) {
  const monthEnd = new Date(date);
  // Day 0 of a month is the last day of the month before.
  monthEnd.setUTCMonth(monthEnd.getUTCMonth() + monthCount + 1, 0);
  return getDateOfDay(monthEnd.getTime() / DAY_MS);
}
