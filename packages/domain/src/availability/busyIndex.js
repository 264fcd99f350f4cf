import { omit } from 'es-toolkit';
import { isHoldingSlots } from '../booking/actions.js';
import { listBriefingIntervals } from '../booking/briefing.js';
import { hasOverlap } from '../time/slots.js';
import { CLOSURE_SCOPES, expandUnavailability, listClosureScopes } from './unavailability.js';

// A busy index is { getIntervals(resourceId) }. Each interval has either `bookingId` or `unavailability`, and a booking's
// briefing time has `isBriefing`.

function addToGroup(groups, key, value) {
  if (!groups.has(key)) {
    groups.set(key, []);
  }
  groups.get(key).push(value);
}

/** Returns the busy intervals of a resource that overlap `range`. */
export function listBusyIntervals(busyIndex, resourceId, range) {
  return busyIndex.getIntervals(resourceId).filter((interval) => hasOverlap(interval, range));
}

/**
 * Builds the busy index for `range`. Free/busy documents do not name pilots, so `knownBookings` adds the participants of the
 * bookings that the caller can read.
 */
export function buildBusyIndex({ freeBusyDays = [], knownBookings = [], unavailabilities, range, timeZone }) {
  // A booking that crosses midnight is in several free/busy documents, so entries are collected by booking id.
  const entries = new Map();
  for (const freeBusyDay of freeBusyDays) {
    for (const [bookingId, entry] of Object.entries(freeBusyDay.bookings)) {
      entries.set(bookingId, { entry, memberIds: entry.instructorIds });
    }
  }
  for (const booking of knownBookings.filter(isHoldingSlots)) {
    entries.set(booking.id, { entry: booking, memberIds: booking.participantIds });
  }

  const bookedByResource = new Map();
  for (const [bookingId, { entry, memberIds }] of entries) {
    for (const resourceId of [entry.aircraftId, ...memberIds].filter(Boolean)) {
      addToGroup(bookedByResource, resourceId, { bookingId, startAt: entry.startAt, endAt: entry.endAt });
    }
    for (const interval of listBriefingIntervals(entry)) {
      memberIds.forEach((memberId) =>
        addToGroup(bookedByResource, memberId, { bookingId, ...interval, isBriefing: true }),
      );
    }
  }

  // Expanding a recurrence is the slow part, so it is done only for the resources that are asked for.
  const intervalsByResource = new Map();
  function getIntervals(resourceId) {
    if (!intervalsByResource.has(resourceId)) {
      const unavailableIntervals = unavailabilities
        .filter((unavailability) => unavailability.resourceId === resourceId)
        .flatMap((unavailability) =>
          expandUnavailability(unavailability, range, timeZone).map((interval) => ({ ...interval, unavailability })),
        );
      intervalsByResource.set(resourceId, [...(bookedByResource.get(resourceId) ?? []), ...unavailableIntervals]);
    }
    return intervalsByResource.get(resourceId);
  }

  return { getIntervals };
}

/** Returns a busy index with the intervals of all `busyIndexes`. */
export function mergeBusyIndexes(busyIndexes) {
  return busyIndexes.length === 1
    ? busyIndexes[0]
    : { getIntervals: (resourceId) => busyIndexes.flatMap((busyIndex) => busyIndex.getIntervals(resourceId)) };
}

/** Returns the busy index of intervals that each have a `resourceId`. */
export function indexBusyIntervals(intervals) {
  return { getIntervals: (resourceId) => intervals.filter((interval) => interval.resourceId === resourceId) };
}

/** Returns a busy index with those intervals of `busyIndex` for which `isKept(interval, resourceId)` is true. */
export function filterBusyIndex(busyIndex, isKept) {
  return {
    getIntervals: (resourceId) => busyIndex.getIntervals(resourceId).filter((interval) => isKept(interval, resourceId)),
  };
}

/** A draft with an `id` moves an existing booking, which conflicts neither with itself nor with a closure that kept it. */
function isConflicting(interval, draft) {
  const { bookingId, unavailability } = interval;
  return (
    hasOverlap(interval, draft) &&
    (unavailability ? !unavailability.exemptBookingIds.includes(draft.id) : bookingId !== draft.id)
  );
}

/** Returns what the caller is told of a conflict. */
export function getConflictDetails({ resource, interval }) {
  return CLOSURE_SCOPES.includes(resource)
    ? { resource, closureReason: interval.unavailability.closureReason }
    : { resource };
}

export function findResourceConflict(busyIndex, resource, resourceId, draft) {
  const interval = busyIndex.getIntervals(resourceId).find((candidate) => isConflicting(candidate, draft));
  if (!interval) {
    return null;
  }
  const { bookingId } = interval;
  return { code: bookingId ? 'slot_taken' : 'resource_unavailable', resource, bookingId, interval };
}

function findPilotConflict(busyIndex, draft) {
  const interval = busyIndex
    .getIntervals(draft.memberId)
    .find((candidate) => candidate.bookingId && isConflicting(candidate, draft));
  return interval ? { code: 'pilot_busy', resource: 'pilot', bookingId: interval.bookingId, interval } : null;
}

function findClosureConflict(busyIndex, draft, aircraftById) {
  const conflicts = listClosureScopes(draft, aircraftById).map((scope) =>
    findResourceConflict(busyIndex, scope, scope, draft),
  );
  return conflicts.find(Boolean) ?? null;
}

/**
 * Returns { code, resource, bookingId, interval } for the first conflict of a booking draft, or null when its time is
 * free. With `ignoresExemption`, a closure that kept the booking applies to it again.
 */
export function findConflict(busyIndex, draft, aircraftById, { ignoresExemption = false } = {}) {
  return (
    findPilotConflict(busyIndex, draft) ??
    findResourceConflict(busyIndex, 'aircraft', draft.aircraftId, draft) ??
    findResourceConflict(busyIndex, 'instructor', draft.instructorId, draft) ??
    findClosureConflict(busyIndex, ignoresExemption ? omit(draft, ['id']) : draft, aircraftById)
  );
}
