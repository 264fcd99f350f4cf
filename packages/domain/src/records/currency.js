/**
 * A medical, a flight review, a landing entry or an entry for a CurrencyDefinition.
 * @typedef {object} CurrencyItem
 * @property {string} id
 * @property {string} memberId
 * @property {'medical'|'flight_review'|'day_landings'|'night_landings'|'custom'} kind
 * @property {string} label
 * @property {?string} definitionId
 * @property {?string} medicalClass A key of MEDICAL_CLASS_LABELS.
 * @property {?string} lastDate
 * @property {?string} expiresAt The last valid date.
 * @property {?number} count
 * @property {?string} bookingId The flight whose check-in recorded the landings.
 * @property {string} enteredBy
 * @property {boolean} verified
 * @property {number} createdAt
 */
export const CURRENCY_ITEM_DEFAULTS = {
  definitionId: null,
  medicalClass: null,
  lastDate: null,
  expiresAt: null,
  count: null,
  bookingId: null,
  verified: false,
};

/**
 * @typedef {object} Endorsement
 * @property {string} id
 * @property {string} memberId
 * @property {string} aircraftType
 * @property {string} date
 * @property {?string} expiresAt The last valid date.
 * @property {string} enteredBy
 * @property {?number} revokedAt
 */
export const ENDORSEMENT_DEFAULTS = { expiresAt: null, revokedAt: null };

/**
 * An item that the organization tracks besides the standard ones.
 * @typedef {object} CurrencyDefinition
 * @property {string} id
 * @property {string} label
 * @property {'none'|'date'|'days'|'months'} validity
 * @property {?number} validityLength In the unit of `validity`.
 * @property {'member'|'instructor'|'staff'} entryRole
 * @property {boolean} blocksSolo
 */
export const CURRENCY_DEFINITION_DEFAULTS = { validityLength: null, blocksSolo: false };

/**
 * The dates that eligibility needs, derived from a member's items and endorsements.
 * @typedef {object} CurrencySummary
 * @property {?string} medicalClass
 * @property {?string} medicalExpiresAt
 * @property {?string} flightReviewDate
 * @property {{ date: string, dayLandingCount: number, nightLandingCount: number }[]} landingEntries
 * @property {{ aircraftType: string, date: string, expiresAt: ?string }[]} endorsements
 * @property {{ definitionId: string, expiresAt: string }[]} customItems
 */
export const CURRENCY_SUMMARY_DEFAULTS = {
  medicalClass: null,
  medicalExpiresAt: null,
  flightReviewDate: null,
  landingEntries: [],
  endorsements: [],
  customItems: [],
};

/**
 * The document `private/currencyJob`.
 * @typedef {object} CurrencyJob
 * @property {string} id
 * @property {string} lastRunDate
 */
