import { createScenario, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

describe('getMonthlyReport', () => {
  it('counts the ended bookings that start in the local month', async () => {
    const bookLesson = (...times) =>
      school.addBooking(pilot, { aircraftId, instructorId: instructor.id, ...school.getInterval(...times) });
    // Day 21 is March 31, and 22:00 on that day is already April in UTC.
    for (const bookingId of [await bookLesson('22:00', '24:00', 21), await bookLesson('00:00', '02:00', 22)]) {
      await school.completeFlight(bookingId, { isLowReadingConfirmed: true });
    }
    await school.callOperation(pilot, 'cancelBooking', {
      bookingId: await bookLesson('10:00', '12:00', 0),
      reason: 'illness',
    });
    await bookLesson('10:00', '12:00', 1);

    expect(await school.callOperation(admin, 'getMonthlyReport', { month: '2027-03' })).toMatchObject({
      completedCount: 1,
      hoursByAircraft: [{ key: aircraftId, value: 1.5 }],
      hoursByInstructor: [{ key: instructor.id, value: 1.5 }],
      cancellationsByReason: [{ key: 'illness', value: 1 }],
      lateCancelCount: 1,
    });
  });
});
