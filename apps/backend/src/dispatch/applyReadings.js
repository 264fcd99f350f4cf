import {
  assertReadingsPresent,
  DomainError,
  getDefaultInstructorTime,
  isLongerThanBooking,
  listDecreasedMeters,
  READING_FIELDS,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';

const METER_FIELDS = ['hobbsOut', 'hobbsIn', 'tachOut', 'tachIn'];

function assertMetersAdvance(booking) {
  const meters = pick(booking, METER_FIELDS);
  assertReadingsPresent(meters);
  const [decreasedMeter] = listDecreasedMeters(meters);
  if (decreasedMeter) {
    throw new DomainError('meter_decreased', 'In reading is less than the out reading', decreasedMeter);
  }
}

/** Returns the booking with the validated readings of `input`. A ground lesson takes only the instructor time. */
export function applyReadings(booking, input) {
  const flight = booking.aircraftId ? { ...booking, ...pick(input, READING_FIELDS) } : booking;
  if (booking.aircraftId) {
    assertMetersAdvance(flight);
  }
  const after = { ...flight, instructorTime: input.instructorTime ?? getDefaultInstructorTime(flight) };
  if (isLongerThanBooking(after) && !input.isLongFlightConfirmed) {
    throw new DomainError(
      'long_flight_unconfirmed',
      'Time exceeds the booking without isLongFlightConfirmed',
      pick(after, READING_FIELDS),
    );
  }
  return after;
}
