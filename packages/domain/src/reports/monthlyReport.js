import { getHobbsTime, sumHours } from '../aircraft/meters.js';

/** Returns [{ key, value }] with the values summed per `field`, largest first. Bookings without that field are omitted. */
function sumByField(bookings, field, getValue) {
  const totals = new Map();
  for (const booking of bookings.filter((candidate) => candidate[field])) {
    totals.set(booking[field], sumHours([totals.get(booking[field]) ?? 0, getValue(booking)]));
  }
  return [...totals].map(([key, value]) => ({ key, value })).sort((first, second) => second.value - first.value);
}

export function summarizeBookings(bookings) {
  const completed = bookings.filter((booking) => booking.status === 'completed');
  const cancelled = bookings.filter((booking) => booking.status === 'cancelled');
  return {
    completedCount: completed.length,
    hobbsTime: sumHours(completed.map(getHobbsTime)),
    instructorTime: sumHours(completed.map((booking) => booking.instructorTime)),
    hoursByAircraft: sumByField(completed, 'aircraftId', getHobbsTime),
    hoursByInstructor: sumByField(completed, 'instructorId', (booking) => booking.instructorTime),
    cancelledCount: cancelled.length,
    cancellationsByReason: sumByField(cancelled, 'cancelReason', () => 1),
    lateCancelCount: cancelled.filter((booking) => booking.lateCancel).length,
    waivedCount: cancelled.filter((booking) => booking.lateCancelWaived).length,
    noShowCount: bookings.filter((booking) => booking.status === 'no_show').length,
  };
}
