import {
  assertReadingsPresent,
  canFly,
  DomainError,
  getDefaultInstructorTime,
  isLongerThanBooking,
  listDecreasedMeters,
  listMeterFields,
  sumHours,
} from '@ramplight/domain';
import { READING_FIELDS } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';

function assertMetersAdvance(meters) {
  assertReadingsPresent(meters);
  const [decreasedMeter] = listDecreasedMeters(meters);
  if (decreasedMeter) {
    throw new DomainError('meter_decreased', 'In reading is less than the out reading', decreasedMeter);
  }
}

/** Returns the booking with the validated readings of `input`. Besides the instructor time, a simulator takes only Hobbs, and a ground lesson nothing. */
export function applyReadings(booking, aircraft, input) {
  const meterFields = aircraft ? listMeterFields(aircraft, 'Out', 'In') : [];
  const flight = { ...booking, ...pick(input, canFly(aircraft) ? READING_FIELDS : meterFields) };
  assertMetersAdvance(pick(flight, meterFields));
  const groundTime = aircraft && booking.instructorId ? input.groundTime : null;
  const instructorTime =
    (booking.instructorId ? input.instructorTime : 0) ?? sumHours([getDefaultInstructorTime(flight), groundTime ?? 0]);
  if (groundTime > instructorTime) {
    throw new DomainError('invalid_input', 'groundTime exceeds instructorTime', { groundTime, instructorTime });
  }
  const after = { ...flight, instructorTime, groundTime };
  if (isLongerThanBooking(after) && !input.isLongFlightConfirmed) {
    throw new DomainError(
      'long_flight_unconfirmed',
      'Time exceeds the booking without isLongFlightConfirmed',
      pick(after, READING_FIELDS),
    );
  }
  return after;
}
