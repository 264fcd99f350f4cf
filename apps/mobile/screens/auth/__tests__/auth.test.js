import { DAY_MS } from '@ramplight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createSchool,
  createSchoolWithPilot,
  fillField,
  openFromMore,
  PASSWORD,
  pressLabel,
  pressText,
  renderApp,
  waitForEmailLink,
} from '../../../test/renderApp';

async function listCacheEntryKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/organizations/'));
}

describe('Sign in', () => {
  it('shows a refusal inline and keeps the typed address', async () => {
    await renderApp(null);

    await fillField('E-mail', 'nobody@example.com');
    await fillField('Password', 'wrong-password');
    await pressLabel('Sign in');

    expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('nobody@example.com');
  });
});

describe('E-mailed links', () => {
  it('asks for the address when a sign-in link is opened on another phone', async () => {
    const { school, pilot } = await createSchoolWithPilot();
    await school.callPublicOperation('sendSignInLinkToEmail', { email: pilot.email });
    const device = await renderApp(null);
    const link = await waitForEmailLink(pilot.email);

    act(() => device.emitLink(link));
    await fillField('E-mail', pilot.email);
    await pressLabel('Sign in');

    expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
  });

  it('offers a new link when a sign-in link no longer works', async () => {
    const device = await renderApp(null);

    act(() => device.emitLink('ramplight://open/sign-in?mode=signIn&oobCode=expired&apiKey=test'));
    await fillField('E-mail', 'maya@example.com');
    await pressLabel('Sign in');

    expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send link')).toBeEnabled();
  });

  it('signs in after a forgotten password is reset', async () => {
    const { pilot } = await createSchoolWithPilot();
    const device = await renderApp(null);
    await pressText('Forgot password?');
    await fillField('E-mail', pilot.email);
    await pressLabel('Send link');
    const link = await waitForEmailLink(pilot.email);

    act(() => device.emitLink(link));
    await fillField('New password', 'another-password');
    await pressLabel('Save and sign in');

    expect(await screen.findByText('Good morning, Maya')).toBeOnTheScreen();
  });
});

describe('Accept invite', () => {
  async function inviteNewMember(school) {
    const invitee = await school.addMember({ fullName: 'Lee Kim', userId: null });
    await school.callOperation(school.admin, 'inviteMembers', { memberIds: [invitee.id] });
    return { invitee, link: await waitForEmailLink(invitee.email) };
  }

  async function openLink(link, member = null) {
    const device = await renderApp(member);
    act(() => device.emitLink(link));
  }

  it('creates the account and opens Home', async () => {
    const { link } = await inviteNewMember(await createSchool());
    await openLink(link);

    await fillField('Choose a password', PASSWORD);
    await pressLabel('Accept invite');

    expect(await screen.findByText('Good morning, Lee')).toBeOnTheScreen();
  });

  it('says that a revoked invite was withdrawn', async () => {
    const school = await createSchool();
    const { invitee, link } = await inviteNewMember(school);
    await school.callOperation(school.admin, 'revokeInvite', { memberId: invitee.id });

    await openLink(link);

    expect(await screen.findByText('This invite was withdrawn')).toBeOnTheScreen();
  });

  it('says that an invite from 15 days ago has expired', async () => {
    const { link } = await inviteNewMember(await createSchool({ now: Date.now() - 15 * DAY_MS }));

    await openLink(link);

    expect(await screen.findByText('This invite has expired')).toBeOnTheScreen();
  });

  it('says that the invite is for another account than the signed-in one', async () => {
    const school = await createSchool();
    const { link } = await inviteNewMember(school);

    await openLink(link, school.admin);

    expect(await screen.findByText('This invite is for another account')).toBeOnTheScreen();
  });
});

describe('Session', () => {
  it('lets a member of two organizations choose one', async () => {
    const { pilot } = await createSchoolWithPilot();
    const club = await createSchool({ name: 'Lakeside Flying Club' });
    await club.addMember({ userId: pilot.userId, fullName: 'May Chen' });
    await renderApp(pilot);

    await pressText('Lakeside Flying Club');

    expect(await screen.findByText('Good morning, May')).toBeOnTheScreen();
  });

  it('moves a pilot who becomes a dispatcher to the board', async () => {
    const { school, pilot } = await createSchoolWithPilot();
    await renderApp(pilot);

    await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, role: 'dispatcher' });

    expect(await screen.findByText('0 out')).toBeOnTheScreen();
  });

  it('removes the query cache of a member who is deactivated', async () => {
    const { school, pilot } = await createSchoolWithPilot();
    await renderApp(pilot);
    await screen.findByText('No flights booked');
    expect(await listCacheEntryKeys()).not.toEqual([]);

    await school.callOperation(school.admin, 'updateMember', { ...pilot, memberId: pilot.id, active: false });

    await screen.findByText('No active membership');
    await waitFor(async () => expect(await listCacheEntryKeys()).toEqual([]));
  });

  it('clears the query cache and the local notifications at sign-out', async () => {
    const { pilot } = await createSchoolWithPilot();
    const device = await renderApp(pilot);
    expect(await listCacheEntryKeys()).not.toEqual([]);

    await openFromMore('Sign out');

    await screen.findByText('Forgot password?');
    await waitFor(async () => expect(await listCacheEntryKeys()).toEqual([]));
    expect(device.notifications.clearAll).toHaveBeenCalled();
  });
});
