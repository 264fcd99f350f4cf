import { compact, groupBy, inRange, mapValues, maxBy, minBy, pick } from 'es-toolkit';
import { getRegistrationKey } from '../aircraft/identity.js';
import { buildBusyIndex, findConflict, mergeBusyIndexes } from '../availability/busyIndex.js';
import { suitsInstructor } from '../availability/workingHours.js';
import { BOOKING_DETAIL_FIELDS } from '../booking/purpose.js';
import { buildRecordLookup, checkBookingEligibility, indexById } from '../booking/recordLookup.js';
import { listLimitUsages } from '../booking/soloLimits.js';
import { findLengthViolation, findTimeViolation, getEarliestStart } from '../booking/timeLimits.js';
import { isSamePlacement } from '../booking/violations.js';
import { LIMITS } from '../limits.js';
import { getNameKey } from '../names.js';
import { isBookableInstructor } from '../roles.js';
import { instantSchema } from '../schemas/common.js';
import { HOUR_MS } from '../time/duration.js';
import { getLocalMinute } from '../time/timeZone.js';
import { matchAircraft, matchInstructor, matchPilot } from './bookingMatches.js';
import { addProblems, checkText, indexMembers, listFieldErrors } from './rowChecks.js';

function checkInstant(value) {
  if (value === null) {
    return 'missing_value';
  }
  return instantSchema.safeParse(value).success ? null : 'invalid_time';
}

const FIELD_CHECKS = {
  pilotName: () => null,
  instructorName: () => null,
  registration: () => null,
  destination: () => null,
  unconfirmedStatus: (row) => (row.unconfirmedStatus ? 'unconfirmed_status' : null),
  startAt: (row) => checkInstant(row.startAt),
  endAt: (row) => checkInstant(row.endAt),
};

export function hasReadableTimes({ startAt, endAt }) {
  return !checkInstant(startAt) && !checkInstant(endAt);
}

/** Returns an error for each value of a booking's row that is not valid on its own. */
export function listBookingFieldErrors(row, timeZone) {
  const lengthCode =
    hasReadableTimes(row) && findLengthViolation(row, { timezone: timeZone, maxBookingHours: LIMITS.maxBookingHours });
  const noteCode = checkText(row.note, LIMITS.noteLength - 1);
  return compact([
    ...listFieldErrors(row, FIELD_CHECKS),
    lengthCode && { code: lengthCode, field: 'endAt', value: row.endAt },
    noteCode && { code: noteCode, field: 'note', value: row.note },
  ]);
}

/** Returns the range in which a stored booking must start in order to overlap one of `rows`, or null without any times. */
export function getScheduleRange(rows) {
  const timedRows = rows.filter(hasReadableTimes);
  if (timedRows.length === 0) {
    return null;
  }
  return {
    startAt: minBy(timedRows, ({ startAt }) => startAt).startAt - (LIMITS.maxBookingHours + 1) * HOUR_MS,
    endAt: maxBy(timedRows, ({ endAt }) => endAt).endAt + HOUR_MS,
  };
}

function findCrewError({ memberId, aircraftId, instructorId }) {
  if (memberId === instructorId) {
    return { code: 'own_instructor', field: 'instructorId', value: null };
  }
  return aircraftId || instructorId ? null : { code: 'nothing_booked', field: 'aircraftId', value: null };
}

function findOverlapError(draft, { busyIndex, bookingsById, recordLookup }) {
  const conflict = findConflict(busyIndex, draft, recordLookup.aircraftById);
  if (!conflict) {
    return null;
  }
  const { rowNumber, startAt, endAt, unavailability } = conflict.interval;
  const storedBooking = bookingsById.get(conflict.bookingId);
  return {
    code: unavailability ? 'blocked_time' : 'overlap',
    field: 'startAt',
    value: draft.startAt,
    resource: conflict.resource,
    interval: { startAt, endAt },
    ...(rowNumber && { otherRowNumber: rowNumber }),
    ...(storedBooking?.memberId === draft.memberId &&
      isSamePlacement(draft, storedBooking) && { isAlreadyStored: true }),
  };
}

function isOutsideOpeningHours({ startAt }, { openingMinute, closingMinute, timezone }) {
  return !inRange(getLocalMinute(startAt, timezone), openingMinute, closingMinute);
}

