import { listEmails, setMailboxDown, setMailboxUnknown } from '@ramplight/fakes/clients';
import { createScenario, listNotifications, setUpServices } from '../../../test/scenario.js';
import { sendNotificationEmail } from '../sendNotificationEmail.js';

const services = setUpServices();
let school, admin, pilot, notificationId;

beforeEach(async () => {
  const scenario = await createScenario(services);
  ({ school, admin, pilot } = scenario);
  await school.addBooking(admin, { memberId: pilot.id, aircraftId: scenario.aircraftId });
  [{ id: notificationId }] = await listNotifications(school, pilot);
});

const deliverTrigger = () => sendNotificationEmail(school.context, { orgId: school.id, notificationId });
const readRefusedEmail = async () => (await school.readRecord('members', pilot.id)).refusedEmail;

describe('an address that is refused permanently', () => {
  beforeEach(() => setMailboxUnknown(pilot.email, true));

  it('is recorded on the member, and not retried', async () => {
    await deliverTrigger();

    expect(await readRefusedEmail()).toBe(pilot.email);
  });

  it('is made known to the admins once', async () => {
    await deliverTrigger();
    await deliverTrigger();

    expect(await listNotifications(school, admin)).toMatchObject([{ title: 'An e-mail address is refused' }]);
  });

  it('is cleared by the next e-mail that is accepted', async () => {
    await deliverTrigger();
    await setMailboxUnknown(pilot.email, false);

    await deliverTrigger();

    expect(await readRefusedEmail()).toBeNull();
  });
});

it('does not record an address that fails temporarily', async () => {
  await setMailboxDown(pilot.email, true);

  await expect(deliverTrigger()).rejects.toMatchObject({ responseCode: 451 });

  expect(await readRefusedEmail()).toBeNull();
  expect(await listEmails(pilot.email)).toEqual([]);
});
