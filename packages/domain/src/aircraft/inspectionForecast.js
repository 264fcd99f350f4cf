import { uniqBy } from 'es-toolkit';
import { listBusyIntervals } from '../availability/busyIndex.js';
import { getFlightDate } from '../time/slots.js';
import { findInspectionDueBefore } from './inspections.js';
import { getBookedHours, sumHours } from './meters.js';

/** Returns the required inspection that falls due before `draft` ends, counting the hours booked until then, or undefined. */
export function findInspectionBeforeFlight(draft, { busyIndex, recordLookup }, { now }) {
  const intervals = listBusyIntervals(busyIndex, draft.aircraftId, { startAt: now, endAt: draft.startAt });
  const earlierBookings = uniqBy(
    intervals.filter(({ bookingId }) => bookingId && bookingId !== draft.id),
    ({ bookingId }) => bookingId,
  );
  return findInspectionDueBefore(recordLookup.aircraftById.get(draft.aircraftId), {
    flightDate: getFlightDate(draft, recordLookup.timeZone),
    plannedHours: sumHours([...earlierBookings, draft].map(getBookedHours)),
  });
}
