import { randomUUID } from 'node:crypto';
import { MAX_BILLING_ATTEMPT_COUNT, MINUTE_MS } from '@ramplight/domain';
import { getBillingEndpoint } from '@ramplight/fakes/clients';
import { attemptAsync } from 'es-toolkit';
import { createScenario, getErrorCode, NOW, setUpServices } from '../../../test/scenario.js';
import { attemptDelivery } from '../attemptDelivery.js';
import { createBillingClient } from '../billingClient.js';
import { reconcileDeliveries } from '../reconcileDeliveries.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;
let endpoint;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  endpoint = getBillingEndpoint(randomUUID());
  await saveLink({ token: 'secret-token' });
});

function saveLink(input) {
  return school.callOperation(admin, 'saveBillingLink', { isEnabled: true, url: endpoint.url, ...input });
}

async function completeFlight({ booking, readings } = {}) {
  const bookingId = await school.addBooking(pilot, { aircraftId, ...booking });
  await school.checkOut(bookingId, readings);
  await school.checkIn(bookingId, readings);
  return bookingId;
}

/** Runs the delivery's task as Cloud Tasks does: again after each throw, up to `maxAttemptCount` times. */
async function runTask(bookingId, { maxAttemptCount = MAX_BILLING_ATTEMPT_COUNT, ...clientOptions } = {}) {
  const { taskId } = await school.readRecord('billingDeliveries', bookingId);
  const billingClient = createBillingClient({ allowedAddresses: ['127.0.0.1'], ...clientOptions });
  for (let attemptCount = 0; attemptCount < maxAttemptCount; attemptCount += 1) {
    const [error] = await attemptAsync(() =>
      attemptDelivery({ ...school.context, billingClient }, { orgId: school.id, bookingId, taskId }),
    );
    if (!error) {
      return;
    }
    expect(error.message).toMatch(/^Billing attempt failed/);
  }
}

async function readBilling(bookingId) {
  const { billingSyncState } = await school.readRecord('bookings', bookingId);
  return { billingSyncState, ...(await school.readRecord('billingDeliveries', bookingId)) };
}

async function listChargedBodies() {
  return (await endpoint.readState()).charges.map(({ body }) => body);
}

describe('delivery', () => {
  it('is pending after check-in', async () => {
    expect(await readBilling(await completeFlight())).toMatchObject({ billingSyncState: 'pending' });
  });

  it('posts the exact body with the token and the key', async () => {
    const bookingId = await completeFlight({ booking: { instructorId: instructor.id } });
    const { idempotencyKey } = await readBilling(bookingId);

    await runTask(bookingId);

    const body = { accountNo: pilot.billingAccountNo, rateCode: 'C172-WET', hobbsTime: 1.5, instructorTime: 1.5 };
    expect((await endpoint.readState()).requests).toEqual([
      { idempotencyKey, authorization: 'Bearer secret-token', body },
    ]);
  });

  it('is sent once the billing system accepts it', async () => {
    const bookingId = await completeFlight();

    await runTask(bookingId);

    expect(await readBilling(bookingId)).toMatchObject({ billingSyncState: 'sent' });
  });

  it('bills a ground lesson without a rate code', async () => {
    await runTask(await completeFlight({ booking: { aircraftId: null, instructorId: instructor.id } }));

    expect(await listChargedBodies()).toMatchObject([{ rateCode: null, hobbsTime: 0, instructorTime: 2 }]);
  });

  it('bills 1.2 hours after a Hobbs meter at 4321.0 is replaced by one at 0.0', async () => {
    const aircraft = await school.addAircraft({ registration: 'N734KT', hobbs: 4321 });
    await school.callOperation(admin, 'resetMeter', { aircraftId: aircraft.id, meter: 'hobbs', reading: 0 });

    await runTask(
      await completeFlight({ booking: { aircraftId: aircraft.id }, readings: { hobbsOut: 0, hobbsIn: 1.2 } }),
    );

    expect(await listChargedBodies()).toMatchObject([{ hobbsTime: 1.2 }]);
    expect(await school.readRecord('aircraft', aircraft.id)).toMatchObject({ hobbs: 1.2 });
  });

  it('posts nothing for a duplicate task', async () => {
    const bookingId = await completeFlight();

    await runTask(bookingId);
    await runTask(bookingId);

    expect((await endpoint.readState()).requests).toHaveLength(1);
  });

  describe('after one failed attempt', () => {
    let bookingId;

    beforeEach(async () => {
      await endpoint.setBehavior('unavailable');
      bookingId = await completeFlight();
      await runTask(bookingId, { maxAttemptCount: 1 });
    });

    it('is failed and still queued', async () => {
      expect(await readBilling(bookingId)).toMatchObject({ billingSyncState: 'failed', state: 'queued' });
    });

    it('refuses Retry', async () => {
      expect(await getErrorCode(school.callOperation(admin, 'retryBilling', { bookingId }))).toBe(
        'billing_retry_unavailable',
      );
    });
  });

  it('flags a queued flight when the link is turned off', async () => {
    const bookingId = await completeFlight();
    await saveLink({ isEnabled: false });

    await runTask(bookingId);

    expect(await readBilling(bookingId)).toMatchObject({ state: 'stopped', lastResult: { outcome: 'link_disabled' } });
  });

  it.each(['127.0.0.1', 'localhost'])('refuses the fake at %s when its address is not allowed', async (host) => {
    await saveLink({ url: endpoint.url.replace('127.0.0.1', host) });
    const bookingId = await completeFlight();

    await runTask(bookingId, { allowedAddresses: [] });

    expect(await readBilling(bookingId)).toMatchObject({ state: 'stopped', lastResult: { outcome: 'host_refused' } });
    expect((await endpoint.readState()).requests).toEqual([]);
  });
});

