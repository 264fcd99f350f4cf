/**
 * The posting of one completed booking, stored under the booking's id.
 * @typedef {object} BillingDelivery
 * @property {string} id
 * @property {string} orgId
 * @property {string} memberId
 * @property {?string} aircraftId
 * @property {{ accountNo: string, rateCode: ?string, hobbsTime: number, instructorTime: number }} body
 * @property {string} idempotencyKey
 * @property {string} taskId Each new value enqueues one task.
 * @property {'queued'|'sent'|'stopped'} state
 * @property {number} attemptCount
 * @property {?{ outcome: string, httpStatus: ?number }} lastResult
 * @property {boolean} hasUnansweredAttempt
 * @property {number} updatedAt
 */
export const BILLING_DELIVERY_DEFAULTS = { attemptCount: 0, lastResult: null, hasUnansweredAttempt: false };

/**
 * The document `private/billing`.
 * @typedef {object} BillingLink
 * @property {string} id
 * @property {?string} url
 * @property {?string} token
 */
export const BILLING_LINK_DEFAULTS = { url: null, token: null };
