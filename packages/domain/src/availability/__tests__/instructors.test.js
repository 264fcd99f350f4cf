import {
  buildAircraft,
  buildBooking,
  buildContext,
  buildInterval,
  buildOrganization,
  buildPilot,
  TIME_ZONE,
  TOMORROW,
} from '../../../test/builders.js';
import { buildRecordLookup } from '../../booking/recordLookup.js';
import { HOUR_MS } from '../../time/duration.js';
import { formatTime } from '../../time/format.js';
import { buildBusyIndex } from '../busyIndex.js';
import { getKeptLessonHours, planClosure } from '../closurePlan.js';
import { DAY_PARTS, planDay } from '../dayPlan.js';
import { listStartTimes } from '../nextFree.js';
import { proposeReplacements } from '../replacements.js';

const dana = {
  id: 'dana',
  isCurrent: true,
  workingHours: [{ weekday: 3, startMinute: 17 * 60, endMinute: 21 * 60 }],
  teachingTypes: null,
};
const kai = { id: 'kai', isCurrent: true, workingHours: null, teachingTypes: ['PA-28'] };
const cessna = buildAircraft();
const piper = buildAircraft({ id: 'piper', type: 'PA-28' });
const simulator = buildAircraft({ id: 'simulator', type: 'Redbird', aircraftClass: 'simulator' });

function buildIndex(knownBookings = []) {
  return buildBusyIndex({ knownBookings, unavailabilities: [] });
}

function buildSearch(fields, bookings) {
  return {
    pilot: buildPilot(),
    aircraftList: [cessna],
    otherAircraft: [],
    otherInstructors: [],
    durationMs: 2 * HOUR_MS,
    startMinutes: DAY_PARTS.any,
    currencyDefinitions: [],
    getBusyIndex: () => buildIndex(bookings),
    ...fields,
  };
}

function buildLookup(instructors) {
  return buildRecordLookup({
    aircraftList: [cessna, piper, simulator],
    profiles: ['pilot', 'second', 'third'].map((id) => buildPilot({ id })),
    instructors,
    currencyDefinitions: [],
    organization: buildOrganization(),
  });
}

const listStarts = (search, context = buildContext()) =>
  listStartTimes(search, TOMORROW, context).map(({ startAt }) => formatTime(startAt, TIME_ZONE));

describe('suggestions', () => {
  it('follow working hours, also past closing and for staff', () => {
    const context = buildContext({ member: buildPilot({ id: 'desk', role: 'dispatcher' }) });

    expect(listStarts(buildSearch({ instructors: [dana] }), context)).toEqual([
      '5:00 PM',
      '5:30 PM',
      '6:00 PM',
      '6:30 PM',
      '7:00 PM',
    ]);
  });

  it('pair an instructor with a type that they teach in', () => {
    const [draft] = listStartTimes(
      buildSearch({ instructors: [kai], aircraftList: [cessna, piper] }),
      TOMORROW,
      buildContext(),
    );

    expect(draft).toMatchObject({ instructorId: 'kai', aircraftId: 'piper' });
  });

  it('leave room for the briefing', () => {
    const earlierLesson = buildBooking({
      memberId: 'second',
      instructorId: 'dana',
      ...buildInterval('16:00', '17:30'),
      debriefingMinutes: 30,
    });
    const context = buildContext({ organization: buildOrganization({ briefingMinutes: 30 }) });

    expect(listStarts(buildSearch({ instructors: [dana] }, [earlierLesson]), context)).toEqual(['6:30 PM', '7:00 PM']);
  });

  it.each([
    [dana, '2027-03-12', 'day_off'],
    [kai, TOMORROW, 'type_not_taught'],
  ])('say why %j has no time on %s', (instructor, date, kind) => {
    expect(planDay(buildSearch({ instructors: [instructor] }), date, buildContext()).reason).toEqual({ kind });
  });
});

it('proposes no replacement who is off or does not teach in the type', () => {
  const search = {
    bookings: [buildBooking({ instructorId: 'absent' })],
    field: 'instructorId',
    busyIndex: buildIndex(),
    recordLookup: buildLookup([dana, kai]),
  };

  const [proposal] = proposeReplacements(
    search,
    buildContext({ member: buildPilot({ id: 'desk', role: 'dispatcher' }) }),
  );

  expect(proposal.replacementId).toBeNull();
});

describe('planClosure', () => {
  const instructors = ['a', 'b'].map((id) => ({ id, isCurrent: true }));
  const lessons = [
    buildBooking({ id: 'first', instructorId: 'a' }),
    buildBooking({
      id: 'overlapping',
      memberId: 'second',
      aircraftId: 'piper',
      instructorId: 'b',
      ...buildInterval('11:00', '13:00'),
    }),
    buildBooking({ id: 'later', memberId: 'third', instructorId: 'a', ...buildInterval('13:00', '14:30') }),
  ];
  const buildPlan = (bookings, decisionsById) =>
    planClosure(
      { bookings, decisionsById, busyIndex: buildIndex(bookings), recordLookup: buildLookup(instructors) },
      buildContext(),
    );
  const listChoices = (...planArguments) => buildPlan(...planArguments).map(({ choice }) => choice);

  it('proposes the simulator while it is free, and then the ground', () => {
    expect(listChoices(lessons)).toEqual(['simulator', 'ground', 'simulator']);
  });

  it('replaces a choice that is no longer possible', () => {
    expect(buildPlan([lessons[0]], { [lessons[0].id]: { choice: 'simulator', aircraftId: 'removed' } })).toMatchObject([
      { aircraftId: 'simulator' },
    ]);
  });

  it('proposes around what staff have chosen', () => {
    expect(listChoices(lessons, { overlapping: { choice: 'simulator', aircraftId: 'simulator' } })).toEqual([
      'ground',
      'simulator',
      'simulator',
    ]);
  });

  it.each([{ instructorId: null }, { instructorId: 'a', purpose: 'checkride' }])(
    'cancels a flight with %j',
    (fields) => {
      expect(listChoices([buildBooking(fields)])).toEqual(['cancel']);
    },
  );

  it('counts the lesson hours that are not cancelled', () => {
    expect(getKeptLessonHours(buildPlan(lessons, { first: { choice: 'cancel' } }))).toBe(3.5);
  });
});
