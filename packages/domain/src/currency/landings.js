import { getLandingClass } from '../aircraft/classes.js';
import { addDaysToDate } from '../time/calendarDate.js';
import { getExpiryStatus } from './expiry.js';

export const LANDING_KINDS = ['day_landings', 'night_landings'];
export const REQUIRED_LANDING_COUNT = 3;
export const LANDING_WINDOW_DAYS = 90;

/** Returns the earliest date whose landings still count on `today`. */
export function getLandingWindowStart(today) {
  return addDaysToDate(today, -LANDING_WINDOW_DAYS);
}

function countLandings(entries, getCount, today) {
  const landingDates = entries
    .filter((entry) => entry.date <= today)
    .flatMap((entry) => Array(getCount(entry)).fill(entry.date))
    .sort()
    .reverse();
  const qualifyingDate = landingDates[REQUIRED_LANDING_COUNT - 1];
  const expiresAt = qualifyingDate ? addDaysToDate(qualifyingDate, LANDING_WINDOW_DAYS) : null;
  const windowStartDate = getLandingWindowStart(today);
  const landingCount = landingDates.filter((date) => date >= windowStartDate).length;
  return {
    ...getExpiryStatus({ expiresAt, today }),
    landingCount,
    missingLandingCount: Math.max(0, REQUIRED_LANDING_COUNT - landingCount),
  };
}

function isOfClass(entry, { aircraftClass }) {
  return entry.aircraftClass === aircraftClass;
}

/** True when a landing entry counts towards the day or night currency of `aircraft`. */
export function isCountingEntry(entry, kind, aircraft) {
  return (
    isOfClass(entry, aircraft) &&
    (kind === 'night_landings' ? entry.nightLandingCount > 0 : !aircraft.hasTailwheel || entry.hasTailwheel)
  );
}

/**
 * Returns passenger currency in the class of `aircraft`, per 14 CFR 61.57(a) and (b). A night landing also counts as a
 * day landing, and night currency ends with day currency.
 */
export function getLandingCurrency({ entries, aircraft = {}, today }) {
  const listEntries = (kind) => entries.filter((entry) => isCountingEntry(entry, kind, aircraft));
  const day = countLandings(
    listEntries('day_landings'),
    (entry) => entry.dayLandingCount + entry.nightLandingCount,
    today,
  );
  const night = countLandings(listEntries('night_landings'), (entry) => entry.nightLandingCount, today);
  const expiresAt = day.expiresAt && night.expiresAt && [day.expiresAt, night.expiresAt].sort()[0];
  return { day, night: { ...night, ...getExpiryStatus({ expiresAt, today }) } };
}

/** True for a manual landing entry whose `aircraftClass` is null. They count as single-engine land. */
export function isClassAssumed({ kind, aircraftClass, isFromFlight }) {
  return LANDING_KINDS.includes(kind) && aircraftClass === null && !isFromFlight;
}

/** Converts a CurrencyItem of a landing kind to an entry for getLandingCurrency. */
export function toLandingEntry(item) {
  return {
    date: item.lastDate,
    ...getLandingClass({ ...item, aircraftClass: isClassAssumed(item) ? 'asel' : item.aircraftClass }),
    dayLandingCount: item.kind === 'day_landings' ? item.count : 0,
    nightLandingCount: item.kind === 'night_landings' ? item.count : 0,
  };
}
