/**
 * @typedef {object} Aircraft
 * @property {string} id
 * @property {string} orgId
 * @property {string} registration
 * @property {string} registrationKey The form in which registrations compare.
 * @property {string} type
 * @property {?string} aircraftClass A key of AIRCRAFT_CLASS_LABELS. Null until an admin has set it.
 * @property {boolean} hasTailwheel
 * @property {string} rateCode
 * @property {'available'|'maintenance'|'retired'} status
 * @property {boolean} requiresEndorsement
 * @property {number} hobbs
 * @property {number} tach
 * @property {?string} hobbsBookingId The flight that set `hobbs`.
 * @property {?string} tachBookingId The flight that set `tach`.
 * @property {?string} openBookingId The flight that is checked out.
 * @property {?number} openFlightDueAt The end of that flight, for members who cannot read it.
 * @property {MeterDecrease[]} meterDecreases Those that staff have yet to resolve.
 * @property {HobbsGap[]} hobbsGaps Those that staff have yet to record or dismiss.
 * @property {string[]} unsafeSquawkIds The squawks that stop check-outs until they are reviewed.
 * @property {boolean} hasKeyInstructions
 * @property {?number} classCorrectedAt When an admin last corrected the class of its earlier landings.
 * @property {Inspection[]} inspections
 */
export const AIRCRAFT_DEFAULTS = {
  aircraftClass: null,
  hasTailwheel: false,
  requiresEndorsement: false,
  hobbsBookingId: null,
  tachBookingId: null,
  openBookingId: null,
  openFlightDueAt: null,
  meterDecreases: [],
  hobbsGaps: [],
  unsafeSquawkIds: [],
  hasKeyInstructions: false,
  classCorrectedAt: null,
  inspections: [],
};

/**
 * Hobbs time between two flights that no booking accounts for.
 * @typedef {object} HobbsGap
 * @property {string} id
 * @property {number} at When it was found.
 * @property {?string} previousBookingId The flight before it.
 * @property {string} bookingId The flight after it.
 * @property {{ hobbs: number, tach: ?number }} from
 * @property {{ hobbs: number, tach: ?number }} to
 */

/**
 * Where an aircraft's key is, stored under the aircraft's id.
 * @typedef {object} KeyInstructions
 * @property {string} id
 * @property {string} text
 */

/**
 * A confirmed reading below the one before it.
 * @typedef {object} MeterDecrease
 * @property {'hobbs'|'tach'} meter
 * @property {number} previousReading
 * @property {?string} previousBookingId The flight that set `previousReading`.
 * @property {number} reading
 * @property {?string} bookingId The flight that was checked out at `reading`. Null for an edit of the aircraft.
 */

/**
 * An entry of an aircraft's history other than a flight.
 * @typedef {object} AircraftEvent
 * @property {string} id
 * @property {string} aircraftId
 * @property {string} actorId
 * @property {number} at
 * @property {'signed_off'|'meter_reset'|'meters_edited'|'status_changed'|'gap_dismissed'} kind
 * @property {object} details Depends on `kind`.
 */

/**
 * @typedef {object} Inspection
 * @property {string} id
 * @property {string} kind A key of INSPECTION_PRESETS, or 'custom'.
 * @property {string} label
 * @property {'calendar'|'days'|'tach'} basis
 * @property {number} interval In the unit of `basis`: months, days or tach hours.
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
 * @property {boolean} isUnsafe True when a pilot marked it as unsafe to fly.
 * @property {'open'|'deferred'|'resolved'} state
 * @property {?string} note
 * @property {?string} notedBy Who wrote `note`.
 * @property {string} reportedBy
 * @property {number} reportedAt
 * @property {number} updatedAt
 */
export const SQUAWK_DEFAULTS = { isGrounding: false, isUnsafe: false, state: 'open', note: null, notedBy: null };
