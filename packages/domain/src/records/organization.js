/** The version of the stored data. A change of shape that defaults cannot cover raises it and migrates. */
export const DATA_FORMAT_VERSION = 2;

/**
 * @typedef {object} Organization
 * @property {string} id
 * @property {string} name
 * @property {string} timezone An IANA zone name.
 * @property {number} cancelNoticeHours
 * @property {number} maxBookingHours
 * @property {number} maxDaysAhead
 * @property {boolean} requiresApproval
 * @property {?number} approvalAboveHours With `requiresApproval`, limits it to bookings that are longer than this.
 * @property {number} openingMinute Minutes after local midnight.
 * @property {number} closingMinute Minutes after local midnight.
 * @property {number} briefingMinutes Before a lesson.
 * @property {number} debriefingMinutes After a lesson.
 * @property {boolean} requiresVerification True when solo needs a verified medical and flight review.
 * @property {{ aircraftType: string, dayCount: number }[]} recentExperienceRules
 * @property {?string} phone
 * @property {?number} maxSoloBookings The most solo bookings from tomorrow on that a member can hold.
 * @property {?number} maxWeekendSoloBookings The most of those that touch a weekend.
 * @property {boolean} hasGuestAccount
 * @property {?number} latitude Of the airport, in degrees north.
 * @property {?number} longitude In degrees east.
 * @property {boolean} billingLinkEnabled
 * @property {boolean} areRulesReviewed
 * @property {boolean} isBillingReviewed
 * @property {number} formatVersion
 */
export const ORGANIZATION_DEFAULTS = {
  cancelNoticeHours: 24,
  maxBookingHours: 8,
  maxDaysAhead: 60,
  requiresApproval: false,
  approvalAboveHours: null,
  openingMinute: 7 * 60,
  closingMinute: 19 * 60,
  briefingMinutes: 0,
  debriefingMinutes: 0,
  requiresVerification: false,
  recentExperienceRules: [],
  phone: null,
  maxSoloBookings: null,
  maxWeekendSoloBookings: null,
  hasGuestAccount: false,
  latitude: null,
  longitude: null,
  billingLinkEnabled: false,
  areRulesReviewed: false,
  isBillingReviewed: false,
};

/**
 * @typedef {object} ImportJob
 * @property {string} id
 * @property {string} orgId
 * @property {'people'|'aircraft'|'bookings'} kind
 * @property {string} fileName
 * @property {number} rows
 * @property {{ rowNumber: number, errorCodes: string[] }[]} errors
 * @property {number} importedCount
 * @property {number} partCount The commits so far. Only bookings take more than one.
 * @property {'previewed'|'committed'|'failed'} state
 * @property {number} createdAt
 */
export const IMPORT_JOB_DEFAULTS = { kind: 'people', errors: [], importedCount: 0, partCount: 0 };

/**
 * The proof that a request, or one step of it, was committed. Its id is the request id, followed by the step key.
 * @typedef {object} RequestReceipt
 * @property {string} id
 * @property {?string} memberId The caller. Null for a script.
 * @property {string} requestHash
 * @property {?object} result Null for a request whose steps have their own receipts.
 * @property {Date} deleteAt The expiry for the TTL policy.
 */
