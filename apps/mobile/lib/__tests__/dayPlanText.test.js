import { describeEmptyDay } from '../text/dayPlanText';

it.each([
  ['all_flights', 'Closed for weather'],
  ['solo_flights', 'No solo flights: weather'],
])('says what a closure of %s closes', (resourceId, expectedText) => {
  const day = { kind: 'closed', closure: { resourceId, closureReason: 'weather' } };

  expect(describeEmptyDay(day, { instructors: [], aircraftFilter: {} }, new Map())).toBe(expectedText);
});
