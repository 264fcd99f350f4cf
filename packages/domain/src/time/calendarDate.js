import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS } from './duration.js';

// A calendar date is a YYYY-MM-DD string. Date.parse reads that form as UTC, where every day has 24 hours.

export function addDaysToDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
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
  return formatISO(endOfMonth(addMonths(parseISO(date), monthCount)), { representation: 'date' });
}
