import { isEqual, uniqBy } from 'es-toolkit';
import { canFly } from '../aircraft/classes.js';
import { isSameAircraftType } from '../aircraft/identity.js';
import { checkEligibility } from '../booking/eligibility.js';
import { DAY_MINUTES, HOUR_MS } from '../time/duration.js';
import { getLocalDate } from '../time/timeZone.js';
import { listBusyIntervals } from './busyIndex.js';
import { getSpanBusyIndex, listCandidateIntervals, listEligibleAircraft, listStartTimes } from './nextFree.js';
import { listClosureScopes } from './unavailability.js';
import { findWorkingDay, teachesIn } from './workingHours.js';

/** By part of the day, the `startMinutes` of a TimeSearch. */
export const DAY_PARTS = {
  any: [0, DAY_MINUTES],
  morning: [0, 12 * 60],
  afternoon: [12 * 60, 17 * 60],
  evening: [17 * 60, DAY_MINUTES],
};

function findFailureCode(search, date, { organization }) {
  const { pilot, aircraftList, instructors, currencyDefinitions } = search;
  const instructorOptions = instructors.length > 0 ? uniqBy(instructors, ({ isCurrent }) => isCurrent) : [null];
  const isEligible = (instructor) => listEligibleAircraft({ ...search, instructor, organization }, date).length > 0;
  if (!pilot || !aircraftList?.length || instructorOptions.some(isEligible)) {
    return null;
  }
  const flight = {
    pilot,
    aircraft: aircraftList[0],
    instructor: instructorOptions[0],
    organization,
    currencyDefinitions,
    flightDate: date,
  };
  return checkEligibility(flight).failureCodes[0];
}

/** Returns { kind } for what keeps a search from every start on `date`. The kind `not_eligible` has a `failureCode`, and `closed` a `closure`. */
function findEmptyReason(search, date, context) {
  const intervals = listCandidateIntervals(search, date, context);
  const isEveryInstructor = (test) => search.instructors.length > 0 && search.instructors.every(test);
  if (
    search.aircraftList &&
    isEveryInstructor((instructor) => !search.aircraftList.some((aircraft) => teachesIn(instructor, aircraft)))
  ) {
    return { kind: 'type_not_taught' };
  }
  if (isEveryInstructor((instructor) => instructor.workingHours && !findWorkingDay(instructor, date))) {
    return { kind: 'day_off' };
  }
  if (intervals.length === 0) {
    return { kind: date === getLocalDate(context.now, context.organization.timezone) ? 'past' : 'outside_hours' };
  }
  const failureCode = findFailureCode(search, date, context);
  if (failureCode) {
    return { kind: 'not_eligible', failureCode };
  }
  const { pilot, aircraftList, instructors, storedBooking } = search;
  const busyIndex = getSpanBusyIndex(search, intervals, context.organization.timezone);
  const isAlwaysBusy = (resourceId, isRelevant = () => true) =>
    intervals.every((interval) =>
      listBusyIntervals(busyIndex, resourceId, interval).some(
        (busy) => (!storedBooking || busy.bookingId !== storedBooking.id) && isRelevant(busy),
      ),
    );
  const areAllBusy = (resources, isRelevant) =>
    resources?.length > 0 && resources.every(({ id }) => isAlwaysBusy(id, isRelevant));
  const scopes = aircraftList?.some(canFly)
    ? listClosureScopes({ aircraftId: aircraftList[0].id, instructorId: instructors[0]?.id })
    : [];
  const closedScope = scopes.find((scope) => isAlwaysBusy(scope));
  if (closedScope) {
    const [{ unavailability }] = listBusyIntervals(busyIndex, closedScope, intervals[0]);
    return { kind: 'closed', closure: unavailability };
  }
  const tests = {
    instructor_away: () => areAllBusy(instructors, ({ unavailability }) => unavailability),
    pilot_busy: () => pilot && isAlwaysBusy(pilot.id, ({ bookingId }) => bookingId),
    instructor_full: () => areAllBusy(instructors),
    aircraft_full: () => areAllBusy(aircraftList) || instructors.length === 0,
  };
  return { kind: Object.keys(tests).find((kind) => tests[kind]()) ?? 'no_common_time' };
}

/** Returns { kind, drafts } for the smallest change of a search that finds a time on `date`, or null. */
function findAlternative(search, date, context) {
  const { aircraftList, instructors, otherAircraft, otherInstructors, durationMs } = search;
  const listDrafts = (changes) => listStartTimes({ ...search, ...changes }, date, context);

  function listWithOneInstructor() {
    const [draft] = otherInstructors.length > 0 ? listDrafts({ instructors: otherInstructors }) : [];
    return draft ? listDrafts({ instructors: otherInstructors.filter(({ id }) => id === draft.instructorId) }) : [];
  }

  function listInOneType() {
    const [draft] = aircraftList ? listDrafts({ aircraftList: otherAircraft }) : [];
    const type = draft && otherAircraft.find(({ id }) => id === draft.aircraftId).type;
    return draft
      ? listDrafts({ aircraftList: otherAircraft.filter((aircraft) => isSameAircraftType(aircraft.type, type)) })
      : [];
  }

  const searches = {
    day_part: () => (isEqual(search.startMinutes, DAY_PARTS.any) ? [] : listDrafts({ startMinutes: DAY_PARTS.any })),
    instructor: () => (instructors.length > 0 || findFailureCode(search, date, context) ? listWithOneInstructor() : []),
    aircraft: listInOneType,
    length: () => (durationMs > HOUR_MS ? listDrafts({ durationMs: HOUR_MS }) : []),
  };
  for (const [kind, listAlternativeDrafts] of Object.entries(searches)) {
    const drafts = listAlternativeDrafts();
    if (drafts.length > 0) {
      return { kind, drafts };
    }
  }
  return null;
}

/**
 * Returns { date, drafts } for a TimeSearch, and for a day without drafts also its `reason` and `alternative`. An
 * alternative can use `search.otherInstructors` or `search.otherAircraft`.
 */
export function planDay(search, date, context) {
  const drafts = listStartTimes(search, date, context);
  if (drafts.length > 0) {
    return { date, drafts };
  }
  return {
    date,
    drafts,
    reason: findEmptyReason(search, date, context),
    alternative: findAlternative(search, date, context),
  };
}
