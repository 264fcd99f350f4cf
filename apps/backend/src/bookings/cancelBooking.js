import { cancelBookingSchema, DomainError, findActionViolation, isStaff, ROLES } from '@ramplight/domain';
import { getCollection, queryRecords } from '../firestore/records.js';
import { runBookingAction } from './runBookingAction.js';
import { writeCancellation } from './writeBookingChange.js';

export const inputSchema = cancelBookingSchema;
export const allowedRoles = ROLES;

async function readFollowingBookings(transactionContext, { seriesId, memberId, startAt }) {
  const series = await queryRecords(
    transactionContext,
    getCollection(transactionContext, 'bookings').where('seriesId', '==', seriesId),
  );
  return series.filter(
    (booking) =>
      booking.memberId === memberId &&
      booking.startAt > startAt &&
      !findActionViolation('cancel', booking, transactionContext),
  );
}

/** Cancels a booking and, with `includesFollowing`, the later bookings of its weekly series. */
export function cancelBooking(context, input) {
  if (input.shouldWaive && !isStaff(context.member)) {
    throw new DomainError('forbidden', 'Only staff can set shouldWaive', { role: context.member.role });
  }
  return runBookingAction(context, 'cancel', input, async (transactionContext, booking) => {
    const followingBookings =
      input.includesFollowing && booking.seriesId ? await readFollowingBookings(transactionContext, booking) : [];
    [booking, ...followingBookings].forEach((target) => writeCancellation(transactionContext, target, input));
  });
}
