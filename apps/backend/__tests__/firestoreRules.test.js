import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { DEFAULT_PREFERENCES, ROLES } from '@ramplight/domain';
import { setLogLevel } from 'firebase/firestore';

// `owner` is the pilot whose documents are read, and `assigned` is the instructor on their booking. `inactive` is a
// deactivated admin, `outsider` an admin of another organization, and `uninvited` an account without a membership.
const MEMBERS = ['owner', 'assigned', ...ROLES, 'maintainer'];
const CALLERS = [...MEMBERS, 'inactive', 'outsider', 'uninvited', 'signedOut'];
const STAFF = ['dispatcher', 'admin'];
const INSTRUCTORS_AND_STAFF = ['assigned', 'instructor', ...STAFF];
const ORGANIZATION = 'organizations/school';
const PASSWORD_CHANGED_AT = Date.parse('2027-01-01');
const OWNER_FILTER = ['memberId', '==', 'owner'];

/** For one document of each collection, who can get it and who can list the whole collection. */
const READ_ACCESS = [
  [ORGANIZATION, MEMBERS, []],
  ...['aircraft', 'currencyDefinitions', 'freeBusy', 'instructors', 'squawks', 'unavailabilities'].map((name) => [
    `${ORGANIZATION}/${name}/record`,
    MEMBERS,
    MEMBERS,
  ]),
  [`${ORGANIZATION}/members/owner`, ['owner', ...STAFF], STAFF],
  [`${ORGANIZATION}/memberProfiles/owner`, ['owner', ...INSTRUCTORS_AND_STAFF], INSTRUCTORS_AND_STAFF],
  [`${ORGANIZATION}/roster/record`, INSTRUCTORS_AND_STAFF, INSTRUCTORS_AND_STAFF],
  [`${ORGANIZATION}/daySummaries/record`, STAFF, STAFF],
  [`${ORGANIZATION}/bookings/record`, ['owner', 'assigned', ...STAFF], STAFF],
  [`${ORGANIZATION}/bookings/record/events/record`, ['owner', 'assigned', ...STAFF], ['owner', 'assigned', ...STAFF]],
  [`${ORGANIZATION}/currencyItems/record`, ['owner', ...INSTRUCTORS_AND_STAFF], INSTRUCTORS_AND_STAFF],
  [`${ORGANIZATION}/endorsements/record`, ['owner', ...INSTRUCTORS_AND_STAFF], INSTRUCTORS_AND_STAFF],
  [`${ORGANIZATION}/standbyRequests/record`, ['owner'], []],
  [`${ORGANIZATION}/preferences/owner`, ['owner'], []],
  [`${ORGANIZATION}/notifications/record`, ['owner'], []],
  [`${ORGANIZATION}/billingDeliveries/record`, STAFF, STAFF],
  [`${ORGANIZATION}/importJobs/record`, ['admin'], ['admin']],
  [`${ORGANIZATION}/deletionRequests/owner`, ['owner', 'admin'], ['admin']],
  [`${ORGANIZATION}/requestReceipts/record`, ['owner'], []],
  [`${ORGANIZATION}/cancellationBatches/record`, ['owner'], []],
  [`${ORGANIZATION}/aircraftEvents/record`, [...STAFF, 'maintainer'], [...STAFF, 'maintainer']],
  // The aircraft `record` is checked out on the booking `record`, and the aircraft `parked` is not.
  [`${ORGANIZATION}/keyInstructions/record`, ['owner', 'assigned', ...STAFF], []],
  [`${ORGANIZATION}/keyInstructions/parked`, STAFF, []],
  // `assigned` has a lesson with `owner`, and `instructor` had one that was cancelled.
  [`${ORGANIZATION}/studentRecords/owner`, ['owner', 'assigned', ...STAFF], []],
  [`${ORGANIZATION}/lessons/record`, ['owner', 'assigned', ...STAFF], STAFF],
  [`${ORGANIZATION}/announcements/everyone`, MEMBERS, STAFF],
  [`${ORGANIZATION}/announcements/students`, ['student', ...STAFF], STAFF],
  [`${ORGANIZATION}/announcements/instructors`, INSTRUCTORS_AND_STAFF, STAFF],
  [`${ORGANIZATION}/deletionRequests/inactive`, ['admin', 'inactive'], ['admin']],
  ['emailConfirmations/record', [], []],
  [`${ORGANIZATION}/flightCharges/record`, [], []],
  [`${ORGANIZATION}/lateReschedules/record`, [], []],
  [`${ORGANIZATION}/slots/record`, [], []],
  ['users/record', [], []],
  [`${ORGANIZATION}/private/billing`, [], []],
  ['invites/record', [], []],
  ['accountEmails/record', [], []],
  ['emailRateLimits/record', [], []],
  ['users/owner-user/memberships/school', ['owner'], ['owner']],
];

