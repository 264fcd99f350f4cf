import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import {
  createSchoolWithPilot,
  fillField,
  PASSWORD,
  pressLabel,
  renderApp,
  waitForEmailLink,
} from '../../test/renderApp';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

async function startWithEmailedLink(address, member = null) {
  const launchUrl = await waitForEmailLink(address);
  return { launchUrl, device: await renderApp(member, { launchUrl }) };
}

it('accepts an invite, and marks its link as consumed', async () => {
  const invitee = await school.addMember({ fullName: 'Lee Kim', userId: null });
  await school.callOperation(school.admin, 'inviteMembers', { memberIds: [invitee.id] });
  const { device, launchUrl } = await startWithEmailedLink(invitee.email);

  await fillField('Choose a password', PASSWORD);
  await pressLabel('Accept invite');

  expect(await screen.findByText('Good morning, Lee')).toBeOnTheScreen();
  expect(device.links.markLinkConsumed).toHaveBeenCalledWith(launchUrl);
});

it('signs in with a link', async () => {
  await school.callPublicOperation('sendSignInLinkToEmail', { email: pilot.email });
  await startWithEmailedLink(pilot.email);

  await fillField('E-mail', pilot.email);
  await pressLabel('Sign in');

  expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
});

it('resets a password', async () => {
  await school.callPublicOperation('sendPasswordResetEmail', { email: pilot.email });
  await startWithEmailedLink(pilot.email);

  await fillField('New password', 'another-password');
  await pressLabel('Save and sign in');

  expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
});

it('confirms a new address', async () => {
  const email = `${randomUUID()}@example.com`;
  await school.callPublicOperation('requestEmailChange', { email }, { user: pilot });
  await startWithEmailedLink(email, pilot);

  await pressLabel('Use this address');
  await pressLabel('Continue');
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressLabel('Sign in');

  expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
});

it("opens a notification's booking after signing in", async () => {
  await school.addBooking(school.admin, { memberId: pilot.id, aircraftId: aircraft.id });
  await startWithEmailedLink(pilot.email);

  await fillField('E-mail', pilot.email);
  await fillField('Password', PASSWORD);
  await pressLabel('Sign in');

  expect(await screen.findByText('Add to calendar')).toBeOnTheScreen();
});
