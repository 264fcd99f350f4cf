import {
  assertCanBookFor,
  getInitialStatus,
  isInsideNoticePeriod,
  isStaff,
  rescheduleBookingSchema,
  ROLES,
} from '@ramplight/domain';
import { applyResources, moveBooking } from './moveBooking.js';
import { runBookingAction } from './runBookingAction.js';

export const inputSchema = rescheduleBookingSchema;
export const allowedRoles = ROLES;

/** Moves a booking under the same id. When staff move a request, it stays a request. */
export function rescheduleBooking(context, input) {
  return runBookingAction(context, 'reschedule', input, (transactionContext, booking) => {
    const after = {
      ...applyResources(booking, input),
      startAt: input.startAt,
      endAt: input.endAt,
      status: isStaff(transactionContext.member) ? booking.status : getInitialStatus(transactionContext),
    };
    assertCanBookFor(transactionContext.member, after);
    return moveBooking(transactionContext, {
      before: booking,
      after,
      kind: 'rescheduled',
      isLate: isInsideNoticePeriod(booking, transactionContext),
    });
  });
}
