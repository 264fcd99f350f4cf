import { getKeyInstructionsQuery } from './api/aircraft';

/** Returns the query for the key instructions of a flight that is out, or null. Its result is kept on the phone. */
export function getFlightKeyQuery(booking, aircraftById) {
  const aircraft = aircraftById.get(booking.aircraftId);
  const hasKey =
    booking.status === 'checked_out' && aircraft?.hasKeyInstructions && aircraft.openBookingId === booking.id;
  return hasKey ? { ...getKeyInstructionsQuery(aircraft.id), storageKey: booking.id } : null;
}
