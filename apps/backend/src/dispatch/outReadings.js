import {
  applyCheckOutToGaps,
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
  return {
    id: aircraft.id,
    meterDecreases: [...aircraft.meterDecreases.filter(({ bookingId }) => bookingId !== booking.id), ...decreases],
    hobbsGaps: applyCheckOutToGaps(aircraft, { ...booking, ...readings }, now),
  };
}
