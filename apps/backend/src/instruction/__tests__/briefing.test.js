import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, otherPilot, otherAircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services, {
    briefingMinutes: 60,
    debriefingMinutes: 30,
  }));
  otherPilot = await school.addPilot();
  otherAircraftId = (await school.addAircraft({ registration: 'N9021E' })).id;
});

const bookLesson = (caller, ...times) =>
  school.addBooking(caller, {
    memberId: pilot.id,
    aircraftId,
    instructorId: instructor.id,
    ...school.getInterval(...times),
  });
const bookOtherLesson = (caller, ...times) =>
  school.addBooking(caller, {
    memberId: otherPilot.id,
    aircraftId: otherAircraftId,
    instructorId: instructor.id,
    ...school.getInterval(...times),
  });

async function readBriefing(bookingId) {
  const { briefingMinutes, debriefingMinutes } = await school.readRecord('bookings', bookingId);
  return [briefingMinutes, debriefingMinutes];
}

describe('a lesson from 10:00 to 12:00', () => {
  let bookingId;

  beforeEach(async () => {
    bookingId = await bookLesson(pilot, '10:00', '12:00');
  });

  it('leaves its aircraft free during the briefing', async () => {
    expect(
      await getErrorCode(school.addBooking(otherPilot, { aircraftId, ...school.getInterval('09:00', '10:00') })),
    ).toBeNull();
  });

  it('holds its student during the briefing', async () => {
    const rental = { aircraftId: otherAircraftId, ...school.getInterval('08:30', '09:30') };

    expect(await getErrorCode(school.addBooking(pilot, rental))).toBe('pilot_busy');
  });

  it.each([
    ['12:00', 'slot_taken'],
    ['13:00', 'briefing_not_free'],
    ['13:30', null],
  ])("answers another student's own lesson from %s with %s", async (startTime, expected) => {
    expect(await getErrorCode(bookOtherLesson(otherPilot, startTime, '15:00'))).toBe(expected);
  });

  it('leaves a lesson that its instructor books the part that is free', async () => {
    expect(await readBriefing(await bookOtherLesson(instructor, '13:00', '15:00'))).toEqual([30, 30]);
  });

  it('takes its briefing time along when it moves by half an hour', async () => {
    await school.callOperation(pilot, 'rescheduleBooking', { bookingId, ...school.getInterval('10:30', '12:30') });

    expect(await readBriefing(bookingId)).toEqual([60, 30]);
  });

  it('loses its briefing time with its instructor', async () => {
    await school.callOperation(admin, 'reassignBooking', { bookingId, instructorId: null });

    expect(await readBriefing(bookingId)).toEqual([0, 0]);
  });

  it('gets back on Undo the briefing that an early check-out took', async () => {
    school.now = school.getInstant('09:40');
    await school.checkOut(bookingId);
    expect(await readBriefing(bookingId)).toEqual([30, 30]);

    await school.callOperation(admin, 'undoCheckOut', { bookingId });

    expect(await readBriefing(bookingId)).toEqual([60, 30]);
  });

  describe('with another lesson at 13:30', () => {
    let nextId;

    beforeEach(async () => {
      nextId = await bookOtherLesson(otherPilot, '13:30', '15:00');
      school.now = school.getInstant('10:00');
      await school.checkOut(bookingId);
    });

    const extendTo = (time) =>
      school.callOperation(instructor, 'extendBooking', { bookingId, endAt: school.getInstant(time, 0) });

    it('extends into both briefings and shortens them', async () => {
      await extendTo('13:00');

      expect([await readBriefing(bookingId), await readBriefing(nextId)]).toEqual([
        [60, 0],
        [30, 30],
      ]);
    });

    it('tells the next student when to come', async () => {
      await extendTo('13:00');

      expect(await listNotifications(school, otherPilot)).toMatchObject([
        { body: expect.stringContaining('meet at 1:00 PM') },
      ]);
    });

    it('does not extend into the next flight', async () => {
      expect(await getErrorCode(extendTo('14:00'))).toBe('slot_taken');
    });

    it('gives up its debriefing to an early check-out of the next', async () => {
      school.now = school.getInstant('11:50', 0);
      await school.checkIn(bookingId);
      school.now = school.getInstant('12:05', 0);

      await school.checkOut(nextId);

      expect([await readBriefing(bookingId), await readBriefing(nextId)]).toEqual([
        [60, 0],
        [0, 30],
      ]);
    });
  });
});

it("refuses a student's own lesson whose briefing would have begun", async () => {
  expect(await getErrorCode(bookLesson(pilot, '09:30', '11:00', 0))).toBe('briefing_not_free');
});

it('gives a lesson that staff book no briefing in the past', async () => {
  expect(await readBriefing(await bookLesson(admin, '09:30', '11:00', 0))).toEqual([30, 30]);
});

it("needs the briefing outside the instructor's blocks", async () => {
  await school.callOperation(instructor, 'saveUnavailability', {
    memberId: instructor.id,
    ...school.getInterval('07:00', '09:30'),
  });

  expect(await getErrorCode(bookLesson(pilot, '10:00', '12:00'))).toBe('briefing_not_free');
});

it('applies working hours and the length limit to the flight time only', async () => {
  const workingHours = [{ weekday: 3, startMinute: 9 * 60, endMinute: 17 * 60 }];
  await school.callOperation(instructor, 'saveWorkingHours', { memberId: instructor.id, workingHours });

  expect(await getErrorCode(bookLesson(pilot, '09:00', '17:00'))).toBeNull();
});

it('tells nobody when a recorded flight shortens the briefing of a lesson that is over', async () => {
  await school.completeFlight(await bookLesson(pilot, '10:00', '12:00'));
  school.now = school.getInstant('13:00');

  await school.callOperation(admin, 'recordFlight', {
    memberId: otherPilot.id,
    instructorId: instructor.id,
    aircraftId: null,
    instructorTime: 1,
    ...school.getInterval('09:00', '10:00', 0),
  });

  expect(await listNotifications(school, pilot)).toEqual([]);
});
