import { getHobbsTime, subtractHours } from '../aircraft/meters.js';

/** The first attempt and 5 retries. */
export const MAX_BILLING_ATTEMPT_COUNT = 6;

// An attempt result is { outcome, httpStatus }. `outcome` is accepted, rejected, unavailable, timeout, network_error,
// host_refused or link_disabled, and `httpStatus` is null unless the billing system answered.
const UNANSWERED_OUTCOMES = ['timeout', 'network_error'];
const RETRYABLE_OUTCOMES = ['unavailable', ...UNANSWERED_OUTCOMES];
const INVALID_BODY_STATUSES = [400, 422];
// A gateway sends these when it got no reply from the billing system behind it.
const GATEWAY_STATUSES = [502, 504];

export function buildBillingBody({ booking, member, aircraft }) {
  return {
    accountNo: member.billingAccountNo,
    rateCode: aircraft?.rateCode ?? null,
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

function isUnanswered({ outcome, httpStatus }) {
  return UNANSWERED_OUTCOMES.includes(outcome) || GATEWAY_STATUSES.includes(httpStatus);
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
    hasUnansweredAttempt: delivery.hasUnansweredAttempt || isUnanswered(result),
  };
}

/**
 * True when Retry rebuilds the body under a new idempotency key, which follows a 4xx rejection. An unanswered attempt
 * may have been charged, and a later 401 or 404 does not disprove that, so such a delivery keeps its key.
 */
export function shouldRebuildDelivery({ lastResult, hasUnansweredAttempt }) {
  const isClientError = lastResult.outcome === 'rejected' && lastResult.httpStatus >= 400;
  return isClientError && (!hasUnansweredAttempt || INVALID_BODY_STATUSES.includes(lastResult.httpStatus));
}

/** Returns the hours to adjust in the billing system after a correction, or null when the body still matches. */
export function getBillingDifference(booking, body) {
  const hobbsTime = subtractHours(getHobbsTime(booking), body.hobbsTime);
  const instructorTime = subtractHours(booking.instructorTime, body.instructorTime);
  return hobbsTime === 0 && instructorTime === 0 ? null : { hobbsTime, instructorTime };
}
