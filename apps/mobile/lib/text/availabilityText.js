import { formatDate, formatTimeRange, getLocalDate, parseWeeklyRule } from '@ramplight/domain';
import { joinParts } from './commonText';

export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns the { title, detail } of an unavailability in a list. */
export function describeUnavailability(unavailability, timeZone) {
  const timeRange = formatTimeRange(unavailability, timeZone);
  if (!unavailability.rrule) {
    return {
      title: formatDate(getLocalDate(unavailability.startAt, timeZone), 'EEEE, MMM d'),
      detail: joinParts(timeRange, unavailability.label),
    };
  }
  const { weekdays, untilDate } = parseWeeklyRule(unavailability.rrule, timeZone);
  return {
    title: weekdays.map((weekday) => WEEKDAY_LABELS[weekday]).join(', '),
    detail: joinParts(timeRange, untilDate && `until ${formatDate(untilDate, 'MMM d')}`, unavailability.label),
  };
}
