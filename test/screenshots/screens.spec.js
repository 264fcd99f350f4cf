import path from 'node:path';
import { expect, test } from '@playwright/test';
import { listEmails } from '@ramplight/fakes/clients';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';
import { School } from '../../apps/backend/test/School.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/roster.js';
import { listSeriousViolations } from '../support/accessibility.js';
import { AppPage } from '../support/AppPage.js';
import { PHONE_CONTEXT } from '../support/browser.js';
import { addBookingFromNow, createMorningSchool } from '../support/morningSchool.js';
import { ON_DEMAND_SCENE_NAMES, PREFETCHED_SCENE_NAMES, SCREEN_SCENES, SHEET_SCENES } from './scenes.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const SMALL_VIEWPORT = { width: 320, height: 568 };
const TABLET_VIEWPORT = { width: 1180, height: 740 };
const BACKEND_REQUESTS = /google\.firestore|handle(Member|Public)Request/;
const LOAD_TIMEOUT_MS = 60_000;
const COLOR_SCHEMES = ['light', 'dark'];
const PREFETCHED_COLLECTIONS = ['bookings', 'currencyItems', 'notifications', 'preferences'];

/** Waits until two consecutive frames are equal, which waits out animations and late data. */
async function waitForStableFrame(page, outputPath) {
  let previousFrame = Buffer.alloc(0);
  async function isStable() {
    const frame = await page.screenshot({ path: outputPath, style: '[aria-label="Working"] { visibility: hidden }' });
    const isSame = frame.equals(previousFrame);
    previousFrame = frame;
    return isSame;
  }
  await expect.poll(isStable, { intervals: [300] }).toBe(true);
}

function saveStableFrame(page, name) {
  return waitForStableFrame(page, path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

async function captureState(page, name) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await saveStableFrame(page, `${name}.${colorScheme}`);
    expect.soft(await listSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
}

async function captureSize(page, name, viewport) {
  await page.setViewportSize(viewport);
  await saveStableFrame(page, name);
  await page.setViewportSize(PHONE_CONTEXT.viewport);
}

function waitUntilLoaded(page) {
  return expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: LOAD_TIMEOUT_MS });
}

async function openFirstScreen(app, role, credentials) {
  await (role
    ? app.signIn(credentials ?? { email: DEMO_LOGINS[role].email, password: DEMO_PASSWORD })
    : app.page.goto('/'));
  if (role === 'instructor' && !credentials) {
    await app.tapButton('Cedar Ridge Aviation');
  }
  await expect(role ? app.getControl('tab', 'More') : app.getButton('Sign in')).toBeVisible();
}

async function openScene(page, { role, steps }, { credentials } = {}) {
  const app = new AppPage(page);
  await openFirstScreen(app, role, credentials);
  for (const runStep of steps) {
    await waitUntilLoaded(page);
    // A tap misses its target while a sheet slides in.
    await waitForStableFrame(page);
    await runStep(app);
  }
  await waitUntilLoaded(page);
  return app;
}

/** Leaves backend requests unanswered. Returns the function that fails them and all later ones. */
async function suspendRequests(page) {
  let failRequests;
  const failureSignal = new Promise((resolve) => {
    failRequests = resolve;
  });
  await page.route(BACKEND_REQUESTS, async (route) => {
    await failureSignal;
    await route.fulfill({
      status: 400,
      headers: { 'Access-Control-Allow-Origin': process.env.APP_URL, 'Access-Control-Allow-Credentials': 'true' },
    });
  });
  return failRequests;
}

function removeCacheEntries(page, collectionNames) {
  return page.evaluate((names) => {
    const { localStorage } = globalThis;
    Object.keys(localStorage)
      .filter((key) => names.some((name) => key.includes(`/${name}/`)))
      .forEach((key) => localStorage.removeItem(key));
  }, collectionNames);
}

async function captureLoadingAndError(app, name, failRequests) {
  const { page } = app;
  // Firestore times out after 10 seconds, so both loading frames are saved before the slow accessibility check.
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await expect(app.getControl('progressbar', 'Loading')).toBeVisible();
    await saveStableFrame(page, `${name}.loading.${colorScheme}`);
  }
  expect.soft(await listSeriousViolations(page), `${name}.loading`).toEqual([]);

  failRequests();
  await expect(app.getButton('Retry')).toBeVisible({ timeout: LOAD_TIMEOUT_MS });
  await waitUntilLoaded(page);
  await captureState(page, `${name}.error`);
}

async function createEmptySchool(role) {
  const school = await School.create(createEmulatorServices());
  const credentials = await school.addMember({
    role,
    fullName: 'Maximiliana Featherstonehaugh-Villanueva',
    password: DEMO_PASSWORD,
  });
  return { school, credentials };
}

for (const [name, scene] of Object.entries({ ...SCREEN_SCENES, ...SHEET_SCENES })) {
  test(`${name}: content and offline`, async ({ page, context }) => {
    await (scene.isTablet ? page.setViewportSize(TABLET_VIEWPORT) : new AppPage(page).emulateSafeAreas());
    await openScene(page, scene);
    await captureState(page, `${name}.content`);
    await expect(page.getByText('Something went wrong')).toBeHidden();
    if (scene.isMain) {
      await captureSize(page, `${name}.small`, SMALL_VIEWPORT);
    }
    if (scene.hasTabletSize) {
      await captureSize(page, `${name}.tablet`, TABLET_VIEWPORT);
    }
    await context.setOffline(true);
    await captureState(page, `${name}.offline`);
  });
}

for (const name of PREFETCHED_SCENE_NAMES) {
  test(`${name}: loading and error`, async ({ page }) => {
    const { role, steps } = SCREEN_SCENES[name];
    const app = await openScene(page, { role, steps: [] });
    // A document without the app, which would otherwise write the cache entries again.
    await page.goto('/metadata.json');
    await removeCacheEntries(page, PREFETCHED_COLLECTIONS);
    const failRequests = await suspendRequests(page);
    await page.goto('/');
    for (const runStep of steps) {
      await runStep(app);
    }
    await captureLoadingAndError(app, name, failRequests);
  });
}

for (const name of ON_DEMAND_SCENE_NAMES) {
  test(`${name}: loading and error`, async ({ page }) => {
    const { role, steps } = SCREEN_SCENES[name];
    const runLastStep = steps.at(-1);
    const app = await openScene(page, { role, steps: steps.slice(0, -1) });
    const failRequests = await suspendRequests(page);
    await runLastStep(app);
    await captureLoadingAndError(app, name, failRequests);
  });
}

for (const [name, scene] of Object.entries(SCREEN_SCENES).filter(([, { hasEmptyState }]) => hasEmptyState)) {
  test(`${name}: empty`, async ({ page }) => {
    await openScene(page, scene, await createEmptySchool(scene.role));
    await captureState(page, `${name}.empty`);
  });
}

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
