/**
 * Time in which an instructor or an aircraft cannot be booked, or a weather closure.
 * @typedef {object} Unavailability
 * @property {string} id
 * @property {string} resourceId `memberId`, `aircraftId` or one of CLOSURE_SCOPES.
 * @property {?string} memberId
 * @property {?string} aircraftId
 * @property {?string} label
 * @property {number} startAt Of the first occurrence.
 * @property {number} endAt Of the first occurrence.
 * @property {?string} rrule An RFC 5545 weekly rule.
 * @property {string[]} skippedDates
 * @property {boolean} hasKeptBookings True when it was saved over bookings, which staff then have to move.
 * @property {string} closureReason Of a closure: a key of CLOSURE_REASON_LABELS.
 * @property {string[]} exemptBookingIds The flights that staff kept in spite of a closure.
 * @property {number} lastEndAt An instant after which no occurrence remains.
 */
export const UNAVAILABILITY_DEFAULTS = {
  memberId: null,
  aircraftId: null,
  label: null,
  rrule: null,
  skippedDates: [],
  hasKeptBookings: false,
  closureReason: 'weather',
  exemptBookingIds: [],
};

/**
 * The busy times of one local date, which is its id.
 * @typedef {object} FreeBusyDay
 * @property {string} id
 * @property {Object<string, FreeBusyEntry>} bookings By booking id.
 */
export const FREE_BUSY_DAY_DEFAULTS = { bookings: {} };

/**
 * @typedef {object} FreeBusyEntry
 * @property {number} startAt
 * @property {number} endAt
 * @property {number} [briefingMinutes]
 * @property {number} [debriefingMinutes]
 * @property {?string} aircraftId
 * @property {string[]} instructorIds The booking's instructor, and its pilot if that member is an instructor.
 * @property {boolean} [isCompleted] A flight that is checked in holds its time until the end of that slot.
 */

/**
 * 30 minutes of one aircraft or member. Its id holds the resource and the start.
 * @typedef {object} Slot
 * @property {string} id
 * @property {string} bookingId
 */

/**
 * @typedef {object} StandbyRequest
 * @property {string} id
 * @property {string} memberId
 * @property {string} aircraftId
 * @property {?string} instructorId
 * @property {number} startAt
 * @property {number} endAt
 * @property {?number} offeredAt When the member was last notified that the time is free.
 */
export const STANDBY_REQUEST_DEFAULTS = { instructorId: null, offeredAt: null };
