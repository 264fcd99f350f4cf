import { DAY_MS, hasOverlap } from '@ramplight/domain';
import { uniqBy } from 'es-toolkit';

const MAX_OFFER_COUNT = 2;
const OFFER_LIFETIME_MS = 2 * DAY_MS;

function isOpenTarget(target, bookings, now) {
  if (target.type !== 'confirm') {
    return target.type === 'rebook';
  }
  const isBooked = bookings.some((booking) => booking.aircraftId === target.aircraftId && hasOverlap(booking, target));
  return target.endAt > now && !isBooked;
}

/** Returns the unread ones of `notifications`, which are latest first, that still lead to a time to book beside `bookings`. */
export function listTimeOffers(notifications, bookings, now) {
  const offers = notifications.filter(
    ({ target, createdAt }) => createdAt > now - OFFER_LIFETIME_MS && isOpenTarget(target, bookings, now),
  );
  return uniqBy(offers, ({ target }) => target.bookingId ?? `${target.aircraftId}:${target.endAt}`)
    .filter(({ readAt }) => !readAt)
    .slice(0, MAX_OFFER_COUNT);
}
