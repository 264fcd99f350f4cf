import { addBookingFromNow } from '../support/morningSchool.js';
import { expect, test } from './fixtures.js';
import { HOUR_MS } from '@ramplight/domain';

for (const tabName of ['Dispatch', 'People']) {
  test(`deactivating a dispatcher who has ${tabName} open ends the session and removes its cache`, async ({
    app,
    school,
    aircraft,
    pilot,
    dispatcher,
  }) => {
    await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
    await app.signIn(dispatcher);
    await app.tapTab(tabName);
    await expect(app.getButton(/^Maya Chen/)).toBeVisible();
    const listCacheKeys = () =>
      app.page.evaluate(() => Object.keys(globalThis.localStorage).filter((key) => key.includes('/organizations/')));
    expect(await listCacheKeys()).not.toEqual([]);

    // The membership stays active, so only the refusal of the member's own documents can end the session.
    await school.services.firestore
      .doc(`organizations/${school.id}/members/${dispatcher.id}`)
      .update({ active: false });

    await expect(app.getText('No active membership')).toBeVisible();
    await expect.poll(listCacheKeys).toEqual([]);
  });
}

test("Home shows today's flight when the phone's clock is 3 hours fast", async ({ app, school, aircraft, pilot }) => {
  await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: 0.5 });
  await app.page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);

  await app.signIn(pilot);

  await expect(app.getButton(/^Next flight · today/)).toBeVisible();
});

test('a phone that was signed in before a password reset is signed out at its next write', async ({
  app,
  school,
  aircraft,
  pilot,
}) => {
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  await app.signIn(pilot);
  await app.tapButton(/^Next flight/);
  await app.tapButton('Cancel');
  await app.chooseOption('Illness');
  await school.resetPassword(pilot);

  await app.tapButton('Cancel booking');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'confirmed' });
});
