import { getHobbsTime, subtractHours } from '../aircraft/meters.js';
import { DomainError } from '../errors.js';

/** The first attempt and 5 retries. */
export const MAX_BILLING_ATTEMPT_COUNT = 6;

// An attempt result is { outcome, httpStatus }. `outcome` is accepted, rejected, unavailable, timeout, network_error,
// host_refused or link_disabled, and `httpStatus` is null unless the billing system answered.
const UNANSWERED_OUTCOMES = ['timeout', 'network_error'];
const RETRYABLE_OUTCOMES = ['unavailable', ...UNANSWERED_OUTCOMES];

/** True when a member's flights have an account to go to. */
export function isBillable({ hasAccountNo, isGuest }, { hasGuestAccount }) {
  return hasAccountNo || (isGuest && hasGuestAccount);
}

/** Returns the fields of a FlightCharge from the current records. A guest without an account number takes `guestAccountNo`. */
export function buildFlightCharge(member, aircraft, guestAccountNo = null) {
  const accountNo = member.billingAccountNo ?? (member.isGuest ? guestAccountNo : null);
  if (!accountNo) {
    throw new DomainError('account_no_missing', 'Member has no billingAccountNo', { memberId: member.id });
  }
  return { accountNo, rateCode: aircraft?.rateCode ?? null };
}

export function buildBillingBody(booking, { accountNo, rateCode }) {
  return {
    accountNo,
    rateCode,
    hobbsTime: getHobbsTime(booking),
    instructorTime: booking.instructorTime,
  };
}

export function getHttpOutcome(httpStatus) {
  if (httpStatus >= 200 && httpStatus < 300) {
    return 'accepted';
  }
  return httpStatus >= 500 || httpStatus === 408 || httpStatus === 429 ? 'unavailable' : 'rejected';
}

function isClientError({ httpStatus }) {
  return httpStatus >= 400 && httpStatus < 500;
}

/** The contract lets only a 4xx mean that nothing was charged. */
export function mayHaveCharged(result) {
  return UNANSWERED_OUTCOMES.includes(result.outcome) || (result.httpStatus !== null && !isClientError(result));
}

/** Returns the delivery fields that change after an attempt. `state` is queued, sent or stopped. */
export function applyAttemptResult(delivery, result) {
  const attemptCount = delivery.attemptCount + 1;
  const isRetryable = RETRYABLE_OUTCOMES.includes(result.outcome);
  const failureState = isRetryable && attemptCount < MAX_BILLING_ATTEMPT_COUNT ? 'queued' : 'stopped';
  return {
    state: result.outcome === 'accepted' ? 'sent' : failureState,
    attemptCount,
    lastResult: result,
    hasUnansweredAttempt: delivery.hasUnansweredAttempt || (result.outcome !== 'accepted' && mayHaveCharged(result)),
    isAttemptOpen: false,
  };
}

/** True when Retry rebuilds the body under a new idempotency key: after a 4xx, unless any attempt may have charged. */
export function shouldRebuildDelivery({ lastResult, hasUnansweredAttempt }) {
  return lastResult.outcome === 'rejected' && isClientError(lastResult) && !hasUnansweredAttempt;
}

/** Returns the hours to adjust in the billing system after a correction, or null when the body still matches. */
export function getBillingDifference(booking, body) {
  const hobbsTime = subtractHours(getHobbsTime(booking), body.hobbsTime);
  const instructorTime = subtractHours(booking.instructorTime, body.instructorTime);
  return hobbsTime === 0 && instructorTime === 0 ? null : { hobbsTime, instructorTime };
}

/** As getBillingDifference, and null when Retry will send the corrected times. */
export function getBillingAdjustment(booking, delivery) {
  const isRebuiltOnRetry = delivery.state === 'stopped' && shouldRebuildDelivery(delivery);
  return isRebuiltOnRetry ? null : getBillingDifference(booking, delivery.body);
}

/** True when staff can record that they entered the flight's current times in the billing system by hand. */
export function canSettleDelivery(booking, { state, body }) {
  return state === 'stopped' || (state !== 'queued' && getBillingDifference(booking, body) !== null);
}
