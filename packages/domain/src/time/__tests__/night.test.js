import { HOUR_MS, MINUTE_MS } from '../duration.js';
import { listNightIntervals, mayIncludeNight } from '../night.js';
import { getDayInterval } from '../slots.js';
import { getInstant } from '../timeZone.js';

const DENVER = { latitude: 39.74, longitude: -104.99 };
const UTQIAGVIK = { latitude: 71.29, longitude: -156.79 };

function formatNight(date, timeZone, coordinates) {
  return listNightIntervals(getDayInterval(date, timeZone), coordinates).map(({ startAt, endAt }) =>
    [startAt, endAt].map((instant) => Math.round((instant - getInstant(date, 0, timeZone)) / (15 * MINUTE_MS)) / 4),
  );
}

// On 2027-06-21 the sun rises over Denver at 5:32 and sets at 20:31.
it('runs from an hour after sunset to an hour before sunrise', () => {
  expect(formatNight('2027-06-21', 'America/Denver', DENVER)).toEqual([
    [0, 4.5],
    [21.5, 24],
  ]);
});

it('has no night on a day without a sunset', () => {
  expect(formatNight('2027-06-21', 'America/Anchorage', UTQIAGVIK)).toEqual([]);
});

it('is all night on a day without a sunrise', () => {
  expect(formatNight('2027-12-21', 'America/Anchorage', UTQIAGVIK)).toEqual([[0, 24]]);
});

it('has daylight at noon beside the date line', () => {
  const noonAt = getInstant('2027-06-21', 12 * 60, 'Pacific/Auckland');

  expect(mayIncludeNight({ startAt: noonAt, endAt: noonAt + HOUR_MS }, { latitude: -37, longitude: 174.8 })).toBe(
    false,
  );
});
