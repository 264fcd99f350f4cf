import { buildAircraft, buildBooking, buildInterval, TIME_ZONE, TODAY } from '../../../test/builders.js';
import { readCases } from '../../../test/readCases.js';
import {
  findBlockingInspection,
  forecastDueDate,
  getCalendarInspectionStatus,
  getHundredHourStatus,
} from '../inspections.js';
import { getDefaultInstructorTime, parseDecimal, subtractHours } from '../meters.js';

describe('inspections', () => {
  it.each(readCases('inspections'))('$name', ({ input, expected }) => {
    expect(getCalendarInspectionStatus(input)).toMatchObject(expected);
  });

  it.each(readCases('hundredHour'))('100-hour, $name', ({ input, expected }) => {
    expect(getHundredHourStatus(input)).toMatchObject(expected);
  });

  it.each([
    [1289.9, 'current'],
    [1290, 'due_soon'],
    [1300, 'expired'],
  ])('rates a 100-hour due at 1300 with tach %s as %s', (currentHours, expected) => {
    expect(getHundredHourStatus({ lastInspectionHours: 1200, currentHours }).status).toBe(expected);
  });

  it('blocks only for an overdue inspection that is required', () => {
    const overdue = { basis: 'calendar', interval: 12, lastDate: '2026-02-01' };
    const inspections = [
      { ...overdue, label: 'ELT', isRequired: false },
      { ...overdue, label: 'Annual', isRequired: true },
    ];

    expect(findBlockingInspection(buildAircraft({ inspections }), TODAY).label).toBe('Annual');
  });

  it.each([
    [2, '2027-03-11'],
    [3, '2027-03-13'],
    [5, null],
  ])('forecasts that %s hours run out on %s', (remainingHours, expected) => {
    const bookings = [buildInterval('10:00', '12:00', '2027-03-13'), buildInterval('10:00', '12:00', '2027-03-11')];

    expect(forecastDueDate({ remainingHours, bookings, timeZone: TIME_ZONE })).toBe(expected);
  });
});

describe('meters', () => {
  it('subtracts without a floating-point error', () => {
    expect(subtractHours(1201.3, 1200.1)).toBe(1.2);
  });

  it.each([
    ['1201.5', 1201.5],
    [' 1201,5 ', 1201.5],
    ['', null],
    ['1,201', NaN],
    ['.', NaN],
    ['-1', -1],
    ['1e3', NaN],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each([
    ['a solo flight', { hobbsOut: 1200, hobbsIn: 1201.5 }, 0],
    ['a lesson', { hobbsOut: 1200, hobbsIn: 1201.5, instructorId: 'instructor' }, 1.5],
    ['a 2-hour ground lesson', { aircraftId: null, instructorId: 'instructor' }, 2],
  ])('defaults the instructor time of %s', (_, fields, expected) => {
    expect(getDefaultInstructorTime(buildBooking(fields))).toBe(expected);
  });
});
