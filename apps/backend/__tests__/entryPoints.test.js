import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ramplight/domain';
import { getBillingEndpoint, listEmails, setMailboxDown } from '@ramplight/fakes/clients';
import * as functions from '../src/index.js';
import { createServices } from '../src/services.js';
import { getMorningTimeZone } from '../test/getMorningTimeZone.js';
import { createScenario, listNotifications, setUpServices } from '../test/scenario.js';

// The emulator runs no schedule and repeats no event, so these tests call the exported functions, on a project of their own.
process.env.GCLOUD_PROJECT = `demo-test-${randomUUID().slice(0, 8)}`;
const services = setUpServices(process.env.GCLOUD_PROJECT);
let school, admin, pilot, aircraftId;

// The functions read the real clock. The school is three days behind it, in a zone where the daily job is due.
beforeEach(async () => {
  ({ school, admin, pilot, aircraftId } = await createScenario(services, {
    now: Date.now() - 3 * DAY_MS,
    timezone: getMorningTimeZone(),
  }));
});
afterAll(() => createServices().firestore.terminate());

const listTitles = async (member) => (await listNotifications(school, member)).map(({ title }) => title);

it.each(Object.entries(functions))('%s has an instance limit and runs as the service account', (_, { __endpoint }) => {
  expect(JSON.parse(JSON.stringify(__endpoint))).toMatchObject({
    maxInstances: 'params.MAX_INSTANCES',
    serviceAccountEmail: 'params.SERVICE_ACCOUNT_EMAIL',
  });
});

describe('the schedules', () => {
  it('alert staff to an overdue flight', async () => {
    await school.checkOut(await school.addBooking(pilot, { aircraftId }));

    await functions.handleOverdueSchedule.run({});

    expect(await listTitles(admin)).toContain('N172SP is overdue');
  });

  it('expire a request', async () => {
    await school.callOperation(admin, 'updateOrganization', { ...school.organization, requiresApproval: true });
    const bookingId = await school.addBooking(pilot, { aircraftId });

    await functions.handleBookingSchedule.run({});

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ cancelReason: 'expired' });
  });

  it('remind of a medical that runs out', async () => {
    const expiringPilot = await school.addPilot({ medicalExpiresAt: school.getDate(10) });

    await functions.handleCurrencySchedule.run({});

    expect(await listTitles(expiringPilot)).toEqual([expect.stringContaining('Medical')]);
  });

  it('give a new task to a delivery that has lost its own', async () => {
    await school.callOperation(admin, 'saveBillingLink', { isEnabled: true, url: getBillingEndpoint(school.id).url });
    const bookingId = await school.addBooking(pilot, { aircraftId });
    await school.completeFlight(bookingId);
    const { taskId } = await school.readRecord('billingDeliveries', bookingId);

    await functions.handleBillingSchedule.run({});

    expect((await school.readRecord('billingDeliveries', bookingId)).taskId).not.toBe(taskId);
  });
});

describe('the trigger of a notification', () => {
  let deliverEvent;

  beforeEach(async () => {
    await school.addBooking(admin, { memberId: pilot.id, aircraftId });
    const [{ id }] = await listNotifications(school, pilot);
    deliverEvent = () => functions.handleNotificationCreated.run({ params: { orgId: school.id, notificationId: id } });
  });

  it('sends one e-mail when it is delivered twice', async () => {
    await deliverEvent();
    await deliverEvent();

    expect(await listEmails(pilot.email)).toHaveLength(1);
  });

  it('fails during an SMTP outage, and sends the e-mail when it is retried', async () => {
    await setMailboxDown(pilot.email, true);
    await expect(deliverEvent()).rejects.toMatchObject({ responseCode: 451 });
    await setMailboxDown(pilot.email, false);

    await deliverEvent();

    expect(await listEmails(pilot.email)).toHaveLength(1);
  });
});
