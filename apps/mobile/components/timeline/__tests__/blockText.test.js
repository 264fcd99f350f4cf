import { listUnavailabilityTitles } from '../blockText';

it.each([
  ['solo_flights', ['No solo flights: weather', 'No solo']],
  ['all_flights', ['Closed for weather', 'Closed']],
])('shortens a closure of %s to a phrase that keeps its meaning', (resourceId, expectedTitles) => {
  expect(listUnavailabilityTitles({ resourceId, closureReason: 'weather' })).toEqual(expectedTitles);
});
