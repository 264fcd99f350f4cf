import { randomUUID } from 'node:crypto';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, simulatorId, bookingId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  simulatorId = (await school.addAircraft({ registration: 'REDBIRD', type: 'Redbird', aircraftClass: 'simulator' })).id;
  bookingId = await school.addBooking(pilot, {
    aircraftId,
    instructorId: instructor.id,
    ...school.getInterval('14:00', '16:00', 0),
  });
});

function closeDay(decision, input, requestId) {
  const decisions = decision ? [{ bookingId, ...decision }] : [];
  return school.callOperation(
    admin,
    'closeForWeather',
    { ...school.getInterval('09:00', '19:00', 0), scope: 'all_flights', shouldBlock: true, decisions, ...input },
    requestId,
  );
}

const readBooking = () => school.readRecord('bookings', bookingId);

it('moves a lesson to the simulator at the same time', async () => {
  await closeDay({ choice: 'simulator', aircraftId: simulatorId }, { reason: 'airport_closed' });

  expect(await readBooking()).toMatchObject({
    status: 'confirmed',
    aircraftId: simulatorId,
    instructorId: instructor.id,
  });
});

it('tells the student why their lesson moves to the simulator', async () => {
  await closeDay({ choice: 'simulator', aircraftId: simulatorId }, { reason: 'airport_closed' });
  expect(await listNotifications(school, pilot)).toMatchObject([
    { title: 'Your lesson moves to the simulator', body: expect.stringContaining('The airport is closed.') },
  ]);
});

it('waives the late flag when the student cancels a converted lesson', async () => {
  await closeDay({ choice: 'ground' });

  await school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'other' });

  expect(await readBooking()).toMatchObject({ aircraftId: null, lateCancel: true, lateCancelWaived: true });
});

it('lets a kept flight leave during the closure', async () => {
  await closeDay({ choice: 'keep' });
  school.now = school.getInstant('14:00', 0);

  expect(await getErrorCode(school.checkOut(bookingId))).toBeNull();
});

it.each([
  ['its time', () => school.getInterval('15:00', '17:00', 0)],
  ['its instructor', () => ({ ...school.getInterval('14:00', '16:00', 0), instructorId: null })],
])('does not exempt a kept flight when its pilot changes %s', async (_, buildChanges) => {
  await closeDay({ choice: 'keep' });

  expect(await getErrorCode(school.callOperation(pilot, 'rescheduleBooking', { bookingId, ...buildChanges() }))).toBe(
    'resource_unavailable',
  );
});

it('does not tell the pilot of a kept request that it goes ahead', async () => {
  await school.callOperation(admin, 'updateOrganization', { ...school.organization, requiresApproval: true });
  await school.callOperation(pilot, 'rescheduleBooking', { bookingId, ...school.getInterval('15:00', '17:00', 0) });

  await closeDay({ choice: 'keep' });

  expect(await listNotifications(school, pilot)).toMatchObject([
    { title: 'Your request is still waiting for approval' },
  ]);
});

it('does not exempt a kept flight from a later closure', async () => {
  await closeDay({ choice: 'keep' });

  expect(await getErrorCode(closeDay(null))).toBe('bookings_affected');
});

it('cancels nothing when the simulator has just been taken', async () => {
  await school.addBooking(await school.addPilot(), {
    aircraftId: simulatorId,
    ...school.getInterval('15:00', '16:00', 0),
  });

  expect(await getErrorCode(closeDay({ choice: 'simulator', aircraftId: simulatorId }))).toBe('bookings_affected');
  expect(await readBooking()).toMatchObject({ status: 'confirmed', aircraftId });
});

it('tells the student once when the request is repeated', async () => {
  const requestId = randomUUID();
  await closeDay({ choice: 'keep' }, {}, requestId);

  await closeDay({ choice: 'keep' }, {}, requestId);

  expect(await listNotifications(school, pilot)).toMatchObject([{ title: 'Your flight goes ahead' }]);
});

it('names its reason in a cancellation, which leads to other times', async () => {
  await closeDay(null, { reason: 'airport_closed', affectedBookings: { bookingIds: [bookingId], shouldCancel: true } });

  expect(await listNotifications(school, pilot)).toMatchObject([
    { title: 'Cancelled: the airport is closed', target: { type: 'rebook' } },
  ]);
});
