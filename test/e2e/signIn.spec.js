import { createMorningSchool } from '../support/morningSchool.js';
import { expect, expectAccessible, test, waitForEmail } from './fixtures.js';

const SIGN_IN_REQUESTS = /accounts:signInWithPassword/;

test('a slow sign-in times out after 15 seconds and can be tried again', async ({ app, pilot }) => {
  await app.page.clock.install();
  await app.page.goto('/');
  await app.page.route(SIGN_IN_REQUESTS, () => {}, { times: 1 });
  await app.submitSignIn(pilot);
  await expect(app.getControl('progressbar', 'Working')).toBeVisible();

  await app.page.clock.fastForward(15_000);

  await expect(app.getText('That took too long')).toBeVisible();
  await app.tapButton('Try again');
  await expect(app.getText('Good morning, Maya')).toBeVisible();
});

test('sign-in says so when the service is unreachable', async ({ app, pilot }) => {
  await app.page.route(SIGN_IN_REQUESTS, (route) => route.abort());
  await app.page.goto('/');

  await app.submitSignIn(pilot);

  await expect(app.getText("Can't reach Ramplight")).toBeVisible();
  await expectAccessible(app);
});

test('a signed-in member who accepts an invite lands in the new organization', async ({ app, services, pilot }) => {
  const club = await createMorningSchool(services, { name: 'Lakeside Flying Club' });
  const invitee = await club.addMember({ email: pilot.email, userId: null });
  await club.callOperation(club.admin, 'inviteMembers', { memberIds: [invitee.id] });
  await app.signIn(pilot);
  await expect(app.getText('Cedar Ridge Aviation')).toBeVisible();

  await app.openLink((await waitForEmail(pilot.email, /^Join Lakeside/)).link);
  await app.tapButton('Accept invite');

  await expect(app.getText('Good morning, Maya')).toBeVisible();
  await expect(app.getText('Lakeside Flying Club')).toBeVisible();
});
