import { buildInstant, buildInterval, buildUnavailability, TIME_ZONE } from '../../../test/builders.js';
import { readCases } from '../../../test/readCases.js';
import { expandUnavailability } from '../../availability/unavailability.js';
import { buildWeeklyRule, expandRecurrence, parseWeeklyRule } from '../recurrence.js';
import { getDateRangeInterval, getDayInterval, listFreeIntervals } from '../slots.js';

describe('expandRecurrence', () => {
  it.each(readCases('recurrence'))('$name', ({ input, expected }) => {
    const { occurrencesUtc } = expandRecurrence(input);

    expect(occurrencesUtc.map((occurrence) => occurrence.toISOString())).toEqual(expected.occurrencesUtc);
  });

  it('includes an evening occurrence on the until date west of UTC', () => {
    const timeZone = 'America/Los_Angeles';
    const rrule = buildWeeklyRule({ weekdays: [1], untilDate: '2027-02-23' }, timeZone);

    expect(expandRecurrence({ rrule, localStart: '2027-02-02T18:00', timeZone }).occurrencesUtc).toHaveLength(4);
  });
});

describe('parseWeeklyRule', () => {
  it.each([null, '2027-11-07'])('inverts buildWeeklyRule with untilDate=%s', (untilDate) => {
    const recurrence = { weekdays: [0, 6], untilDate };

    expect(parseWeeklyRule(buildWeeklyRule(recurrence, TIME_ZONE), TIME_ZONE)).toEqual(recurrence);
  });
});

describe('expandUnavailability', () => {
  const range = getDateRangeInterval('2027-03-11', '2027-03-18', TIME_ZONE);

  it('keeps the wall time across a daylight saving change', () => {
    const unavailability = buildUnavailability({ rrule: 'FREQ=WEEKLY;BYDAY=TH' });

    expect(expandUnavailability(unavailability, range, TIME_ZONE)).toEqual([
      buildInterval('13:00', '15:00', '2027-03-11'),
      buildInterval('13:00', '15:00', '2027-03-18'),
    ]);
  });

  it('omits a skipped occurrence', () => {
    const unavailability = buildUnavailability({ rrule: 'FREQ=WEEKLY;BYDAY=TH', skippedDates: ['2027-03-11'] });

    expect(expandUnavailability(unavailability, range, TIME_ZONE)).toEqual([
      buildInterval('13:00', '15:00', '2027-03-18'),
    ]);
  });

  it.each([
    ['2027-04-05', []],
    ['2027-04-12', [buildInterval('12:00', '24:00', '2027-04-12')]],
  ])('gives the free time on %s under a block from April 1 00:30 to April 12 12:00', (date, expected) => {
    const unavailability = buildUnavailability({
      startAt: buildInstant('00:30', '2027-04-01'),
      endAt: buildInstant('12:00', '2027-04-12'),
    });
    const day = getDayInterval(date, TIME_ZONE);

    expect(listFreeIntervals(day, expandUnavailability(unavailability, day, TIME_ZONE))).toEqual(expected);
  });
});
