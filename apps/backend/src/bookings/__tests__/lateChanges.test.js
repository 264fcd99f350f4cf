import { DAY_MS } from '@ramplight/domain';
import { createScenario, getErrorCode, listEvents, setUpServices } from '../../../test/scenario.js';
import { expireRequests } from '../expireRequests.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

function bookThisAfternoon(member = pilot) {
  return school.addBooking(member, {
    memberId: pilot.id,
    aircraftId,
    instructorId: instructor.id,
    ...school.getInterval('14:00', '16:00', 0),
  });
}

function moveBooking(member, bookingId, dayOffset) {
  return school.callOperation(member, 'rescheduleBooking', {
    bookingId,
    ...school.getInterval('16:00', '18:00', dayOffset),
  });
}

async function cancelAsPilot(bookingId) {
  await school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'other' });
  return school.readRecord('bookings', bookingId);
}

describe('a reschedule', () => {
  it.each([
    ['pilot', 'booking_started'],
    ['instructor', null],
    ['admin', null],
  ])('of a missed flight by the %s gives %s', async (role, expected) => {
    const bookingId = await bookThisAfternoon();
    school.now += 3 * DAY_MS;

    expect(await getErrorCode(moveBooking({ pilot, instructor, admin }[role], bookingId, 5))).toBe(expected);
  });

  it.each([
    ['pilot', 5, true],
    ['pilot', 0, false],
    ['instructor', 5, false],
    ['admin', 5, false],
  ])('inside the notice period by the %s by %i days is late: %s', async (role, dayOffset, isLate) => {
    const bookingId = await bookThisAfternoon();

    await moveBooking({ pilot, instructor, admin }[role], bookingId, dayOffset);

    expect((await listEvents(school, bookingId)).at(-1).details).toMatchObject({ isLate });
  });

  it('that is late counts in the month of the original date', async () => {
    await moveBooking(pilot, await bookThisAfternoon(), 30);

    expect(
      await school.callOperation(admin, 'getReport', { firstDate: '2027-03-01', lastDate: '2027-03-31' }),
    ).toMatchObject({ lateness: { lateRescheduleCount: 1 } });
  });
});

describe('with approval on', () => {
  beforeEach(() =>
    school.callOperation(admin, 'updateOrganization', { ...school.organization, requiresApproval: true }),
  );

  it('refuses a reschedule that changes nothing', async () => {
    const bookingId = await bookThisAfternoon(admin);

    const request = school.callOperation(pilot, 'rescheduleBooking', {
      bookingId,
      ...school.getInterval('14:00', '16:00', 0),
    });

    expect(await getErrorCode(request)).toBe('nothing_to_move');
  });

  it.each([
    ['Approve', (bookingId) => school.callOperation(admin, 'approveBooking', { bookingId })],
    ['the scheduled job', () => expireRequests(school.context)],
  ])('%s expires a request whose time has passed', async (_, runAction) => {
    const bookingId = await bookThisAfternoon();
    school.now = school.getInstant('16:00', 0);

    await runAction(bookingId);

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'expired',
      lateCancelWaived: true,
    });
  });

  it('waives the withdrawal of a request that was never confirmed', async () => {
    expect(await cancelAsPilot(await bookThisAfternoon())).toMatchObject({ lateCancel: true, lateCancelWaived: true });
  });

  it('does not waive a confirmed booking that a move turned into a request', async () => {
    const bookingId = await bookThisAfternoon(admin);
    await moveBooking(pilot, bookingId, 0);

    expect(await cancelAsPilot(bookingId)).toMatchObject({ lateCancel: true, lateCancelWaived: false });
  });
});

it('waives the cancellation of a booking whose aircraft is grounded', async () => {
  const bookingId = await bookThisAfternoon();
  await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { status: 'maintenance' } });

  expect(await cancelAsPilot(bookingId)).toMatchObject({ lateCancel: true, lateCancelWaived: true });
});
