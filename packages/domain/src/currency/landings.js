import { addDaysToDate } from '../time/calendarDate.js';
import { getExpiryStatus } from './expiry.js';

export const LANDING_KINDS = ['day_landings', 'night_landings'];
export const REQUIRED_LANDING_COUNT = 3;
export const LANDING_WINDOW_DAYS = 90;

/** Returns the earliest date whose landings still count on `today`. */
export function getLandingWindowStart(today) {
  return addDaysToDate(today, -LANDING_WINDOW_DAYS);
}

function getRecentExperience(entries, getCount, today) {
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

/** Returns passenger currency per 14 CFR 61.57(a) and (b). A night landing also counts as a day landing. */
export function getLandingCurrency({ entries, today }) {
  return {
    day: getRecentExperience(entries, (entry) => entry.dayLandingCount + entry.nightLandingCount, today),
    night: getRecentExperience(entries, (entry) => entry.nightLandingCount, today),
  };
}

/** Converts a CurrencyItem of a landing kind to an entry for getLandingCurrency. */
export function toLandingEntry(item) {
  return {
    date: item.lastDate,
    dayLandingCount: item.kind === 'day_landings' ? item.count : 0,
    nightLandingCount: item.kind === 'night_landings' ? item.count : 0,
  };
}
