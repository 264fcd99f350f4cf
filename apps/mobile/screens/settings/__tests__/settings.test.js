import { screen, waitFor } from '@testing-library/react-native';
import {
  closeApp,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/renderApp';

let school, pilot;

beforeEach(async () => {
  ({ school, pilot } = await createSchoolWithPilot());
});

async function openSetting(member, title) {
  await renderApp(member);
  await openFromMore('Settings');
  await pressText(title);
}

it('saves a notification preference', async () => {
  await openSetting(pilot, 'Notifications');

  await pressText('Changes to my bookings');

  await waitFor(async () =>
    expect(await school.readRecord('preferences', pilot.id)).toMatchObject({ bookingChangeEmail: false }),
  );
});

it('changes the password', async () => {
  await openSetting(pilot, 'Change password');

  await fillField('Current password', PASSWORD);
  await fillField('New password', 'another-password');
  await pressLabel('Save password');

  await screen.findByText('Password changed');
  await closeApp();
  await renderApp({ ...pilot, password: 'another-password' });
  expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
});

it('records the revocation of older sessions after a password change', async () => {
  await openSetting(pilot, 'Change password');
  await fillField('Current password', PASSWORD);
  await fillField('New password', 'another-password');

  await pressLabel('Save password');

  const userRef = school.services.firestore.doc(`users/${pilot.userId}`);
  await waitFor(async () => expect((await userRef.get()).get('tokensValidFrom')).toBeGreaterThan(0));
});

it('shows the state of a deletion request made from Privacy', async () => {
  await openSetting(pilot, 'Privacy');

  await pressText('Request data deletion');
  await pressLabel('Send request');

  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});

it('does not offer deletion before it knows that none is requested', async () => {
  await school.callOperation(pilot, 'requestDeletion');
  await renderApp(pilot);

  await openFromMore('Settings');

  expect(screen.queryByText('Request data deletion')).toBeNull();
  expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
});

it('shows a pilot the rules without an edit action', async () => {
  await openSetting(pilot, 'Booking rules');

  await screen.findByText('60 days ahead');
  expect(screen.queryByText('Edit rules')).toBeNull();
});

it('lets an admin change a rule', async () => {
  await openSetting(school.admin, 'Booking rules');

  await pressLabel('Edit rules');
  await fillField('Book up to (days ahead)', '30');
  await pressLabel('Save rules');

  expect(await screen.findByText('30 days ahead')).toBeOnTheScreen();
});

it('rejects a billing address that is not https', async () => {
  await renderApp(school.admin);
  await openFromMore('Billing link');

  await fillField('Address', 'http://billing.example.com');
  await pressLabel('Save');

  expect(await screen.findByText('Enter an address that starts with https://.')).toBeOnTheScreen();
});

it('completes the setup checklist', async () => {
  await renderApp(school.admin);
  await pressText('Finish setting up · 2 of 4');

  await pressText('Check the booking rules');
  await pressLabel('Save rules');
  await pressText('Link your billing system');
  await pressLabel('Save');

  expect(await screen.findByText('Cedar Ridge Aviation is ready to fly')).toBeOnTheScreen();
});
