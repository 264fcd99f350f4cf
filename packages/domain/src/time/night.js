import { compact, range } from 'es-toolkit';
import { getTimes } from 'suncalc';
import { DAY_MS, HOUR_MS } from './duration.js';
import { listFreeIntervals } from './slots.js';

// 14 CFR 61.57(b) applies from an hour after sunset to an hour before sunrise.
const TWILIGHT_MS = HOUR_MS;

// Past solar midnight, so that consecutive days without a sunset leave no gap.
const MIDNIGHT_SUN_SPAN_MS = 13 * HOUR_MS;

export function hasCoordinates({ latitude, longitude }) {
  return latitude !== null && longitude !== null;
}

/** Returns the daylight of one solar day with `marginMs` at each end, or null when the sun stays down. */
function getDaylightInterval(dayIndex, { latitude, longitude }, marginMs) {
  const noonAt = (dayIndex + 0.5 - longitude / 360) * DAY_MS;
  const { sunrise, sunset, alwaysDown } = getTimes(new Date(noonAt), latitude, longitude);
  if (alwaysDown) {
    return null;
  }
  return {
    startAt: sunrise ? sunrise.getTime() - marginMs : noonAt - MIDNIGHT_SUN_SPAN_MS,
    endAt: sunset ? sunset.getTime() + marginMs : noonAt + MIDNIGHT_SUN_SPAN_MS,
  };
}

/** Returns the parts of `interval` between sunset and sunrise at the organization's airport. There are none without coordinates. */
export function listDarkIntervals(interval, organization, marginMs = 0) {
  if (!hasCoordinates(organization)) {
    return [];
  }
  const dayIndexes = range(Math.floor(interval.startAt / DAY_MS) - 1, Math.floor(interval.endAt / DAY_MS) + 2);
  return listFreeIntervals(
    interval,
    compact(dayIndexes.map((dayIndex) => getDaylightInterval(dayIndex, organization, marginMs))),
  );
}

/** Returns the parts of `interval` in which passengers need night currency. */
export function listNightIntervals(interval, organization) {
  return listDarkIntervals(interval, organization, TWILIGHT_MS);
}

/** False only when the organization's coordinates show that no part of `interval` is night. */
export function mayIncludeNight(interval, organization) {
  return !hasCoordinates(organization) || listNightIntervals(interval, organization).length > 0;
}
