import { INSPECTION_PRESETS } from '@ramplight/domain';
import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { captureDomainError } from '../../requests/captureDomainError.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, maintainer, bookingId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  maintainer = await school.addMember({ canMaintain: true });
  bookingId = await school.addBooking(pilot, { aircraftId });
});

function blockTomorrow(input) {
  return school.callOperation(maintainer, 'saveUnavailability', {
    aircraftId,
    ...school.getInterval('08:00', '17:00'),
    ...input,
  });
}

it('shows a maintainer only the times of the bookings under their block', async () => {
  expect((await captureDomainError(blockTomorrow())).details.bookings).toEqual([
    { id: bookingId, ...school.getInterval('10:00', '12:00') },
  ]);
});

it("keeps the bookings under a maintainer's block", async () => {
  await blockTomorrow({ affectedBookings: { bookingIds: [bookingId], shouldCancel: true } });

  expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'confirmed' });
  expect(await school.listRecords('unavailabilities')).toMatchObject([{ hasKeptBookings: true }]);
});

it("notifies staff of the bookings under a maintainer's block", async () => {
  await blockTomorrow({ affectedBookings: { bookingIds: [bookingId], shouldCancel: true } });
  expect(await listNotifications(school, admin)).toMatchObject([{ title: 'Maintenance on N172SP affects a booking' }]);
});

describe("a booking under a maintainer's block", () => {
  const blockBooking = (input) =>
    blockTomorrow({ affectedBookings: { bookingIds: [bookingId], shouldCancel: false }, ...input });

  it('is made known to its pilot', async () => {
    await blockBooking();

    expect(await listNotifications(school, pilot)).toMatchObject([{ title: 'N172SP is blocked for maintenance' }]);
  });

  it('is cancelled with the late flag waived', async () => {
    await blockBooking();
    school.now = school.getInstant('09:00');

    await school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'maintenance' });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ lateCancel: true, lateCancelWaived: true });
  });

  it('cannot be extended further into the block', async () => {
    school.now = school.getInstant('10:00');
    await school.checkOut(bookingId);
    await blockBooking(school.getInterval('11:30', '18:00', 0));

    expect(
      await getErrorCode(
        school.callOperation(admin, 'extendBooking', { bookingId, endAt: school.getInstant('13:00', 0) }),
      ),
    ).toBe('resource_unavailable');
  });
});

it('lets a maintainer block no instructor', async () => {
  expect(await getErrorCode(blockTomorrow({ aircraftId: null, memberId: instructor.id }))).toBe('forbidden');
});

it('lets a maintainer ground an aircraft and return it to service', async () => {
  const { squawkId } = await school.callOperation(maintainer, 'reportSquawk', {
    aircraftId,
    description: 'Flat tire',
    isGrounding: true,
  });

  await school.callOperation(maintainer, 'updateSquawk', { squawkId, state: 'resolved', shouldReturnToService: true });

  expect((await listNotifications(school, pilot)).map(({ title }) => title).sort()).toEqual([
    'N172SP is back in service',
    'N172SP is out of service',
  ]);
});

it('does not say that an aircraft is back while its inspection is overdue', async () => {
  await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { status: 'maintenance' } });
  await school.callOperation(maintainer, 'saveInspection', {
    aircraftId,
    kind: 'annual',
    ...INSPECTION_PRESETS.annual,
    lastDate: '2025-01-01',
    isRequired: true,
  });

  await school.callOperation(maintainer, 'returnToService', { aircraftId });

  expect((await listNotifications(school, pilot)).map(({ title }) => title).sort()).toEqual([
    'N172SP is due for an inspection',
    'N172SP is out of service',
  ]);
});

it('gives a maintainer the readings of flights, and no customer', async () => {
  await school.completeFlight(bookingId);

  const { flights } = await school.callOperation(maintainer, 'listAircraftFlights', { aircraftId, maxCount: 5 });

  expect(flights).toMatchObject([{ hobbsIn: 1201.5 }]);
  expect(JSON.stringify(flights)).not.toContain(pilot.id);
});
