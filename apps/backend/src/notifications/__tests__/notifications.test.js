import { listEmails, setMailboxDown } from '@ramplight/fakes/clients';
import { createScenario, listNotifications, setUpServices } from '../../../test/scenario.js';
import { getCollection } from '../../firestore/records.js';
import { sendNotificationEmail } from '../sendNotificationEmail.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

function bookForPilot(input) {
  return school.addBooking(admin, { memberId: pilot.id, aircraftId, ...input });
}

async function runEmailTrigger() {
  const [notification] = await listNotifications(school, pilot);
  return sendNotificationEmail(school.context, { orgId: school.id, notificationId: notification.id });
}

describe('in-app notifications', () => {
  it('notifies everyone on a booking except the member who changed it', async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId, instructorId: instructor.id });

    expect(await school.listRecords('notifications')).toMatchObject([
      {
        memberId: instructor.id,
        title: 'New booking',
        body: 'Maya Chen · Thu, Mar 11, 10:00 AM – 12:00 PM · N172SP',
        target: { bookingId },
      },
    ]);
  });

  it('notifies an instructor who is taken off a lesson', async () => {
    const bookingId = await school.addBooking(instructor, {
      memberId: pilot.id,
      aircraftId,
      instructorId: instructor.id,
    });

    await school.callOperation(admin, 'reassignBooking', { bookingId, instructorId: null });

    expect(await listNotifications(school, instructor)).toMatchObject([{ title: 'You are no longer on a lesson' }]);
  });
});

describe('sendNotificationEmail', () => {
  it('sends once when the trigger repeats', async () => {
    await bookForPilot();

    await runEmailTrigger();
    await runEmailTrigger();

    expect(await listEmails(pilot.email)).toMatchObject([
      { subject: 'New booking', text: expect.stringContaining('N172SP') },
    ]);
  });

  it("escapes users' text", async () => {
    await school.callOperation(admin, 'updateOrganization', { ...school.organization, name: '<script>x</script>' });
    await school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { registration: '<IMG>' } });
    await bookForPilot();

    await runEmailTrigger();

    const [{ html }] = await listEmails(pilot.email);
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toMatch(/<script|<img/i);
  });

  it('sends nothing when the member has turned the category off', async () => {
    await getCollection(school.context, 'preferences').doc(pilot.id).set({ bookingChangeEmail: false });
    await bookForPilot();

    await runEmailTrigger();

    expect(await listEmails(pilot.email)).toEqual([]);
  });

  it('books while SMTP is down and sends on the retry', async () => {
    await setMailboxDown(pilot.email, true);
    await bookForPilot();
    await expect(runEmailTrigger()).rejects.toMatchObject({ responseCode: 451 });
    await setMailboxDown(pilot.email, false);

    await runEmailTrigger();

    expect(await listEmails(pilot.email)).toHaveLength(1);
  });
});
