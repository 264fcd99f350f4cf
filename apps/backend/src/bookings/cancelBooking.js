import { DomainError, isFollowingBooking, isLateChangeExcused, isStaff, ROLES } from '@ramplight/domain';
import { cancelBookingSchema } from '@ramplight/domain/schemas';
import { getCollection, queryRecords } from '../firestore/records.js';
import { readAircraftProblem } from './bookingChecks.js';
import { queueCancellation, runWithCancellations } from './bulkCancellation.js';
import { runBookingAction } from './runBookingAction.js';
import { writeCancellation } from './writeBookingChange.js';

export const inputSchema = cancelBookingSchema;
export const allowedRoles = ROLES;

async function readFollowingBookings(transactionContext, { seriesId, memberId, startAt }) {
  const series = await queryRecords(
    transactionContext,
    getCollection(transactionContext, 'bookings').where('seriesId', '==', seriesId),
  );
  return series.filter((booking) => isFollowingBooking(booking, { memberId, startAt }, transactionContext));
}

async function readCancellation(transactionContext, booking, { reason, note, shouldWaive }) {
  const aircraftProblem = await readAircraftProblem(transactionContext, booking);
  return { reason, note, shouldWaive: shouldWaive || isLateChangeExcused(booking, aircraftProblem) };
}

async function cancelSingleBooking(transactionContext, booking, input) {
  await writeCancellation(transactionContext, booking, await readCancellation(transactionContext, booking, input));
}

async function cancelSeries(transactionContext, booking, input) {
  const bookings = booking.seriesId ? await readFollowingBookings(transactionContext, booking) : [];
  const cancellation = await readCancellation(transactionContext, booking, input);
  await writeCancellation({ ...transactionContext, isBulk: true }, booking, cancellation);
  queueCancellation(transactionContext, { bookings, cancelledBookings: [booking], cancellation });
}

/** Cancels a booking and, with `includesFollowing`, the later bookings of its weekly series. */
export function cancelBooking(context, input) {
  if (input.shouldWaive && !isStaff(context.member)) {
    throw new DomainError('forbidden', 'Only staff can set shouldWaive', { role: context.member.role });
  }
  const runCancel = (requestContext, applyCancel) =>
    runBookingAction(requestContext, 'cancel', input, (transactionContext, booking) =>
      applyCancel(transactionContext, booking, input),
    );
  return input.includesFollowing
    ? runWithCancellations(context, (stepContext) => runCancel(stepContext, cancelSeries))
    : runCancel(context, cancelSingleBooking);
}
