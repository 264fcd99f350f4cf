import { isStaff } from '../roles.js';
import { HOUR_MS } from '../time/duration.js';
import { getLocalDate } from '../time/timeZone.js';
import { findActionViolation } from './actions.js';

/** The reasons that a member can choose. */
export const CANCEL_REASONS = ['weather', 'illness', 'maintenance', 'schedule_change', 'other'];

export const CANCEL_REASON_LABELS = {
  weather: 'Weather',
  illness: 'Illness',
  maintenance: 'Maintenance',
  schedule_change: 'Schedule change',
  other: 'Other',
  airport_closed: 'Airport closed',
  declined: 'Declined',
  expired: 'Expired',
};

/** Returns the last instant at which cancelling or rescheduling is not late. */
export function getNoticeDeadline(booking, organization) {
  return booking.startAt - organization.cancelNoticeHours * HOUR_MS;
}

export function isInsideNoticePeriod(booking, { organization, now }) {
  return now > getNoticeDeadline(booking, organization);
}

/** True when the pilot is not at fault: the booking was never confirmed, a closure changed it, or it cannot get its aircraft. */
export function isLateChangeExcused(booking, aircraftProblem) {
  const isUnconfirmed = booking.status === 'requested' && !booking.wasConfirmed;
  return isUnconfirmed || booking.isChangedByClosure || aircraftProblem !== null;
}

/** True for a pilot's own move of `booking` to another day inside the notice period. */
export function isLateReschedule({ booking, draft, aircraftProblem }, context) {
  const { member, organization } = context;
  const isOtherDay =
    getLocalDate(draft.startAt, organization.timezone) !== getLocalDate(booking.startAt, organization.timezone);
  const isByPilot = member.id === booking.memberId && !isStaff(member);
  return (
    isByPilot && isOtherDay && isInsideNoticePeriod(booking, context) && !isLateChangeExcused(booking, aircraftProblem)
  );
}

/** Returns the fields that change when `booking` is cancelled. */
export function buildCancellation(booking, { reason, shouldWaive }, { organization, now }) {
  const lateCancel = isInsideNoticePeriod(booking, { organization, now });
  return { status: 'cancelled', cancelReason: reason, lateCancel, lateCancelWaived: lateCancel && shouldWaive };
}

/** True when `event` cancelled a flight for weather or by a closure, so that its pilot needs another time. */
export function isClosureCancellation({ booking, event }) {
  return (
    event.kind === 'cancelled' &&
    Boolean(event.details.closure || (booking.cancelReason === 'weather' && booking.aircraftId))
  );
}

/** True when `booking` of a series is cancelled together with `firstBooking` and the following weeks. */
export function isFollowingBooking(booking, firstBooking, context) {
  return (
    booking.memberId === firstBooking.memberId &&
    booking.startAt > firstBooking.startAt &&
    !findActionViolation('cancel', booking, context)
  );
}
