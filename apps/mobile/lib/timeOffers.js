import { DAY_MS } from '@ramplight/domain';
import { uniqBy } from 'es-toolkit';

const MAX_OFFER_COUNT = 2;
const REBOOK_LIFETIME_MS = 2 * DAY_MS;

function isTimeOffer({ target, createdAt }, now) {
  return target.type === 'confirm'
    ? target.endAt > now
    : target.type === 'rebook' && createdAt > now - REBOOK_LIFETIME_MS;
}

/** Returns the latest of `notifications`, which are latest first, that still lead to a time to book. */
export function listTimeOffers(notifications, now) {
  const offers = notifications.filter((notification) => isTimeOffer(notification, now));
  return uniqBy(offers, ({ id, target }) => target.bookingId ?? id).slice(0, MAX_OFFER_COUNT);
}
