import { randomUUID } from 'node:crypto';
import { NO_BRIEFING } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { addPilots, createScenario, getErrorCode, listErrorCodes, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

describe('createBooking', () => {
  it('confirms a booking for a current pilot', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({
      status: 'confirmed',
      memberId: pilot.id,
      aircraftId,
      localDates: ['2027-03-11'],
    });
  });

  it('publishes an overnight booking on both days without its pilot', async () => {
    const interval = school.getInterval('22:00', '25:00');
    const bookingId = await school.addBooking(pilot, { aircraftId, ...interval });

    const bookings = { [bookingId]: { ...interval, ...NO_BRIEFING, aircraftId, instructorIds: [] } };
    expect(await school.listRecords('freeBusy')).toEqual([
      { id: '2027-03-11', bookings },
      { id: '2027-03-12', bookings },
    ]);
  });

  it.each([
    ['12:00', '10:00', 1, 'invalid_time_range'],
    ['10:15', '12:00', 1, 'time_not_on_slot'],
    ['08:00', '16:30', 1, 'booking_too_long'],
    ['08:00', '10:00', 0, 'start_in_past'],
    ['10:00', '12:00', 61, 'too_far_ahead'],
  ])('refuses %s to %s on day %s with %s', async (startTime, endTime, dayOffset, code) => {
    const interval = school.getInterval(startTime, endTime, dayOffset);

    expect(await getErrorCode(school.addBooking(pilot, { aircraftId, ...interval }))).toBe(code);
  });

  it('creates one booking for simultaneous repeats of a request', async () => {
    const requestId = randomUUID();
    const input = { aircraftId, ...school.getInterval('10:00', '12:00') };

    const results = await Promise.all(
      range(3).map(() => school.callOperation(pilot, 'createBooking', input, requestId)),
    );

    expect(results).toEqual(Array(3).fill({ bookingId: requestId }));
    expect(await school.listRecords('bookings')).toHaveLength(1);
  });

  it("does not replace another member's booking whose id is the requestId", async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId });
    const input = { aircraftId, ...school.getInterval('14:00', '16:00') };

    expect(await getErrorCode(school.callOperation(await school.addPilot(), 'createBooking', input, bookingId))).toBe(
      'request_id_reused',
    );
    expect(await school.listRecords('bookings')).toMatchObject([{ memberId: pilot.id, revision: 1 }]);
  });
});

describe('conflicts', () => {
  it('gives 50 simultaneous requests for one slot 1 booking and 49 slot_taken', async () => {
    const pilots = await addPilots(school, 50);

    const errorCodes = await listErrorCodes(pilots.map((member) => school.addBooking(member, { aircraftId })));

    expect(errorCodes).toEqual(Array(49).fill('slot_taken'));
    expect(await school.listRecords('bookings')).toHaveLength(1);
  });

  it('accepts 20 simultaneous requests for different times of one day', async () => {
    const pilots = await addPilots(school, 20);

    await Promise.all(
      pilots.map((member, hour) =>
        school.addBooking(member, { aircraftId, ...school.getInterval(`${hour}:00`, `${hour + 1}:00`) }),
      ),
    );

    expect(Object.keys((await school.readRecord('freeBusy', '2027-03-11')).bookings)).toHaveLength(20);
  });

  it('leaves no slot of the refused one of two partly overlapping requests', async () => {
    const otherPilot = await school.addPilot();

    const errorCodes = await listErrorCodes([
      school.addBooking(pilot, { aircraftId }),
      school.addBooking(otherPilot, { aircraftId, ...school.getInterval('11:30', '13:00') }),
    ]);

    const [booking] = await school.listRecords('bookings');
    const slots = await school.listRecords('slots');
    expect(errorCodes).toEqual(['slot_taken']);
    expect(new Set(slots.map(({ bookingId }) => bookingId))).toEqual(new Set([booking.id]));
  });

  it('books the second aircraft of a type when the first is busy', async () => {
    const secondAircraft = await school.addAircraft({ registration: 'N734KT' });
    await school.addBooking(await school.addPilot(), { aircraftId });

    const bookingId = await school.addBooking(pilot, { aircraftType: 'Cessna 172' });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ aircraftId: secondAircraft.id });
  });

  it.each([
    ['11:00', '13:00', 'pilot_busy'],
    ['12:00', '14:00', null],
  ])(
    'answers a pilot who holds 10:00–12:00 and asks for another aircraft from %s to %s with %s',
    async (startTime, endTime, expected) => {
      const secondAircraft = await school.addAircraft({ registration: 'N734KT' });
      await school.addBooking(pilot, { aircraftId });

      const request = school.addBooking(pilot, {
        aircraftId: secondAircraft.id,
        ...school.getInterval(startTime, endTime),
      });

      expect(await getErrorCode(request)).toBe(expected);
    },
  );

  it('refuses an instructor who is flying as a pilot', async () => {
    const flyingInstructor = await school.addPilot({ role: 'instructor' });
    await school.addBooking(flyingInstructor, { aircraftId });

    await expect(school.addBooking(pilot, { instructorId: flyingInstructor.id })).rejects.toMatchObject({
      code: 'slot_taken',
      details: { resource: 'instructor' },
    });
  });
});

