import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@ramplight/domain';
import { setMailboxDown, setMailboxUnknown } from '@ramplight/fakes/clients';
import { takeErrorLog } from '../../../test/errorLog.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { readLatestLink } from '../../../test/readLatestLink.js';
import { createScenario, getErrorCode, listErrorCodes, NOW, setUpServices } from '../../../test/scenario.js';
import { School } from '../../../test/School.js';
import { hasAnyMembership } from '../../members/memberDocuments.js';
import { createOrganization } from '../../organizations/createOrganization.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let invitee;
let token;

beforeEach(async () => {
  ({ school, admin, pilot } = await createScenario(services));
  invitee = await school.addMember({ userId: null, role: 'dispatcher' });
  await inviteMember(invitee);
  ({ token } = await readLatestLink(invitee.email));
});

async function inviteMember(member) {
  const { results } = await school.callOperation(admin, 'inviteMembers', { memberIds: [member.id] });
  return results[0];
}

function acceptInvite(options) {
  return school.callPublicOperation('acceptInvite', { token, password: 'correct-horse' }, options);
}

async function readInviteeUserId() {
  return (await school.readRecord('members', invitee.id)).userId;
}

describe('inviteMembers', () => {
  it('stores the token only as a hash', async () => {
    expect(JSON.stringify(await readAllDocuments(school))).not.toContain(token);
  });

  it.each([[{ userId: null, email: null }], [{ userId: null, active: false }], [{ userId: 'user' }]])(
    'refuses a member with %j',
    async (fields) => {
      expect(await inviteMember(await school.addMember(fields))).toMatchObject({ error: { code: 'not_invitable' } });
    },
  );

  it('does not report success to a retry while the first attempt still waits for SMTP', async () => {
    const requestId = randomUUID();
    const sendRequest = () => school.callOperation(admin, 'inviteMembers', { memberIds: [invitee.id] }, requestId);
    let retry;
    async function sendEmail() {
      if (!retry) {
        retry = sendRequest();
        await retry;
      }
      throw new Error('Timeout');
    }
    school.services = { ...services, mailer: { sendEmail } };

    await sendRequest();

    expect((await retry).results).toMatchObject([{ error: { code: 'email_not_sent' } }]);
    expect(takeErrorLog()).toHaveLength(2);
  });

  it('names an address that is refused', async () => {
    await setMailboxUnknown(invitee.email, true);

    expect(await inviteMember(invitee)).toMatchObject({ error: { code: 'email_refused' } });
  });

  it('keeps the previous invite valid when SMTP is down', async () => {
    await setMailboxDown(invitee.email, true);

    expect(await inviteMember(invitee)).toMatchObject({ error: { code: 'email_not_sent' } });
    expect(await getErrorCode(acceptInvite())).toBeNull();
    expect(takeErrorLog()).toEqual([expect.stringContaining('Invite e-mail failed')]);
  });
});

