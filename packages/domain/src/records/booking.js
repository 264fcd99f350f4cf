/**
 * A booking as the rules take it, before it is stored or while it is being moved.
 * @typedef {object} BookingDraft
 * @property {string} [id] Present when the draft moves a stored booking.
 * @property {?string} memberId The pilot. Null until staff have chosen one.
 * @property {?string} aircraftId Null for a ground lesson.
 * @property {?string} instructorId Null for a solo flight.
 * @property {number} startAt
 * @property {number} endAt
 * @property {?string} [purpose]
 * @property {?string} [destination]
 * @property {?string} [note]
 * @property {string} [aircraftType] Allows another aircraft of this type when `aircraftId` is taken.
 */

/**
 * @typedef {object} Booking
 * @property {string} id
 * @property {string} orgId
 * @property {string} memberId The pilot.
 * @property {?string} aircraftId Null for a ground lesson.
 * @property {?string} instructorId Null for a solo flight.
 * @property {string[]} participantIds The pilot and the instructor.
 * @property {boolean} isPilotInstructor
 * @property {number} startAt
 * @property {number} endAt
 * @property {number} briefingMinutes For which it holds its people before `startAt`.
 * @property {number} debriefingMinutes For which it holds its people after `endAt`.
 * @property {?number} bookedStartAt From check-out on, the start as booked. An early check-out moves `startAt`.
 * @property {?number} bookedEndAt From check-out on, the end as booked. An early check-in moves `endAt`.
 * @property {string[]} localDates Every local date that the booking overlaps.
 * @property {?string} seriesId
 * @property {?string} importKey A hash of the row that it was imported from.
 * @property {?string} purpose A key of PURPOSE_LABELS. Null means a lesson with an instructor, and a rental without.
 * @property {?string} destination
 * @property {?string} note
 * @property {'requested'|'confirmed'|'checked_out'|'completed'|'cancelled'|'no_show'} status
 * @property {boolean} isSelfDispatched True when its pilot checked it out without staff.
 * @property {?number} checkedOutAt
 * @property {?number} overdueAlertDueAt The due time for which everyone has been told that it is overdue.
 * @property {boolean} wasConfirmed True for a request that was confirmed before it was moved.
 * @property {string[]} keptResourceIds The aircraft or instructor that staff have decided not to replace.
 * @property {boolean} isReleasedTimeClosed True when the time that its last change released must not be offered to standby.
 * @property {boolean} isChangedByClosure True once a closure has converted or kept it, until it moves to another time.
 * @property {boolean} isInStudentRecord False until a booking of format 1 has been changed or migrated.
 * @property {?string} cancelReason A key of CANCEL_REASON_LABELS.
 * @property {boolean} lateCancel
 * @property {boolean} lateCancelWaived
 * @property {boolean} isNoShowWaived
 * @property {?number} hobbsOut
 * @property {?number} hobbsIn
 * @property {?number} tachOut
 * @property {?number} tachIn
 * @property {?number} fuelGal
 * @property {?number} instructorTime In hours, in flight and on the ground.
 * @property {?number} groundTime With an aircraft, the part of `instructorTime` that was on the ground.
 * @property {number} dayLandingCount
 * @property {number} nightLandingCount
 * @property {?string} landingEntryId The random prefix of its landing entries' ids. Nothing on them leads back here.
 * @property {?number} completedAt
 * @property {'none'|'pending'|'sent'|'failed'} billingSyncState
 * @property {string} createdBy
 * @property {number} revision The number of its events.
 * @property {string} lastEventKind
 * @property {number} updatedAt
 */
export const BOOKING_DEFAULTS = {
  aircraftId: null,
  instructorId: null,
  isPilotInstructor: false,
  briefingMinutes: 0,
  debriefingMinutes: 0,
  bookedStartAt: null,
  bookedEndAt: null,
  seriesId: null,
  importKey: null,
  purpose: null,
  destination: null,
  note: null,
  isSelfDispatched: false,
  checkedOutAt: null,
  overdueAlertDueAt: null,
  wasConfirmed: false,
  keptResourceIds: [],
  isReleasedTimeClosed: false,
  isChangedByClosure: false,
  isInStudentRecord: false,
  cancelReason: null,
  lateCancel: false,
  lateCancelWaived: false,
  isNoShowWaived: false,
  hobbsOut: null,
  hobbsIn: null,
  tachOut: null,
  tachIn: null,
  fuelGal: null,
  instructorTime: null,
  groundTime: null,
  dayLandingCount: 0,
  nightLandingCount: 0,
  landingEntryId: null,
  completedAt: null,
  billingSyncState: 'none',
  revision: 0,
};

/**
 * What staff need of the bookings that hold time on one local date, which is its id. It has no text.
 * @typedef {object} DaySummary
 * @property {string} id
 * @property {Object<string, object>} bookings By booking id, the BOOKING_SUMMARY_FIELDS.
 */
export const DAY_SUMMARY_DEFAULTS = { bookings: {} };

export const BOOKING_SUMMARY_FIELDS = [
  'memberId',
  'aircraftId',
  'instructorId',
  'startAt',
  'endAt',
  'briefingMinutes',
  'debriefingMinutes',
  'status',
];

/**
 * @typedef {object} BookingEvent
 * @property {string} id The id of the request that caused it.
 * @property {string} orgId
 * @property {string} bookingId
 * @property {?string} actorId Null for a scheduled job.
 * @property {number} at
 * @property {number} revision The booking's revision after the event.
 * @property {string} kind
 * @property {?string} note
 * @property {object} details Depends on `kind`.
 */
export const BOOKING_EVENT_DEFAULTS = { note: null, details: {} };

/**
 * A pilot's move of a booking to another day inside the notice period, stored under the id of its event.
 * @typedef {object} LateReschedule
 * @property {string} id
 * @property {string} bookingId
 * @property {string} memberId
 * @property {number} startAt The start before the move.
 * @property {boolean} isWaived
 */
export const LATE_RESCHEDULE_DEFAULTS = { isWaived: false };

/**
 * The part of a bulk cancellation that fits one commit, which deletes it. Ids sort in the order in which batches run.
 * @typedef {object} CancellationBatch
 * @property {string} id
 * @property {string} requestId
 * @property {string} createdBy
 * @property {number} createdAt
 * @property {{ reason: string, note: ?string, shouldWaive: boolean, closure: ?object }} cancellation
 * @property {object[]} bookings The `id` of each and, in a batch that cancels, its PLACEMENT_FIELDS.
 * @property {string[]} recipientIds If any, the batch notifies these members of `bookings` and cancels nothing.
 * @property {number} doneCount The number of bookings that the earlier batches cancel.
 * @property {number} totalCount
 */
