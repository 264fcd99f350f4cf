import { OPEN_STATUSES, SCHEDULED_STATUSES } from '@ramplight/domain';
import { defineOperation } from './operations';

/** One booking. */
export function getBookingQuery(bookingId) {
  return { collectionPath: 'bookings', id: bookingId };
}

/** The history of a booking, newest first. */
export function getBookingEventsQuery(bookingId) {
  return { collectionPath: `bookings/${bookingId}/events`, order: ['revision', 'desc'] };
}

/** A member's bookings, as pilot or instructor, that end after `fromAt` or are still checked out, earliest first. */
export function getScheduleQuery(memberId, fromAt) {
  return {
    collectionPath: 'bookings',
    filters: [['participantIds', 'array-contains', memberId]],
    anyOf: [[['endAt', '>', fromAt]], [['status', '==', 'checked_out']]],
    order: ['endAt'],
    ownerId: memberId,
    storageKey: 'upcoming',
  };
}

/** A member's bookings that ended by `untilAt`, latest first. */
export function getPastBookingsQuery(memberId, untilAt, maxCount) {
  return {
    collectionPath: 'bookings',
    filters: [
      ['participantIds', 'array-contains', memberId],
      ['endAt', '<=', untilAt],
    ],
    order: ['endAt', 'desc'],
    maxCount,
    ownerId: memberId,
    storageKey: 'past',
  };
}

export const RECENT_FLIGHT_COUNT = 5;

/** The last flights that a member completed as the pilot, latest first. */
export function getRecentFlightsQuery(memberId) {
  return {
    collectionPath: 'bookings',
    filters: [
      ['participantIds', 'array-contains', memberId],
      ['memberId', '==', memberId],
      ['status', '==', 'completed'],
    ],
    order: ['endAt', 'desc'],
    maxCount: RECENT_FLIGHT_COUNT,
    ownerId: memberId,
    storageKey: 'recent',
    isReadOnce: true,
  };
}

/** Every booking that touches a local date. Staff only. */
export function getDayBookingsQuery(date) {
  return { collectionPath: 'bookings', filters: [['localDates', 'array-contains', date]] };
}

/** By date, the query for that local date's DaySummary. Its result is null when nothing is booked. Staff only. */
export function getDaySummaryQueries(dates) {
  return Object.fromEntries(dates.map((date) => [date, { collectionPath: 'daySummaries', id: date }]));
}

/**
 * The bookings that wait for the desk: those that are out, the requests that end after `startAt`, and the confirmed
 * ones that ended within the range. Staff only.
 */
export function getPendingBookingsQuery({ startAt, endAt }) {
  return {
    collectionPath: 'bookings',
    anyOf: [
      [['status', '==', 'checked_out']],
      [
        ['status', '==', 'requested'],
        ['endAt', '>', startAt],
      ],
      [
        ['status', '==', 'confirmed'],
        ['endAt', '>', startAt],
        ['endAt', '<=', endAt],
      ],
    ],
    order: ['endAt'],
  };
}

/** The bookings that start in a range, by default the requested and confirmed ones. Staff only. */
export function getScheduledBookingsQuery({ startAt, endAt }, statuses = SCHEDULED_STATUSES) {
  return {
    collectionPath: 'bookings',
    filters: [
      ['status', 'in', statuses],
      ['startAt', '>=', startAt],
      ['startAt', '<', endAt],
    ],
    order: ['startAt'],
  };
}

/** The open bookings of an aircraft that end after `fromAt`. Staff only. */
export function getAircraftBookingsQuery(aircraftId, fromAt) {
  return {
    collectionPath: 'bookings',
    filters: [
      ['aircraftId', '==', aircraftId],
      ['status', 'in', OPEN_STATUSES],
      ['endAt', '>', fromAt],
    ],
    order: ['endAt'],
  };
}

/** The latest completed flights of an aircraft. Staff only. */
export function getAircraftFlightsQuery(aircraftId, maxCount) {
  return {
    collectionPath: 'bookings',
    filters: [
      ['aircraftId', '==', aircraftId],
      ['status', '==', 'completed'],
    ],
    order: ['endAt', 'desc'],
    maxCount,
  };
}

/** A list with the flight that took the aircraft after `booking`. Staff only. */
export function getNextFlightQuery({ aircraftId, endAt }) {
  return {
    collectionPath: 'bookings',
    filters: [
      ['aircraftId', '==', aircraftId],
      ['status', 'in', ['checked_out', 'completed']],
      ['endAt', '>', endAt],
    ],
    order: ['endAt'],
    maxCount: 1,
  };
}

/** A list with the next batch of a member's bulk cancellation. */
export function getCancellationBatchQuery(memberId) {
  return { collectionPath: 'cancellationBatches', filters: [['createdBy', '==', memberId]], maxCount: 1 };
}

/** A member's standby requests that end after `fromAt`. */
export function getStandbyRequestsQuery(memberId, fromAt) {
  return {
    collectionPath: 'standbyRequests',
    filters: [
      ['memberId', '==', memberId],
      ['endAt', '>', fromAt],
    ],
    order: ['endAt'],
  };
}

/** Returns the input that names a booking at the revision that the caller sees. */
export function getBookingReference(booking) {
  return { bookingId: booking.id, expectedRevision: booking.revision };
}

/** Books a draft. Returns { bookingId }. */
export const createBooking = defineOperation('createBooking');

/** Moves a booking under the same id. */
export const rescheduleBooking = defineOperation('rescheduleBooking');

/** Changes the purpose, destination or note. */
export const updateBookingDetails = defineOperation('updateBookingDetails');

/** Cancels a booking, and optionally the rest of its series. */
export const cancelBooking = defineOperation('cancelBooking');

/** Cancels bookings on the operator's behalf, so late flags are waived. */
export const cancelBookings = defineOperation('cancelBookings', { isBulk: true });

/** Returns { occurrences } with the error, if any, that each week would give. */
export const previewSeries = defineOperation('previewSeries');

/** Books the chosen weeks. Returns { results } with one entry for each. */
export const createSeries = defineOperation('createSeries', { isBulk: true });

/** Asks to be told when an aircraft becomes free. */
export const joinStandby = defineOperation('joinStandby');

/** Withdraws a standby request. */
export const leaveStandby = defineOperation('leaveStandby');
