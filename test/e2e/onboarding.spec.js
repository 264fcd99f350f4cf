import { randomUUID } from 'node:crypto';
import { execa } from 'execa';
import { expect, PASSWORD, test, waitForEmail } from './fixtures.js';

async function acceptEmailedInvite(app, email) {
  await app.openLink((await waitForEmail(email, /^Join Pine Hill Flying/)).link);
  await app.fillField('Choose a password', PASSWORD);
  await app.tapButton('Accept invite');
}

test("an owner gets from create-organization to a pilot's confirmed booking", async ({
  app: adminApp,
  secondApp: pilotApp,
}) => {
  const [adminEmail, pilotEmail] = [randomUUID(), randomUUID()].map((name) => `${name}@example.com`);
  await execa('npm', [
    'run',
    'create-organization',
    '--',
    '--name',
    'Pine Hill Flying',
    '--time-zone',
    'America/Denver',
    '--email',
    adminEmail,
  ]);
  await acceptEmailedInvite(adminApp, adminEmail);

  await adminApp.tapButton(/^Finish setting up · 0 of 4/);
  await adminApp.tapButton(/^Add your aircraft/);
  for (const [label, value] of Object.entries({
    Registration: 'n52pa',
    Type: 'PA-28',
    'Hourly rate code': 'PA28',
    Hobbs: '410.2',
    Tach: '388',
  })) {
    await adminApp.fillField(label, value);
  }
  await adminApp.tapButton(/^Class/);
  await adminApp.chooseOption('Single-engine land');
  await adminApp.tapButton('Save aircraft');
  await adminApp.tapButton(/^Add your people/);
  await adminApp.fillField('Name', 'Maya Chen');
  await adminApp.fillField('E-mail', pilotEmail);
  await adminApp.tapButton('Save person');
  await adminApp.tapButton('Send invite');

  await acceptEmailedInvite(pilotApp, pilotEmail);
  await pilotApp.tapTab('Currency');
  await pilotApp.tapButton('Add medical');
  await pilotApp.tapButton('Valid through: Choose a date');
  await pilotApp.tapButton('Next year');
  await pilotApp.tapButton(/^\w+, \w+ 15, \d+$/);
  await pilotApp.tapButton('Save');
  await pilotApp.tapTab('Book');
  await pilotApp.getControl('radiogroup', 'Date').getByRole('radio').nth(2).tap();
  await pilotApp.tapButton(/^Book N52PA/);
  await pilotApp.tapButton('Add flight review');
  await pilotApp.tapButton('Save');
  await pilotApp.tapButton('Book flight');

  await expect(pilotApp.getText('Booked and confirmed')).toBeVisible();
});

test('a member signs in by magic link', async ({ app, pilot }) => {
  await app.page.goto('/');
  await app.tapButton('E-mail me a sign-in link');
  await app.fillField('E-mail', pilot.email);
  await app.tapButton('Send link');
  await expect(app.getText('Check your e-mail')).toBeVisible();

  await app.openLink((await waitForEmail(pilot.email, /^Sign in/)).link);

  await expect(app.getText('Good morning, Maya')).toBeVisible();
});
