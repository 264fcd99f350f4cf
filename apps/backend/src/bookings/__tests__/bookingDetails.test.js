import { HOUR_MS } from '@ramplight/domain';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { alertOverdueFlights } from '../../dispatch/alertOverdueFlights.js';

const DETAILS = { purpose: 'checkride', destination: 'Sedona', note: 'Examiner arrives at 9' };

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, bookingId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services, { maxBookingHours: 72 }));
  bookingId = await school.addBooking(pilot, { aircraftId, instructorId: instructor.id, ...DETAILS });
});

const readBooking = (id = bookingId) => school.readRecord('bookings', id);

function editDetails(member, changes) {
  return school.callOperation(member, 'updateBookingDetails', {
    bookingId,
    ...DETAILS,
    openedValues: DETAILS,
    ...changes,
  });
}

describe('the purpose, destination and note', () => {
  it('stay through a reschedule', async () => {
    await school.callOperation(pilot, 'rescheduleBooking', { bookingId, ...school.getInterval('13:00', '15:00') });

    expect(await readBooking()).toMatchObject(DETAILS);
  });

  it('are in no document that other pilots can read', async () => {
    expect(
      JSON.stringify(await Promise.all(['freeBusy', 'aircraft'].map((name) => school.listRecords(name)))),
    ).not.toMatch(/checkride|Sedona|Examiner/);
  });

  it('cannot be edited by another pilot', async () => {
    expect(await getErrorCode(editDetails(await school.addPilot(), { note: 'Mine' }))).toBe('forbidden');
  });

  it('keep the edits of two people to different fields', async () => {
    await editDetails(instructor, { note: 'Bring the logbooks' });

    await editDetails(pilot, { destination: 'Page' });

    expect(await readBooking()).toMatchObject({ destination: 'Page', note: 'Bring the logbooks' });
  });

  it('are announced to the other participant when they change', async () => {
    await editDetails(instructor, { destination: 'Page' });

    expect(await listNotifications(school, pilot)).toMatchObject([{ title: 'Booking details changed' }]);
  });

  it('are exported as text', async () => {
    await editDetails(pilot, { note: '=1+1' });
    await school.completeFlight(bookingId);

    const { text } = await school.callOperation(admin, 'exportFlights', {
      firstDate: school.getDate(1),
      lastDate: school.getDate(1),
    });

    expect(text).toContain(`Checkride,Sedona,"'=1+1"`);
  });

  async function deleteMember(member) {
    await school.callOperation(member, 'requestDeletion');
    await school.callOperation(admin, 'completeDeletion', { memberId: member.id });
  }

  it("are erased with their pilot's data", async () => {
    await deleteMember(pilot);

    expect(await readBooking()).toMatchObject({ purpose: null, destination: null, note: null });
  });

  it('lose the name of another member who is deleted', async () => {
    const otherPilot = await school.addPilot({ fullName: 'Ravi Patel' });
    const otherId = await school.addBooking(otherPilot, {
      aircraftId,
      ...school.getInterval('14:00', '15:00'),
      note: 'With Maya Chen',
    });

    await deleteMember(pilot);

    expect(await readBooking(otherId)).toMatchObject({ note: 'With [removed]' });
  });

  it("stay on a student's flight when its instructor is deleted", async () => {
    const instructor = await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz' });
    const lessonId = await school.addBooking(pilot, {
      aircraftId,
      instructorId: instructor.id,
      ...school.getInterval('14:00', '15:00'),
      purpose: 'checkride',
    });
    await school.completeFlight(lessonId, { isLongFlightConfirmed: true });

    await deleteMember(instructor);

    expect(await readBooking(lessonId)).toMatchObject({ purpose: 'checkride' });
  });

  it("lose a deleted member's name in an overdue alert too", async () => {
    const otherPilot = await school.addPilot({ fullName: 'Ravi Patel' });
    const interval = school.getInterval('14:00', '15:00');
    const otherId = await school.addBooking(otherPilot, { aircraftId, ...interval, destination: "Maya Chen's strip" });
    school.now = interval.startAt;
    await school.checkOut(otherId);
    school.now = interval.endAt + HOUR_MS;
    await alertOverdueFlights(school.context);

    await deleteMember(pilot);

    const alert = (await school.listRecords('notifications')).find(({ category }) => category === 'safety');
    expect(alert.body).toContain("[removed]'s strip");
  });
});

it.each([
  ['14:00', 'confirmed'],
  ['14:30', 'requested'],
])('with approval above 4 hours, a booking from 10:00 to %s is %s', async (endTime, status) => {
  await school.callOperation(admin, 'updateOrganization', {
    ...school.organization,
    requiresApproval: true,
    approvalAboveHours: 4,
  });

  const id = await school.addBooking(pilot, { aircraftId, ...school.getInterval('10:00', endTime, 2) });

  expect(await readBooking(id)).toMatchObject({ status });
});
