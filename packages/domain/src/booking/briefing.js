import { clamp, isEqual, pick } from 'es-toolkit';
import { MINUTE_MS } from '../time/duration.js';
import { getNextSlotStart, hasOverlap, listFreeIntervals } from '../time/slots.js';

// A lesson in an aircraft or simulator holds its two people for `briefingMinutes` before it and `debriefingMinutes`
// after it. A draft may lack both fields.

export const NO_BRIEFING = { briefingMinutes: 0, debriefingMinutes: 0 };

export const BRIEFING_FIELDS = Object.keys(NO_BRIEFING);

/** Returns the time for which a booking holds its pilot and instructor. */
export function getParticipantInterval({ startAt, endAt, briefingMinutes = 0, debriefingMinutes = 0 }) {
  return { startAt: startAt - briefingMinutes * MINUTE_MS, endAt: endAt + debriefingMinutes * MINUTE_MS };
}

/** Returns the briefing before a booking and the one after it, as far as it has them. */
export function listBriefingIntervals(booking) {
  return listFreeIntervals(getParticipantInterval(booking), [booking]);
}

/** Returns the draft with all the briefing time that the organization's rules give it. */
export function addFullBriefing(draft, organization) {
  return { ...draft, ...(draft.instructorId && draft.aircraftId ? pick(organization, BRIEFING_FIELDS) : NO_BRIEFING) };
}

/** Returns the briefing fields of `booking`, shortened to the parts that adjoin it and avoid `busyIntervals`. */
export function fitBriefing(booking, busyIntervals) {
  const freeIntervals = listBriefingIntervals(booking).flatMap((interval) =>
    listFreeIntervals(interval, busyIntervals),
  );
  const getMinutes = (interval) => (interval ? (interval.endAt - interval.startAt) / MINUTE_MS : 0);
  return {
    briefingMinutes: getMinutes(freeIntervals.find(({ endAt }) => endAt === booking.startAt)),
    debriefingMinutes: getMinutes(freeIntervals.find(({ startAt }) => startAt === booking.endAt)),
  };
}

/** Returns `booking` at the times of `interval`, with the briefing time that remains of what it held. */
export function retimeBooking(booking, { startAt = booking.startAt, endAt = booking.endAt }) {
  const held = getParticipantInterval(booking);
  return {
    ...booking,
    startAt,
    endAt,
    briefingMinutes: clamp((startAt - held.startAt) / MINUTE_MS, 0, booking.briefingMinutes),
    debriefingMinutes: clamp((held.endAt - endAt) / MINUTE_MS, 0, booking.debriefingMinutes),
  };
}

/** Returns { before, after } for each of `otherBookings` whose briefing time `flight` takes from one of its people. */
export function listBriefingReductions(flight, otherBookings) {
  return otherBookings
    .filter(({ participantIds }) => [flight.memberId, flight.instructorId].some((id) => participantIds.includes(id)))
    .map((before) => ({ before, after: { ...before, ...fitBriefing(before, [flight]) } }))
    .filter(({ before, after }) => !isEqual(before, after));
}

/** Returns the times, as { resource, startAt, endAt }, that the briefing of a draft cannot take. */
export function listBriefingConflicts(draft, busyIndex, { organization, now }) {
  const listIntervals = (resource, resourceId) =>
    busyIndex
      .getIntervals(resourceId)
      .filter(({ bookingId }) => (bookingId ? bookingId !== draft.id : resource === 'instructor'))
      .map(({ startAt, endAt }) => ({ resource, startAt, endAt }));
  return [
    { resource: 'past', startAt: 0, endAt: getNextSlotStart(now, organization.timezone) },
    ...listIntervals('pilot', draft.memberId),
    ...listIntervals('instructor', draft.instructorId),
  ];
}

/** Returns the first briefingConflict to the full briefing time of a draft, or undefined. */
export function findBriefingConflict(draft, busyIndex, context) {
  const intervals = listBriefingIntervals(addFullBriefing(draft, context.organization));
  return intervals.length === 0
    ? undefined
    : listBriefingConflicts(draft, busyIndex, context).find((briefingConflict) =>
        intervals.some((interval) => hasOverlap(interval, briefingConflict)),
      );
}

/** True when a move leaves a lesson's people and times as they are, so that its briefing time stays too. */
export function keepsBriefing(draft, storedBooking) {
  return (
    Boolean(storedBooking?.aircraftId && draft.aircraftId) &&
    ['startAt', 'endAt', 'instructorId'].every((field) => draft[field] === storedBooking[field])
  );
}

/** Returns the briefing fields with which a draft is stored: the part that is free and not past. */
export function getBriefing(draft, { busyIndex, storedBooking }, context) {
  if (keepsBriefing(draft, storedBooking)) {
    return pick(storedBooking, BRIEFING_FIELDS);
  }
  return fitBriefing(addFullBriefing(draft, context.organization), listBriefingConflicts(draft, busyIndex, context));
}
