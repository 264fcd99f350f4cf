import {
  closeForWeatherSchema,
  getClosureSearchRange,
  isBlockedBy,
  SCHEDULED_STATUSES,
  STAFF_ROLES,
} from '@ramplight/domain';
import { assertBookingsReviewed, cancelAffectedBookings } from '../bookings/affectedBookings.js';
import { findRecord, getCollection, queryRecords, runTransaction, setRecord } from '../firestore/records.js';

export const inputSchema = closeForWeatherSchema;
export const allowedRoles = STAFF_ROLES;

/** Returns how many of the bookings an earlier attempt of this request cancelled. */
async function countEarlierCancellations(transactionContext, bookingIds) {
  const events = await Promise.all(
    bookingIds.map((id) => findRecord(transactionContext, `bookings/${id}/events`, transactionContext.requestId)),
  );
  return events.filter(Boolean).length;
}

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

  return runTransaction(context, async (transactionContext) => {
    const earlierCount = await countEarlierCancellations(transactionContext, input.affectedBookings.bookingIds);
    if (earlierCount > 0) {
      return { cancelledCount: earlierCount };
    }

    const query = getCollection(transactionContext, 'bookings')
      .where('status', 'in', SCHEDULED_STATUSES)
      .where('startAt', '>=', searchRange.startAt)
      .where('startAt', '<', searchRange.endAt);
    const candidates = await queryRecords(transactionContext, query);
    const bookings = candidates.filter((booking) =>
      isBlockedBy(booking, closure, transactionContext.organization.timezone),
    );
    assertBookingsReviewed(bookings, input.affectedBookings.bookingIds);

    cancelAffectedBookings(transactionContext, bookings, { reason: 'weather', note: input.note });
    if (input.shouldBlock) {
      setRecord(transactionContext, 'unavailabilities', closure);
    }
    return { cancelledCount: bookings.length };
  });
}
