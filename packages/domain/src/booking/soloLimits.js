import { getWeekdayIndex } from '../time/calendarDate.js';
import { listLocalDates } from '../time/slots.js';
import { getLocalDate } from '../time/timeZone.js';
import { SCHEDULED_STATUSES } from './actions.js';

const SATURDAY_INDEX = 5;

const LIMIT_FIELDS = { future: 'maxSoloBookings', weekend: 'maxWeekendSoloBookings' };

export function hasSoloLimits(organization) {
  return Object.values(LIMIT_FIELDS).some((field) => organization[field] !== null);
}

/** True for a solo flight from tomorrow on that counts towards the limit `kind`. A draft has no status. */
function isCounted({ status = 'confirmed', ...booking }, kind, { organization, now }) {
  const dates = listLocalDates(booking, organization.timezone);
  const isFutureSolo =
    SCHEDULED_STATUSES.includes(status) && !booking.instructorId && dates[0] > getLocalDate(now, organization.timezone);
  return isFutureSolo && (kind === 'future' || dates.some((date) => getWeekdayIndex(date) >= SATURDAY_INDEX));
}

/**
 * Returns { kind, count, limit, isExceeded } for each limit that `draft` counts towards, where `count` includes it. A
 * move that adds nothing to a count never exceeds it.
 */
export function listLimitUsages(draft, { pilotBookings = [], storedBooking }, context) {
  const otherBookings = pilotBookings.filter(({ id, memberId }) => id !== draft.id && memberId === draft.memberId);
  return Object.entries(LIMIT_FIELDS)
    .map(([kind, field]) => ({ kind, limit: context.organization[field] }))
    .filter(({ kind, limit }) => limit !== null && isCounted(draft, kind, context))
    .map(({ kind, limit }) => {
      const count = otherBookings.filter((booking) => isCounted(booking, kind, context)).length + 1;
      const wasCounted = Boolean(storedBooking) && isCounted(storedBooking, kind, context);
      return { kind, count, limit, isExceeded: count > limit && !wasCounted };
    });
}
