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

const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };
const callForMarch = (operation, input) => school.callOperation(admin, operation, { ...MARCH, ...input });

describe('getReport', () => {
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

    expect(await callForMarch('getReport')).toMatchObject({
      flightCount: 1,
      aircraft: [{ name: 'N172SP', hours: 1.5 }],
      instructors: [{ name: 'Dana Ruiz', hours: 1.5 }],
      reasons: [{ id: 'illness', count: 1 }],
      people: [{ name: 'Maya Chen', lateCancelCount: 1 }],
    });
  });
});

describe("a person's late changes", () => {
  const filter = { figure: 'late' };
  const bookToday = () => school.addBooking(pilot, { aircraftId, ...school.getInterval('10:00', '12:00', 0) });

  async function addNoShow() {
    const bookingId = await bookToday();
    school.now = school.getInstant('10:45', 0);
    await school.callOperation(admin, 'markNoShow', { bookingId });
    return bookingId;
  }

  it('are listed with the booking behind each', async () => {
    const bookingId = await addNoShow();

    expect(await callForMarch('listReportEntries', { filter: { ...filter, memberId: pilot.id } })).toMatchObject({
      entries: [{ bookingId, category: 'no_show', pilotName: 'Maya Chen' }],
    });
  });

  it('count a waived no-show', async () => {
    await school.callOperation(admin, 'waiveNoShow', { bookingId: await addNoShow() });

    expect((await callForMarch('getReport')).people).toMatchObject([{ noShowCount: 1, waivedCount: 1 }]);
  });

  it('count a waived late reschedule', async () => {
    await school.callOperation(pilot, 'rescheduleBooking', {
      bookingId: await bookToday(),
      aircraftId,
      ...school.getInterval('10:00', '12:00', 5),
    });
    const { entries } = await callForMarch('listReportEntries', { filter });

    await school.callOperation(admin, 'waiveLateReschedule', { rescheduleId: entries[0].id });

    expect((await callForMarch('getReport')).people).toMatchObject([{ lateRescheduleCount: 1, waivedCount: 1 }]);
  });

  it('are exported as CSV', async () => {
    await addNoShow();

    expect((await callForMarch('exportReport', { list: filter })).text).toContain(
      '2027-03-10,10:00 AM,Maya Chen,,N172SP,No-show',
    );
  });
});

it("exports each instructor's flight and ground hours", async () => {
  await school.completeFlight(await school.addBooking(pilot, { aircraftId, instructorId: instructor.id }), {
    instructorTime: 2,
    groundTime: 0.5,
  });

  expect((await callForMarch('exportReport', { list: 'instructors' })).text).toContain('Dana Ruiz,1,1.5,0.5,2');
});
