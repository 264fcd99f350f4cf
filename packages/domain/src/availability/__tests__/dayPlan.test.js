import {
  buildAircraft,
  buildBooking,
  buildContext,
  buildInterval,
  buildOrganization,
  buildPilot,
  buildUnavailability,
  TIME_ZONE,
  TOMORROW,
} from '../../../test/builders.js';
import { buildRecordLookup, indexById } from '../../booking/recordLookup.js';
import { getUsualBooking } from '../../booking/usualBooking.js';
import { HOUR_MS } from '../../time/duration.js';
import { formatTime } from '../../time/format.js';
import { getDayInterval } from '../../time/slots.js';
import { buildBusyIndex, indexBusyIntervals } from '../busyIndex.js';
import { DAY_PARTS, planDay } from '../dayPlan.js';
import { proposeReplacements } from '../replacements.js';
import { getOpeningHoursShare } from '../utilization.js';

const dana = { id: 'dana', isCurrent: true };
const kai = { id: 'kai', isCurrent: true };
const cessna = buildAircraft({ id: 'cessna' });
const piper = buildAircraft({ id: 'piper', type: 'Piper PA-28' });
const ALL_DAY = buildInterval('07:00', '19:00');

function planTomorrow({ bookings = [], unavailabilities = [], organization, ...search }) {
  const getBusyIndex = (date) =>
    buildBusyIndex({
      knownBookings: bookings.map((booking, index) =>
        buildBooking({ id: `booking${index}`, memberId: 'other', aircraftId: null, ...booking }),
      ),
      unavailabilities: unavailabilities.map(buildUnavailability),
      range: getDayInterval(date, TIME_ZONE),
      timeZone: TIME_ZONE,
    });
  const defaults = {
    pilot: buildPilot(),
    aircraftList: [cessna],
    instructors: [dana],
    otherAircraft: [piper],
    otherInstructors: [kai],
    durationMs: 2 * HOUR_MS,
    startMinutes: DAY_PARTS.any,
    currencyDefinitions: [],
  };
  return planDay(
    { ...defaults, getBusyIndex, ...search },
    TOMORROW,
    buildContext({ organization: buildOrganization(organization) }),
  );
}

function formatStarts({ drafts }) {
  return drafts.map(({ startAt }) => formatTime(startAt, TIME_ZONE));
}

it('lists every start in a part of the day at which the aircraft and the instructor are free', () => {
  const bookings = [
    { aircraftId: 'cessna', ...buildInterval('07:00', '09:00') },
    { instructorId: 'dana', ...buildInterval('12:00', '13:00') },
  ];

  expect(formatStarts(planTomorrow({ bookings, startMinutes: DAY_PARTS.morning }))).toEqual([
    '9:00 AM',
    '9:30 AM',
    '10:00 AM',
  ]);
});

it('takes another of several instructors when the first is busy', () => {
  const { drafts } = planTomorrow({
    instructors: [dana, kai],
    bookings: [{ instructorId: 'dana', ...buildInterval('07:00', '08:00') }],
  });

  expect(drafts.slice(0, 3).map(({ instructorId }) => instructorId)).toEqual(['kai', 'kai', 'dana']);
});

it('passes over an instructor who is not current for a student', () => {
  const { drafts } = planTomorrow({
    pilot: buildPilot({ role: 'student' }),
    instructors: [{ ...dana, isCurrent: false }, kai],
  });

  expect(drafts[0].instructorId).toBe('kai');
});

it('finds ground lessons during a closure', () => {
  const { drafts } = planTomorrow({
    aircraftList: null,
    unavailabilities: [{ resourceId: 'all_flights', ...ALL_DAY }],
  });

  expect(drafts[0]).toMatchObject({ aircraftId: null, instructorId: 'dana' });
});

it('starts a trip only where the following days are free too', () => {
  const bookings = [{ aircraftId: 'cessna', ...buildInterval('08:00', '09:00', '2027-03-12') }];

  const plan = planTomorrow({
    bookings,
    instructors: [],
    durationMs: 24 * HOUR_MS,
    organization: { maxBookingHours: 72 },
  });

  expect(formatStarts(plan)).toEqual(['7:00 AM', '7:30 AM', '8:00 AM']);
});

it.each([
  ['instructor_full', 'instructor', { bookings: [{ instructorId: 'dana', ...ALL_DAY }] }],
  ['instructor_away', 'instructor', { unavailabilities: [{ resourceId: 'dana', ...ALL_DAY }] }],
  ['aircraft_full', 'aircraft', { bookings: [{ aircraftId: 'cessna', ...ALL_DAY }] }],
  ['pilot_busy', 'length', { bookings: [{ memberId: 'pilot', ...buildInterval('08:00', '19:00') }] }],
  ['not_eligible', 'instructor', { pilot: buildPilot({ role: 'student' }), instructors: [] }],
  ['outside_hours', 'day_part', { startMinutes: DAY_PARTS.evening, durationMs: 3 * HOUR_MS }],
  ['closed', undefined, { unavailabilities: [{ resourceId: 'all_flights', ...ALL_DAY }] }],
])('explains an empty day as %s, with the alternative %s', (reasonKind, alternativeKind, search) => {
  const { reason, alternative } = planTomorrow(search);

  expect([reason.kind, alternative?.kind]).toEqual([reasonKind, alternativeKind]);
});

it('gives a checkride the only replacement', () => {
  const bookings = [
    buildBooking({ id: 'rental', aircraftId: 'cessna' }),
    buildBooking({ id: 'checkride', memberId: 'other', aircraftId: 'second', purpose: 'checkride' }),
  ];
  const aircraftList = [
    { ...cessna, status: 'maintenance' },
    buildAircraft({ id: 'second', status: 'maintenance' }),
    buildAircraft({ id: 'spare' }),
  ];
  const recordLookup = buildRecordLookup({
    aircraftList,
    profiles: [buildPilot(), buildPilot({ id: 'other' })],
    instructors: [],
    currencyDefinitions: [],
    organization: buildOrganization(),
  });

  const proposals = proposeReplacements(
    { bookings, field: 'aircraftId', busyIndex: indexBusyIntervals([]), recordLookup },
    buildContext(),
  );

  expect(proposals.map(({ replacementId }) => replacementId)).toEqual([null, 'spare']);
});

it('measures how much of the opening hours is booked', () => {
  expect(
    getOpeningHoursShare(
      [buildInterval('05:00', '08:00'), buildInterval('10:00', '12:00')],
      TOMORROW,
      buildOrganization(),
    ),
  ).toBe(0.25);
});

describe('getUsualBooking', () => {
  const solo = buildBooking({ aircraftId: 'piper', ...buildInterval('10:00', '13:00') });
  const lesson = buildBooking({ aircraftId: 'cessna', instructorId: 'dana' });
  const getUsual = (role, flights) =>
    getUsualBooking({ flights, role, aircraftById: indexById([cessna, piper]) }, buildOrganization());

  it('takes the most frequent length, type and instructor', () => {
    expect(getUsual('pilot', [lesson, solo, solo])).toEqual({
      durationMs: 3 * HOUR_MS,
      aircraftType: 'Piper PA-28',
      instructorId: null,
    });
  });

  it("keeps a student's instructor after solo flights", () => {
    expect(getUsual('student', [solo, solo, lesson]).instructorId).toBe('dana');
  });
});
