import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@ramplight/domain';
import { countBy, range } from 'es-toolkit';
import { vi } from 'vitest';
import { createScenario, listNotifications, setUpServices } from '../../../test/scenario.js';
import { resumeCancellations } from '../bulkCancellation.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, bookingIds;

// Each of these 10 bookings holds 144 slots, so cancelling them takes two batches.
beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services, {
    maxBookingHours: 24,
    maxDaysAhead: 90,
  }));
  const input = {
    aircraftId,
    instructorId: instructor.id,
    ...school.getInterval('00:00', '24:00'),
    weekIndexes: range(10),
  };
  bookingIds = (await school.callOperation(pilot, 'createSeries', input)).results.map(({ bookingId }) => bookingId);
});

function closeForWeather(requestId) {
  const closure = {
    startAt: school.now,
    endAt: school.getInstant('00:00', 90),
    scope: 'all_flights',
    shouldBlock: true,
  };
  return school.callOperation(
    admin,
    'closeForWeather',
    { ...closure, affectedBookings: { bookingIds, shouldCancel: true } },
    requestId,
  );
}

/** Closes for weather, and fails the request after the commits of the closure and the first batch. */
async function interruptClosure(requestId) {
  const { firestore } = services;
  const { runTransaction } = firestore;
  const spy = vi.spyOn(firestore, 'runTransaction');
  spy
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(runTransaction)
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(closeForWeather(requestId)).rejects.toThrow('Interrupted');
  spy.mockRestore();
}

async function countByStatus() {
  return countBy(await school.listRecords('bookings'), ({ status }) => status);
}

async function listCancellationTitles(member) {
  return (await listNotifications(school, member)).map(({ title }) => title).filter((title) => /cancelled/.test(title));
}

describe('an interrupted closure', () => {
  it('has written its unavailability and one bounded batch', async () => {
    await interruptClosure();

    expect(await school.listRecords('unavailabilities')).toHaveLength(1);
    expect(await countByStatus()).toEqual({ cancelled: 6, confirmed: 4 });
  });

  it('is completed by repeating the request', async () => {
    const requestId = randomUUID();
    await interruptClosure(requestId);

    expect(await closeForWeather(requestId)).toEqual({ cancelledCount: 10 });
    expect(await countByStatus()).toEqual({ cancelled: 10 });
  });

  it('is completed by the scheduled job', async () => {
    await interruptClosure();

    await resumeCancellations({ ...services, now: school.now + HOUR_MS });

    expect(await listCancellationTitles(pilot)).toEqual(['10 flights cancelled for weather']);
  });

  it('spares a booking that has moved out of it meanwhile, whatever changed afterwards', async () => {
    const requestId = randomUUID();
    await interruptClosure(requestId);
    await school.callOperation(pilot, 'rescheduleBooking', {
      bookingId: bookingIds[9],
      ...school.getInterval('10:00', '12:00', 90),
    });
    await school.callOperation(pilot, 'updateBookingDetails', {
      bookingId: bookingIds[9],
      note: 'Moved for the weather',
    });

    await closeForWeather(requestId);

    expect(await countByStatus()).toEqual({ cancelled: 9, confirmed: 1 });
  });
});

it.each([
  [
    'a series',
    () =>
      school.callOperation(pilot, 'cancelBooking', {
        bookingId: bookingIds[0],
        reason: 'other',
        includesFollowing: true,
      }),
  ],
  [
    'a retirement',
    () =>
      school.callOperation(admin, 'updateAircraft', {
        aircraftId,
        changes: { status: 'retired' },
        affectedBookings: { bookingIds, shouldCancel: true },
      }),
  ],
  [
    'a list',
    () =>
      school.callOperation(admin, 'cancelBookings', {
        bookings: bookingIds.map((bookingId) => ({ bookingId })),
        reason: 'maintenance',
      }),
  ],
])('cancels %s with one notification for each member', async (_, cancelAll) => {
  await cancelAll();

  expect(await school.listRecords('slots')).toEqual([]);
  expect(await listCancellationTitles(instructor)).toEqual(['10 bookings cancelled']);
});
