import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, instructor, aircraftId, otherPilot, bookingId;

const getToday = (startTime, endTime) => school.getInterval(startTime, endTime, 0);
const bookToday = (...times) => school.addBooking(otherPilot, { aircraftId, ...getToday(...times) });

beforeEach(async () => {
  const scenario = await createScenario(services);
  ({ school, admin, instructor, aircraftId } = scenario);
  otherPilot = await school.addPilot();
  bookingId = await school.addBooking(scenario.pilot, { aircraftId, ...getToday('09:00', '10:00') });
  await school.checkOut(bookingId);
});

describe('at 10:41, a flight that was due at 10:00', () => {
  const advanceClock = () => Object.assign(school, { now: school.getInstant('10:41', 0) });

  it.each([
    ['11:30', 'resource_unavailable'],
    ['12:00', null],
  ])('answers a booking from %s with %s', async (startTime, expected) => {
    advanceClock();

    expect(await getErrorCode(bookToday(startTime, '13:00'))).toBe(expected);
  });

  it('lets the next booking change within the time that it holds', async () => {
    const nextId = await bookToday('11:00', '12:00');
    advanceClock();

    const input = { bookingId: nextId, instructorId: instructor.id, ...getToday('11:30', '13:00') };
    expect(await getErrorCode(school.callOperation(otherPilot, 'rescheduleBooking', input))).toBeNull();
  });

  it('refuses to move the next booking into more of the hold', async () => {
    const nextId = await bookToday('11:30', '12:30');
    advanceClock();

    const input = { bookingId: nextId, ...getToday('11:00', '12:00') };
    expect(await getErrorCode(school.callOperation(otherPilot, 'rescheduleBooking', input))).toBe(
      'resource_unavailable',
    );
  });

  it('holds nothing once it is checked in', async () => {
    advanceClock();
    await school.checkIn(bookingId, { isLongFlightConfirmed: true });

    expect(await getErrorCode(bookToday('11:00', '12:00'))).toBeNull();
  });
});

describe('a flight that is out since yesterday', () => {
  const extendPastNow = () => {
    const endAt = school.getInstant('11:00');
    school.now = school.getInstant('09:00');
    return getErrorCode(school.callOperation(admin, 'extendBooking', { bookingId, endAt }));
  };

  it('can be extended by staff past the length limit and across a closure that has ended', async () => {
    await school.callOperation(admin, 'closeForWeather', {
      ...getToday('18:00', '20:00'),
      scope: 'all_flights',
      shouldBlock: true,
    });

    expect(await extendPastNow()).toBeNull();
  });

  it('cannot be extended across the next booking', async () => {
    await school.addBooking(otherPilot, { aircraftId });

    expect(await extendPastNow()).toBe('slot_taken');
  });
});
