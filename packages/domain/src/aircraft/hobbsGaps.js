import { pick } from 'es-toolkit';
import { METERS } from './meterDecreases.js';

// Gaps are stored on the aircraft, which every member reads.
const MAX_GAP_COUNT = 500;

function isOpenGap({ from, to }) {
  return to.hobbs > from.hobbs;
}

/** Returns the aircraft's gaps once `flight` has its out readings. An earlier gap before that flight is replaced. */
export function applyCheckOutToGaps(aircraft, flight, now) {
  const gap = {
    id: flight.id,
    at: now,
    bookingId: flight.id,
    previousBookingId: aircraft.hobbsBookingId,
    from: pick(aircraft, METERS),
    to: { hobbs: flight.hobbsOut, tach: flight.tachOut },
  };
  return [...removeGapsBefore(aircraft.hobbsGaps, flight.id), gap].filter(isOpenGap).slice(-MAX_GAP_COUNT);
}

export function removeGapsBefore(gaps, flightId) {
  return gaps.filter(({ bookingId }) => bookingId !== flightId);
}

/** Returns the gaps that remain once `flight` has its corrected readings. */
export function applyCorrectionToGaps(gaps, flight) {
  return gaps
    .map((gap) => ({
      ...gap,
      ...(gap.previousBookingId === flight.id && { from: { hobbs: flight.hobbsIn, tach: flight.tachIn } }),
      ...(gap.bookingId === flight.id && { to: { hobbs: flight.hobbsOut, tach: flight.tachOut } }),
    }))
    .filter(isOpenGap);
}

/** Returns what remains of `gaps` on either side of a flight that was recorded afterwards. */
export function fillGaps(gaps, flight) {
  function splitGap(gap) {
    if (flight.hobbsOut >= gap.to.hobbs || flight.hobbsIn <= gap.from.hobbs) {
      return [gap];
    }
    return [
      { ...gap, id: flight.id, bookingId: flight.id, to: { hobbs: flight.hobbsOut, tach: flight.tachOut } },
      { ...gap, previousBookingId: flight.id, from: { hobbs: flight.hobbsIn, tach: flight.tachIn } },
    ];
  }
  return gaps.flatMap(splitGap).filter(isOpenGap);
}
