import { sortBy } from 'es-toolkit';
import { addBookingFromNow } from '../support/morningSchool.js';
import { enableBilling, expect, openConfirmForTomorrow, test } from './fixtures.js';

/** Taps a button whose request is committed and gets no reply. */
async function tapAndLoseReply(app, name) {
  await app.page.route(/handleMemberRequest/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tapButton(name);
  await expect(app.getButton('Try again')).toBeEnabled();
}

async function listEventKinds(school, bookingId) {
  return sortBy(await school.listRecords(`bookings/${bookingId}/events`), ['revision']).map(({ kind }) => kind);
}

test.describe('a new booking', () => {
  test.beforeEach(async ({ app, school, aircraft, pilot }) => {
    await app.signIn(pilot);
    await openConfirmForTomorrow(app, school, aircraft);
    await tapAndLoseReply(app, 'Book flight');
  });

  test('lost response: Try again shows the first booking and makes no second', async ({ app, school }) => {
    await app.tapButton('Try again');

    await expect(app.getText('Booked and confirmed')).toBeVisible();
    expect(await school.listRecords('bookings')).toHaveLength(1);
  });

  test('lost response: booking another time reports that the first was saved', async ({ app, school }) => {
    await app.chooseStartTime('1:00 PM');
    await app.tapButton('Book flight');

    await expect(app.getText(/^Your first try was saved/)).toBeVisible();
    expect(await school.listRecords('bookings')).toMatchObject([school.getInterval('10:00', '12:00')]);
  });

  test('lost response: leaving the form reports that it was saved', async ({ app }) => {
    await app.tapButton('Back');

    await expect(app.getText('Your earlier try was saved after all · Booked')).toBeVisible();
  });
});

test('lost response: landings count once although another call succeeds before Try again', async ({
  app,
  school,
  pilot,
}) => {
  await app.signIn(pilot);
  await app.tapTab('Currency');
  await app.tapButton(/^Night landings/);
  await app.tapButton('Add landings');
  await app.tapButton(/one fewer$/);
  await tapAndLoseReply(app, 'Save');
  const clockRequest = app.page.waitForResponse(/handlePublicRequest/);
  await app.page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange')));
  await clockRequest;

  await app.tapButton('Try again');

  await expect(app.getText('Night landings saved')).toBeVisible();
  expect((await school.listRecords('currencyItems')).filter(({ count }) => count)).toMatchObject([{ count: 2 }]);
});

test.describe("a pilot's booking", () => {
  let bookingId;

  test.beforeEach(async ({ app, school, aircraft, pilot }) => {
    bookingId = await school.addBooking(pilot, { aircraftId: aircraft.id });
    await app.signIn(pilot);
    await app.tapButton(/^Next flight/);
  });

  test('lost response: Reschedule is applied once', async ({ app, school }) => {
    await app.tapButton('Reschedule');
    await app.chooseStartTime('11:00 AM');
    await app.tapButton('Book N172SP, 11:00 AM – 1:00 PM');
    await tapAndLoseReply(app, 'Move booking');

    await app.tapButton('Try again');

    await expect(app.getText('Booking moved')).toBeVisible();
    expect(await listEventKinds(school, bookingId)).toEqual(['created', 'rescheduled']);
  });

  test('lost response: Cancel succeeds on Try again', async ({ app }) => {
    await app.tapButton('Cancel');
    await app.chooseOption('Illness');
    await tapAndLoseReply(app, 'Cancel booking');

    await app.tapButton('Try again');

    await expect(app.getText('Booking cancelled')).toBeVisible();
  });
});

test.describe('a flight that is out', () => {
  let bookingId;

  test.beforeEach(async ({ app, school, aircraft, pilot, dispatcher }) => {
    bookingId = await addBookingFromNow(school, pilot, { aircraftId: aircraft.id });
    await school.checkOut(bookingId);
    await app.signIn(dispatcher);
    await app.tapButton(/^Maya Chen, N172SP/);
  });

  test('lost response: Extend is applied once', async ({ app, school }) => {
    await app.tapButton('Extend');
    await tapAndLoseReply(app, /^Extend to/);

    await app.tapButton('Try again');

    await expect(app.getText('Extended')).toBeVisible();
    expect(await listEventKinds(school, bookingId)).toEqual(['created', 'checked_out', 'extended']);
  });

  test('lost response: Check in succeeds on Try again', async ({ app }) => {
    await app.tapButton('Check in');
    await app.fillField('Hobbs in', '1201.5');
    await app.fillField('Tach in', '981.2');
    await tapAndLoseReply(app, 'Check in');

    await app.tapButton('Try again');

    await expect(app.getText('Checked in')).toBeVisible();
  });
});

test('lost response: Move bookings succeeds on Try again', async ({ app, school, aircraft, pilot, dispatcher }) => {
  await school.addAircraft({ registration: 'N734QD' });
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  await app.signIn(dispatcher);
  await app.tapTab('Aircraft');
  await app.tapButton(/^N172SP Cessna/);
  await app.tapButton('Move bookings');
  await app.tapButton(/^In a week/);
  await tapAndLoseReply(app, 'Move 1 booking');

  await app.tapButton('Try again');

  await expect(app.getText('1 booking moved')).toBeVisible();
});

test.describe('a notification switch', () => {
  const COMMIT_REQUESTS = /documents:commit/;
  const SWITCH_NAME = /^Changes to my bookings/;

  test.beforeEach(async ({ app, pilot }) => {
    await app.signIn(pilot);
    await app.openFromMore('Settings');
    await app.tapButton(/^Notifications/);
  });

  test('lost response: a switch that was saved does not say "Not saved"', async ({ app }) => {
    await app.page.route(COMMIT_REQUESTS, (route) => route.fetch().then(() => route.abort()));
    const failedRequest = app.page.waitForEvent('requestfailed', (request) => COMMIT_REQUESTS.test(request.url()));

    await app.toggleSwitch(SWITCH_NAME);

    await failedRequest;
    await expect(app.getControl('switch', 'Changes to my bookings When someone else makes them')).not.toBeChecked();
  });

  test('lost response: a switch that says "Not saved" is not saved later', async ({ app, school, pilot }) => {
    await app.page.route(COMMIT_REQUESTS, (route) => route.abort(), { times: 1 });
    await app.toggleSwitch(SWITCH_NAME);
    await expect(app.getText(/^Not saved/)).toBeVisible();

    await app.toggleSwitch(/^Standby/);

    await expect(app.getControl('switch', /^Standby/)).not.toBeChecked();
    expect(await school.readRecord('preferences', pilot.id)).toMatchObject({ bookingChangeEmail: true });
  });
});

test('lost response: a closure keeps its plan until the server has answered', async ({
  app,
  school,
  aircraft,
  pilot,
  dispatcher,
}) => {
  await school.addBooking(pilot, { aircraftId: aircraft.id });
  await app.signIn(dispatcher);
  await app.tapButton('Next day');
  await app.tapButton('Board menu');
  await app.tapButton('Weather closure');
  await expect(app.getButton(/Maya Chen/)).toBeVisible();
  await app.page.route(/handleMemberRequest/, (route) => route.abort());

  await app.tapButton(/^(Cancel|Close).* 1 /);

  await expect(app.getButton('Try again')).toBeEnabled();
  await expect(app.getButton(/Maya Chen/)).toBeHidden();
});

test('lost response: the flights to send to billing stay as chosen', async ({ app, school, aircraft, pilot }) => {
  await school.completeFlight(await addBookingFromNow(school, pilot, { aircraftId: aircraft.id, hourOffset: -3 }));
  await enableBilling(school);
  await app.signIn(school.admin);
  await app.openFromMore('Billing link');
  await app.tapButton(/^Unsent flights/);
  await app.tapButton('Select all 1');
  await app.page.route(/handleMemberRequest/, (route) => route.abort());

  await app.tapButton('Send 1 flight');

  await expect(app.getButton('Try again')).toBeEnabled();
  await expect(app.getControl('checkbox', /Maya Chen/)).toBeDisabled();
});
