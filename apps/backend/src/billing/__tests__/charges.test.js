import { getBillingAdjustment, getHttpOutcome } from '@ramplight/domain';
import { attemptAsync } from 'es-toolkit';
import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';
import { attemptDelivery } from '../attemptDelivery.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, bookingId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  bookingId = await school.addBooking(pilot, { aircraftId, instructorId: instructor.id });
});

const enableLink = () =>
  school.callOperation(admin, 'saveBillingLink', { isEnabled: true, url: 'https://billing.example.com/' });
const readDelivery = () => school.readRecord('billingDeliveries', bookingId);
const correctFlight = (input) =>
  school.callOperation(admin, 'correctReadings', {
    bookingId,
    hobbsOut: 1200,
    tachOut: 980,
    hobbsIn: 1201.5,
    tachIn: 981.2,
    ...input,
  });

/** Makes one attempt. A null status stands for a process that ends between the post and the storing of its result. */
async function attemptWithStatus(httpStatus) {
  const postDelivery = async () =>
    httpStatus ? { outcome: getHttpOutcome(httpStatus), httpStatus } : Promise.reject(new Error('Interrupted'));
  const { taskId } = await readDelivery();
  await attemptAsync(() =>
    attemptDelivery({ ...school.context, billingClient: { postDelivery } }, { orgId: school.id, bookingId, taskId }),
  );
}

async function changeAccountAndRate() {
  await school.callOperation(admin, 'setAccountNo', { memberId: pilot.id, billingAccountNo: 'NEW-ACCOUNT' });
  await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { rateCode: 'NEW-RATE' } });
}

async function exportText() {
  return (await school.callOperation(admin, 'exportFlights', { firstDate: '2027-03-01', lastDate: '2027-03-31' })).text;
}

describe('with the link on', () => {
  beforeEach(async () => {
    await enableLink();
    await school.completeFlight(bookingId);
  });

  it('has no adjustment after a corrected flight is settled', async () => {
    await attemptWithStatus(200);
    await correctFlight({ hobbsIn: 1201.8 });

    await school.callOperation(admin, 'settleDelivery', { bookingId });

    expect(getBillingAdjustment(await school.readRecord('bookings', bookingId), await readDelivery())).toBeNull();
  });

  describe('a sent flight that is corrected', () => {
    beforeEach(async () => {
      await attemptWithStatus(200);
      await correctFlight({ hobbsIn: 1201.8 });
    });

    it('is marked on its delivery', async () => {
      expect(await readDelivery()).toMatchObject({ hasDifference: true });
    });

    it('loses the mark when it is settled', async () => {
      await school.callOperation(admin, 'settleDelivery', { bookingId });

      expect(await readDelivery()).toMatchObject({ hasDifference: false });
    });

    it('loses the mark when it is corrected back to the sent times', async () => {
      await correctFlight({ hobbsIn: 1201.5 });

      expect(await readDelivery()).toMatchObject({ hasDifference: false });
    });
  });

  it('refuses to settle a flight that was corrected again meanwhile', async () => {
    await attemptWithStatus(200);
    await correctFlight({ hobbsIn: 1201.8 });
    const { revision } = await school.readRecord('bookings', bookingId);
    await correctFlight({ hobbsIn: 1201.9 });

    const request = school.callOperation(admin, 'settleDelivery', { bookingId, expectedRevision: revision });

    expect(await getErrorCode(request)).toBe('booking_changed');
  });

  it('refuses to settle a sent flight that needs no adjustment', async () => {
    await attemptWithStatus(200);

    expect(await getErrorCode(school.callOperation(admin, 'settleDelivery', { bookingId }))).toBe('nothing_to_settle');
  });

  it.each([[500], [null]])('keeps the key on Retry after %s and then 401', async (firstStatus) => {
    const { idempotencyKey } = await readDelivery();
    await attemptWithStatus(firstStatus);
    await attemptWithStatus(401);

    await school.callOperation(admin, 'retryBilling', { bookingId });

    expect(await readDelivery()).toMatchObject({ state: 'queued', idempotencyKey });
  });

  it('exports the account and rate that were sent', async () => {
    await changeAccountAndRate();

    expect(await exportText()).toContain(`${pilot.billingAccountNo},Dana Ruiz,N172SP,C172-WET`);
  });

  it('asks for no adjustment after correcting a flight that was refused', async () => {
    await attemptWithStatus(400);

    await correctFlight({ hobbsIn: 1200.1 });

    expect(getBillingAdjustment(await school.readRecord('bookings', bookingId), await readDelivery())).toBeNull();
  });

  it('refuses Retry once the flight is settled by hand', async () => {
    await attemptWithStatus(400);

    await school.callOperation(admin, 'settleDelivery', { bookingId });

    expect(await getErrorCode(school.callOperation(admin, 'retryBilling', { bookingId }))).toBe(
      'billing_retry_unavailable',
    );
  });
});

describe('a flight that was checked in with the link off', () => {
  const sendFlight = () => school.callOperation(admin, 'sendUnsentFlights', { bookingIds: [bookingId] });

  beforeEach(async () => {
    await school.completeFlight(bookingId);
    await changeAccountAndRate();
  });

  it('exports the account and rate of its check-in', async () => {
    expect(await exportText()).toContain(`${pilot.billingAccountNo},Dana Ruiz,N172SP,C172-WET`);
  });

  it('keeps the account number off the booking, which its instructor reads', async () => {
    expect(Object.values(await school.readRecord('bookings', bookingId))).not.toContain(pilot.billingAccountNo);
  });

  it('is sent with the account and rate of its check-in', async () => {
    await enableLink();

    await sendFlight();

    expect(await readDelivery()).toMatchObject({
      state: 'queued',
      body: { accountNo: pilot.billingAccountNo, rateCode: 'C172-WET' },
    });
  });

  it('is sent once', async () => {
    await enableLink();
    await sendFlight();

    expect(await sendFlight()).toEqual({ queuedCount: 0 });
  });
});

it('asks about 15 hours of instructor time on a 2-hour lesson', async () => {
  await school.checkOut(bookingId);

  expect(await getErrorCode(school.checkIn(bookingId, { instructorTime: 15 }))).toBe('long_flight_unconfirmed');
});

it('compares a correction after an early check-in with the booked length', async () => {
  school.now = school.getInstant('10:00');
  await school.checkOut(bookingId);
  await school.checkIn(bookingId);

  expect(await getErrorCode(correctFlight({ hobbsIn: 1201.9 }))).toBeNull();
});

describe('a Hobbs in that the next flight took over', () => {
  let nextId;

  beforeEach(async () => {
    await school.completeFlight(bookingId);
    nextId = await school.addBooking(await school.addPilot(), { aircraftId, ...school.getInterval('14:00', '16:00') });
    school.now = school.getInstant('14:00');
    await school.checkOut(nextId, { hobbsOut: 1201.5, tachOut: 981.2 });
  });

  it('is corrected on that flight while it is out', async () => {
    await correctFlight({ hobbsIn: 1201.8, nextFlight: { bookingId: nextId } });

    expect(await school.readRecord('bookings', nextId)).toMatchObject({
      status: 'checked_out',
      hobbsOut: 1201.8,
      tachOut: 981.2,
    });
  });

  it('cannot be raised above the in reading of that flight', async () => {
    await school.checkIn(nextId, { hobbsIn: 1201.7, tachIn: 981.4 });

    expect(await getErrorCode(correctFlight({ hobbsIn: 1201.8, nextFlight: { bookingId: nextId } }))).toBe(
      'next_flight_below',
    );
  });
});
