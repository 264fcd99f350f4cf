import ICAL from 'ical.js';
import { expect, expectAccessible, PASSWORD, test, waitForEmail } from './fixtures.js';

test('announcement: a student sees it on Home and by e-mail until staff remove it', async ({
  app,
  secondApp,
  school,
  dispatcher,
}) => {
  const student = await school.addPilot({ role: 'student', password: PASSWORD });
  const text = 'Ground school moves to <Hangar 2> on Friday';
  await secondApp.signIn(student);
  await app.signIn(dispatcher);
  await app.openFromMore('Announcements');

  await app.tapButton('New announcement');
  await app.fillField('Message', text);
  await app.chooseOption('Students');
  await app.getControl('switch', /^E-mail it too/).tap();
  await app.tapButton('Post announcement');

  await expect(secondApp.getText(text)).toBeVisible();
  await expectAccessible(secondApp);
  expect((await waitForEmail(student.email, /^News from/)).html).toContain('&lt;Hangar 2&gt;');

  await app.tapButton('Remove');
  await app.tapButton('Remove announcement');
  await expect(secondApp.getText(text)).toBeHidden();
});

async function createFeedUrl(app, member) {
  await app.signIn(member);
  await app.openFromMore('Settings');
  await app.tapButton(/^Calendar feed/);
  await app.tapButton('Create my link');
  return app.getText(/^http.*\.ics$/).textContent();
}

test('calendar feed: it follows a booking that is moved', async ({ app, school, aircraft, pilot }) => {
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  const url = await createFeedUrl(app, pilot);
  await expectAccessible(app);

  const interval = school.getInterval('14:00', '16:00');
  await school.callOperation(school.admin, 'rescheduleBooking', { bookingId, ...interval });

  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  expect([event.uid, event.startDate.toJSDate().getTime()]).toEqual([bookingId, interval.startAt]);
});

test('calendar feed: its link ends when it is replaced', async ({ app, pilot }) => {
  const url = await createFeedUrl(app, pilot);
  await app.tapButton('Back');
  await app.tapButton(/^Calendar feed/);

  await app.tapButton('Replace my link');
  await app.tapButton('Replace link');

  await expect(app.getText('Keep it private')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test('a guest asks for deletion on the web, and an admin completes it', async ({
  app,
  secondApp: { page },
  school,
}) => {
  const email = `${school.id}@example.com`;
  await school.callOperation(school.admin, 'saveGuest', { fullName: 'Gil Ward', email });

  await page.goto(`${process.env.LINK_BASE_URL}/privacy`);
  await page.getByRole('link', { name: 'Request deletion' }).click();
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send link' }).click();
  await page.goto((await waitForEmail(email, /^Confirm the deletion/)).link);
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await expect(page.getByRole('heading', { name: 'Deletion requested' })).toBeVisible();

  await app.signIn(school.admin);
  await app.openFromMore('Deletion requests');
  await expect(app.getText('Gil Ward')).toBeVisible();
  await app.tapButton('Complete');
  await app.tapButton('Delete data');
  await expect(app.getText('No open requests')).toBeVisible();
});
