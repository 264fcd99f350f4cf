import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { getBillingEndpoint, listEmails } from '@ramplight/fakes/clients';
import { getCollection } from '../src/firestore/records.js';
import { createScenario, listNotifications, setUpServices } from '../test/scenario.js';

const POLL_INTERVAL_MS = 100;

// This file uses the project that the Functions emulator serves, so the deployed triggers and tasks run.
const services = setUpServices(process.env.GCLOUD_PROJECT);

async function callFunction(functionName, data, idToken) {
  const response = await fetch(`${process.env.FUNCTIONS_URL}/${functionName}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify({ data }),
  });
  return response.json();
}

/** Polls, because the emulator can corrupt a gRPC listen stream. */
async function waitForMatch(query) {
  while ((await query.get()).empty) {
    await delay(POLL_INTERVAL_MS);
  }
}

async function signInForToken({ email, password }) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

describe('after a password change', () => {
  let school, pilot, bookingId, oldToken;

  beforeEach(async () => {
    const scenario = await createScenario(services, { now: Date.now() });
    ({ school } = scenario);
    pilot = await school.addPilot({ password: 'old-password' });
    bookingId = await school.addBooking(pilot, { aircraftId: scenario.aircraftId });
    oldToken = await signInForToken(pilot);
    await school.resetPassword(pilot, 'new-password');
  });

  function cancelBooking(idToken) {
    const input = { bookingId, reason: 'other' };
    return callFunction(
      'handleMemberRequest',
      { operation: 'cancelBooking', orgId: school.id, requestId: randomUUID(), input },
      idToken,
    );
  }

  it('refuses a token from before it', async () => {
    expect(await cancelBooking(oldToken)).toMatchObject({ error: { details: { code: 'unauthenticated' } } });
  });

  it('accepts a token from after it', async () => {
    expect(await cancelBooking(await signInForToken({ ...pilot, password: 'new-password' }))).toEqual({
      result: { bookingId },
    });
  });
});

describe('callables', () => {
  it('gives a signed-out caller a coded error', async () => {
    expect(await callFunction('handleMemberRequest', {})).toMatchObject({
      error: { status: 'UNAUTHENTICATED', details: { code: 'unauthenticated' } },
    });
  });

  it.each(['createBooking', 'constructor'])('refuses %s as a public operation', async (operation) => {
    expect(await callFunction('handlePublicRequest', { operation, requestId: randomUUID(), input: {} })).toMatchObject({
      error: { details: { code: 'invalid_input' } },
    });
  });
});

describe('the link page', () => {
  const fetchLink = (path) => fetch(process.env.LINK_BASE_URL + path);

  it("forwards to the app's scheme without caching", async () => {
    const response = await fetchLink('/open/invite?token=abc');

    expect(await response.text()).toContain('href="ramplight://open/invite?token=abc"');
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  });

  it('encodes markup in a parameter', async () => {
    const response = await fetchLink(`/open/invite?token=${encodeURIComponent('"><script>')}`);

    expect(await response.text()).toContain('token=%22%3E%3Cscript%3E"');
  });

  it('answers 404 for another path', async () => {
    expect((await fetchLink('/open/other')).status).toBe(404);
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])('names the app in %s', async (fileName) => {
    const response = await fetchLink(`/.well-known/${fileName}`);

    expect(JSON.stringify(await response.json())).toContain(process.env.APP_IDENTIFIER);
  });
});

describe('triggers', () => {
  it('posts a completed flight through the task queue', async () => {
    const { school, admin, pilot, aircraftId } = await createScenario(services);
    const endpoint = getBillingEndpoint(randomUUID());
    await school.callOperation(admin, 'saveBillingLink', { isEnabled: true, url: endpoint.url });
    const bookingId = await school.addBooking(pilot, { aircraftId });
    await school.checkOut(bookingId);

    await school.checkIn(bookingId);
    await waitForMatch(getCollection(school.context, 'bookings').where('billingSyncState', '==', 'sent'));

    expect((await endpoint.readState()).charges).toMatchObject([{ body: { hobbsTime: 1.5 } }]);
  });

  it.each([
    ['createBooking', 'cancelBooking'],
    ['saveUnavailability', 'deleteUnavailability'],
  ])('tells a member on standby when %s is followed by %s', async (takeOperation, releaseOperation) => {
    // A deployed trigger reads the real clock, and offers only a time that is still ahead of it.
    const { school, admin, pilot, instructor, aircraftId } = await createScenario(services, { now: Date.now() });
    const input = { aircraftId, instructorId: instructor.id, ...school.getInterval('10:00', '12:00') };
    const ids = await school.callOperation(admin, takeOperation, input);
    await school.callOperation(pilot, 'joinStandby', input);

    await school.callOperation(admin, releaseOperation, { ...ids, reason: 'other' });
    await waitForMatch(getCollection(school.context, 'notifications').where('category', '==', 'standby'));

    expect(await listNotifications(school, pilot)).toMatchObject([{ title: 'N172SP is free' }]);
  });

  it('e-mails a notification', async () => {
    const { school, admin, pilot, aircraftId } = await createScenario(services);

    await school.addBooking(admin, { memberId: pilot.id, aircraftId });
    await waitForMatch(getCollection(school.context, 'notifications').where('emailedAt', '>', 0));

    expect(await listEmails(pilot.email)).toMatchObject([{ subject: 'New booking' }]);
  });
});
