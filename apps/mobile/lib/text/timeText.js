import {
  addDaysToDate,
  countDaysBetween,
  DAY_MS,
  formatDate,
  formatTime,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
} from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { formatCount } from './commonText';

/** Returns "30 minutes", "1.5 hours" or "1 day 20 hours" for a whole number of slots. */
export function formatLength(durationMs) {
  if (durationMs > DAY_MS) {
    return compact([
      formatCount(Math.floor(durationMs / DAY_MS), 'day'),
      durationMs % DAY_MS > 0 && formatLength(durationMs % DAY_MS),
    ]).join(' ');
  }
  return durationMs < HOUR_MS ? `${durationMs / MINUTE_MS} minutes` : formatCount(durationMs / HOUR_MS, 'hour');
}

/** Returns "11 min", "2 h 5 min" or, from two days on, "3 days". */
export function formatElapsed(durationMs) {
  if (durationMs >= 2 * DAY_MS) {
    return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  }
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  return minuteCount < 60 ? `${minuteCount} min` : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

/** Returns "Mar 31", with the year when it is not the current one. */
export function formatShortDate(date, today) {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "yesterday", "today", "tomorrow" or the short date. */
export function formatRelativeDate(date, today) {
  return ['yesterday', 'today', 'tomorrow'][countDaysBetween(today, date) + 1] ?? formatShortDate(date, today);
}

/** Returns "today, 9:12 AM" or "Mar 7, 4:40 PM". */
export function formatRelativeTime(instant, today, timeZone) {
  return `${formatRelativeDate(getLocalDate(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`;
}

export function isSameMonth(firstDate, secondDate) {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** Returns "2:30 PM" today, and otherwise "yesterday, 2:30 PM" or "Mar 7, 2:30 PM". */
export function formatNearTime(instant, today, timeZone) {
  return getLocalDate(instant, timeZone) === today
    ? formatTime(instant, timeZone)
    : formatRelativeTime(instant, today, timeZone);
}

/** Returns "Wed 12:00 PM" within the coming week and this month, and otherwise "Mar 24, 12:00 PM". */
export function formatUpcomingTime(instant, today, timeZone) {
  const date = getLocalDate(instant, timeZone);
  const isNear = countDaysBetween(today, date) < 7 && isSameMonth(date, today);
  return `${formatDate(date, isNear ? 'EEE' : 'MMM d,')} ${formatTime(instant, timeZone)}`;
}

/** Returns "10:00" for 10:00 AM or PM. */
export function formatClock(instant, timeZone) {
  return formatTime(instant, timeZone).split(' ')[0];
}

/** Returns "Mar 15 – 21" or "Mar 29 – Apr 4" for the seven days from `firstDate`. */
export function formatWeek(firstDate) {
  const lastDate = addDaysToDate(firstDate, 6);
  return `${formatDate(firstDate, 'MMM d')} – ${formatDate(lastDate, isSameMonth(firstDate, lastDate) ? 'd' : 'MMM d')}`;
}
