import { isSimulator } from '../aircraft/classes.js';
import { LIMITS } from '../limits.js';
import { DAY_MS, HOUR_MS } from '../time/duration.js';
import { buildWeeklyRule, expandRecurrence, parseWeeklyRule } from '../time/recurrence.js';
import { hasOverlap } from '../time/slots.js';
import { fromFloatingTime, getLocalDate, toFloatingTime } from '../time/timeZone.js';

const WEEK_MS = 7 * DAY_MS;

/** The resource ids of a weather closure. Every other unavailability has an aircraft id or a member id as `resourceId`. */
export const CLOSURE_SCOPES = ['all_flights', 'solo_flights'];

/** Returns the intervals of an unavailability that overlap `range`, without its skipped occurrences. */
export function expandUnavailability(unavailability, range, timeZone) {
  const { startAt, endAt, rrule, skippedDates } = unavailability;
  if (!rrule) {
    return hasOverlap(unavailability, range) ? [{ startAt, endAt }] : [];
  }
  // The length is measured in wall time, so that the end of an occurrence also keeps its wall time.
  const wallDurationMs = toFloatingTime(endAt, timeZone) - toFloatingTime(startAt, timeZone);
  const searchRange = { startAt: range.startAt - wallDurationMs - DAY_MS, endAt: range.endAt };
  // Expansion takes time in proportion to the rule's age. An unavailability's rule repeats each week, so it can start weeks later.
  const skippedWeekCount = Math.max(0, Math.floor((searchRange.startAt - startAt) / WEEK_MS) - 1);
  const { occurrencesUtc } = expandRecurrence({
    rrule,
    timeZone,
    localStart: new Date(toFloatingTime(startAt, timeZone) + skippedWeekCount * WEEK_MS).toISOString().slice(0, 16),
    range: searchRange,
  });
  return occurrencesUtc
    .map((occurrence) => ({
      startAt: occurrence.getTime(),
      endAt: fromFloatingTime(toFloatingTime(occurrence.getTime(), timeZone) + wallDurationMs, timeZone),
    }))
    .filter((interval) => hasOverlap(interval, range))
    .filter((interval) => !skippedDates.includes(getLocalDate(interval.startAt, timeZone)));
}

/** False for a weekly rule that has no occurrence from `now` on, skipped or not. */
export function hasOccurrence({ startAt, endAt, recurrence }, { organization: { timezone }, now }) {
  if (!recurrence) {
    return true;
  }
  const fromAt = Math.max(startAt, now);
  const rule = { startAt, endAt, rrule: buildWeeklyRule(recurrence, timezone), skippedDates: [] };
  return expandUnavailability(rule, { startAt: fromAt, endAt: fromAt + WEEK_MS + DAY_MS }, timezone).length > 0;
}

/** Returns an unavailability in the shape of its form. */
export function getUnavailabilityFormValues({ label, startAt, endAt, rrule }, timeZone) {
  return { label, startAt, endAt, recurrence: rrule ? parseWeeklyRule(rrule, timeZone) : null };
}

/** Returns the closure scopes that apply to a booking. None applies to a ground lesson, or to a simulator that `aircraftById` holds. */
export function listClosureScopes({ aircraftId, instructorId }, aircraftById) {
  if (!aircraftId || isSimulator(aircraftById?.get(aircraftId))) {
    return [];
  }
  return instructorId ? ['all_flights'] : CLOSURE_SCOPES;
}

/** Returns the resource ids whose unavailability blocks a booking. An instructor may still rent on a day off. */
export function listBlockingResourceIds(booking, aircraftById) {
  return [booking.aircraftId, booking.instructorId, ...listClosureScopes(booking, aircraftById)].filter(Boolean);
}

/** Returns the range in which a booking must start in order to overlap `closure`. */
export function getClosureSearchRange(closure) {
  return { startAt: closure.startAt - LIMITS.maxBookingHours * HOUR_MS, endAt: closure.endAt };
}

export function isBlockedBy(booking, unavailability, timeZone, aircraftById) {
  return (
    listBlockingResourceIds(booking, aircraftById).includes(unavailability.resourceId) &&
    !unavailability.exemptBookingIds.includes(booking.id) &&
    expandUnavailability(unavailability, booking, timeZone).length > 0
  );
}
