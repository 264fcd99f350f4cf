import { orderBy } from 'es-toolkit';

/** Merges the latest `flights` and `events` of an aircraft, each loaded up to `maxCount`, into { id, at, flight } or { id, at, event }. */
export function mergeAircraftHistory({ flights, events }, maxCount) {
  const entries = [
    ...flights.map((flight) => ({ id: flight.id, at: Math.min(flight.completedAt, flight.endAt), flight })),
    ...events.map((event) => ({ id: event.id, at: event.at, event })),
  ];
  return orderBy(entries, ['at'], ['desc']).slice(0, maxCount);
}
