import { DomainError } from '../errors.js';
import { HOUR_MS } from '../time/duration.js';

// Meter arithmetic uses integer hundredths, so 1201.3 - 1200.1 is exactly 1.2.
export function toHundredths(hours) {
  return Math.round(hours * 100);
}

export function subtractHours(minuend, subtrahend) {
  return (toHundredths(minuend) - toHundredths(subtrahend)) / 100;
}

export function sumHours(values) {
  return values.reduce((total, hours) => total + toHundredths(hours), 0) / 100;
}

export function hasAtMostTwoDecimals(value) {
  return toHundredths(value) / 100 === value;
}

/** Reads "1201.5" or "1201,5". Returns null for empty text and NaN for anything else, such as "1,201". */
export function parseDecimal(text, maxDecimalCount = 2) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  return new RegExp(`^-?\\d*([.,]\\d{0,${maxDecimalCount}})?$`).test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
}

/** Formats a reading with one decimal, or with two when it has hundredths. */
export function formatDecimal(value) {
  return value.toFixed(toHundredths(value) % 10 === 0 ? 1 : 2);
}

/** Returns 0 for a ground lesson, which has no readings. */
export function getHobbsTime({ hobbsOut, hobbsIn }) {
  return hobbsIn === null ? 0 : subtractHours(hobbsIn, hobbsOut);
}

/** Returns the times as booked or extended, whatever an early check-out or check-in has made of them. */
export function getBookedInterval({ startAt, endAt, bookedStartAt, bookedEndAt }) {
  return { startAt: bookedStartAt ?? startAt, endAt: Math.max(bookedEndAt ?? endAt, endAt) };
}

export function getBookedHours(booking) {
  const { startAt, endAt } = getBookedInterval(booking);
  return (endAt - startAt) / HOUR_MS;
}

/** Returns the Hobbs time with an instructor, the booked time for a ground lesson, and 0 for a solo flight. */
export function getDefaultInstructorTime(booking) {
  if (!booking.instructorId) {
    return 0;
  }
  return booking.aircraftId ? getHobbsTime(booking) : getBookedHours(booking);
}

/** Returns the instruction on the ground. Without an aircraft, that is all of the instructor time. */
export function getGroundTime({ aircraftId, instructorTime, groundTime }) {
  return (aircraftId ? groundTime : instructorTime) ?? 0;
}

/** Returns the instruction in the aircraft or simulator. */
export function getFlightInstructionTime(booking) {
  return subtractHours(booking.instructorTime ?? 0, getGroundTime(booking));
}

/** True when a meter or either kind of instruction is more than the booked length, which suggests a typing error. */
export function isLongerThanBooking(booking) {
  const tachTime = booking.tachIn === null ? 0 : subtractHours(booking.tachIn, booking.tachOut);
  return (
    Math.max(getHobbsTime(booking), tachTime, getFlightInstructionTime(booking), getGroundTime(booking)) >
    getBookedHours(booking)
  );
}

export function assertReadingsPresent(readings) {
  if (Object.values(readings).includes(null)) {
    throw new DomainError('meter_reading_missing', 'Meter reading is required', readings);
  }
}

/** Returns { field, minimum } for each in reading that is below its out reading. */
export function listDecreasedMeters({ hobbsOut, hobbsIn, tachOut, tachIn }) {
  const meters = [
    { field: 'hobbsIn', reading: hobbsIn, minimum: hobbsOut },
    { field: 'tachIn', reading: tachIn, minimum: tachOut },
  ];
  return meters.filter(({ reading, minimum }) => reading !== null && reading < minimum);
}

/** Returns the Hobbs time of a completed flight, or the instructor time of a ground lesson. */
export function getCompletedHours(booking) {
  return booking.aircraftId ? getHobbsTime(booking) : booking.instructorTime;
}