let environment;
let clients;

async function seedDocuments(firestore) {
  const batch = firestore.batch();
  for (const [path] of READ_ACCESS) {
    batch.set(firestore.doc(path), { memberId: 'owner', createdBy: 'owner', participantIds: ['owner', 'assigned'] });
  }
  for (const audience of ['everyone', 'students', 'instructors']) {
    batch.set(firestore.doc(`${ORGANIZATION}/announcements/${audience}`), { audience });
  }
  batch.set(firestore.doc(`${ORGANIZATION}/aircraft/record`), { openBookingId: 'record' });
  batch.set(firestore.doc(`${ORGANIZATION}/aircraft/parked`), { openBookingId: null, hobbsBookingId: 'record' });
  batch.set(firestore.doc(`${ORGANIZATION}/studentRecords/owner`), {
    lessonCounts: { assigned: 1, instructor: 0, pilot: 1 },
  });
  const members = [
    { caller: 'maintainer', role: 'pilot', canMaintain: true },
    ...ROLES.map((role) => ({ caller: role, role })),
    { caller: 'owner', role: 'pilot' },
    { caller: 'revoked', role: 'pilot' },
    { caller: 'assigned', role: 'instructor' },
    { caller: 'inactive', role: 'admin', active: false },
    { caller: 'outsider', role: 'admin', orgId: 'other', memberId: 'owner' },
  ];
  for (const { caller, role, active = true, orgId = 'school', memberId = caller, ...permissions } of members) {
    batch.set(firestore.doc(`users/${caller}-user/memberships/${orgId}`), { memberId, active: true });
    batch.set(firestore.doc(`organizations/${orgId}/members/${memberId}`), { role, active, ...permissions });
  }
  batch.set(firestore.doc('users/revoked-user'), { tokensValidFrom: PASSWORD_CHANGED_AT });
  batch.set(firestore.doc(`${ORGANIZATION}/notifications/revoked`), { memberId: 'revoked' });
  await batch.commit();
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    expect(error.code).toBe('permission-denied');
    return false;
  }
}

async function listAllowedCallers(sendRequest) {
  const results = await Promise.all(clients.map((firestore) => isAllowed(sendRequest(firestore))));
  return CALLERS.filter((_, index) => results[index]);
}

