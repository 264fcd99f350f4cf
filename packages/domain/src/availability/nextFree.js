import { checkEligibility } from '../booking/eligibility.js';
import { buildRecordLookup } from '../booking/recordLookup.js';
import { getEarliestStart, getLastBookableDate } from '../booking/timeLimits.js';
import { findBookingViolation } from '../booking/violations.js';
import { SLOT_MS } from '../time/duration.js';
import { getInstant } from '../time/timeZone.js';
import { findConflict, listBusyIntervals } from './busyIndex.js';

export const SUGGESTION_DAY_COUNT = 14;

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

function listFreeTimesOnDate(search, date, context) {
  const { durationMs, pilot, instructor } = search;
  const { openingMinute, closingMinute, timezone } = context.organization;
  const eligibleAircraft = listEligibleAircraft({ ...search, organization: context.organization }, date);
  if (eligibleAircraft.length === 0) {
    return [];
  }
  const busyIndex = search.getBusyIndex(date);
  const recordLookup = buildRecordLookup({
    ...search,
    profiles: [pilot],
    instructors: instructor ? [instructor] : [],
    organization: context.organization,
  });
  const closingAt = getInstant(date, closingMinute, timezone);

  const drafts = [];
  let startAt = Math.max(getInstant(date, openingMinute, timezone), getEarliestStart(context));
  while (startAt + durationMs <= closingAt) {
    const draft = { memberId: pilot.id, instructorId: instructor?.id ?? null, startAt, endAt: startAt + durationMs };
    // The two cheap tests spare most candidates the full check.
    const isBookable = ({ id }) =>
      listBusyIntervals(busyIndex, id, draft).length === 0 &&
      !findBookingViolation({ ...draft, aircraftId: id }, { recordLookup, busyIndex }, context);
    const aircraft = !findConflict(busyIndex, draft) && eligibleAircraft.find(isBookable);
    if (aircraft) {
      drafts.push({ ...draft, aircraftId: aircraft.id });
    }
    startAt += aircraft ? durationMs : SLOT_MS;
  }
  return drafts;
}

/**
 * Returns up to `search.maxCount` booking drafts on `search.dates`: the earliest non-overlapping times within opening
 * hours at which an aircraft of `search.aircraftList`, the instructor and the pilot are free and the pilot is eligible.
 * `search.getBusyIndex(date)` is called only for the dates that the search reaches.
 */
export function findNextFreeTimes(search, context) {
  const lastBookableDate = getLastBookableDate(context);
  const drafts = [];
  for (const date of search.dates) {
    if (drafts.length >= search.maxCount || date > lastBookableDate) {
      break;
    }
    drafts.push(...listFreeTimesOnDate(search, date, context));
  }
  return drafts.slice(0, search.maxCount);
}
