import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { listEmails } from '@ramplight/fakes/clients';
import { setUpServices } from '../test/scenario.js';
import { School } from '../test/School.js';

// This file uses the project that the Functions emulator serves, so the deployed function and trigger run.
const services = setUpServices(process.env.GCLOUD_PROJECT);
let school, customer;

beforeEach(async () => {
  school = await School.create(services);
  customer = await school.addMember({ userId: null });
});

async function fetchPage(url, formValues) {
  const response = await fetch(url, formValues && { method: 'POST', body: new URLSearchParams(formValues) });
  return response.text();
}

const submitAddress = (email) => fetchPage(`${process.env.LINK_BASE_URL}/delete`, { email });

async function requestLink(email) {
  await submitAddress(email);
  while ((await listEmails(email)).length === 0) {
    await delay(100);
  }
  return (await listEmails(email))[0].link;
}

it('serves the privacy policy at the address that the app is given', async () => {
  const { url } = await school.callPublicOperation('getPolicyUrl', {});

  expect(await fetchPage(url)).toContain('What is collected');
});

describe('a deletion request on the web', () => {
  it('gets the same page for a known and an unknown address', async () => {
    expect(await submitAddress(`${randomUUID()}@example.com`)).toBe(await submitAddress(customer.email));
  });

  it('keeps an invalid address as text', async () => {
    expect(await submitAddress('"><script>')).toContain('value="&quot;&gt;&lt;script&gt;"');
  });

  it('is not opened by following the e-mailed link', async () => {
    await fetchPage(await requestLink(customer.email));

    expect(await school.listRecords('deletionRequests')).toEqual([]);
  });

  it('is opened by the confirmation, for someone without a login too', async () => {
    await fetchPage(await requestLink(customer.email), {});

    expect(await school.listRecords('deletionRequests')).toMatchObject([{ memberId: customer.id, state: 'open' }]);
  });

  it('has a link that works once', async () => {
    const link = await requestLink(customer.email);
    await fetchPage(link, {});

    expect(await fetchPage(link, {})).toContain('This link no longer works');
  });

  it('tells the only admin why it was not opened', async () => {
    expect(await fetchPage(await requestLink(school.admin.email), {})).toContain('you are its only admin');
  });
});

it('answers 404 for a calendar feed with a wrong token', async () => {
  const { baseUrl } = await school.callOperation(school.admin, 'saveCalendarFeed', { token: randomUUID() });

  expect((await fetch(`${baseUrl}/${randomUUID()}.ics`)).status).toBe(404);
});
