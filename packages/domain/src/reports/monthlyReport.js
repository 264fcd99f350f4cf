import { partition } from 'es-toolkit';
import { getHobbsTime, sumHours } from '../aircraft/meters.js';

/** Returns [{ key, value }] with the values summed per `field`, largest first. Bookings without that field are omitted. */
function sumByField(bookings, field, getValue) {
  const totals = new Map();
  for (const booking of bookings.filter((candidate) => candidate[field])) {
    totals.set(booking[field], sumHours([totals.get(booking[field]) ?? 0, getValue(booking)]));
  }
  return [...totals].map(([key, value]) => ({ key, value })).sort((first, second) => second.value - first.value);
}

/** Sessions in the simulators `simulatorIds` count towards instruction, and otherwise apart from flights. */
export function summarizeBookings(bookings, simulatorIds = []) {
  const completed = bookings.filter((booking) => booking.status === 'completed');
  const [sessions, flights] = partition(completed, ({ aircraftId }) => simulatorIds.includes(aircraftId));
  const cancelled = bookings.filter((booking) => booking.status === 'cancelled');
  return {
    completedCount: flights.length,
    hobbsTime: sumHours(flights.map(getHobbsTime)),
    hoursBySimulator: sumByField(sessions, 'aircraftId', getHobbsTime),
    instructorTime: sumHours(completed.map((booking) => booking.instructorTime)),
    hoursByAircraft: sumByField(flights, 'aircraftId', getHobbsTime),
    hoursByInstructor: sumByField(completed, 'instructorId', (booking) => booking.instructorTime),
    cancelledCount: cancelled.length,
    cancellationsByReason: sumByField(cancelled, 'cancelReason', () => 1),
    lateCancelCount: cancelled.filter((booking) => booking.lateCancel).length,
    waivedCount: cancelled.filter((booking) => booking.lateCancelWaived).length,
    noShowCount: bookings.filter((booking) => booking.status === 'no_show').length,
  };
}
