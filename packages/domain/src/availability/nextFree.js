import { compact, memoize, range, uniq, uniqBy } from 'es-toolkit';
import { findBriefingConflict } from '../booking/briefing.js';
import { checkEligibility } from '../booking/eligibility.js';
import { buildRecordLookup } from '../booking/recordLookup.js';
import { getEarliestStart, getLastBookableDate } from '../booking/timeLimits.js';
import { findBookingViolation } from '../booking/violations.js';
import { DAY_MINUTES, DAY_MS, MINUTE_MS, SLOT_MS } from '../time/duration.js';
import { listLocalDates } from '../time/slots.js';
import { getInstant } from '../time/timeZone.js';
import { findConflict, findResourceConflict, mergeBusyIndexes } from './busyIndex.js';
import { findWorkingDay, teachesIn } from './workingHours.js';

export const SUGGESTION_DAY_COUNT = 14;

/**
 * A search for free times.
 * @typedef {object} TimeSearch
 * @property {?MemberProfile} pilot Null until staff have chosen one.
 * @property {?Aircraft[]} aircraftList In order of preference. Null for a ground lesson.
 * @property {Instructor[]} instructors In order of preference. Empty for a solo flight.
 * @property {number} durationMs
 * @property {[number, number]} [startMinutes] The half-open range of local minutes in which to start.
 * @property {Booking} [storedBooking] The booking that is being moved.
 * @property {CurrencyDefinition[]} currencyDefinitions
 * @property {function(string): object} getBusyIndex Takes a local date.
 */

/** Returns the aircraft of `aircraftList` that the pilot may fly on `flightDate`. */
export function listEligibleAircraft(
  { aircraftList, pilot, instructor, organization, currencyDefinitions },
  flightDate,
) {
  // Aircraft with the same type, class, endorsement flag and status have the same result, so each group is checked once.
  const resultByGroup = new Map();
  return aircraftList.filter((aircraft) => {
    const groupKey = `${aircraft.type}:${aircraft.aircraftClass}:${aircraft.requiresEndorsement}:${aircraft.status}`;
    if (!resultByGroup.has(groupKey)) {
      const { isEligible } = checkEligibility({
        pilot,
        aircraft,
        instructor,
        organization,
        currencyDefinitions,
        flightDate,
      });
      resultByGroup.set(groupKey, isEligible);
    }
    return resultByGroup.get(groupKey);
  });
}

/**
 * Returns the starts to suggest with `instructor`, who can be null: those in their working hours, or without any in the
 * opening hours. A booking that is longer than the opening hours only starts in them.
 */
function listSuggestedStarts({ durationMs, startMinutes = [0, DAY_MINUTES] }, instructor, date, context) {
  const { openingMinute, closingMinute, timezone } = context.organization;
  const hours = instructor?.workingHours
    ? findWorkingDay(instructor, date)
    : { startMinute: openingMinute, endMinute: closingMinute };
  if (!hours) {
    return [];
  }
  const [openingAt, closingAt, fromAt, untilAt] = [hours.startMinute, hours.endMinute, ...startMinutes].map((minute) =>
    getInstant(date, minute, timezone),
  );
  const onlyStartsInHours = !instructor?.workingHours && durationMs > closingAt - openingAt;
  const latestStart = closingAt - (onlyStartsInHours ? SLOT_MS : durationMs);
  return range(Math.max(openingAt, fromAt, getEarliestStart(context)), Math.min(latestStart + 1, untilAt), SLOT_MS);
}

/** Returns the intervals of the search's length that can be suggested with any of its instructors, in order. */
export function listCandidateIntervals(search, date, context) {
  const instructorOptions = search.instructors.length > 0 ? search.instructors : [null];
  const starts = uniq(
    instructorOptions.flatMap((instructor) => listSuggestedStarts(search, instructor, date, context)),
  );
  return starts
    .sort((first, second) => first - second)
    .map((startAt) => ({ startAt, endAt: startAt + search.durationMs }));
}

/** Returns how many days after its date a suggested booking of this length can reach. */
export function countFollowingDays(durationMs, { openingMinute, closingMinute }) {
  return durationMs > (closingMinute - openingMinute) * MINUTE_MS ? Math.ceil(durationMs / DAY_MS) : 0;
}

