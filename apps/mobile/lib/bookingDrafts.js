import {
  canFly,
  getLocalDate,
  getLocalMinute,
  HOUR_MS,
  isInService,
  isSameAircraftType,
  isStaff,
  listLocalDates,
  PLACEMENT_FIELDS,
} from '@ramplight/domain';
import { pick } from 'es-toolkit';

const DEFAULT_DURATION_HOURS = 2;

// An aircraft filter is one of these two constants, { type } or { aircraftId }.
export const ANY_AIRCRAFT = {};
export const GROUND_LESSON = { isGroundLesson: true };

/** The `instructorId` of a search that takes whichever instructor is free. */
export const ANY_INSTRUCTOR = 'any';

/** Returns the instructors that a search allows. There are none for a solo flight. */
export function listSearchInstructors({ instructorId, memberId, aircraftFilter }, instructors) {
  const allowsAny = instructorId === ANY_INSTRUCTOR || (!instructorId && aircraftFilter.isGroundLesson);
  return instructors.filter(({ id }) => (allowsAny ? id !== memberId : id === instructorId));
}

/** Returns the aircraft to suggest, or null for a ground lesson. A simulator is suggested only when it is asked for. */
export function listSuggestedAircraft({ isGroundLesson, type, aircraftId }, aircraftList) {
  if (isGroundLesson) {
    return null;
  }
  return type || aircraftId ? aircraftList : aircraftList.filter(canFly);
}

export function isTrip(interval, timeZone) {
  return listLocalDates(interval, timeZone).length > 1;
}

export function getDefaultDuration({ maxBookingHours }) {
  return Math.min(DEFAULT_DURATION_HOURS, maxBookingHours) * HOUR_MS;
}

/** Returns the grid's search for the time and participants of a booking or draft. */
export function buildSearchFromBooking(booking, timeZone) {
  return {
    date: getLocalDate(booking.startAt, timeZone),
    startMinute: getLocalMinute(booking.startAt, timeZone),
    durationMs: booking.endAt - booking.startAt,
    aircraftFilter: booking.aircraftId ? ANY_AIRCRAFT : GROUND_LESSON,
    instructorId: booking.instructorId,
    memberId: booking.memberId,
  };
}

/** An aircraft that is out of service is never offered. */
export function filterBookableAircraft(fleet, { type, aircraftId, isGroundLesson }, today) {
  const isMatch = (aircraft) =>
    (!type || isSameAircraftType(aircraft.type, type)) && (!aircraftId || aircraft.id === aircraftId);
  return isGroundLesson ? [] : fleet.filter((aircraft) => isMatch(aircraft) && isInService(aircraft, today));
}

/** Returns the filter for the aircraft type of `booking`, or for any aircraft when none of that type is in service. */
export function getSameTypeFilter({ aircraftId }, fleet, today) {
  if (!aircraftId) {
    return GROUND_LESSON;
  }
  const filter = { type: fleet.find(({ id }) => id === aircraftId).type };
  return filterBookableAircraft(fleet, filter, today).length > 0 ? filter : ANY_AIRCRAFT;
}

/** Returns what changes on a draft or search once `memberId` is its pilot. An instructor who books for someone else teaches them. */
export function assignPilot({ instructorId }, memberId, caller) {
  if (!isStaff(caller) && memberId !== caller.id) {
    return { memberId, instructorId: caller.id };
  }
  return instructorId === memberId ? { memberId, instructorId: null } : { memberId };
}

export function canChangeInstructor({ memberId }, caller) {
  return isStaff(caller) || memberId === caller.id;
}

/** Returns the draft that moves `booking`, without a change yet. */
export function buildDraftFromBooking(booking) {
  return pick(booking, ['id', 'memberId', ...PLACEMENT_FIELDS]);
}

/** Applies to the current version of a booking the changes that `draft` makes to the opened one. */
export function rebaseDraft(draft, openedBooking, currentBooking) {
  const hasNewTimes = draft.startAt !== openedBooking.startAt || draft.endAt !== openedBooking.endAt;
  const unchangedFields = PLACEMENT_FIELDS.filter((field) => draft[field] === openedBooking[field]);
  return { ...draft, ...pick(currentBooking, unchangedFields), ...(hasNewTimes && pick(draft, ['startAt', 'endAt'])) };
}

export const CONFLICT_CODES = ['slot_taken', 'pilot_busy', 'resource_unavailable'];
