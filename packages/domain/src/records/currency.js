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
 * @property {?string} aircraftClass Of landings. Null if they were typed, or their aircraft has no class, from before classes.
 * @property {boolean} hasTailwheel
 * @property {boolean} isFromFlight True for landings from a check-in. Instructors can read them, so they identify no flight.
 * @property {?string} enteredBy Null for landings from a check-in.
 * @property {boolean} isEnteredByInstructor
 * @property {boolean} verified
 * @property {number} createdAt
 */
export const CURRENCY_ITEM_DEFAULTS = {
  definitionId: null,
  medicalClass: null,
  lastDate: null,
  expiresAt: null,
  count: null,
  aircraftClass: null,
  hasTailwheel: false,
  isFromFlight: false,
  isEnteredByInstructor: false,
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
 * @property {boolean} isEnteredByInstructor
 * @property {number} createdAt 0 if it was stored in format 1.
 * @property {?number} revokedAt
 * @property {?string} revokedBy
 */
export const ENDORSEMENT_DEFAULTS = {
  expiresAt: null,
  isEnteredByInstructor: false,
  createdAt: 0,
  revokedAt: null,
  revokedBy: null,
};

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
 * @property {?string} verifiedMedicalExpiresAt Of the newest verified medical.
 * @property {?string} verifiedFlightReviewExpiresAt Of the newest verified flight review.
 * @property {object[]} unverifiedItems The id, kind and dates of each item that counts and is not verified.
 * @property {{ date: string, aircraftClass: ?string, hasTailwheel: boolean, dayLandingCount: number, nightLandingCount: number }[]} landingEntries
 * @property {{ aircraftType: string, date: string }[]} flownTypes The last flight here in each type, as pilot or instructor.
 * @property {{ aircraftType: string, date: string, expiresAt: ?string }[]} endorsements
 * @property {{ definitionId: string, expiresAt: string }[]} customItems
 */
export const CURRENCY_SUMMARY_DEFAULTS = {
  medicalClass: null,
  medicalExpiresAt: null,
  flightReviewDate: null,
  verifiedMedicalExpiresAt: null,
  verifiedFlightReviewExpiresAt: null,
  unverifiedItems: [],
  flownTypes: [],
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
