import { test as baseTest, expect } from '@playwright/test';
import { getBillingEndpoint, listEmails } from '@ramplight/fakes/clients';
import { createEmulatorServices } from '../../apps/backend/test/createServices.js';
import { listSeriousViolations } from '../support/accessibility.js';
import { AppPage } from '../support/AppPage.js';
import { createMorningSchool, PASSWORD } from '../support/morningSchool.js';

export { expect, PASSWORD };

export const test = baseTest.extend({
  projectId: [process.env.GCLOUD_PROJECT, { scope: 'worker' }],
  services: [({ projectId }, provide) => provide(createEmulatorServices(projectId)), { scope: 'worker' }],
  school: async ({ services }, provide) => provide(await createMorningSchool(services)),
  aircraft: async ({ school }, provide) => provide(await school.addAircraft()),
  pilot: async ({ school }, provide) => provide(await school.addPilot({ password: PASSWORD })),
  instructor: async ({ school }, provide) =>
    provide(await school.addPilot({ role: 'instructor', fullName: 'Dana Ortiz', password: PASSWORD })),
  dispatcher: async ({ school }, provide) =>
    provide(await school.addMember({ role: 'dispatcher', fullName: 'Noor Haddad', password: PASSWORD })),

  async app({ page }, provide) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provide(new AppPage(page));
    expect(uncaughtErrors).toEqual([]);
  },

  /** The app on another phone. */
  async secondApp({ browser }, provide) {
    const context = await browser.newContext();
    await provide(new AppPage(await context.newPage()));
    await context.close();
  },
});

/** Opens Confirm booking for the time that the grid offers tomorrow: 10:00–12:00. */
export async function openConfirmForTomorrow(app, school, aircraft) {
  await app.tapButton('Book a flight');
  await app.chooseStripDate(school.getDate(1));
  await app.tapButton(`Book ${aircraft.registration}, 10:00 AM – 12:00 PM`);
}

export async function waitForEmail(address, subjectPattern) {
  const findEmail = async () => (await listEmails(address)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findEmail, { timeout: 45_000 }).toBeDefined();
  return findEmail();
}

/** Polls, because a snackbar that is fading in has low contrast for a moment. */
export function expectAccessible(app) {
  return expect.poll(() => listSeriousViolations(app.page)).toEqual([]);
}

export const BILLING_TIMEOUT = { timeout: 60_000 };

/** Turns the billing link on. Returns its fake endpoint. */
export async function enableBilling(school, fields) {
  const endpoint = getBillingEndpoint(school.id);
  await school.callOperation(school.admin, 'saveBillingLink', { isEnabled: true, url: endpoint.url, ...fields });
  return endpoint;
}
