import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@ramplight/domain';
import { listEmails, setMailboxDown } from '@ramplight/fakes/clients';
import { readLatestLink } from '../../../test/readLatestLink.js';
import { createScenario, getErrorCode, NOW, setUpServices } from '../../../test/scenario.js';
import { sendAccountEmail } from '../sendAccountEmail.js';

const services = setUpServices();
let school;
let email;

beforeEach(async () => {
  ({ school } = await createScenario(services));
  ({ email } = await school.addMember({ password: 'correct-horse' }));
});

/** Calls the operation and then runs the trigger that sends the e-mail. */
async function requestEmail(address, { operation = 'sendSignInLinkToEmail', requestId = randomUUID() } = {}) {
  const result = await school.callPublicOperation(operation, { email: address }, { requestId });
  await sendAccountEmail(school.context, { emailId: requestId });
  return result;
}

async function exhaustRateLimit(address) {
  for (let requestCount = 0; requestCount < 5; requestCount += 1) {
    await school.callPublicOperation('sendPasswordResetEmail', { email: address });
  }
}

describe('account e-mails', () => {
  it.each([
    ['sendSignInLinkToEmail', 'signIn'],
    ['sendPasswordResetEmail', 'resetPassword'],
  ])('%s sends a member a link with mode=%s', async (operation, mode) => {
    await requestEmail(email, { operation });

    expect(await readLatestLink(email)).toEqual({ mode, oobCode: expect.any(String), apiKey: expect.any(String) });
  });

  it('replies the same for an unknown address', async () => {
    expect(await requestEmail(`unknown-${email}`)).toEqual(await requestEmail(email));
  });

  it('sends nothing to an account without a membership', async () => {
    const user = await services.auth.createUser({ email: `uninvited-${email}` });

    await requestEmail(user.email);

    expect(await listEmails(user.email)).toEqual([]);
  });

  it('sends once for a repeated request', async () => {
    const requestId = randomUUID();

    await requestEmail(email, { requestId });
    await requestEmail(email, { requestId });

    expect(await listEmails(email)).toHaveLength(1);
  });

  it('sends on the retry after SMTP was down', async () => {
    const requestId = randomUUID();
    await setMailboxDown(email, true);
    await expect(requestEmail(email, { requestId })).rejects.toMatchObject({ responseCode: 451 });
    await setMailboxDown(email, false);

    await sendAccountEmail(school.context, { emailId: requestId });

    expect(await listEmails(email)).toHaveLength(1);
  });
});

describe('the rate limit', () => {
  it.each([
    ['known', ''],
    ['unknown', 'unknown-'],
  ])('refuses the sixth request in an hour for an address that is %s, in any case', async (_, prefix) => {
    await exhaustRateLimit(prefix + email);

    expect(await getErrorCode(requestEmail(prefix + email.toUpperCase()))).toBe('email_rate_limited');
  });

  it('allows a request again after an hour', async () => {
    await exhaustRateLimit(email);
    school.now = NOW + HOUR_MS;

    expect(await getErrorCode(requestEmail(email))).toBeNull();
  });
});
