import { DomainError, OPEN_STATUSES, SCHEDULED_STATUSES } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { getCollection, queryRecords } from '../firestore/records.js';
import { writeCancellation } from './writeBookingChange.js';

/** Reads the open bookings of an aircraft or a member that have not ended, earliest first. */
export function readUpcomingBookings(transactionContext, { aircraftId, memberId }) {
  const bookings = getCollection(transactionContext, 'bookings');
  const query = aircraftId
    ? bookings.where('aircraftId', '==', aircraftId)
    : bookings.where('participantIds', 'array-contains', memberId);
  return queryRecords(
    transactionContext,
    query.where('status', 'in', OPEN_STATUSES).where('endAt', '>', transactionContext.now),
  );
}

/** Fails with the list of `bookings` unless `reviewedIds` shows that the caller has seen every one. */
export function assertBookingsReviewed(bookings, reviewedIds) {
  if (bookings.some(({ id }) => !reviewedIds.includes(id))) {
    throw new DomainError('bookings_affected', 'Change affects bookings that the caller has not reviewed', {
      bookings: bookings.map((booking) =>
        pick(booking, ['id', 'memberId', 'aircraftId', 'instructorId', 'startAt', 'endAt', 'status']),
      ),
    });
  }
}

/** Cancels on the operator's behalf, so a late flag is waived. A flight that is checked out is left to finish. */
export function cancelAffectedBookings(transactionContext, bookings, { reason, note }) {
  const scheduledBookings = bookings.filter((booking) => SCHEDULED_STATUSES.includes(booking.status));
  scheduledBookings.forEach((booking) =>
    writeCancellation(transactionContext, booking, { reason, note, shouldWaive: true }),
  );
}