describe('eligibility', () => {
  it('checks the medical for the date on which the flight ends', async () => {
    const member = await school.addPilot({ medicalExpiresAt: school.getDate(1) });

    await expect(
      school.addBooking(member, { aircraftId, ...school.getInterval('23:00', '25:00') }),
    ).rejects.toMatchObject({ code: 'not_eligible', details: { failureCodes: ['medical_expired'] } });
  });

  it('allows an expired medical with an instructor', async () => {
    const member = await school.addPilot({ medicalExpiresAt: school.getDate(-1) });

    expect(await getErrorCode(school.addBooking(member, { aircraftId, instructorId: instructor.id }))).toBeNull();
  });

  it('refuses a solo flight by a student without an endorsement', async () => {
    const student = await school.addPilot({ role: 'student' });

    await expect(school.addBooking(student, { aircraftId })).rejects.toMatchObject({
      details: { failureCodes: ['endorsement_missing'] },
    });
  });

  it('refuses a member who does not teach as the instructor', async () => {
    expect(await getErrorCode(school.addBooking(pilot, { aircraftId, instructorId: admin.id }))).toBe(
      'invalid_instructor',
    );
  });

  it('refuses an instructor as their own instructor', async () => {
    expect(await getErrorCode(school.addBooking(instructor, { aircraftId, instructorId: instructor.id }))).toBe(
      'invalid_instructor',
    );
  });
});

describe('booking for another member', () => {
  it('lets an instructor book their own lesson', async () => {
    expect(
      await getErrorCode(
        school.addBooking(instructor, { aircraftId, memberId: pilot.id, instructorId: instructor.id }),
      ),
    ).toBeNull();
  });

  it.each([
    ['pilot', 'forbidden'],
    ['instructor', 'forbidden'],
    ['dispatcher', null],
  ])("answers a %s who books another member's solo flight with %s", async (role, expected) => {
    const caller = await school.addMember({ role });

    expect(await getErrorCode(school.addBooking(caller, { aircraftId, memberId: pilot.id }))).toBe(expected);
  });
});

it('gives the same error for another pilot as the instructor, whether or not that pilot is flying', async () => {
  const { school, pilot, aircraftId } = await createScenario(services);
  const otherPilot = await school.addPilot();
  await school.addBooking(otherPilot, { aircraftId });
  const bookLesson = (...times) =>
    school.addBooking(pilot, { instructorId: otherPilot.id, ...school.getInterval(...times) });

  expect(await listErrorCodes([bookLesson('10:00', '12:00'), bookLesson('14:00', '16:00')])).toEqual([
    'invalid_instructor',
    'invalid_instructor',
  ]);
});
