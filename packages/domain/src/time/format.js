import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MINUTES } from './duration.js';
import { getFlightDate } from './slots.js';
import { getLocalDate, getLocalMinute } from './timeZone.js';

/** Formats a calendar date with a date-fns pattern. The default gives "Wed, Mar 10". */
export function formatDate(date, pattern = 'EEE, MMM d') {
  return format(parseISO(date), pattern);
}

/** Formats minutes after 00:00 as "9:30 AM". */
export function formatMinute(localMinute) {
  const hour = Math.floor((localMinute % DAY_MINUTES) / 60);
  return `${hour % 12 || 12}:${String(localMinute % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant, timeZone) {
  return formatMinute(getLocalMinute(instant, timeZone));
}

/** Formats an instant as "Wed, Mar 10, 9:30 AM". */
export function formatDateTime(instant, timeZone) {
  return `${formatDate(getLocalDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** Formats an interval as "8:00 – 11:00 AM", "10:00 AM – 12:00 PM" or, past midnight, "10:00 PM – Mar 11, 1:00 AM". */
export function formatTimeRange(interval, timeZone) {
  const startText = formatTime(interval.startAt, timeZone);
  const endText = formatTime(interval.endAt, timeZone);
  if (getFlightDate(interval, timeZone) !== getLocalDate(interval.startAt, timeZone)) {
    return `${startText} – ${formatDate(getLocalDate(interval.endAt, timeZone), 'MMM d')}, ${endText}`;
  }
  const [startClock, startMeridiem] = startText.split(' ');
  const isSameMeridiem = endText.endsWith(startMeridiem) && getLocalMinute(interval.endAt, timeZone) !== 0;
  return `${isSameMeridiem ? startClock : startText} – ${endText}`;
}

/** Formats an interval as "Wed, Mar 10, 8:00 – 11:00 AM". */
export function formatInterval(interval, timeZone) {
  return `${formatDate(getLocalDate(interval.startAt, timeZone))}, ${formatTimeRange(interval, timeZone)}`;
}
