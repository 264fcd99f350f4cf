import { formatDate, getCalendarMonthEnd } from '@ramplight/domain';
import { isEqual } from 'es-toolkit';

/** Returns the calendar month that is `monthOffset` months after that of `date`. */
export function getMonthRange(date, monthOffset = 0) {
  const lastDate = getCalendarMonthEnd(date, monthOffset);
  return { firstDate: `${lastDate.slice(0, 7)}-01`, lastDate };
}

export function getYearRange(date, yearOffset = 0) {
  const year = Number(date.slice(0, 4)) + yearOffset;
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

/** Names a whole month or year, and otherwise gives both dates. */
export function formatReportRange(dateRange) {
  const { firstDate, lastDate } = dateRange;
  if (isEqual(dateRange, getMonthRange(firstDate))) {
    return formatDate(firstDate, 'MMMM yyyy');
  }
  if (isEqual(dateRange, getYearRange(firstDate))) {
    return formatDate(firstDate, 'yyyy');
  }
  const isOneYear = firstDate.slice(0, 4) === lastDate.slice(0, 4);
  return `${formatDate(firstDate, isOneYear ? 'MMM d' : 'MMM d, yyyy')} – ${formatDate(lastDate, 'MMM d, yyyy')}`;
}