afterAll(() => setLogLevel('warn'));

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-test-${randomUUID().slice(0, 8)}`,
    firestore: { rules: readFileSync(new URL('../firestore.rules', import.meta.url), 'utf8') },
  });
  await environment.withSecurityRulesDisabled((context) => seedDocuments(context.firestore()));
  clients = CALLERS.map((caller) =>
    (caller === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(`${caller}-user`)
    ).firestore(),
  );
});

afterAll(() => environment.cleanup());

describe.each(READ_ACCESS)('%s', (path, getCallers, listCallers) => {
  it(`allows get to [${getCallers}]`, async () => {
    expect(await listAllowedCallers((firestore) => firestore.doc(path).get({ source: 'server' }))).toEqual(getCallers);
  });

  it(`allows list to [${listCallers}]`, async () => {
    expect(await listAllowedCallers((firestore) => firestore.doc(path).parent.get({ source: 'server' }))).toEqual(
      listCallers,
    );
  });

  it.each([
    ['create', (ref) => ref.parent.add({ memberId: 'owner' })],
    ['update', (ref) => ref.update({ role: 'admin' })],
    ['delete', (ref) => ref.delete()],
  ])('allows %s to nobody', async (_, writeDocument) => {
    expect(await listAllowedCallers((firestore) => writeDocument(firestore.doc(path)))).toEqual([]);
  });
});

describe("queries for one member's documents", () => {
  it.each([
    ['bookings', ['participantIds', 'array-contains', 'owner'], ['owner', ...STAFF]],
    ['bookings', ['participantIds', 'array-contains', 'assigned'], ['assigned', ...STAFF]],
    ['bookings', ['participantIds', 'array-contains', 'inactive'], STAFF],
    ['currencyItems', OWNER_FILTER, ['owner', ...INSTRUCTORS_AND_STAFF]],
    ['endorsements', OWNER_FILTER, ['owner', ...INSTRUCTORS_AND_STAFF]],
    ['lessons', OWNER_FILTER, ['owner', 'assigned', ...STAFF]],
    ['announcements', ['audience', 'in', ['everyone', 'students']], ['student', ...STAFF]],
    ['standbyRequests', OWNER_FILTER, ['owner']],
    ['notifications', OWNER_FILTER, ['owner']],
    ['notifications', ['memberId', '==', 'inactive'], []],
  ])('allows %s where %j to %j', async (name, filter, expected) => {
    expect(
      await listAllowedCallers((firestore) =>
        firestore
          .collection(`${ORGANIZATION}/${name}`)
          .where(...filter)
          .get({ source: 'server' }),
      ),
    ).toEqual(expected);
  });

  it.each(['aircraft', 'bookings', 'events', 'members'])(
    'allows a collection group query on %s to nobody',
    async (name) => {
      expect(
        await listAllowedCallers((firestore) => firestore.collectionGroup(name).get({ source: 'server' })),
      ).toEqual([]);
    },
  );
});

describe.each([
  ['preferences/revoked', { currencyEmail: false }],
  ['notifications/revoked', { readAt: 1 }],
])('a write to %s after a password change', (path, data) => {
  const writeAs = (signedInAt) =>
    environment
      .authenticatedContext('revoked-user', { auth_time: signedInAt / 1000 })
      .firestore()
      .doc(`${ORGANIZATION}/${path}`)
      .set(data, { merge: true });

  it('is refused with an earlier token', async () => {
    expect(await isAllowed(writeAs(PASSWORD_CHANGED_AT - 1000))).toBe(false);
  });

  it('is allowed with a later token', async () => {
    expect(await isAllowed(writeAs(PASSWORD_CHANGED_AT))).toBe(true);
  });
});

describe('writes by the owner', () => {
  it.each([
    ['owner', DEFAULT_PREFERENCES, ['owner']],
    ['student', { currencyEmail: false }, ['student']],
    ['inactive', { currencyEmail: false }, []],
    ['owner', { currencyEmail: 'no' }, []],
    ['owner', { isAdmin: true }, []],
  ])("allows setting the %s's preferences to %j to %j", async (memberId, data, expected) => {
    expect(
      await listAllowedCallers((firestore) => firestore.doc(`${ORGANIZATION}/preferences/${memberId}`).set(data)),
    ).toEqual(expected);
  });

  it.each([
    [{ readAt: 1 }, ['owner']],
    [{ readAt: 'now' }, []],
    [{ readAt: 2, memberId: 'pilot' }, []],
    [{ readAt: 3, emailedAt: null }, []],
  ])('allows updating a notification with %j to %j', async (data, expected) => {
    expect(
      await listAllowedCallers((firestore) => firestore.doc(`${ORGANIZATION}/notifications/record`).update(data)),
    ).toEqual(expected);
  });
});
