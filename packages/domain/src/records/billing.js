/**
 * The posting of one completed booking, stored under the booking's id.
 * @typedef {object} BillingDelivery
 * @property {string} id
 * @property {string} orgId
 * @property {string} memberId
 * @property {?string} aircraftId
 * @property {?string} flightDate The local date on which the flight began. Null if it was sent in format 1.
 * @property {{ accountNo: string, rateCode: ?string, hobbsTime: number, instructorTime: number }} body
 * @property {string} idempotencyKey
 * @property {string} taskId Each new value enqueues one task.
 * @property {'queued'|'sent'|'stopped'|'settled'} state `settled` means that staff entered the charge, or its correction, by hand.
 * @property {number} attemptCount
 * @property {?{ outcome: string, httpStatus: ?number }} lastResult
 * @property {boolean} hasUnansweredAttempt True once an attempt has ended without showing whether it charged.
 * @property {boolean} isAttemptOpen True from before a post until its result is stored.
 * @property {boolean} hasDifference True while a correction has left the flight's times different from `body`.
 * @property {number} updatedAt
 */
export const BILLING_DELIVERY_DEFAULTS = {
  flightDate: null,
  attemptCount: 0,
  lastResult: null,
  hasUnansweredAttempt: false,
  isAttemptOpen: false,
  hasDifference: false,
};

/**
 * The account and rate of a flight at its check-in, stored under the booking's id. They are not on the booking, which
 * its instructor can read.
 * @typedef {object} FlightCharge
 * @property {string} id
 * @property {string} accountNo
 * @property {?string} rateCode
 */

/**
 * The document `private/billing`.
 * @typedef {object} BillingLink
 * @property {string} id
 * @property {?string} url
 * @property {?string} token
 * @property {?string} guestAccountNo
 */
export const BILLING_LINK_DEFAULTS = { url: null, token: null, guestAccountNo: null };
