import path from 'node:path';
import { expect, test as baseTest } from '@playwright/test';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';
import { School } from '../../apps/backend/test/School.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/roster.js';
import { listSeriousViolations } from '../support/accessibility.js';
import { AppPage } from '../support/AppPage.js';
import { PHONE_CONTEXT } from '../support/browser.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const TABLET_VIEWPORT = { width: 1180, height: 740 };
const BACKEND_REQUESTS = /google\.firestore|handle(Member|Public)Request/;
const LOAD_TIMEOUT_MS = 60_000;
const LARGE_FONT_SCALE = 1.6;
const COLOR_SCHEMES = ['light', 'dark'];
export const PREFETCHED_COLLECTIONS = ['bookings', 'currencyItems', 'notifications', 'preferences'];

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

/** Text takes a new scale when it renders, which the change from dark to light makes all of it do. */
async function showLightTheme(page, fontScale) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(async (previewFontScale) => {
    await new Promise((resolve) => globalThis.requestAnimationFrame(() => setTimeout(resolve)));
    Object.assign(globalThis, { previewFontScale }).visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Saves the state in light and dark and, if it is one of content, with large text. */
export async function captureState(page, name) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await saveStableFrame(page, `${name}.${colorScheme}`);
    expect.soft(await listSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
  }
  if (name.endsWith('.content')) {
    await showLightTheme(page, LARGE_FONT_SCALE);
    await saveStableFrame(page, `${name}.large`);
  }
  await showLightTheme(page, 1);
}

/** Gives every page the safe areas of a phone, and a text size that can change. */
export const test = baseTest.extend({
  async page({ page }, provide) {
    await page.addInitScript(() => (globalThis.previewFontScale = 1));
    await new AppPage(page).emulateSafeAreas();
    await provide(page);
  },
});

export async function captureSize(page, name, viewport) {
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

export async function openScene(page, { role, steps }, { credentials } = {}) {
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
export async function suspendRequests(page) {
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

export function removeCacheEntries(page, collectionNames) {
  return page.evaluate((names) => {
    const { localStorage } = globalThis;
    Object.keys(localStorage)
      .filter((key) => names.some((name) => key.includes(`/${name}/`)))
      .forEach((key) => localStorage.removeItem(key));
  }, collectionNames);
}

export async function captureLoadingAndError(app, name, failRequests) {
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

export async function createEmptySchool(role) {
  const school = await School.create(createEmulatorServices(), { requiresApproval: true });
  const credentials = await school.addMember({
    role,
    fullName: 'Maximiliana Featherstonehaugh-Villanueva',
    password: DEMO_PASSWORD,
  });
  return { school, credentials };
}
