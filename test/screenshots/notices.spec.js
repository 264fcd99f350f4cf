import { expect } from '@playwright/test';
import { getBillingEndpoint, listEmails } from '@ramplight/fakes/clients';
import { recordRefusedEmail } from '../../apps/backend/src/members/recordRefusedEmail.js';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';
import { AppPage } from '../support/AppPage.js';
import { addBookingFromNow, createMorningSchool, PASSWORD } from '../support/morningSchool.js';
import { captureLoadingAndError, captureState, openScene, suspendRequests, test } from './capture.js';
import { ATTENTION, findPerson, openFromMore, tapButton, tapTab } from './steps.js';
import { INSPECTION_PRESETS } from '@ramplight/domain';

// The notices and outcomes that take a change of data to appear.

let school;
let aircraftId;
let pilot;

test.beforeEach(async () => {
  school = await createMorningSchool(createEmulatorServices(), { phone: '303-555-0100' });
  aircraftId = (await school.addAircraft()).id;
  pilot = await school.addPilot({ password: PASSWORD, canSelfDispatch: true });
});

/** Runs `steps` as `member`, waits for `expectedText`, and saves the state under the test's title. */
async function captureNotice(page, member, steps, expectedText) {
  const app = await openScene(page, { role: member.role, steps }, { credentials: member });
  await app.getText(expectedText).scrollIntoViewIfNeeded();
  await captureState(page, test.info().title.replace(': ', '.'));
}

test('self-check-out-warning: content', async ({ page }) => {
  await school.addBooking(pilot, { aircraftId });
  await captureNotice(page, pilot, [], /^You can't check yourself out/);
});

test('self-dispatchers-unverified: content', ({ page }) =>
  captureNotice(page, school.admin, [tapTab('People'), tapButton('Self check-out')], 'Not verified'));

test('aircraft-blocked: content', async ({ page }) => {
  const bookingId = await school.addBooking(pilot, { aircraftId });
  await school.callOperation(await school.addMember({ canMaintain: true }), 'saveUnavailability', {
    aircraftId,
    ...school.getInterval('08:00', '17:00'),
    affectedBookings: { bookingIds: [bookingId], shouldCancel: false },
  });
  await captureNotice(page, pilot, [], /^N172SP is blocked/);
});

test('inspection-overdue-in-flight: content', async ({ page }) => {
  await school.checkOut(await addBookingFromNow(school, pilot, { aircraftId }));
  await school.callOperation(school.admin, 'saveInspection', {
    aircraftId,
    kind: 'annual',
    ...INSPECTION_PRESETS.annual,
    isRequired: true,
    lastDate: school.getDate(-500),
  });
  await captureNotice(page, pilot, [tapButton(/Due back/)], /^Don't take off/);
});

test('sheet-save-notes: content', async ({ page }) => {
  const instructor = await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz', password: PASSWORD });
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId, instructorId: instructor.id, hourOffset: -1 });
  await school.checkOut(bookingId);
  const app = await openScene(page, { role: 'pilot', steps: [tapButton('Check in')] }, { credentials: instructor });
  // A tap waits for the sheet to stop. Focusing a field that is still off screen would scroll the sheet's container.
  await app.getControl('textbox', /^What we did/).tap();
  await app.fillField(/^What we did/, 'Steep turns');
  await school.checkIn(bookingId);
  await app.getButton('Save notes').scrollIntoViewIfNeeded();
  await captureState(page, 'sheet-save-notes.content');
});

