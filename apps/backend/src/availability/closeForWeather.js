import {
  closeForWeatherSchema,
  getClosureSearchRange,
  isBlockedBy,
  SCHEDULED_STATUSES,
  STAFF_ROLES,
} from '@ramplight/domain';
import { assertBookingsReviewed, cancelAffectedBookings } from '../bookings/affectedBookings.js';
import { getCollection, queryRecords, runTransaction, setRecord } from '../firestore/records.js';

export const inputSchema = closeForWeatherSchema;
export const allowedRoles = STAFF_ROLES;

/** Cancels the flights in a time range with the late flag waived, and optionally blocks that range. */
export function closeForWeather(context, input) {
  const { startAt, endAt } = input;
  const closure = {
    id: context.requestId,
    resourceId: input.scope,
    memberId: null,
    aircraftId: null,
    label: null,
    startAt,
    endAt,
    rrule: null,
    skippedDates: [],
    lastEndAt: endAt,
  };
  const searchRange = getClosureSearchRange(closure);

  return runTransaction(context, async (scope) => {
    const query = getCollection(scope, 'bookings')
      .where('status', 'in', SCHEDULED_STATUSES)
      .where('startAt', '>=', searchRange.startAt)
      .where('startAt', '<', searchRange.endAt);
    const candidates = await queryRecords(scope, query);
    const bookings = candidates.filter((booking) => isBlockedBy(booking, closure, scope.organization.timezone));
    assertBookingsReviewed(bookings, input.affectedBookings.bookingIds);

    cancelAffectedBookings(scope, bookings, { reason: 'weather', note: input.note });
    if (input.shouldBlock) {
      setRecord(scope, 'unavailabilities', closure);
    }
    return { cancelledCount: bookings.length };
  });
}
