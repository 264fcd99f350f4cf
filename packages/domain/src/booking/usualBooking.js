import { compact, maxBy } from 'es-toolkit';
import { canFly } from '../aircraft/classes.js';
import { getBookedHours } from '../aircraft/meters.js';
import { HOUR_MS } from '../time/duration.js';

/** Of equally frequent values, the first wins. */
function findMostFrequent(values) {
  return maxBy(values, (value) => values.filter((other) => other === value).length);
}

/**
 * Returns the { durationMs, aircraftType, instructorId } that a member books most, from their latest `flights`, newest
 * first. A student's solo flights do not outweigh their lessons, and a trip does not set the length.
 */
export function getUsualBooking({ flights, role, aircraftById }, { openingMinute, closingMinute, maxBookingHours }) {
  const maxHours = Math.min(maxBookingHours, (closingMinute - openingMinute) / 60);
  const hours = findMostFrequent(flights.map(getBookedHours).filter((bookedHours) => bookedHours <= maxHours));
  const instructorIds = flights.map(({ instructorId }) => instructorId);
  const types = flights
    .map(({ aircraftId }) => aircraftById.get(aircraftId))
    .filter(canFly)
    .map(({ type }) => type);
  return {
    durationMs: hours ? hours * HOUR_MS : null,
    aircraftType: findMostFrequent(types) ?? null,
    instructorId: findMostFrequent(role === 'student' ? compact(instructorIds) : instructorIds) ?? null,
  };
}
