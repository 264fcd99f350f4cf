import { getKeyInstructionsQuery } from './api/aircraft';
import { clearQueryCache } from './queryCache';

/** Returns the query for the key instructions of a flight that is out, or null. Its result is kept on the phone. */
export function getFlightKeyQuery(booking, aircraftById) {
  const aircraft = aircraftById.get(booking.aircraftId);
  const hasKey =
    booking.status === 'checked_out' && aircraft?.hasKeyInstructions && aircraft.openBookingId === booking.id;
  return hasKey ? { ...getKeyInstructionsQuery(aircraft.id), storageKey: booking.id } : null;
}

/** Removes from the phone the key instructions of every flight that is not in `bookingIds`. */
export function clearOtherFlightKeys(bookingIds) {
  return clearQueryCache(
    (key) => key.includes('/keyInstructions/') && !bookingIds.some((id) => key.endsWith(`/${id}/`)),
  );
}
