import { buildInstant, buildInterval, TIME_ZONE } from '../../../test/builders.js';
import { readCases } from '../../../test/readCases.js';
import { formatTime, formatTimeRange } from '../format.js';
import {
  getDayInterval,
  getLocalDayBounds,
  getSlotStart,
  hasOverlap,
  listFreeIntervals,
  listLocalDates,
  listSlotStarts,
} from '../slots.js';
import { isValidTimeZone } from '../timeZone.js';

describe('getLocalDayBounds', () => {
  it.each(readCases('timeSlots'))('$name', ({ input, expected }) => {
    const { dayStartUtc, slotCount } = getLocalDayBounds(input);

    expect({ dayStartUtc: dayStartUtc.toISOString(), slotCount }).toEqual(expected);
  });
});

describe('zone conversion', () => {
  it('shows 13:00Z at 8:00 AM on the 50-slot day in New York', () => {
    const startAt = Date.parse('2027-11-07T13:00Z');
    const slotStarts = listSlotStarts(getDayInterval('2027-11-07', TIME_ZONE));

    expect(slotStarts).toHaveLength(50);
    expect(slotStarts.indexOf(startAt)).toBe(18);
    expect(formatTime(startAt, TIME_ZONE)).toBe('8:00 AM');
  });

  it.each([
    ['2027-03-14T02:30Z', 'Europe/London'],
    ['2027-09-26T02:30Z', 'UTC'],
  ])('formats %s in %s although a host zone skips that wall time', (instant, timeZone) => {
    expect(formatTime(Date.parse(instant), timeZone)).toBe('2:30 AM');
  });

  it('resolves an ambiguous wall time to its first occurrence', () => {
    expect(buildInstant('01:30', '2027-11-07')).toBe(Date.parse('2027-11-07T05:30Z'));
  });

  it('moves a skipped wall time forward', () => {
    expect(buildInstant('02:30', '2027-03-14')).toBe(Date.parse('2027-03-14T07:30Z'));
  });

  it('counts slots from local midnight in a zone with a 45-minute offset', () => {
    expect(getSlotStart(Date.parse('2027-03-10T04:30Z'), 'Asia/Kathmandu')).toBe(Date.parse('2027-03-10T04:15Z'));
  });

  it.each([
    ['America/Denver', true],
    ['UTC', true],
    ['+02:00', false],
    ['America/Nowhere', false],
  ])('isValidTimeZone(%s) is %s', (timeZone, expected) => {
    expect(isValidTimeZone(timeZone)).toBe(expected);
  });
});

describe('intervals', () => {
  it('treats adjacent intervals as not overlapping', () => {
    expect(hasOverlap(buildInterval('10:00', '12:00'), buildInterval('12:00', '14:00'))).toBe(false);
  });

  it.each([
    ['24:00', ['2027-03-11']],
    ['24:30', ['2027-03-11', '2027-03-12']],
  ])('lists the dates of 22:00 to %s', (endTime, expected) => {
    expect(listLocalDates(buildInterval('22:00', endTime), TIME_ZONE)).toEqual(expected);
  });

  it('finds the free time around nested busy intervals', () => {
    const busyIntervals = [buildInterval('11:00', '12:00'), buildInterval('10:00', '13:00')];

    expect(listFreeIntervals(buildInterval('08:00', '15:00'), busyIntervals)).toEqual([
      buildInterval('08:00', '10:00'),
      buildInterval('13:00', '15:00'),
    ]);
  });

  it.each([
    ['08:00', '11:00', '8:00 – 11:00 AM'],
    ['10:00', '12:00', '10:00 AM – 12:00 PM'],
    ['22:00', '25:00', '10:00 PM – Mar 12, 1:00 AM'],
  ])('formats %s to %s', (startTime, endTime, expected) => {
    expect(formatTimeRange(buildInterval(startTime, endTime), TIME_ZONE)).toBe(expected);
  });
});
