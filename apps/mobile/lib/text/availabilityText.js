import { formatDate, formatTimeRange, getLocalDate, parseWeeklyRule } from '@ramplight/domain';
import { joinParts } from './commonText';

export const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns the { title, detail } of an unavailability in a list. */
export function describeBlock(block, timeZone) {
  const timeRange = formatTimeRange(block, timeZone);
  if (!block.rrule) {
    return {
      title: formatDate(getLocalDate(block.startAt, timeZone), 'EEEE, MMM d'),
      detail: joinParts(timeRange, block.label),
    };
  }
  const { weekdays, untilDate } = parseWeeklyRule(block.rrule, timeZone);
  return {
    title: weekdays.map((weekday) => WEEKDAY_LABELS[weekday]).join(', '),
    detail: joinParts(timeRange, untilDate && `until ${formatDate(untilDate, 'MMM d')}`, block.label),
  };
}
