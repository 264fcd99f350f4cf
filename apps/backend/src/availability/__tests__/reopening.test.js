import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

function closeTime(startTime, endTime, input) {
  const closure = { ...school.getInterval(startTime, endTime), scope: 'all_flights', shouldBlock: true };
  return school.callOperation(admin, 'closeForWeather', { ...closure, ...input });
}

async function reopenClosure(resourceId) {
  const closure = (await school.listRecords('unavailabilities')).find((record) => record.resourceId === resourceId);
  await school.callOperation(admin, 'deleteUnavailability', { unavailabilityId: closure.id });
}

async function listReopeningNotices() {
  return (await listNotifications(school, pilot)).filter(({ title }) => title === 'Flying is open again');
}

describe('a closure that overlaps one of the same kind', () => {
  it('extends it', async () => {
    await closeTime('07:00', '12:00');

    await closeTime('11:00', '19:00');

    expect(await school.listRecords('unavailabilities')).toMatchObject([school.getInterval('07:00', '19:00')]);
  });

  it('refuses to reopen the part that it replaced', async () => {
    await closeTime('07:00', '12:00');
    const [{ id }] = await school.listRecords('unavailabilities');
    await closeTime('11:00', '19:00');

    expect(await getErrorCode(school.callOperation(admin, 'deleteUnavailability', { unavailabilityId: id }))).toBe(
      'not_found',
    );
  });

  it('leaves its kept flight exempt', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId });
    await closeTime('07:00', '12:00', { decisions: [{ bookingId, choice: 'keep' }] });

    await closeTime('12:00', '19:00');

    expect(await school.listRecords('unavailabilities')).toMatchObject([{ exemptBookingIds: [bookingId] }]);
  });
});

describe('reopening', () => {
  let bookingId;

  beforeEach(async () => {
    bookingId = await school.addBooking(pilot, { aircraftId });
    await closeTime('07:00', '19:00', { affectedBookings: { bookingIds: [bookingId], shouldCancel: true } });
  });

  it('tells a pilot whose flight was cancelled', async () => {
    await reopenClosure('all_flights');

    expect(await listReopeningNotices()).toMatchObject([{ target: { type: 'rebook', bookingId } }]);
  });

  it('does not tell a pilot whose time has passed', async () => {
    school.now = school.getInstant('13:00', 1);

    await reopenClosure('all_flights');

    expect(await listReopeningNotices()).toEqual([]);
  });

  it('does not tell a pilot whose time another closure covers', async () => {
    await closeTime('07:00', '19:00', { scope: 'solo_flights' });

    await reopenClosure('all_flights');

    expect(await listReopeningNotices()).toEqual([]);
  });
});

describe('shortening', () => {
  let bookingId, unavailabilityId;

  beforeEach(async () => {
    bookingId = await school.addBooking(pilot, { aircraftId });
    await closeTime('07:00', '19:00', { affectedBookings: { bookingIds: [bookingId], shouldCancel: true } });
    [{ id: unavailabilityId }] = await school.listRecords('unavailabilities');
  });

  function shortenClosure(startTime, endTime) {
    return school.callOperation(admin, 'shortenClosure', {
      unavailabilityId,
      ...school.getInterval(startTime, endTime),
    });
  }

  it('opens the time that it gives up', async () => {
    await shortenClosure('07:00', '10:00');

    expect(await getErrorCode(school.addBooking(pilot, { aircraftId }))).toBeNull();
  });

  it('keeps the rest closed', async () => {
    await shortenClosure('07:00', '11:00');

    expect(await getErrorCode(school.addBooking(pilot, { aircraftId }))).toBe('resource_unavailable');
  });

  it('tells a pilot whose cancelled time is open again', async () => {
    await shortenClosure('12:00', '19:00');

    expect(await listReopeningNotices()).toMatchObject([{ target: { type: 'rebook', bookingId } }]);
  });

  it('does not tell a pilot whose cancelled time stays partly closed', async () => {
    await shortenClosure('07:00', '11:00');

    expect(await listReopeningNotices()).toEqual([]);
  });

  it('tells a pilot whose time is open from now on', async () => {
    const remainder = school.getInterval('07:00', '11:00');
    school.now = school.getInstant('11:15');

    await school.callOperation(admin, 'shortenClosure', { unavailabilityId, ...remainder });

    expect(await listReopeningNotices()).toHaveLength(1);
  });

  it('refuses time that someone else has opened meanwhile', async () => {
    await shortenClosure('07:00', '10:00');

    expect(await getErrorCode(shortenClosure('07:00', '14:00'))).toBe('outside_closure');
  });

  it("refuses an aircraft's block", async () => {
    ({ unavailabilityId } = await school.callOperation(admin, 'saveUnavailability', {
      aircraftId,
      ...school.getInterval('07:00', '19:00'),
    }));

    expect(await getErrorCode(shortenClosure('07:00', '10:00'))).toBe('not_found');
  });
});

it('tells the student of a converted lesson when only solo flights stay closed', async () => {
  const bookingId = await school.addBooking(pilot, { aircraftId, instructorId: instructor.id });
  await closeTime('07:00', '19:00', { decisions: [{ bookingId, choice: 'ground', aircraftId: null }] });
  await closeTime('07:00', '19:00', { scope: 'solo_flights' });

  await reopenClosure('all_flights');

  expect(await listReopeningNotices()).toMatchObject([{ target: { type: 'booking', bookingId } }]);
});
