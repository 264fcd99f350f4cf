import {
  assertCanBookFor,
  getInitialStatus,
  isLateReschedule,
  isStaff,
  LATE_RESCHEDULE_DEFAULTS,
  ROLES,
} from '@ramplight/domain';
import { rescheduleBookingSchema } from '@ramplight/domain/schemas';
import { createRecord } from '../firestore/records.js';
import { readAircraftProblem } from './bookingChecks.js';
import { applyResources, moveBooking } from './placeBooking.js';
import { runBookingAction } from './runBookingAction.js';

export const inputSchema = rescheduleBookingSchema;
export const allowedRoles = ROLES;

/** Moves a booking under the same id. When staff move a request, it stays a request. */
export function rescheduleBooking(context, input) {
  return runBookingAction(context, 'reschedule', input, async (transactionContext, booking) => {
    const after = {
      ...applyResources(booking, input),
      startAt: input.startAt,
      endAt: input.endAt,
      status: isStaff(transactionContext.member) ? booking.status : getInitialStatus(input, transactionContext),
      isChangedByClosure: booking.isChangedByClosure && input.startAt === booking.startAt,
      wasConfirmed: booking.wasConfirmed || booking.status === 'confirmed',
    };
    assertCanBookFor(transactionContext.member, after);
    const aircraftProblem = await readAircraftProblem(transactionContext, booking);
    const isLate = isLateReschedule({ booking, draft: after, aircraftProblem }, context);
    await moveBooking(transactionContext, { before: booking, after, kind: 'rescheduled', details: { isLate } });
    if (isLate) {
      const { id: bookingId, memberId, startAt } = booking;
      createRecord(transactionContext, 'lateReschedules', {
        ...LATE_RESCHEDULE_DEFAULTS,
        id: context.requestId,
        bookingId,
        memberId,
        startAt,
      });
    }
  });
}
