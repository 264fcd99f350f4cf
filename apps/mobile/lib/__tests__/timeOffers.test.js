import { DAY_MS, HOUR_MS } from '@ramplight/domain';
import { listTimeOffers } from '../timeOffers';

const NOW = Date.parse('2027-03-10T14:00Z');
const FREED_TIME = { aircraftId: 'a1', startAt: NOW + 5 * DAY_MS, endAt: NOW + 5 * DAY_MS + HOUR_MS };
const STANDBY_TARGET = { type: 'confirm', ...FREED_TIME };
const REBOOK_TARGET = { type: 'rebook', bookingId: 'b1' };

function buildNotification(target, fields) {
  return { target, createdAt: NOW - HOUR_MS, readAt: null, ...fields };
}

it('lists one offer for a time that was freed twice', () => {
  const notifications = [buildNotification(STANDBY_TARGET), buildNotification(STANDBY_TARGET)];

  expect(listTimeOffers(notifications, [], NOW)).toHaveLength(1);
});

it('omits a time that the member has booked', () => {
  expect(listTimeOffers([buildNotification(STANDBY_TARGET)], [FREED_TIME], NOW)).toEqual([]);
});

it('omits an offer that is three days old', () => {
  expect(listTimeOffers([buildNotification(REBOOK_TARGET, { createdAt: NOW - 3 * DAY_MS })], [], NOW)).toEqual([]);
});

it('omits an offer once a later one for the same booking is read', () => {
  const notifications = [buildNotification(REBOOK_TARGET, { readAt: NOW }), buildNotification(REBOOK_TARGET)];

  expect(listTimeOffers(notifications, [], NOW)).toEqual([]);
});
