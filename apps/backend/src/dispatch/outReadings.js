import {
  applyCheckOutToGaps,
  applyCorrectionToGaps,
  assertDecreasesConfirmed,
  assertReadingsPresent,
  listMeterDecreases,
  listMeterFields,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';

/** Returns the aircraft's id with the decreases and the gap that the out readings of `input` reveal. */
export function buildOutReadingFields({ now }, { booking, aircraft }, input) {
  const readings = pick(input, listMeterFields(aircraft, 'Out'));
  assertReadingsPresent(readings);
  const decreases = listMeterDecreases(aircraft, { hobbs: input.hobbsOut, tach: input.tachOut }, booking.id);
  assertDecreasesConfirmed(decreases, input);
  const flight = { ...booking, ...readings };
  return {
    id: aircraft.id,
    meterDecreases: [...aircraft.meterDecreases.filter(({ bookingId }) => bookingId !== booking.id), ...decreases],
    // A gap that staff have dealt with stays away unless its reading changes.
    hobbsGaps:
      flight.hobbsOut === booking.hobbsOut
        ? applyCorrectionToGaps(aircraft.hobbsGaps, flight)
        : applyCheckOutToGaps(aircraft, flight, now),
  };
}
