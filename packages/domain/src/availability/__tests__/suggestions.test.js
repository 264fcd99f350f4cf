import * as fc from 'fast-check';
import {
  buildAircraft,
  buildBooking,
  buildContext,
  buildInstant,
  buildInterval,
  buildOrganization,
  buildPilot,
  buildUnavailability,
  TIME_ZONE,
  TOMORROW,
} from '../../../test/builders.js';
import { buildRecordLookup, checkBookingEligibility } from '../../booking/recordLookup.js';
import { findTimeViolation } from '../../booking/timeLimits.js';
import { isInstructor } from '../../roles.js';
import { HOUR_MS, MINUTE_MS, SLOT_MS } from '../../time/duration.js';
import { getDateRangeInterval, hasOverlap } from '../../time/slots.js';
import { getLocalMinute } from '../../time/timeZone.js';
import { buildBusyIndex } from '../busyIndex.js';
import { findNextFreeTimes } from '../nextFree.js';
import { proposeReplacements } from '../replacements.js';
import { isBlockedBy } from '../unavailability.js';

const PROPERTY_OPTIONS = { seed: 20270314, numRuns: 200 };
// Daylight saving starts on the second date.
const DATES = ['2027-03-13', '2027-03-14', '2027-03-15'];
const FIRST_INSTANT = buildInstant('00:00', DATES[0]);
const AIRCRAFT_IDS = ['aircraft1', 'aircraft2', 'aircraft3', 'aircraft4'];
const INSTRUCTOR_IDS = ['instructor1', 'instructor2', 'instructor3'];
const PILOT_IDS = ['pilot1', 'pilot2', 'pilot3'];

const intervalArbitrary = fc.tuple(fc.nat(90), fc.integer({ min: 1, max: 12 })).map(([slotIndex, slotCount]) => ({
  startAt: FIRST_INSTANT + slotIndex * SLOT_MS,
  endAt: FIRST_INSTANT + (slotIndex + slotCount) * SLOT_MS,
}));

function buildRecordsArbitrary(ids, fieldArbitraries, buildRecord) {
  return fc.tuple(...ids.map((id) => fc.record(fieldArbitraries).map((fields) => buildRecord({ id, ...fields }))));
}

const scheduleArbitrary = fc
  .record({
    aircraftList: buildRecordsArbitrary(
      AIRCRAFT_IDS,
      {
        type: fc.constantFrom('Cessna 172', 'Cessna 172', 'PA-28'),
        status: fc.constantFrom('available', 'available', 'maintenance'),
        requiresEndorsement: fc.boolean(),
      },
      buildAircraft,
    ),
    pilots: buildRecordsArbitrary(
      PILOT_IDS,
      { role: fc.constantFrom('pilot', 'student'), medicalExpiresAt: fc.constantFrom(DATES[0], '2029-01-31') },
      buildPilot,
    ),
    drafts: fc.array(
      fc.record({
        interval: intervalArbitrary,
        memberId: fc.constantFrom(...PILOT_IDS, 'instructor3'),
        aircraftId: fc.constantFrom(...AIRCRAFT_IDS),
        instructorId: fc.constantFrom(null, 'instructor1', 'instructor2'),
      }),
      { minLength: 10, maxLength: 30 },
    ),
    unavailableTimes: fc.array(
      fc.record({
        interval: intervalArbitrary,
        resourceId: fc.constantFrom(...AIRCRAFT_IDS, ...INSTRUCTOR_IDS, 'all_flights', 'solo_flights'),
      }),
      { maxLength: 5 },
    ),
  })
  .map(buildSchedule);

function listResourceIds({ memberId, aircraftId, instructorId }) {
  return [memberId, aircraftId, instructorId].filter(Boolean);
}

/** Compares pairs directly, so that the properties do not rely on the busy index that they test. */
function listConflicts(draft, bookings) {
  return bookings
    .filter((booking) => booking.id !== draft.id && hasOverlap(booking, draft))
    .filter((booking) => listResourceIds(booking).some((id) => listResourceIds(draft).includes(id)));
}

