import {
  buildBooking,
  buildContext,
  buildInstant,
  buildInterval,
  buildPilot,
  TIME_ZONE,
  TODAY,
} from '../../../test/builders.js';
import { findActionViolation, listAllowedActions } from '../actions.js';
import { isInsideNoticePeriod } from '../cancellation.js';
import { getEndAfterCheckIn } from '../dispatch.js';
import { getWeeklyInterval } from '../series.js';
import { findTimeViolation } from '../timeLimits.js';

const STATUSES = ['requested', 'confirmed', 'checked_out', 'completed', 'cancelled', 'no_show'];
// These hold once the booking has started.
const PILOT_ACTIONS = { requested: ['cancel'], confirmed: ['cancel'] };
const INSTRUCTOR_ACTIONS = {
  requested: ['reschedule', 'cancel'],
  confirmed: ['checkOut', 'reschedule', 'cancel'],
  checked_out: ['checkIn', 'extend', 'correctOutReadings', 'undoCheckOut'],
};
const STAFF_ACTIONS = {
  requested: ['approve', 'reschedule', 'reassign', 'decline', 'cancel'],
  confirmed: ['checkOut', 'recordFlight', 'reschedule', 'reassign', 'markNoShow', 'cancel'],
  checked_out: ['checkIn', 'extend', 'correctOutReadings', 'undoCheckOut'],
  completed: ['correctReadings'],
  cancelled: ['waiveLateCancel'],
  no_show: ['waiveNoShow'],
};
const dispatcher = buildPilot({ id: 'dispatcher', role: 'dispatcher' });

describe.each([
  ['its pilot', { id: 'pilot', role: 'pilot' }, PILOT_ACTIONS],
  ['its student', { id: 'pilot', role: 'student' }, PILOT_ACTIONS],
  ['an instructor who is its pilot', { id: 'pilot', role: 'instructor' }, PILOT_ACTIONS],
  ['its instructor', { id: 'instructor', role: 'instructor' }, INSTRUCTOR_ACTIONS],
  ['its instructor after a demotion', { id: 'instructor', role: 'pilot' }, {}],
  ['another pilot', { id: 'other', role: 'pilot' }, {}],
  ['another instructor', { id: 'other', role: 'instructor' }, {}],
  ['a dispatcher', { id: 'other', role: 'dispatcher' }, STAFF_ACTIONS],
  ['an admin', { id: 'other', role: 'admin' }, STAFF_ACTIONS],
])('actions on a booking by %s', (_, member, expectedActions) => {
  it.each(STATUSES)('allows exactly the listed actions when it is %s', (status) => {
    const booking = buildBooking({ status, instructorId: 'instructor', lateCancel: true });

    expect(listAllowedActions(booking, { member, now: booking.endAt })).toEqual(expectedActions[status] ?? []);
  });
});

describe("a pilot's reschedule", () => {
  it.each([
    ['10:00', null],
    ['10:01', 'booking_started'],
  ])('at %s for a 10:00 booking gives %s', (wallTime, expected) => {
    expect(
      findActionViolation('reschedule', buildBooking(), { member: buildPilot(), now: buildInstant(wallTime) }),
    ).toBe(expected);
  });
});

it('keeps the wall time of both ends of a weekly booking that spans the start of daylight saving', () => {
  const firstWeek = { startAt: buildInstant('16:00', '2027-03-05'), endAt: buildInstant('12:00', '2027-03-07') };

  expect(getWeeklyInterval(firstWeek, 1, TIME_ZONE)).toEqual({
    startAt: buildInstant('16:00', '2027-03-12'),
    endAt: buildInstant('12:00', '2027-03-14'),
  });
});

describe('markNoShow', () => {
  it.each([
    ['10:29', 'no_show_too_early'],
    ['10:30', null],
  ])('at %s for a 10:00 booking gives %s', (wallTime, expected) => {
    expect(findActionViolation('markNoShow', buildBooking(), { member: dispatcher, now: buildInstant(wallTime) })).toBe(
      expected,
    );
  });
});

describe('findTimeViolation', () => {
  it.each([
    ['10:00', '10:00', TODAY, 'invalid_time_range'],
    ['10:15', '12:00', TODAY, 'time_not_on_slot'],
    ['10:00', '11:45', TODAY, 'time_not_on_slot'],
    ['10:00', '18:00', TODAY, null],
    ['10:00', '18:30', TODAY, 'booking_too_long'],
    ['08:30', '10:00', TODAY, 'start_in_past'],
    ['09:00', '10:00', TODAY, null],
    ['23:30', '25:00', '2027-05-09', null],
    ['00:00', '01:00', '2027-05-10', 'too_far_ahead'],
  ])('for %s to %s on %s gives %s', (startTime, endTime, date, expected) => {
    expect(findTimeViolation(buildInterval(startTime, endTime, date), buildContext())).toBe(expected);
  });

  it.each([
    ['pilot', 'start_in_past'],
    ['dispatcher', null],
  ])('for a %s in the slot in progress gives %s', (role, expected) => {
    const context = buildContext({ member: buildPilot({ role }), now: buildInstant('10:10') });

    expect(findTimeViolation(buildInterval('10:00', '12:00'), context)).toBe(expected);
  });
});

describe('isInsideNoticePeriod', () => {
  it.each([
    ['10:00', false],
    ['10:01', true],
  ])('at %s on the day before a 10:00 booking is %s', (wallTime, expected) => {
    expect(isInsideNoticePeriod(buildBooking(), buildContext({ now: buildInstant(wallTime, TODAY) }))).toBe(expected);
  });
});

describe('getEndAfterCheckIn', () => {
  it.each([
    ['09:15', '10:30'],
    ['11:10', '11:30'],
    ['13:00', '12:00'],
  ])('ends a 10:00–12:00 booking checked in at %s at %s', (wallTime, expected) => {
    expect(getEndAfterCheckIn(buildBooking(), buildInstant(wallTime), TIME_ZONE)).toBe(buildInstant(expected));
  });
});

describe('getWeeklyInterval', () => {
  it('keeps the wall time across a daylight saving change', () => {
    expect(getWeeklyInterval(buildInterval('10:00', '12:00', '2027-03-11'), 1, TIME_ZONE)).toEqual(
      buildInterval('10:00', '12:00', '2027-03-18'),
    );
  });
});
