import { sumBy } from 'es-toolkit';
import { listFreeIntervals } from '../time/slots.js';
import { getInstant } from '../time/timeZone.js';

/** Returns the fraction of the opening hours of `date` that `intervals` cover. */
export function getOpeningHoursShare(intervals, date, { openingMinute, closingMinute, timezone }) {
  const opening = {
    startAt: getInstant(date, openingMinute, timezone),
    endAt: getInstant(date, closingMinute, timezone),
  };
  const freeMs = sumBy(listFreeIntervals(opening, intervals), ({ startAt, endAt }) => endAt - startAt);
  return 1 - freeMs / (opening.endAt - opening.startAt);
}