describe.each([
  { behavior: 'unavailable', outcome: 'unavailable', attemptCount: 6 },
  { behavior: 'reject', outcome: 'rejected', attemptCount: 1 },
  { behavior: 'redirect', outcome: 'rejected', attemptCount: 1 },
  { behavior: 'hang', outcome: 'timeout', attemptCount: 6, timeoutMs: 50 },
  { behavior: 'drop_reply', outcome: 'network_error', attemptCount: 6 },
])('a billing server with the behavior $behavior', ({ behavior, outcome, attemptCount, timeoutMs }) => {
  let bookingId;

  beforeEach(async () => {
    await endpoint.setBehavior(behavior);
    bookingId = await completeFlight();
    await runTask(bookingId, { timeoutMs });
  });

  it(`flags the flight after ${attemptCount} attempts`, async () => {
    expect(await readBilling(bookingId)).toMatchObject({
      billingSyncState: 'failed',
      state: 'stopped',
      attemptCount,
      lastResult: { outcome },
    });
  });

  it('has charged once after it recovers and staff retry', async () => {
    await endpoint.setBehavior('accept');

    await school.callOperation(admin, 'retryBilling', { bookingId });
    await runTask(bookingId);

    expect(await readBilling(bookingId)).toMatchObject({ billingSyncState: 'sent' });
    expect(await listChargedBodies()).toHaveLength(1);
  });
});

describe('retryBilling', () => {
  it.each([
    ['reject', true],
    ['unavailable', false],
  ])('after %s rebuilds the body and key: %s', async (behavior, isRebuilt) => {
    await endpoint.setBehavior(behavior);
    const bookingId = await completeFlight();
    await runTask(bookingId);
    const before = await readBilling(bookingId);
    await school.callOperation(admin, 'setAccountNo', { memberId: pilot.id, billingAccountNo: 'NEW-1' });

    await school.callOperation(admin, 'retryBilling', { bookingId });

    const after = await readBilling(bookingId);
    expect(after.body.accountNo === 'NEW-1').toBe(isRebuilt);
    expect(after.idempotencyKey !== before.idempotencyKey).toBe(isRebuilt);
  });
});

describe('reconcileDeliveries', () => {
  it('gives a lost task a new id under the same key', async () => {
    const bookingId = await completeFlight();
    const before = await readBilling(bookingId);

    await reconcileDeliveries({ ...services, now: NOW + 30 * MINUTE_MS });

    const after = await readBilling(bookingId);
    expect(after.taskId).not.toBe(before.taskId);
    expect(after.idempotencyKey).toBe(before.idempotencyKey);
  });

  it('leaves a delivery that may still be in backoff', async () => {
    const bookingId = await completeFlight();
    const before = await readBilling(bookingId);

    await reconcileDeliveries({ ...services, now: NOW + 10 * MINUTE_MS });

    expect(await readBilling(bookingId)).toEqual(before);
  });
});

describe('the billing link', () => {
  it('must use https', async () => {
    expect(await getErrorCode(saveLink({ url: endpoint.url.replace('https', 'http') }))).toBe('invalid_input');
  });

  it('is read without its token', async () => {
    expect(await school.callOperation(admin, 'getBillingLink')).toEqual({
      isEnabled: true,
      url: endpoint.url,
      hasToken: true,
      guestAccountNo: null,
    });
  });

  it('keeps the token only while the origin stays', async () => {
    expect(await saveLink({ url: `${endpoint.url}/v2` })).toMatchObject({ hasToken: true });
    expect(await saveLink({ url: endpoint.url.replace('127.0.0.1', 'localhost') })).toMatchObject({ hasToken: false });
  });
});
