import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@ramplight/domain';
import { listEmails } from '@ramplight/fakes/clients';
import { readLatestLink } from '../../../test/readLatestLink.js';
import { getErrorCode, setUpServices } from '../../../test/scenario.js';
import { School } from '../../../test/School.js';
import { sendAccountEmail } from '../sendAccountEmail.js';

const services = setUpServices();
let school, member, email;

beforeEach(async () => {
  school = await School.create(services);
  member = await school.addMember({ password: 'correct-horse' });
  email = `${randomUUID()}@example.com`;
});

async function sendQueuedEmails() {
  for (const { id } of (await services.firestore.collection('accountEmails').get()).docs) {
    await sendAccountEmail(school.context, { emailId: id });
  }
}

async function requestChange(user = member) {
  await school.callPublicOperation('requestEmailChange', { email }, { user });
  await sendQueuedEmails();
}

const confirmChange = async () => school.callPublicOperation('confirmEmailChange', await readLatestLink(email));
const readLoginEmail = async () => (await services.auth.getUser(member.userId)).email;

it('changes nothing before the new address has confirmed', async () => {
  await requestChange();

  expect(await readLoginEmail()).toBe(member.email);
});

it('changes the login and the contact address', async () => {
  await requestChange();

  await confirmChange();

  expect([await readLoginEmail(), (await school.readRecord('members', member.id)).email]).toEqual([email, email]);
});

it('tells the previous address when a repeat completes an attempt that had changed only the login', async () => {
  await requestChange();
  await school.services.auth.updateUser(member.userId, { email });

  await confirmChange();
  await sendQueuedEmails();

  expect(await listEmails(member.email)).toMatchObject([{ subject: 'Your Ramplight address has changed' }]);
});

it('tells the previous address once, however often the link is opened', async () => {
  await requestChange();

  await confirmChange();
  await sendQueuedEmails();
  await confirmChange();
  await sendQueuedEmails();

  expect(await listEmails(member.email)).toMatchObject([{ subject: 'Your Ramplight address has changed' }]);
});

it.each([
  ['a signed-out caller', () => null, 'unauthenticated'],
  ['a sign-in from an hour ago', () => ({ ...member, signedInAt: Date.now() - HOUR_MS }), 'recent_sign_in_required'],
])('refuses %s', async (_, getUser, code) => {
  expect(await getErrorCode(requestChange(getUser()))).toBe(code);
});

it('refuses an address that another login has', async () => {
  await school.addMember({ email, password: 'correct-horse' });
  await requestChange();

  expect(await getErrorCode(confirmChange())).toBe('email_in_use');
});

it('refuses the link after an hour', async () => {
  await requestChange();
  school.now = Date.now() + HOUR_MS + 1;

  expect(await getErrorCode(confirmChange())).toBe('link_expired');
});

it('refuses the link after a password change', async () => {
  await requestChange();
  await school.resetPassword(member);

  expect(await getErrorCode(confirmChange())).toBe('link_expired');
});
