import { DomainError, OPEN_STATUSES, SCHEDULED_STATUSES } from '@ramplight/domain';
import { difference, pick } from 'es-toolkit';
import { getCollection, queryRecords } from '../firestore/records.js';
import { queueCancellation } from './bulkCancellation.js';

/** The open bookings of an aircraft or a member that have not ended, earliest first. */
export function getUpcomingBookingsQuery(context, { aircraftId, memberId }) {
  const bookings = getCollection(context, 'bookings');
  const query = aircraftId
    ? bookings.where('aircraftId', '==', aircraftId)
    : bookings.where('participantIds', 'array-contains', memberId);
  return query.where('status', 'in', OPEN_STATUSES).where('endAt', '>', context.now);
}

export function readUpcomingBookings(transactionContext, resource) {
  return queryRecords(transactionContext, getUpcomingBookingsQuery(transactionContext, resource));
}

/** Fails with the list of `bookings` unless `reviewedIds` shows that the caller has seen every one. */
export function assertBookingsReviewed(bookings, reviewedIds) {
  if (
    difference(
      bookings.map(({ id }) => id),
      reviewedIds,
    ).length > 0
  ) {
    throw new DomainError('bookings_affected', 'Change affects bookings that the caller has not reviewed', {
      bookings: bookings.map((booking) =>
        pick(booking, ['id', 'memberId', 'aircraftId', 'instructorId', 'startAt', 'endAt', 'status']),
      ),
    });
  }
}

/** Queues a cancellation on the operator's behalf, which waives late flags. A flight that is checked out is left to finish. */
export function queueOperatorCancellation(transactionContext, bookings, { reason, note = null, closure = null }) {
  const scheduledBookings = bookings.filter((booking) => SCHEDULED_STATUSES.includes(booking.status));
  queueCancellation(transactionContext, {
    bookings: scheduledBookings,
    cancellation: { reason, note, closure, shouldWaive: true },
  });
}
