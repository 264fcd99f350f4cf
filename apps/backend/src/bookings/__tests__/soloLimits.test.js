import { createScenario, getErrorCode, listErrorCodes, setUpServices } from '../../../test/scenario.js';
import { captureDomainError } from '../../requests/captureDomainError.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

// Today is a Wednesday, so the day offsets 3, 4, 10 and 11 are weekends.
beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services, {
    maxSoloBookings: 2,
    maxWeekendSoloBookings: 1,
    requiresApproval: true,
  }));
});

function bookDay(dayOffset, { caller = pilot, ...input } = {}) {
  return school.addBooking(caller, {
    memberId: pilot.id,
    aircraftId,
    ...school.getInterval('10:00', '12:00', dayOffset),
    ...input,
  });
}

describe('with two requests in the future', () => {
  let bookingId;

  beforeEach(async () => {
    await bookDay(1);
    bookingId = await bookDay(2);
  });

  it('refuses a third', async () => {
    expect(await captureDomainError(bookDay(5))).toEqual({
      code: 'booking_limit',
      details: { kind: 'future', limit: 2 },
    });
  });

  it.each([
    ['one today', () => bookDay(0)],
    ['a lesson', () => bookDay(5, { instructorId: instructor.id })],
    ['one that staff make', () => bookDay(5, { caller: admin })],
    [
      'a move',
      () => school.callOperation(pilot, 'rescheduleBooking', { bookingId, ...school.getInterval('10:00', '12:00', 6) }),
    ],
  ])('allows %s', async (name, sendRequest) => {
    expect(await getErrorCode(sendRequest())).toBeNull();
  });

  it('allows another after a cancellation', async () => {
    await school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'other' });

    expect(await getErrorCode(bookDay(5))).toBeNull();
  });

  it('refuses a lesson that is moved to solo', async () => {
    const lessonId = await bookDay(5, { instructorId: instructor.id });

    expect(
      await getErrorCode(
        school.callOperation(pilot, 'rescheduleBooking', {
          bookingId: lessonId,
          instructorId: null,
          ...school.getInterval('10:00', '12:00', 5),
        }),
      ),
    ).toBe('booking_limit');
  });
});

it('counts a Friday night that runs into Saturday as a weekend', async () => {
  await bookDay(2, { startAt: school.getInstant('22:00', 2), endAt: school.getInstant('01:00', 3) });

  expect(await captureDomainError(bookDay(10))).toMatchObject({ details: { kind: 'weekend' } });
});

it('counts each week of a series, in its preview too', async () => {
  const draft = { aircraftId, ...school.getInterval('10:00', '12:00') };

  const { occurrences } = await school.callOperation(pilot, 'previewSeries', { ...draft, weekCount: 3 });
  const { results } = await school.callOperation(pilot, 'createSeries', { ...draft, weekIndexes: [0, 1, 2] });

  expect([occurrences, results].map((weeks) => weeks.map(({ error }) => error?.code))).toEqual(
    Array(2).fill([undefined, undefined, 'booking_limit']),
  );
});

it('gives the last one to only one of two simultaneous requests', async () => {
  await bookDay(1);

  expect(await listErrorCodes([bookDay(5), bookDay(6)])).toEqual(['booking_limit']);
});
