import { expect } from '@playwright/test';
import { listEmails } from '@ramplight/fakes/clients';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';
import { DEMO_PASSWORD } from '../../dev/demo/roster.js';
import { AppPage } from '../support/AppPage.js';
import { addBookingFromNow, createMorningSchool } from '../support/morningSchool.js';
import {
  SMALL_VIEWPORT,
  captureState,
  captureSize,
  openScene,
  createEmptySchool,
  suspendRequests,
  test,
} from './capture.js';
import { SCREEN_SCENES } from './screenScenes.js';

// The states that the demo school does not hold.

test('setup: content', async ({ page }) => {
  await openScene(
    page,
    { role: 'admin', steps: [(app) => app.tapButton(/^Finish setting up/)] },
    await createEmptySchool('admin'),
  );
  await captureState(page, 'setup.content');
});

test('deletion-requests-open: content', async ({ page }) => {
  const { school, credentials } = await createEmptySchool('admin');
  await school.callOperation(await school.addMember(), 'requestDeletion', {});
  await openScene(page, SCREEN_SCENES['deletion-requests'], { credentials });
  await captureState(page, 'deletion-requests-open.content');
});

test('settings: loading', async ({ page }) => {
  const app = await openScene(page, { role: 'pilot', steps: [(app) => app.tapTab('More')] });
  await suspendRequests(page);
  await app.tapButton('Settings');
  await app.getText('Checking…').scrollIntoViewIfNeeded();
  await captureState(page, 'settings.loading');
});

test('sheet-cancellations: loading', async ({ page }) => {
  const app = await openScene(page, SCREEN_SCENES.board);
  await suspendRequests(page);
  await app.tapButton('Next day');
  await app.tapButton('Board menu');
  await app.tapButton('Cancelled and no-shows');
  await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
  await captureState(page, 'sheet-cancellations.loading');
});

test('next-free: loading', async ({ page }) => {
  const { school, credentials } = await createEmptySchool('pilot');
  await school.addAircraft();
  const steps = [(app) => app.tapTab('Book'), (app) => app.chooseStripDate(school.getDate(1))];
  const app = await openScene(page, { role: 'pilot', steps }, { credentials });
  await suspendRequests(page);
  await app.chooseStripDate(school.getDate(5));
  await expect(app.getText('Looking…')).toBeVisible();
  await captureState(page, 'next-free.loading');
});

test('home-ground-lesson: content', async ({ page }) => {
  const school = await createMorningSchool(createEmulatorServices());
  const credentials = await school.addPilot({ password: DEMO_PASSWORD });
  const instructor = await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz' });
  await school.checkOut(await addBookingFromNow(school, credentials, { instructorId: instructor.id }));
  const app = await openScene(page, { role: 'pilot', steps: [] }, { credentials });
  await expect(app.getText('Ends')).toBeVisible();
  await captureState(page, 'home-ground-lesson.content');
});

test('board-short-closures: content', async ({ page }) => {
  const { school, credentials } = await createEmptySchool('dispatcher');
  await school.addAircraft();
  for (const closure of [
    { ...school.getInterval('08:00', '10:00'), scope: 'all_flights' },
    { ...school.getInterval('13:00', '15:30'), scope: 'solo_flights' },
  ]) {
    await school.callOperation(school.admin, 'closeForWeather', { ...closure, shouldBlock: true });
  }
  await openScene(page, { role: 'dispatcher', steps: [(app) => app.tapButton('Next day')] }, { credentials });
  await captureState(page, 'board-short-closures.content');
});

test('accept-invite: content', async ({ page }) => {
  const { school } = await createEmptySchool('admin');
  const invitee = await school.addMember({ userId: null });
  await school.callOperation(school.admin, 'inviteMembers', { memberIds: [invitee.id] });
  const app = new AppPage(page);
  await app.openLink((await listEmails(invitee.email))[0].link);
  await expect(app.getButton('Accept invite')).toBeVisible();
  await captureState(page, 'accept-invite.content');
});

/** Opens the cancel sheet of a booking in a new organization. Returns { app, school, bookingId }. */
async function openCancelSheet(page) {
  const { school, credentials } = await createEmptySchool('admin');
  const aircraft = await school.addAircraft();
  const bookingId = await school.addBooking(await school.addPilot(), { aircraftId: aircraft.id });
  const steps = ['Next day', /^Maya Chen/, 'Cancel'].map((name) => (app) => app.tapButton(name));
  return { app: await openScene(page, { role: 'admin', steps }, { credentials }), school, bookingId };
}

test('sheet-changed-booking: content', async ({ page }) => {
  const { app, school, bookingId } = await openCancelSheet(page);

  await school.callOperation(school.admin, 'rescheduleBooking', { bookingId, ...school.getInterval('13:00', '15:00') });

  await expect(app.getButton('Load the latest')).toBeVisible();
  await captureState(page, 'sheet-changed-booking.content');
});

test('sheet-no-reply: content', async ({ page }) => {
  const { app } = await openCancelSheet(page);
  await page.route(/handleMemberRequest/, (route) => route.abort());

  await app.chooseOption('Illness');
  await app.tapButton('Cancel booking');

  await expect(app.getButton('Try again')).toBeVisible();
  await captureState(page, 'sheet-no-reply.content');
});