test('closure-incomplete: content', async ({ page }) => {
  await school.addBooking(pilot, { aircraftId });
  const error = {
    status: 'FAILED_PRECONDITION',
    message: 'Bookings changed',
    details: { code: 'bookings_affected', bookings: [] },
  };
  await page.route(/handleMemberRequest/, (route) =>
    route.fulfill({ status: 400, json: { error }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  const steps = ['Next day', 'Board menu', 'Weather closure', /^(Cancel|Close).* 1 /].map(tapButton);
  await captureNotice(page, school.admin, steps, "The closure isn't in place yet");
});

test.describe('with a closure for solo flights', () => {
  const openShorten = [...openFromMore('Weather closure'), tapButton('Shorten')];

  test.beforeEach(async () => {
    const instructor = await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz' });
    await school.addAircraft({ registration: 'N734QD' });
    await school.addBooking(await school.addPilot(), { aircraftId, instructorId: instructor.id });
    const closure = { ...school.getInterval('07:00', '19:00'), scope: 'solo_flights', shouldBlock: true };
    await school.callOperation(school.admin, 'closeForWeather', closure);
  });

  test('board-closure: content', ({ page }) => captureNotice(page, school.admin, [tapButton('Next day')], 'N734QD'));

  test('week-closure: content', ({ page }) =>
    captureNotice(page, pilot, [tapTab('Book'), tapTab('Week')], /^No solo flights/));

  test('closure-active: content', ({ page }) =>
    captureNotice(page, school.admin, openFromMore('Weather closure'), 'Shorten'));

  test('sheet-shorten-closure: content', ({ page }) =>
    captureNotice(page, school.admin, openShorten, 'Shorten the closure'));

  test('closure-reopened: content', ({ page }) =>
    captureNotice(page, school.admin, [...openFromMore('Weather closure'), tapButton('Reopen')], /^Closure lifted/));
});

test('sheet-booking: loading and error', async ({ page }) => {
  await school.addBooking(pilot, { aircraftId });
  const app = await openScene(page, { role: 'admin', steps: [] }, { credentials: school.admin });
  const failRequests = await suspendRequests(page);
  await app.tapButton('Next day');
  await app.tapButton(/^Maya Chen/);
  await captureLoadingAndError(app, 'sheet-booking', failRequests);
});

test('sheet-student: content', async ({ page }) => {
  const instructor = await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz', password: PASSWORD });
  const lesson = { aircraftId, instructorId: instructor.id };
  await school.completeFlight(await addBookingFromNow(school, pilot, { ...lesson, hourOffset: -3 }));
  await addBookingFromNow(school, pilot, { ...lesson, hourOffset: 3 });
  const app = await openScene(
    page,
    { role: 'pilot', steps: [tapButton('Book a lesson')] },
    { credentials: instructor },
  );
  await expect(app.getControl('radio', /Maya Chen/)).toBeVisible();
  await captureState(page, 'sheet-student.content');
});

test('booking-late: content', async ({ page }) => {
  await addBookingFromNow(school, pilot, { aircraftId, hourOffset: 3 });
  await captureNotice(page, pilot, [tapButton(/^Next flight/)], 'Counts as late');
});

test('home-closure: content', async ({ page }) => {
  const bookingId = await school.addBooking(pilot, { aircraftId });
  await school.callOperation(school.admin, 'closeForWeather', {
    ...school.getInterval('07:00', '19:00'),
    scope: 'all_flights',
    shouldBlock: true,
    note: 'Freezing rain until evening',
    affectedBookings: { bookingIds: [bookingId], shouldCancel: true },
  });
  await captureNotice(page, pilot, [], 'Cancelled for weather');
});

test.describe('on standby', () => {
  const openGrid = [tapTab('Book'), (app) => app.chooseStripDate(school.getDate(1))];

  let conflictingBookingId;

  test.beforeEach(async () => {
    const instructorId = (await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz' })).id;
    conflictingBookingId = await school.addBooking(await school.addPilot(), {
      aircraftId,
      ...school.getInterval('10:00', '13:00'),
    });
    await school.callOperation(pilot, 'joinStandby', {
      aircraftId,
      instructorId,
      ...school.getInterval('10:00', '12:00'),
    });
  });

  test('book-on-standby: content', ({ page }) => captureNotice(page, pilot, openGrid, /standby$/i));

  test('sheet-leave-standby: content', ({ page }) =>
    captureNotice(page, pilot, [...openGrid, tapButton(/, on standby$/)], 'Leave standby'));

  test('sheet-standby-warning: content', async ({ page }) => {
    const lapsedPilot = await school.addPilot({ password: PASSWORD, medicalExpiresAt: school.getDate(-1) });
    await captureNotice(page, lapsedPilot, [...openGrid, tapButton(/ taken /)], /^You can't book this time/);
  });

  test('sheet-standby-limit: content', async ({ page }) => {
    await school.callOperation(school.admin, 'updateOrganization', { ...school.organization, maxSoloBookings: 1 });
    const limitedPilot = await school.addPilot({ password: PASSWORD });
    await school.addBooking(limitedPilot, { aircraftId, ...school.getInterval('10:00', '12:00', 2) });
    await captureNotice(page, limitedPilot, [...openGrid, tapButton(/ taken /)], 'Booking limit reached');
  });

  test('schedule-standby: content', ({ page }) => captureNotice(page, pilot, [tapTab('Schedule')], /Dana/));

  test('home-standby-offer: content', async ({ page }) => {
    await school.callOperation(school.admin, 'cancelBooking', { bookingId: conflictingBookingId, reason: 'other' });
    await captureNotice(page, pilot, [], /is free/);
  });
});

test('sheet-booking-without-phone: content', async ({ page }) => {
  await school.addBooking(pilot, { aircraftId });
  await captureNotice(page, school.admin, ['Next day', /^Maya Chen, N172SP/].map(tapButton), 'No phone number');
});

test('book-instructor-busy: content', async ({ page }) => {
  const instructor = await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz' });
  await school.addBooking(await school.addPilot(), { aircraftId: null, instructorId: instructor.id });
  const steps = [
    tapTab('Book'),
    (app) => app.chooseStripDate(school.getDate(1)),
    tapButton(/^Instructor:/),
    (app) => app.chooseOption(/Dana Ortiz/),
  ];
  await captureNotice(page, pilot, steps, 'Dana is busy then');
});

test('sheet-cancel-series: content', async ({ page }) => {
  const series = { aircraftId, ...school.getInterval('10:00', '12:00', 3), weekIndexes: [0, 1, 2, 3] };
  await school.callOperation(pilot, 'createSeries', series);
  const steps = [tapButton(/Next flight/), tapButton('Cancel'), (app) => app.toggleSwitch(/^Also cancel/)];
  await captureNotice(page, pilot, steps, 'Cancel 4 bookings');
});

async function correctSentFlight() {
  await school.callOperation(school.admin, 'saveBillingLink', {
    isEnabled: true,
    url: getBillingEndpoint(school.id).url,
  });
  const bookingId = await addBookingFromNow(school, pilot, { aircraftId, hourOffset: -2 });
  await school.completeFlight(bookingId);
  await expect.poll(async () => (await school.readRecord('bookings', bookingId)).billingSyncState).toBe('sent');
  const readings = { hobbsOut: 1200, hobbsIn: 1201.8, tachOut: 980, tachIn: 981.4 };
  await school.callOperation(school.admin, 'correctReadings', { bookingId, ...readings });
}

test('attention-billing-difference: content', async ({ page }) => {
  await correctSentFlight();
  await captureNotice(page, school.admin, [ATTENTION], 'Corrected after billing');
});

test('billing-adjustment: content', async ({ page }) => {
  await correctSentFlight();
  await captureNotice(page, school.admin, [/^Maya Chen, /, 'Details and history'].map(tapButton), 'Mark settled');
});

test('rules-invalid: content', ({ page }) => {
  const steps = [...openFromMore('Rules'), (app) => app.fillField(/^Longest booking/, '0'), tapButton('Save rules')];
  return captureNotice(page, school.admin, steps, /^Correct the field/);
});

test('sheet-copy-settings: content', ({ page }) =>
  captureNotice(
    page,
    school.admin,
    [tapTab('Aircraft'), tapButton('Add aircraft'), tapButton(/^Copy another/)],
    'Copy settings from',
  ));

test('import-result: content', ({ page }) => {
  const pickFile = (app) => app.pickCsvFile('Name,E-mail\nOmar Farouk,omar@example.com');
  const steps = [...openFromMore('Import'), tapTab('People'), pickFile, tapButton('Continue'), tapButton(/^Import 1/)];
  return captureNotice(page, school.admin, steps, /imported$/);
});

test('person-without-details: content', async ({ page }) => {
  await school.addMember({ fullName: 'Omar Farouk', userId: null, email: null, billingAccountNo: null });
  await captureNotice(page, school.admin, findPerson('Omar Farouk'), /^No e-mail/);
});

test('person-refused-address: content', async ({ page }) => {
  await recordRefusedEmail(school.context, pilot);
  await captureNotice(page, school.admin, findPerson('Maya Chen'), 'This address is refused');
});

const CREATE_FEED = [...openFromMore('Settings'), tapButton(/^Calendar feed/), tapButton('Create my link')];

test('calendar-link: content', ({ page }) => captureNotice(page, pilot, CREATE_FEED, 'Keep it private'));

test('sheet-replace-feed: content', ({ page }) => {
  const steps = [...CREATE_FEED, ...['Back', /^Calendar feed/, 'Replace my link'].map(tapButton)];
  return captureNotice(page, pilot, steps, 'Replace your link?');
});

test('former-member: content', async ({ page }) => {
  await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, active: false });
  const app = new AppPage(page);
  await app.signIn(pilot);
  await expect(app.getText('Where you are no longer active')).toBeVisible();
  await captureState(page, 'former-member.content');
});

test('new-password: content', async ({ page }) => {
  await school.callPublicOperation('sendPasswordResetEmail', { email: pilot.email });
  await expect.poll(() => listEmails(pilot.email)).not.toEqual([]);
  const app = new AppPage(page);
  await app.openLink((await listEmails(pilot.email))[0].link);
  await expect(app.getButton('Save and sign in')).toBeVisible();
  await captureState(page, 'new-password.content');
});

for (const name of ['privacy', 'delete']) {
  test(`web-${name}: page`, async ({ page }) => {
    await page.goto(`${process.env.LINK_BASE_URL}/${name}`);
    await captureState(page, `web-${name}.page`);
  });
}
