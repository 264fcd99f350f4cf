import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, otherPilot, bookingId;

const getToday = (startTime, endTime) => school.getInterval(startTime, endTime, 0);
const readBooking = () => school.readRecord('bookings', bookingId);

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  otherPilot = await school.addPilot();
  school.now = school.getInstant('08:36', 0);
  bookingId = await school.addBooking(pilot, { aircraftId, ...getToday('13:00', '15:00') });
});

describe('checking out a 13:00 booking at 08:36', () => {
  it('moves the start to the current slot and keeps the booked times', async () => {
    await school.checkOut(bookingId);

    const booked = getToday('13:00', '15:00');
    expect(await readBooking()).toMatchObject({
      ...getToday('08:30', '15:00'),
      bookedStartAt: booked.startAt,
      bookedEndAt: booked.endAt,
    });
  });

  it('holds the aircraft in between', async () => {
    await school.checkOut(bookingId);

    expect(await getErrorCode(school.addBooking(otherPilot, { aircraftId, ...getToday('09:00', '10:00') }))).toBe(
      'slot_taken',
    );
  });

  it('records a check-in at 08:40 in the current slot', async () => {
    await school.checkOut(bookingId);
    school.now = school.getInstant('08:40', 0);

    await school.checkIn(bookingId);

    expect(await readBooking()).toMatchObject(getToday('08:30', '09:00'));
  });

  it('starts after a completed booking that holds the current slot', async () => {
    const earlierId = await school.addBooking(admin, {
      memberId: otherPilot.id,
      aircraftId,
      ...getToday('08:30', '10:00'),
    });
    await school.checkOut(earlierId);
    await school.checkIn(earlierId);

    await school.checkOut(bookingId, { hobbsOut: 1201.5, tachOut: 981.2 });

    expect(await readBooking()).toMatchObject(getToday('09:00', '15:00'));
  });

  it.each([
    ['the aircraft', () => ({ memberId: otherPilot.id, aircraftId })],
    ['the pilot', () => ({ memberId: pilot.id, instructorId: instructor.id })],
  ])('is refused by an open booking of %s in between', async (_, getResources) => {
    await school.addBooking(admin, { ...getResources(), ...getToday('11:00', '12:00') });

    expect(await getErrorCode(school.checkOut(bookingId))).toBe('earlier_booking_open');
  });

  it('is refused by an open booking of the instructor in between', async () => {
    await school.callOperation(admin, 'reassignBooking', { bookingId, instructorId: instructor.id });
    await school.addBooking(otherPilot, { instructorId: instructor.id, ...getToday('11:00', '12:00') });

    expect(await getErrorCode(school.checkOut(bookingId))).toBe('earlier_booking_open');
  });

  it('is refused during maintenance', async () => {
    await school.callOperation(admin, 'saveUnavailability', { aircraftId, ...getToday('08:00', '11:00') });

    expect(await getErrorCode(school.checkOut(bookingId))).toBe('resource_unavailable');
  });

  it('is refused for a solo flight during a solo closure', async () => {
    await school.callOperation(admin, 'closeForWeather', {
      ...getToday('08:00', '11:00'),
      scope: 'solo_flights',
      shouldBlock: true,
    });

    expect(await getErrorCode(school.checkOut(bookingId))).toBe('resource_unavailable');
  });

  it('is undone to the booked times', async () => {
    await school.checkOut(bookingId);
    await school.callOperation(admin, 'extendBooking', { bookingId, endAt: school.getInstant('16:00', 0) });

    await school.callOperation(admin, 'undoCheckOut', { bookingId });

    expect(await readBooking()).toMatchObject({ ...getToday('13:00', '15:00'), bookedStartAt: null });
  });

  it.each([
    ['21:00', null],
    ['21:30', 'booking_too_long'],
  ])("limits an instructor's extension to %s from the booked start: %s", async (endTime, expected) => {
    await school.callOperation(admin, 'reassignBooking', { bookingId, instructorId: instructor.id });
    await school.checkOut(bookingId);

    expect(
      await getErrorCode(
        school.callOperation(instructor, 'extendBooking', { bookingId, endAt: school.getInstant(endTime, 0) }),
      ),
    ).toBe(expected);
  });
});

it('refuses a check-out more than a week early', async () => {
  const laterId = await school.addBooking(pilot, { aircraftId, ...school.getInterval('10:00', '12:00', 8) });

  expect(await getErrorCode(school.checkOut(laterId))).toBe('check_out_too_early');
});
