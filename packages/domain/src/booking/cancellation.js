import { HOUR_MS } from '../time/duration.js';

/** The reasons that a member can choose. */
export const CANCEL_REASONS = ['weather', 'illness', 'maintenance', 'schedule_change', 'other'];

export const CANCEL_REASON_LABELS = {
  weather: 'Weather',
  illness: 'Illness',
  maintenance: 'Maintenance',
  schedule_change: 'Schedule change',
  other: 'Other',
  declined: 'Declined',
};

/** Returns the last instant at which cancelling or rescheduling is not late. */
export function getNoticeDeadline(booking, organization) {
  return booking.startAt - organization.cancelNoticeHours * HOUR_MS;
}

export function isInsideNoticePeriod(booking, { organization, now }) {
  return now > getNoticeDeadline(booking, organization);
}

/** Returns the fields that change when `booking` is cancelled. */
export function buildCancellation(booking, { reason, shouldWaive }, { organization, now }) {
  const lateCancel = isInsideNoticePeriod(booking, { organization, now });
  return { status: 'cancelled', cancelReason: reason, lateCancel, lateCancelWaived: lateCancel && shouldWaive };
}

/** True for a flight whose last event cancelled it for weather. */
export function isWeatherCancellation({ lastEventKind, cancelReason, aircraftId }) {
  return lastEventKind === 'cancelled' && cancelReason === 'weather' && Boolean(aircraftId);
}
