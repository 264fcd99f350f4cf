import { DomainError } from '../errors.js';

export const METERS = ['hobbs', 'tach'];

/** Returns a MeterDecrease for each of `readings`, { hobbs, tach }, that is below the aircraft's. */
export function listMeterDecreases(aircraft, readings, bookingId = null) {
  return METERS.filter((meter) => Number.isFinite(readings[meter]) && readings[meter] < aircraft[meter]).map(
    (meter) => ({
      meter,
      previousReading: aircraft[meter],
      previousBookingId: aircraft[`${meter}BookingId`],
      reading: readings[meter],
      bookingId,
    }),
  );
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

/** Returns the tach reading that inspections count from. A decrease gains them no hours until it is resolved. */
export function getInspectionTach({ tach, meterDecreases }) {
  const previousReadings = meterDecreases
    .filter(({ meter }) => meter === 'tach')
    .map(({ previousReading }) => previousReading);
  return Math.max(tach, ...previousReadings);
}