function buildSchedule({ aircraftList, pilots, drafts, unavailableTimes }) {
  const bookings = [];
  for (const { interval, ...resources } of drafts) {
    const booking = buildBooking({ id: `booking${bookings.length}`, ...interval, ...resources });
    if (listConflicts(booking, bookings).length === 0) {
      bookings.push(booking);
    }
  }
  const unavailabilities = unavailableTimes.map(({ interval, resourceId }) =>
    buildUnavailability({ ...interval, resourceId }),
  );
  const profiles = [...pilots, ...INSTRUCTOR_IDS.map((id) => buildPilot({ id, role: 'instructor' }))];
  const range = getDateRangeInterval(DATES[0], DATES.at(-1), TIME_ZONE);
  return {
    aircraftList,
    bookings,
    unavailabilities,
    busyIndex: buildBusyIndex({ knownBookings: bookings, unavailabilities, range, timeZone: TIME_ZONE }),
    recordLookup: buildRecordLookup({
      aircraftList,
      profiles,
      instructors: profiles.filter(isInstructor),
      currencyDefinitions: [],
      organization: buildOrganization(),
    }),
  };
}

function expectBookable(draft, { bookings, unavailabilities, recordLookup }) {
  expect(listConflicts(draft, bookings)).toEqual([]);
  expect(unavailabilities.filter((unavailability) => isBlockedBy(draft, unavailability, TIME_ZONE))).toEqual([]);
  expect(checkBookingEligibility(draft, recordLookup).failureCodes).toEqual([]);
  expect(draft.instructorId).not.toBe(draft.memberId);
}

function listProposedBookings(schedule, field) {
  return proposeReplacements({ ...schedule, field }, buildContext())
    .filter(({ replacementId }) => replacementId)
    .map(({ booking, replacementId }) => ({ ...booking, [field]: replacementId }));
}

describe('proposeReplacements', () => {
  it.each(['aircraftId', 'instructorId'])('proposes an %s that passes the booking rules', (field) => {
    expect.hasAssertions();
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        listProposedBookings(schedule, field).forEach((draft) => expectBookable(draft, schedule));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['aircraftId', 'instructorId'])('never proposes one %s for overlapping bookings', (field) => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        const drafts = listProposedBookings(schedule, field);

        expect(drafts.flatMap((draft) => listConflicts(draft, drafts))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the aircraft type', () => {
    expect.hasAssertions();
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        const getType = (aircraftId) => schedule.recordLookup.aircraftById.get(aircraftId).type;
        const proposals = proposeReplacements({ ...schedule, field: 'aircraftId' }, buildContext());

        for (const { booking, replacementId } of proposals.filter((proposal) => proposal.replacementId)) {
          expect(getType(replacementId)).toBe(getType(booking.aircraftId));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('findNextFreeTimes', () => {
  const requestArbitrary = fc.record({
    slotCount: fc.integer({ min: 1, max: 18 }),
    elapsedMinutes: fc.nat(2000),
    instructorId: fc.constantFrom(null, 'instructor1'),
  });

  it('suggests only times that pass the booking rules, within opening hours', () => {
    expect.hasAssertions();
    fc.assert(
      fc.property(scheduleArbitrary, requestArbitrary, (schedule, { slotCount, elapsedMinutes, instructorId }) => {
        const { profilesById } = schedule.recordLookup;
        const organization = buildOrganization({ maxDaysAhead: 1 });
        const context = buildContext({ organization, now: FIRST_INSTANT + elapsedMinutes * MINUTE_MS });
        const search = {
          aircraftList: schedule.aircraftList,
          pilot: profilesById.get('pilot1'),
          instructors: instructorId ? [profilesById.get(instructorId)] : [],
          durationMs: slotCount * SLOT_MS,
          dates: DATES,
          maxCount: 6,
          currencyDefinitions: [],
          getBusyIndex: () => schedule.busyIndex,
        };

        for (const draft of findNextFreeTimes(search, context)) {
          expectBookable(draft, schedule);
          expect(findTimeViolation(draft, context)).toBeNull();
          expect(getLocalMinute(draft.startAt, TIME_ZONE)).toBeGreaterThanOrEqual(organization.openingMinute);
          expect(getLocalMinute(draft.endAt, TIME_ZONE)).toBeLessThanOrEqual(organization.closingMinute);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('suggests the earliest gaps that are long enough', () => {
    const busyIndex = buildBusyIndex({ knownBookings: [buildBooking({ memberId: 'other' })], unavailabilities: [] });
    const search = {
      aircraftList: [buildAircraft()],
      pilot: buildPilot(),
      instructors: [],
      durationMs: 2 * HOUR_MS,
      dates: [TOMORROW],
      maxCount: 2,
      currencyDefinitions: [],
      getBusyIndex: () => busyIndex,
    };

    expect(findNextFreeTimes(search, buildContext())).toMatchObject([
      buildInterval('07:00', '09:00'),
      buildInterval('12:00', '14:00'),
    ]);
  });
});
