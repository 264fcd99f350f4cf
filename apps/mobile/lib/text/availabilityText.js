import { formatDate, formatMinute, formatTimeRange, getLocalDate, parseWeeklyRule } from '@ramplight/domain';
import { groupBy } from 'es-toolkit';
import { joinParts } from './commonText';
import { formatShortDate } from './timeText';

export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns the { title, detail } of an unavailability in a list. */
export function describeUnavailability(unavailability, timeZone, today) {
  const startDate = getLocalDate(unavailability.startAt, timeZone);
  const timeRange = formatTimeRange(unavailability, timeZone);
  if (!unavailability.rrule) {
    return {
      title: `${formatDate(startDate, 'EEEE')}, ${formatShortDate(startDate, today)}`,
      detail: joinParts(timeRange, unavailability.label),
    };
  }
  const { weekdays, untilDate } = parseWeeklyRule(unavailability.rrule, timeZone);
  return {
    title: weekdays.map((weekday) => WEEKDAY_LABELS[weekday]).join(', '),
    detail: joinParts(
      timeRange,
      startDate > today && `from ${formatShortDate(startDate, today)}`,
      untilDate && `until ${formatShortDate(untilDate, today)}`,
      unavailability.label,
    ),
  };
}

export function formatWorkingDay({ startMinute, endMinute }) {
  return `${formatMinute(startMinute)} – ${formatMinute(endMinute)}`;
}

/** Returns "Mon – Fri" for three or more consecutive days, and otherwise "Mon, Wed". */
function formatWeekdays(weekdays) {
  const labels = weekdays.map((weekday) => WEEKDAY_LABELS[weekday]);
  const isConsecutive = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isConsecutive ? `${labels[0]} – ${labels.at(-1)}` : labels.join(', ');
}

/** Returns one line, such as "Mon, Tue: 9:00 AM – 5:00 PM", for each group of days with the same hours. */
export function formatWorkingHours(workingHours) {
  return Object.entries(groupBy(workingHours, formatWorkingDay))
    .map(([hoursText, days]) => `${formatWeekdays(days.map(({ weekday }) => weekday).sort())}: ${hoursText}`)
    .join('\n');
}
