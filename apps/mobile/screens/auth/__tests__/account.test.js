import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  addInstructor,
  createSchool,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
  setMailboxUnknown,
  waitForEmailLink,
} from '../../../test/renderApp';

let school, aircraft, pilot;

beforeEach(async () => {
  ({ school, aircraft, pilot } = await createSchoolWithPilot());
});

it.each(['mode=resetPassword&oobCode=used', 'mode=resetPa'])(
  'says at once that the reset link with %s no longer works',
  async (query) => {
    await renderApp(null, { launchUrl: `ramplight://open/reset-password?${query}` });

    expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
  },
);

it('names a wrong current password', async () => {
  await renderApp(pilot);
  await openFromMore('Settings');
  await pressText('Change password');

  await fillField('Current password', 'wrong-password');
  await fillField('New password', 'another-password');
  await pressLabel('Save password');

  expect(await screen.findByText('Your current password is wrong')).toBeOnTheScreen();
});

it('sends the link for a new address to that address', async () => {
  const email = `${randomUUID()}@example.com`;
  await renderApp(pilot);
  await openFromMore('Settings');
  await pressText('Change e-mail');

  await fillField('New e-mail', email);
  await fillField('Current password', PASSWORD);
  await pressLabel('Send link');

  expect(await waitForEmailLink(email)).toContain('/open/change-email?token=');
});

it('asks for the password of an account that the invitee has got since the invite was opened', async () => {
  const invitee = await school.addMember({ userId: null });
  await school.callOperation(school.admin, 'inviteMembers', { memberIds: [invitee.id] });
  await renderApp(null, { launchUrl: await waitForEmailLink(invitee.email) });
  await fillField('Choose a password', PASSWORD);
  await (await createSchool()).addMember({ email: invitee.email, password: PASSWORD });

  await pressLabel('Accept invite');

  expect(await screen.findByLabelText('Your Ramplight password')).toBeOnTheScreen();
});

it('shows no success message for a bulk invite that partly failed', async () => {
  await school.addMember({ userId: null });
  await setMailboxUnknown((await school.addMember({ userId: null })).email, true);
  await renderApp(school.admin);
  await pressText('People');
  await pressLabel('Add people');
  await pressText('Invite people already added');

  await pressLabel('Send 2 invites');

  expect(await screen.findByText("1 invite couldn't be sent")).toBeOnTheScreen();
  expect(screen.queryByText('1 invite sent')).toBeNull();
});

it('opens the privacy policy from Sign in', async () => {
  const device = await renderApp(null);

  await pressLabel('Privacy policy');

  await waitFor(() => expect(device.links.openUrl).toHaveBeenCalledWith(`${process.env.LINK_BASE_URL}/privacy`));
});

it('lets an inactive member ask for deletion and withdraw it', async () => {
  await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, active: false });
  await renderApp(pilot);

  await pressText('Request data deletion');
  await pressLabel('Send request');
  await pressLabel('Withdraw');

  expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
  expect(await school.listRecords('deletionRequests')).toEqual([]);
});

it("offers replacements for an instructor's lessons before deleting them", async () => {
  const instructor = await addInstructor(school);
  await school.addBooking(pilot, { aircraftId: aircraft.id, instructorId: instructor.id });
  await school.callOperation(instructor, 'requestDeletion');
  await renderApp(school.admin);
  await openFromMore('Deletion requests');

  await pressLabel('Complete');
  await pressLabel('Delete data');
  await screen.findByLabelText('Find replacements');
  await pressLabel('Cancel 1 booking and delete');

  expect(await screen.findByText('No open requests')).toBeOnTheScreen();
});
