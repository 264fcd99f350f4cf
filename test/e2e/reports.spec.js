import { text } from 'node:stream/consumers';
import { expect, expectAccessible, test } from './fixtures.js';

test("report details: a person's late cancellation is opened, waived and shared", async ({
  app,
  secondApp,
  school,
  aircraft,
  pilot,
}) => {
  const bookingId = await school.addBooking(pilot, {
    aircraftId: aircraft.id,
    ...school.getInterval('15:00', '17:00', 0),
  });
  await school.callOperation(pilot, 'cancelBooking', { bookingId, reason: 'illness' });
  await app.signIn(school.admin);
  await app.openFromMore('Reports');
  await expect(app.getButton('1 Late cancels')).toBeVisible();
  await expectAccessible(app);

  await app.tapButton(/^Maya Chen/);
  await app.tapButton('Waive');
  await app.getControl('dialog', 'Waive the late cancellation?').getByRole('button', { name: 'Waive' }).tap();
  await expect(app.getText('Waived')).toBeVisible();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton('Share Maya Chen as CSV')]);
  expect(await text(await download.createReadStream())).toMatch(/Maya Chen,,N172SP,Late cancellation,Illness,Yes/);

  await app.tapButton('Back');
  await expect(app.getText('1 late cancel · 1 waived')).toBeVisible();
  await secondApp.signIn(pilot);
  await secondApp.tapButton(/^Notifications/);
  await secondApp.tapButton(/Late cancellation waived/);
  await expect(secondApp.getText('Waived')).toBeVisible();
});

test('report details: a figure of any date range opens its flights', async ({ app, school, aircraft, pilot }) => {
  await school.completeFlight(
    await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('15:00', '17:00', 0) }),
  );
  await app.signIn(school.admin);
  await app.openFromMore('Reports');

  await app.tapButton(/^Dates: /);
  await app.tapButton('This year');
  await app.tapButton('1.5 Hours flown');
  await app.tapButton(/Maya Chen Flight/);

  await expect(app.getText('Completed')).toBeVisible();
});