export function getSpanBusyIndex({ getBusyIndex }, intervals, timeZone) {
  const span = { startAt: intervals[0].startAt, endAt: intervals.at(-1).endAt };
  return mergeBusyIndexes(compact(listLocalDates(span, timeZone).map((date) => getBusyIndex(date))));
}

/** Free instructors who share this key can take the same aircraft. */
function getQualificationKey(instructor) {
  return `${instructor?.isCurrent}:${JSON.stringify(instructor?.teachingTypes)}`;
}

/** Returns the function that gives the first bookable draft for an interval on `date`, or undefined. */
function createDraftFinder(search, { date, busyIndex }, context) {
  const { pilot, aircraftList, instructors, storedBooking } = search;
  const { organization } = context;
  const recordLookup = buildRecordLookup({
    ...search,
    aircraftList: aircraftList ?? [],
    profiles: compact([pilot]),
    organization,
  });
  const listAircraftIds = memoize(
    (instructor) => {
      const eligibleAircraft =
        aircraftList && pilot ? listEligibleAircraft({ ...search, instructor, organization }, date) : aircraftList;
      return eligibleAircraft?.filter((aircraft) => teachesIn(instructor, aircraft)).map(({ id }) => id) ?? [null];
    },
    { getCacheKey: getQualificationKey },
  );
  const listStarts = memoize((instructor) => listSuggestedStarts(search, instructor, date, context));
  // The cheap test spares most candidates the full check.
  const isFree = (draft) => !findConflict(busyIndex, draft, recordLookup.aircraftById);
  const isBookable = (draft) =>
    isFree(draft) && !findBookingViolation(draft, { recordLookup, busyIndex, storedBooking }, context);

  return (interval) => {
    const draft = {
      ...(storedBooking && { id: storedBooking.id }),
      memberId: pilot?.id ?? null,
      aircraftId: null,
      instructorId: null,
      ...interval,
    };
    // On a full day, this spares the checks of the people.
    if (aircraftList?.every(({ id }) => findResourceConflict(busyIndex, 'aircraft', id, draft))) {
      return undefined;
    }
    // A suggestion has its full briefing time, even for those who could book with less.
    const hasBriefingTime = (instructorId) =>
      !findBriefingConflict({ ...draft, instructorId, aircraftId: aircraftList?.[0]?.id }, busyIndex, context);
    const freeInstructors = instructors.filter(
      (instructor) =>
        instructor.id !== draft.memberId &&
        listStarts(instructor).includes(draft.startAt) &&
        isFree({ ...draft, instructorId: instructor.id }) &&
        hasBriefingTime(instructor.id),
    );
    const candidates = instructors.length > 0 ? uniqBy(freeInstructors, getQualificationKey) : [null];
    for (const instructor of isFree(draft) ? candidates : []) {
      const buildDraft = (aircraftId) => ({ ...draft, aircraftId, instructorId: instructor?.id ?? null });
      const aircraftId = listAircraftIds(instructor).find((id) => isBookable(buildDraft(id)));
      if (aircraftId !== undefined) {
        return buildDraft(aircraftId);
      }
    }
    return undefined;
  };
}

/** Returns a draft for each start on `date` at which a TimeSearch can be booked. With `isSpaced`, no two overlap. */
export function listStartTimes(search, date, context, { isSpaced = false } = {}) {
  const intervals = listCandidateIntervals(search, date, context);
  if (intervals.length === 0 || date > getLastBookableDate(context)) {
    return [];
  }
  const busyIndex = getSpanBusyIndex(search, intervals, context.organization.timezone);
  const findDraft = createDraftFinder(search, { date, busyIndex }, context);
  const drafts = [];
  for (const interval of intervals) {
    const overlapsPrevious = isSpaced && drafts.at(-1)?.endAt > interval.startAt;
    drafts.push(...compact([!overlapsPrevious && findDraft(interval)]));
  }
  return drafts;
}

/** Returns the earliest `search.maxCount` drafts of a TimeSearch on `search.dates`. It asks only for the busy indexes that it reaches. */
export function findNextFreeTimes(search, context) {
  const drafts = [];
  for (const date of search.dates) {
    if (drafts.length >= search.maxCount) {
      break;
    }
    drafts.push(...listStartTimes(search, date, context, { isSpaced: true }));
  }
  return drafts.slice(0, search.maxCount);
}
