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

function assertPlausibleMeters(booking, { isLongFlightConfirmed }) {
  const meters = pick(booking, METER_FIELDS);
  assertReadingsPresent(meters);
  const [decreasedMeter] = listDecreasedMeters(meters);
  if (decreasedMeter) {
    throw new DomainError('meter_decreased', 'In reading is less than the out reading', decreasedMeter);
  }
  if (isLongerThanBooking(booking) && !isLongFlightConfirmed) {
    throw new DomainError(
      'long_flight_unconfirmed',
      'Meter time exceeds the booking without isLongFlightConfirmed',
      meters,
    );
  }
}

/** Returns the booking with the validated readings of `input`. A ground lesson takes only the instructor time. */
export function applyReadings(booking, input) {
  const after = booking.aircraftId ? { ...booking, ...pick(input, READING_FIELDS) } : booking;
  if (booking.aircraftId) {
    assertPlausibleMeters(after, input);
  }
  return { ...after, instructorTime: input.instructorTime ?? getDefaultInstructorTime(after) };
}
