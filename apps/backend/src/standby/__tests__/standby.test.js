import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import {
  notifyStandbyAfterReturnToService,
  notifyStandbyAfterUnavailabilityChange,
  notifyStandbyMembers,
} from '../notifyStandbyMembers.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let aircraftId;
let waitingPilot;
let standbyId;

beforeEach(async () => {
  ({ school, admin, pilot, aircraftId } = await createScenario(services));
  waitingPilot = await school.addPilot();
  ({ standbyId } = await school.callOperation(waitingPilot, 'joinStandby', {
    aircraftId,
    ...school.getInterval('10:00', '12:00'),
  }));
});

/** Runs an operation as the admin and returns the change that the document's trigger receives. */
async function changeDocument(collectionPath, id, operation, input) {
  const before = await school.readRecord(collectionPath, id);
  await school.callOperation(admin, operation, input);
  return { orgId: school.id, before, after: await school.readRecord(collectionPath, id) };
}

async function changeBooking(bookingId, operation, input) {
  const change = await changeDocument('bookings', bookingId, operation, { bookingId, reason: 'other', ...input });
  await notifyStandbyMembers(school.context, change);
  return change;
}

async function listOffers() {
  return (await listNotifications(school, waitingPilot)).map(({ target }) => target);
}

describe('standby for a booked time', () => {
  it('offers the time once after a cancellation, even when the trigger repeats', async () => {
    const change = await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking');

    await notifyStandbyMembers(school.context, change);

    expect(await listOffers()).toMatchObject([
      { type: 'confirm', aircraftId, ...school.getInterval('10:00', '12:00') },
    ]);
  });

  it.each([
    ['11:30', 0],
    ['12:00', 1],
  ])('after the booking moves to %s makes %s offers', async (startTime, offerCount) => {
    await changeBooking(
      await school.addBooking(pilot, { aircraftId }),
      'rescheduleBooking',
      school.getInterval(startTime, '14:00'),
    );

    expect(await listOffers()).toHaveLength(offerCount);
  });

  it('offers the bookable remainder after a no-show', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId });
    school.now = school.getInstant('10:40');

    await changeBooking(bookingId, 'markNoShow');

    expect(await listOffers()).toMatchObject([school.getInterval('11:00', '12:00', 0)]);
  });

  it('offers nothing after the member leaves', async () => {
    await school.callOperation(waitingPilot, 'leaveStandby', { standbyId });

    await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking');

    expect(await listOffers()).toEqual([]);
  });

  it('cannot be removed by another member', async () => {
    expect(await getErrorCode(school.callOperation(pilot, 'leaveStandby', { standbyId }))).toBe('forbidden');
  });
});

describe('standby for a blocked time', () => {
  async function changeUnavailability(operation, input) {
    const [{ id }] = await school.listRecords('unavailabilities');
    await notifyStandbyAfterUnavailabilityChange(
      school.context,
      await changeDocument('unavailabilities', id, operation, { unavailabilityId: id, ...input }),
    );
  }

  it.each([
    [1, 1],
    [8, 0],
  ])('after the occurrence on day %s is skipped makes %s offers', async (dayOffset, offerCount) => {
    await school.callOperation(admin, 'saveUnavailability', {
      aircraftId,
      ...school.getInterval('09:00', '11:00'),
      recurrence: { weekdays: [3] },
    });

    await changeUnavailability('skipOccurrence', { date: school.getDate(dayOffset) });

    expect(await listOffers()).toHaveLength(offerCount);
  });

  it('offers the time when the aircraft returns to service', async () => {
    await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { status: 'maintenance' } });

    const change = await changeDocument('aircraft', aircraftId, 'returnToService', { aircraftId });
    await notifyStandbyAfterReturnToService(school.context, { ...change, aircraftId });

    expect(await listOffers()).toHaveLength(1);
  });

  it('offers the time when a weather closure is lifted', async () => {
    await school.callOperation(admin, 'closeForWeather', {
      ...school.getInterval('08:00', '18:00'),
      scope: 'all_flights',
      shouldBlock: true,
    });

    await changeUnavailability('deleteUnavailability');

    expect(await listOffers()).toHaveLength(1);
  });
});

describe('a standby request', () => {
  const listRequests = () => school.listRecords('standbyRequests');

  it('stays after its offer', async () => {
    await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking');

    expect(await listRequests()).toMatchObject([{ offeredAt: school.now }]);
  });

  it('is offered again after the time was taken and freed again', async () => {
    await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking');

    await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking');

    expect(await listOffers()).toHaveLength(2);
  });

  it('ends when the member books the time', async () => {
    await school.addBooking(waitingPilot, { aircraftId });

    expect(await listRequests()).toEqual([]);
  });

  it.each(['weather', 'maintenance'])('is not offered time that staff cleared for %s', async (reason) => {
    await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking', { reason });

    expect(await listOffers()).toEqual([]);
  });

  it('is offered as a swap to a member who holds a fallback booking', async () => {
    const spare = await school.addAircraft({ registration: 'N734QD' });
    await school.addBooking(waitingPilot, { aircraftId: spare.id });

    await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking');

    expect(await listNotifications(school, waitingPilot)).toMatchObject([{ body: expect.stringContaining('swap') }]);
  });

  describe('with an instructor who is taken', () => {
    let lessonId;

    beforeEach(async () => {
      const { id: instructorId } = await school.addMember({ role: 'instructor' });
      await school.callOperation(waitingPilot, 'joinStandby', {
        aircraftId,
        instructorId,
        ...school.getInterval('10:00', '12:00'),
      });
      lessonId = await school.addBooking(await school.addPilot(), { instructorId });
      await changeBooking(await school.addBooking(pilot, { aircraftId }), 'cancelBooking');
    });

    it('is not offered when only the aircraft becomes free', async () => {
      expect(await listOffers()).toEqual([]);
    });

    it('is offered once the instructor is free too', async () => {
      await changeBooking(lessonId, 'cancelBooking');

      expect(await listOffers()).toHaveLength(1);
    });
  });
});
