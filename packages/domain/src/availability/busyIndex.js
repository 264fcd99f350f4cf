import { isHoldingSlots } from '../booking/actions.js';
import { DomainError } from '../errors.js';
import { hasOverlap } from '../time/slots.js';
import { expandUnavailability, listClosureScopes } from './unavailability.js';

// A busy index maps a resource id to its busy intervals. An interval has either `bookingId` or `unavailability`.

export function addBusyInterval(busyIndex, resourceId, interval) {
  if (!busyIndex.has(resourceId)) {
    busyIndex.set(resourceId, []);
  }
  busyIndex.get(resourceId).push(interval);
}

/** Returns the busy intervals of a resource that overlap `range`. */
export function listBusyIntervals(busyIndex, resourceId, range) {
  return (busyIndex.get(resourceId) ?? []).filter((interval) => hasOverlap(interval, range));
}

/**
 * Builds the busy index for `range`. Free/busy documents do not name pilots, so `knownBookings` adds the people on the
 * bookings that the caller can read.
 */
export function buildBusyIndex({ freeBusyDays = [], knownBookings = [], unavailabilities, range, timeZone }) {
  // A booking that crosses midnight is in several free/busy documents, so entries are collected by booking id.
  const entries = new Map();
  for (const freeBusyDay of freeBusyDays) {
    for (const [bookingId, { startAt, endAt, aircraftId, instructorIds }] of Object.entries(freeBusyDay.bookings)) {
      entries.set(bookingId, { startAt, endAt, resourceIds: [aircraftId, ...instructorIds] });
    }
  }
  for (const { id, startAt, endAt, aircraftId, participantIds } of knownBookings.filter(isHoldingSlots)) {
    entries.set(id, { startAt, endAt, resourceIds: [aircraftId, ...participantIds] });
  }

  const busyIndex = new Map();
  for (const [bookingId, { startAt, endAt, resourceIds }] of entries) {
    for (const resourceId of resourceIds.filter(Boolean)) {
      addBusyInterval(busyIndex, resourceId, { bookingId, startAt, endAt });
    }
  }
  for (const unavailability of unavailabilities) {
    for (const interval of expandUnavailability(unavailability, range, timeZone)) {
      addBusyInterval(busyIndex, unavailability.resourceId, { ...interval, unavailability });
    }
  }
  return busyIndex;
}

/** A draft with an `id` moves an existing booking, which cannot conflict with itself. */
function isConflicting(interval, draft) {
  return hasOverlap(interval, draft) && (!interval.bookingId || interval.bookingId !== draft.id);
}

function findResourceConflict(busyIndex, resource, resourceId, draft) {
  const interval = busyIndex.get(resourceId)?.find((candidate) => isConflicting(candidate, draft));
  return interval ? { code: interval.bookingId ? 'slot_taken' : 'resource_unavailable', resource } : null;
}

function findPilotConflict(busyIndex, draft) {
  const isBusy = busyIndex
    .get(draft.memberId)
    ?.some((interval) => interval.bookingId && isConflicting(interval, draft));
  return isBusy ? { code: 'pilot_busy', resource: 'pilot' } : null;
}

function findClosureConflict(busyIndex, draft) {
  const conflicts = listClosureScopes(draft).map((scope) => findResourceConflict(busyIndex, scope, scope, draft));
  return conflicts.find(Boolean) ?? null;
}

/** Returns { code, resource } for the first conflict of a booking draft, or null when its time is free. */
export function findConflict(busyIndex, draft) {
  return (
    findPilotConflict(busyIndex, draft) ??
    findResourceConflict(busyIndex, 'aircraft', draft.aircraftId, draft) ??
    findResourceConflict(busyIndex, 'instructor', draft.instructorId, draft) ??
    findClosureConflict(busyIndex, draft)
  );
}

export function buildConflictError({ code, resource }) {
  return new DomainError(code, 'Resource is busy in the requested interval', { resource });
}
