import { getMorningTimeZone } from '../../apps/backend/test/getMorningTimeZone.js';
import { School } from '../../apps/backend/test/School.js';
import { getSlotStart, HOUR_MS } from '@ramplight/domain';

export const PASSWORD = 'test-password';

/** UI tests run on the real clock. Choosing the zone makes them independent of the time of day. */
export function createMorningSchool(services, fields) {
  return School.create(services, { timezone: getMorningTimeZone(), admin: { password: PASSWORD }, ...fields });
}

/** Books two hours from `hourOffset` hours after the current slot, which may be in the past. Returns the booking id. */
export async function addBookingFromNow(school, member, { hourOffset = 0, ...input }) {
  const startAt = getSlotStart(Date.now(), school.organization.timezone) + hourOffset * HOUR_MS;
  school.now = startAt - HOUR_MS;
  const bookingId = await school.addBooking(member, { ...input, startAt, endAt: startAt + 2 * HOUR_MS });
  school.now = null;
  return bookingId;
}
