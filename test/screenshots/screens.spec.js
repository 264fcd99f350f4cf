import path from 'node:path';
import { expect, test } from '@playwright/test';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';
import { School } from '../../apps/backend/test/School.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/roster.js';
import { listEmails } from '../fakes/clients.js';
import { listSeriousViolations } from '../support/accessibility.js';
import { AppPage } from '../support/AppPage.js';
import { PHONE_CONTEXT } from '../support/browser.js';
import { SCREEN_SCENES, SHEET_SCENES } from './scenes.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const SMALL_VIEWPORT = { width: 320, height: 568 };
const TABLET_VIEWPORT = { width: 1180, height: 740 };
const BACKEND_REQUESTS = /google\.firestore|handle(Member|Public)Request/;

/** Saves the page once two consecutive frames are equal, which waits out animations and late data. */
async function saveStableFrame(page, name) {
  let previousFrame = Buffer.alloc(0);
  async function isStable() {
    const frame = await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      style: '[aria-label="Working"] { visibility: hidden }',
    });
    const isSame = frame.equals(previousFrame);
    previousFrame = frame;
    return isSame;
  }
  await expect.poll(isStable, { intervals: [300] }).toBe(true);
}

async function captureState(page, name) {
  for (const colorScheme of ['light', 'dark']) {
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
  return expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
}

/** Runs the steps of a scene. `beforeLastStep` can intercept the requests that its last step causes. */
async function openScene(page, { role, steps }, { credentials, beforeLastStep } = {}) {
  const app = new AppPage(page);
  await (role
    ? app.signIn(credentials ?? { email: DEMO_LOGINS[role].email, password: DEMO_PASSWORD })
    : page.goto('/'));
  if (role === 'instructor' && !credentials) {
    await app.tapButton('Cedar Ridge Aviation');
  }
  await expect(role ? app.getControl('tab', 'More') : app.getButton('Sign in')).toBeVisible();

  const reloadStep = () => beforeLastStep && page.reload();
  const allSteps = steps.length > 0 ? steps : [reloadStep];
  for (const runStep of allSteps) {
    await waitUntilLoaded(page);
    if (runStep === allSteps.at(-1)) {
      await beforeLastStep?.();
    }
    await runStep(app);
  }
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
    await openScene(page, scene);
    await waitUntilLoaded(page);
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

for (const [name, scene] of Object.entries(SCREEN_SCENES)) {
  test(`${name}: loading and error`, async ({ page }) => {
    const heldRoutes = [];
    await openScene(page, scene, {
      beforeLastStep: () => page.route(BACKEND_REQUESTS, (route) => heldRoutes.push(route)),
    });
    await captureState(page, `${name}.loading`);

    const failRoute = (route) =>
      route.fulfill({
        status: 400,
        headers: { 'Access-Control-Allow-Origin': process.env.APP_URL, 'Access-Control-Allow-Credentials': 'true' },
      });
    await page.route(BACKEND_REQUESTS, failRoute);
    await Promise.allSettled(heldRoutes.map(failRoute));
    await waitUntilLoaded(page);
    await captureState(page, `${name}.error`);
  });

  if (scene.hasEmptyState) {
    test(`${name}: empty`, async ({ page }) => {
      await openScene(page, scene, await createEmptySchool(scene.role));
      await waitUntilLoaded(page);
      await captureState(page, `${name}.empty`);
    });
  }
}

test('setup: content', async ({ page }) => {
  await openScene(
    page,
    { role: 'admin', steps: [(app) => app.tapButton(/^Finish setting up/)] },
    await createEmptySchool('admin'),
  );
  await captureState(page, 'setup.content');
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
