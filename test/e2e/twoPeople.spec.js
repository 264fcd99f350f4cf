import { expect, openConfirmForTomorrow, test } from './fixtures.js';

test('a pilot sees at once that a dispatcher has grounded their aircraft', async ({
  app,
  secondApp,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  await school.callOperation(pilot, 'reportSquawk', { aircraftId: aircraft.id, description: 'Oil on the cowling' });
  await Promise.all([app.signIn(dispatcher), secondApp.signIn(pilot)]);

  await app.tapTab('Aircraft');
  await app.tapButton(/^N172SP Cessna/);
  await app.tapButton(/^Oil on the cowling/);
  await app.chooseOption('Unsafe to fly');
  await app.tapButton('Ground N172SP');

  await expect(secondApp.getText('N172SP is out of service')).toBeVisible();
  await expect(secondApp.getButton('Notifications, 1 unread')).toBeVisible();
});

test("a pilot's Confirm opens up when an instructor verifies their items", async ({
  app,
  secondApp,
  school,
  aircraft,
  pilot,
  instructor,
}) => {
  await school.callOperation(school.admin, 'updateOrganization', {
    ...school.organization,
    requiresVerification: true,
  });
  await Promise.all([app.signIn(instructor), secondApp.signIn(pilot)]);
  await openConfirmForTomorrow(secondApp, school, aircraft);
  await expect(secondApp.getText('Medical not verified')).toBeVisible();

  await app.openFromMore('Items to verify');
  await app.tapButton('Verify Maya Chen: Medical');
  await expect(app.getButton('Verify Maya Chen: Medical')).toBeHidden();
  await app.tapButton('Verify Maya Chen: Flight review');

  await expect(secondApp.getButton('Book flight')).toBeEnabled();
});

test("a destination that the pilot adds appears on the dispatcher's board", async ({
  app,
  secondApp,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  await school.addBooking(pilot, { aircraftId: aircraft.id, ...school.getInterval('10:00', '14:00') });
  await Promise.all([app.signIn(dispatcher), secondApp.signIn(pilot)]);
  await app.tapButton('Next day');

  await secondApp.tapButton(/^Next flight/);
  await secondApp.tapButton('Purpose: Rental');
  await secondApp.fillField('Destination (optional)', 'Sedona');
  await secondApp.tapButton('Save');

  await expect(app.getText(/^To Sedona/)).toBeVisible();
});

test("a pilot's Home follows a closure that the dispatcher reopens", async ({
  app,
  secondApp,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  const bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
  await school.callOperation(dispatcher, 'closeForWeather', {
    ...school.getInterval('07:00', '19:00'),
    scope: 'all_flights',
    shouldBlock: true,
    affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
  });
  await Promise.all([app.signIn(dispatcher), secondApp.signIn(pilot)]);
  await expect(secondApp.getText('Closed for weather')).toBeVisible();

  await app.openFromMore('Weather closure');
  await app.tapButton('Reopen');

  await expect(secondApp.getText('Flying is open again')).toBeVisible();
  await expect(secondApp.getText('Closed for weather')).toBeHidden();
});

test("a pilot's Home follows a closure that the dispatcher shortens", async ({
  app,
  secondApp,
  school,
  pilot,
  dispatcher,
}) => {
  const closure = { ...school.getInterval('07:00', '19:00'), scope: 'all_flights', shouldBlock: true };
  await school.callOperation(dispatcher, 'closeForWeather', closure);
  await Promise.all([app.signIn(dispatcher), secondApp.signIn(pilot)]);
  await app.openFromMore('Weather closure');

  await app.tapButton('Shorten');
  // The screen under the sheet has an End time too.
  await expect(app.getControl('dialog', 'Shorten the closure')).toBeVisible();
  await app.tapButton(/^End time/);
  await app.chooseOption('4:00 PM');
  await app.tapButton('Reopen the rest');

  await expect(secondApp.getText(/7:00\sAM – 4:00\sPM/)).toBeVisible();
});