test('edit-aircraft-conflict: content', async ({ page }) => {
  const { school, credentials } = await createEmptySchool('admin');
  const { id: aircraftId } = await school.addAircraft();
  const steps = [
    (app) => app.tapTab('Aircraft'),
    (app) => app.tapButton(/^N172SP/),
    (app) => app.tapButton('Edit aircraft'),
  ];
  const app = await openScene(page, { role: 'admin', steps }, { credentials });
  await school.callOperation(school.admin, 'updateAircraft', { aircraftId, changes: { rateCode: 'C172-DRY' } });

  await app.fillField('Hourly rate code', 'C172-CLUB');
  await app.tapButton('Save aircraft');

  await expect(app.getButton('Use theirs')).toBeVisible();
  await captureState(page, 'edit-aircraft-conflict.content');
});

test('fleet-classes: content', async ({ page }) => {
  const { school, credentials } = await createEmptySchool('admin');
  await school.addAircraft({ aircraftClass: null });
  await school.addAircraft({ registration: 'N44PA', type: 'Piper Seminole', aircraftClass: null });
  const steps = [
    (app) => app.tapButton(/^Set your fleet's classes/),
    (app) => app.tapButton(/^N172SP/),
    (app) => app.chooseOption('Single-engine land'),
  ];
  await openScene(page, { role: 'admin', steps }, { credentials });
  await captureState(page, 'fleet-classes.content');
});

/** Opens the check-out of a renter's flight in a new organization. Returns { app, school, renter }. */
async function openSelfCheckOut(page) {
  const school = await createMorningSchool(createEmulatorServices(), { phone: '303-555-0100' });
  const { id: aircraftId } = await school.addAircraft();
  const renter = await school.addSelfDispatcher({ password: DEMO_PASSWORD });
  await addBookingFromNow(school, renter, { aircraftId, destination: 'Salida' });
  await addBookingFromNow(school, await school.addPilot(), { aircraftId, hourOffset: 3 });
  await school.callOperation(school.admin, 'saveKeyInstructions', {
    aircraftId,
    text: "Key box 3, code 4471\nBy the hangar's side door",
  });
  const app = await openScene(page, SCREEN_SCENES['self-check-out'], { credentials: renter });
  return { app, school, renter };
}

test('in-flight: content', async ({ page }) => {
  const { app } = await openSelfCheckOut(page);
  await app.tapButton('Check out and get the key');
  await expect(app.getText('Key box 3, code 4471')).toBeVisible();
  await captureState(page, 'in-flight.content');
  await captureSize(page, 'in-flight.small', SMALL_VIEWPORT);
  await app.tapButton('Back');
  await captureState(page, 'home-in-flight.content');
});

test('self-check-out-refused: content', async ({ page }) => {
  const { app, school, renter } = await openSelfCheckOut(page);
  await school.callOperation(school.admin, 'setHold', { memberId: renter.id, reason: 'The March invoice is unpaid.' });
  await expect(app.getText('Your account is on hold')).toBeVisible();
  await captureState(page, 'self-check-out-refused.content');
  await app.tapButton('Back');
  await captureState(page, 'home-on-hold.content');
});

test('instructor-day: content', async ({ page }) => {
  const school = await createMorningSchool(createEmulatorServices(), { briefingMinutes: 30 });
  const credentials = await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz', password: DEMO_PASSWORD });
  const lesson = { aircraftId: (await school.addAircraft()).id, instructorId: credentials.id };
  const bookLesson = async (fullName, hourOffset, fields) =>
    addBookingFromNow(school, await school.addPilot({ role: 'student', fullName }), {
      ...lesson,
      hourOffset,
      ...fields,
    });
  const student = await school.addPilot({ role: 'student', fullName: 'Lee Kim' });
  const lastLessonId = await addBookingFromNow(school, student, { ...lesson, hourOffset: -48 });
  for (const bookingId of [
    await bookLesson('Nina Silva', -19 * 24),
    lastLessonId,
    await bookLesson('Ravi Patel', -2),
  ]) {
    await school.completeFlight(bookingId, { isLowReadingConfirmed: true });
  }
  await school.callOperation(credentials, 'saveLessonNotes', {
    bookingId: lastLessonId,
    nextPlan: 'Crosswind landings, then go-arounds',
  });
  await addBookingFromNow(school, student, { ...lesson, hourOffset: 1.5 });
  await bookLesson('Aisha Bello', 5, { purpose: 'discovery_flight' });

  const app = await openScene(page, { role: 'instructor', steps: [] }, { credentials });
  await expect(app.getText('Nothing booked')).toBeVisible();
  await captureState(page, 'instructor-day.content');
  await captureSize(page, 'instructor-day.small', SMALL_VIEWPORT);
  await school.checkOut(
    (await school.listRecords('bookings')).find(
      ({ memberId, status }) => memberId === student.id && status === 'confirmed',
    ).id,
    { isLowReadingConfirmed: true },
  );
  await app.tapButton('Check in');
  await captureState(page, 'sheet-lesson-check-in.content');
});