function listWarnings(row, draft, { recordLookup, bookingsByPilot }, context) {
  const instructor = recordLookup.instructorsById.get(draft.instructorId);
  const pilot = recordLookup.profilesById.get(draft.memberId);
  const [failureCode] = checkBookingEligibility(draft, recordLookup).failureCodes;
  const isOverLimit = listLimitUsages(draft, { pilotBookings: bookingsByPilot[draft.memberId] }, context).some(
    ({ isExceeded }) => isExceeded,
  );
  const isOtherName =
    row.pilotName &&
    !row.memberId &&
    (row.pilotEmail || row.pilotAccountNo) &&
    getNameKey(row.pilotName) !== getNameKey(pilot.fullName);
  const limitCode = findTimeViolation(draft, context);
  return compact([
    failureCode && { code: 'not_eligible', value: failureCode },
    isOtherName && { code: 'other_name', value: row.pilotName },
    limitCode && { code: limitCode },
    isOverLimit && { code: 'booking_limit' },
    instructor && !suitsInstructor(instructor, draft, recordLookup) && { code: 'unsuited_instructor' },
    isOutsideOpeningHours(draft, context.organization) && { code: 'outside_opening_hours' },
  ]);
}

/** `people` are members or their profiles. Only profiles allow an eligibility check. */
function buildImportLookup(people, facts) {
  return buildRecordLookup({
    ...facts,
    profiles: people,
    aircraftList: facts.fleet,
    instructors: people.filter(isBookableInstructor),
  });
}

function buildSchedule(rows, facts) {
  const { members, fleet, bookings, unavailabilities, organization } = facts;
  const fileIntervals = new Map();
  const storedIndex = buildBusyIndex({
    knownBookings: bookings,
    unavailabilities,
    range: getScheduleRange(rows),
    timeZone: organization.timezone,
  });
  const schedule = {
    memberIndex: indexMembers(members),
    aircraftByKey: new Map(fleet.map((aircraft) => [getRegistrationKey(aircraft.registration), aircraft])),
    recordLookup: buildImportLookup(members, facts),
    bookingsById: indexById(bookings),
    busyIndex: mergeBusyIndexes([storedIndex, { getIntervals: (resourceId) => fileIntervals.get(resourceId) ?? [] }]),
  };

  /** Makes a row's time busy for the rows below it. */
  function reserveTime({ rowNumber }, draft) {
    const interval = { ...pick(draft, ['startAt', 'endAt']), bookingId: draft.id, rowNumber };
    compact([draft.memberId, draft.aircraftId, draft.instructorId]).forEach((id) =>
      fileIntervals.set(id, [...(fileIntervals.get(id) ?? []), interval]),
    );
  }

  return { ...schedule, reserveTime };
}

/**
 * Returns the rows of bookings with their errors, and with the `draft` that each stands for, as far as it is matched.
 * `facts` has members, fleet, currencyDefinitions, the bookings of getScheduleRange, unavailabilities, and a
 * RuleContext's fields.
 */
export function addBookingRowErrors(rows, facts) {
  const schedule = buildSchedule(rows, facts);

  return rows.map((row) => {
    const matches = {
      memberId: matchPilot(row, schedule),
      instructorId: matchInstructor(row, schedule),
      aircraftId: matchAircraft(row, schedule),
    };
    const draft = {
      id: `row-${row.rowNumber}`,
      ...mapValues(matches, ({ id }) => id ?? null),
      ...pick(row, ['startAt', 'endAt', ...BOOKING_DETAIL_FIELDS]),
    };
    const valueErrors = [
      ...listBookingFieldErrors(row, facts.organization.timezone),
      ...compact(Object.values(matches).map(({ error }) => error)),
    ];
    if (valueErrors.length > 0) {
      return addProblems({ ...row, draft }, valueErrors);
    }
    const error =
      findCrewError(draft) ??
      (isPastRow(row, facts)
        ? { code: 'start_in_past', field: 'startAt', value: row.startAt }
        : findOverlapError(draft, schedule));
    if (error) {
      return addProblems({ ...row, draft }, [error]);
    }
    schedule.reserveTime(row, draft);
    return addProblems({ ...row, draft }, []);
  });
}

/** As addBookingRowErrors, with the warnings of each row that has no error. Those need `facts.profiles` too. */
export function validateBookingRows(rows, facts) {
  const recordLookup = buildImportLookup(facts.profiles, facts);
  const bookingsByPilot = groupBy(facts.bookings, ({ memberId }) => memberId);

  return addBookingRowErrors(rows, facts).map((row) => {
    if (row.errors.length > 0) {
      return row;
    }
    const warnings = listWarnings(row, row.draft, { recordLookup, bookingsByPilot }, facts);
    (bookingsByPilot[row.draft.memberId] ??= []).push(row.draft);
    return addProblems(row, [], warnings);
  });
}

export function isPastRow({ startAt }, context) {
  return Number.isFinite(startAt) && startAt < getEarliestStart(context);
}
