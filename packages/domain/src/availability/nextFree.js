import { compact, memoize, range, uniqBy } from 'es-toolkit';
import { checkEligibility } from '../booking/eligibility.js';
import { buildRecordLookup } from '../booking/recordLookup.js';
import { getEarliestStart, getLastBookableDate } from '../booking/timeLimits.js';
import { findBookingViolation } from '../booking/violations.js';
import { DAY_MINUTES, DAY_MS, MINUTE_MS, SLOT_MS } from '../time/duration.js';
import { listLocalDates } from '../time/slots.js';
import { getInstant } from '../time/timeZone.js';
import { findConflict, mergeBusyIndexes } from './busyIndex.js';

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

/** Returns the intervals of the search's length that lie in the opening hours. One that is longer than those only starts in them. */
export function listCandidateIntervals({ durationMs, startMinutes = [0, DAY_MINUTES] }, date, context) {
  const { openingMinute, closingMinute, timezone } = context.organization;
  const [openingAt, closingAt, fromAt, untilAt] = [openingMinute, closingMinute, ...startMinutes].map((minute) =>
    getInstant(date, minute, timezone),
  );
  const latestStart = closingAt - (durationMs > closingAt - openingAt ? SLOT_MS : durationMs);
  const starts = range(
    Math.max(openingAt, fromAt, getEarliestStart(context)),
    Math.min(latestStart + 1, untilAt),
    SLOT_MS,
  );
  return starts.map((startAt) => ({ startAt, endAt: startAt + durationMs }));
}

/** Returns how many days after its date a suggested booking of this length can reach. */
export function countFollowingDays(durationMs, { openingMinute, closingMinute }) {
  return durationMs > (closingMinute - openingMinute) * MINUTE_MS ? Math.ceil(durationMs / DAY_MS) : 0;
}

export function getSpanBusyIndex({ getBusyIndex }, intervals, timeZone) {
  const span = { startAt: intervals[0].startAt, endAt: intervals.at(-1).endAt };
  return mergeBusyIndexes(compact(listLocalDates(span, timeZone).map((date) => getBusyIndex(date))));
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
      return eligibleAircraft?.map(({ id }) => id) ?? [null];
    },
    { getCacheKey: (instructor) => instructor?.isCurrent },
  );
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
    const freeInstructors = instructors.filter(
      ({ id }) => id !== draft.memberId && isFree({ ...draft, instructorId: id }),
    );
    // Free instructors differ only in whether they are current, so one of each kind is tried.
    const candidates = instructors.length > 0 ? uniqBy(freeInstructors, ({ isCurrent }) => isCurrent) : [null];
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
