import { DomainError } from '../errors.js';
import { isSimulator } from './classes.js';
import { sumHours } from './meters.js';

export const METERS = ['hobbs', 'tach'];

/** A simulator has no tach. */
export function listMeters(aircraft) {
  return isSimulator(aircraft) ? ['hobbs'] : METERS;
}

/** Returns the booking fields, such as `hobbsOut`, of the aircraft's meters. Each of `suffixes` is 'Out' or 'In'. */
export function listMeterFields(aircraft, ...suffixes) {
  return listMeters(aircraft).flatMap((meter) => suffixes.map((suffix) => meter + suffix));
}

/** Returns a MeterDecrease for each of `readings`, { hobbs, tach }, that is below the aircraft's. */
export function listMeterDecreases(aircraft, readings, bookingId = null) {
  return listMeters(aircraft)
    .filter((meter) => Number.isFinite(readings[meter]) && readings[meter] < aircraft[meter])
    .map((meter) => ({
      meter,
      previousReading: aircraft[meter],
      previousBookingId: aircraft[`${meter}BookingId`],
      reading: readings[meter],
      bookingId,
    }));
}

export function assertDecreasesConfirmed(decreases, { isLowReadingConfirmed }) {
  if (decreases.length > 0 && !isLowReadingConfirmed) {
    throw new DomainError(
      'low_reading_unconfirmed',
      "Reading is below the aircraft's without isLowReadingConfirmed",
      decreases[0],
    );
  }
}

/** Returns the decreases that remain once `flight` has its corrected readings. */
export function applyCorrectionToDecreases(decreases, flight) {
  return decreases
    .map((decrease) => ({
      ...decrease,
      ...(decrease.previousBookingId === flight.id && { previousReading: flight[`${decrease.meter}In`] }),
      ...(decrease.bookingId === flight.id && { reading: flight[`${decrease.meter}Out`] }),
    }))
    .filter(({ reading, previousReading }) => reading < previousReading);
}

/** Returns the tach reading that inspections count from. Until a decrease is resolved, they go on from the reading before it. */
export function getInspectionTach({ tach, meterDecreases }) {
  const continuedReadings = meterDecreases
    .filter(({ meter, previousReading }) => meter === 'tach' && tach < previousReading)
    .map(({ previousReading, reading }) => sumHours([previousReading, Math.max(0, tach - reading)]));
  return Math.max(tach, ...continuedReadings);
}