describe('acceptInvite', () => {
  it('creates the login and its membership', async () => {
    await acceptInvite();

    const { uid } = await services.auth.getUserByEmail(invitee.email);
    expect(await readInviteeUserId()).toBe(uid);
    expect(await hasAnyMembership(services, uid)).toBe(true);
  });

  it.each([
    ['used', () => acceptInvite(), 'invite_used'],
    ['revoked', () => school.callOperation(admin, 'revokeInvite', { memberId: invitee.id }), 'invite_revoked'],
    ['resent', () => inviteMember(invitee), 'invite_revoked'],
    [
      'sent to a previous address',
      () => school.callOperation(admin, 'updateMember', { ...invitee, memberId: invitee.id, email: 'new@example.com' }),
      'invite_revoked',
    ],
  ])('refuses an invite that was %s', async (_, changeInvite, code) => {
    await changeInvite();

    expect(await getErrorCode(acceptInvite())).toBe(code);
  });

  it('refuses an invite after 14 days', async () => {
    school.now = NOW + 14 * DAY_MS + 1;

    expect(await getErrorCode(acceptInvite())).toBe('invite_expired');
  });

  it('refuses the stored hash as a token', async () => {
    token = (await school.readRecord('members', invitee.id)).invite.tokenHash;

    expect(await getErrorCode(acceptInvite())).toBe('invite_invalid');
  });

  it('refuses a signed-in user with another address', async () => {
    expect(await getErrorCode(acceptInvite({ user: pilot }))).toBe('invite_wrong_account');
  });

  it('returns the first result to a repeated request', async () => {
    const requestId = randomUUID();
    const firstResult = await acceptInvite({ requestId });

    expect(await acceptInvite({ requestId })).toEqual(firstResult);
  });

  it('succeeds for a repeat that overlaps the first request', async () => {
    const requestId = randomUUID();

    expect(await listErrorCodes([acceptInvite({ requestId }), acceptInvite({ requestId })])).toEqual([]);
  });

  it("gives one login to two organizations' invites that are accepted at once", async () => {
    const otherSchool = await School.create(services, { now: NOW });
    const { id } = await otherSchool.addMember({ userId: null, email: invitee.email });
    await otherSchool.callOperation(otherSchool.admin, 'inviteMembers', { memberIds: [id] });
    const otherInput = { ...(await readLatestLink(invitee.email)), password: 'correct-horse' };
    async function createUser(properties) {
      await services.auth.createUser(properties);
      await otherSchool.callPublicOperation('acceptInvite', otherInput);
    }
    school.services = { ...services, auth: Object.assign(Object.create(services.auth), { createUser }) };

    await acceptInvite();

    const { uid } = await services.auth.getUserByEmail(invitee.email);
    expect([await readInviteeUserId(), (await otherSchool.readRecord('members', id)).userId]).toEqual([uid, uid]);
  });

  it('accepts one of two simultaneous requests', async () => {
    expect(await listErrorCodes([acceptInvite(), acceptInvite()])).toEqual(['invite_used']);
  });

  it("gives nothing to an account created under the invitee's address", async () => {
    const { uid } = await services.auth.createUser({ email: invitee.email, password: 'other-password' });
    const callAsUninvited = () => getErrorCode(school.callOperation({ userId: uid }, 'requestDeletion'));
    expect(await callAsUninvited()).toBe('forbidden');

    await acceptInvite();

    expect(await callAsUninvited()).toBe('forbidden');
    await expect(services.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});

describe('an invitee who belongs to another organization', () => {
  let user;

  beforeEach(async () => {
    const otherSchool = await School.create(services, { now: NOW });
    user = await otherSchool.addMember({ email: invitee.email, password: 'own-password' });
  });

  it('must be signed in', async () => {
    expect(await getErrorCode(acceptInvite())).toBe('invite_requires_sign_in');
  });

  it('joins with their existing login', async () => {
    await acceptInvite({ user });

    expect(await readInviteeUserId()).toBe(user.userId);
  });
});

describe('createOrganization', () => {
  const buildInput = (name) => ({ name, timezone: 'America/Denver', email: invitee.email, adminName: 'Pat Lee' });

  it('invites the first admin', async () => {
    await createOrganization({ ...services, now: NOW }, buildInput('Summit Aero'));

    expect(await school.callPublicOperation('getInvite', await readLatestLink(invitee.email))).toMatchObject({
      organizationName: 'Summit Aero',
      role: 'admin',
      hasAccount: false,
    });
  });

  it('leaves no organization when the invite cannot be sent', async () => {
    await setMailboxDown(invitee.email, true);

    expect(await getErrorCode(createOrganization({ ...services, now: NOW }, buildInput('Valley Aero')))).toBe(
      'email_not_sent',
    );
    expect((await services.firestore.collection('organizations').where('name', '==', 'Valley Aero').get()).size).toBe(
      0,
    );
    expect(takeErrorLog()).toEqual([expect.stringContaining('Invite e-mail failed')]);
  });
});
