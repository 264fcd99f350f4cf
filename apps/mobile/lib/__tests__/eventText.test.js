import { describeEvent } from '../text/eventText';

it('describes an event kind that a newer server added', () => {
  expect(describeEvent({ kind: 'added_later', details: {} }, {})).toMatchObject({ title: 'Updated' });
});
