/**
 * @typedef {object} Aircraft
 * @property {string} id
 * @property {string} orgId
 * @property {string} registration
 * @property {string} registrationKey The form in which registrations compare.
 * @property {string} type
 * @property {string} rateCode
 * @property {'available'|'maintenance'|'retired'} status
 * @property {boolean} requiresEndorsement
 * @property {number} hobbs
 * @property {number} tach
 * @property {?string} hobbsBookingId The flight that set `hobbs`.
 * @property {?string} tachBookingId The flight that set `tach`.
 * @property {?string} openBookingId The flight that is checked out.
 * @property {Inspection[]} inspections
 */
export const AIRCRAFT_DEFAULTS = {
  requiresEndorsement: false,
  hobbsBookingId: null,
  tachBookingId: null,
  openBookingId: null,
  inspections: [],
};

/**
 * @typedef {object} Inspection
 * @property {string} id
 * @property {string} kind A key of INSPECTION_PRESETS, or 'custom'.
 * @property {string} label
 * @property {'calendar'|'tach'} basis
 * @property {number} interval In the unit of `basis`: months or tach hours.
 * @property {boolean} isRequired
 * @property {?string} lastDate
 * @property {?number} lastInspectionHours
 * @property {?number} previousDueHours The tach reading at which the last 100-hour inspection was due.
 */
export const INSPECTION_DEFAULTS = { lastDate: null, lastInspectionHours: null, previousDueHours: null };

/**
 * @typedef {object} Squawk
 * @property {string} id
 * @property {string} aircraftId
 * @property {string} description
 * @property {boolean} isGrounding
 * @property {'open'|'deferred'|'resolved'} state
 * @property {?string} note
 * @property {string} reportedBy
 * @property {number} reportedAt
 * @property {number} updatedAt
 */
export const SQUAWK_DEFAULTS = { isGrounding: false, state: 'open', note: null };
