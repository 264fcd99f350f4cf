import { randomUUID } from 'node:crypto';
import { ROLES } from '@ramplight/domain';
import { difference } from 'es-toolkit';
import { createOperationInputs } from '../../../test/createOperationInputs.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { createScenario, getErrorCode, listErrorCodes, NOW, setUpServices } from '../../../test/scenario.js';
import { MEMBER_OPERATIONS, PUBLIC_OPERATIONS } from '../operations.js';
import { routeMemberRequest } from '../routeRequest.js';

// The expected roles are stated here, not read from the operations. An operation that is not listed is for admins.
const OPERATIONS_BY_ROLES = [
  [
    ROLES,
    [
      'createBooking',
      'rescheduleBooking',
      'cancelBooking',
      'previewSeries',
      'createSeries',
      'joinStandby',
      'leaveStandby',
      'updateBookingDetails',
      'checkOutBooking',
      'correctOutReadings',
      'extendBooking',
      'checkInBooking',
      'saveCurrencyItem',
      'deleteCurrencyItem',
      'reportSquawk',
      'requestDeletion',
      'withdrawDeletion',
      'saveCalendarFeed',
      'setPhoneSharing',
    ],
  ],
  [
    ['instructor', 'dispatcher', 'admin'],
    [
      'undoCheckOut',
      'saveUnavailability',
      'skipOccurrence',
      'deleteUnavailability',
      'recordEndorsement',
      'revokeEndorsement',
      'verifyCurrencyItem',
      'saveWorkingHours',
      'saveLessonNotes',
      'listIdleStudents',
    ],
  ],
  [
    ['dispatcher', 'admin'],
    [
      'approveBooking',
      'declineBooking',
      'reassignBooking',
      'applyReplacements',
      'markNoShow',
      'correctReadings',
      'waiveLateCancel',
      'waiveLateReschedule',
      'waiveNoShow',
      'retryBilling',
      'settleDelivery',
      'cancelBookings',
      'keepResource',
      'recordFlight',
      'dismissHobbsGap',
      'listAircraftFlights',
      'saveKeyInstructions',
      'saveGuest',
      'setGuest',
      'setHold',
      'closeForWeather',
      'shortenClosure',
      'saveAnnouncement',
      'deleteAnnouncement',
      'saveTeachingTypes',
      'saveInspection',
      'deleteInspection',
      'returnToService',
      'updateSquawk',
    ],
  ],
];
const MAINTAINER_OPERATIONS = [
  'deleteInspection',
  'deleteUnavailability',
  'listAircraftFlights',
  'returnToService',
  'saveInspection',
  'saveUnavailability',
  'skipOccurrence',
  'updateSquawk',
];
const INACTIVE_MEMBER_OPERATIONS = ['requestDeletion', 'withdrawDeletion'];
const OVERSIZED_TEXT = 'x'.repeat(100_000);

const services = setUpServices();
let school;
let otherSchool;
let inputs;
let membersByRole;
let inactiveAdmin;
let maintainer;
let initialDocuments;

// No test may write, so all of them share one organization.
beforeAll(async () => {
  const scenario = await createScenario(services);
  ({ school } = scenario);
  ({ school: otherSchool } = await createScenario(services));
  inputs = await createOperationInputs(scenario);
  membersByRole = new Map(await Promise.all(ROLES.map(async (role) => [role, await school.addMember({ role })])));
  inactiveAdmin = await school.addMember({ role: 'admin', active: false });
  maintainer = await school.addMember({ canMaintain: true });
  initialDocuments = await readAllDocuments(school);
});

function listInvalidValues(field, validValue) {
  if (typeof validValue === 'number') {
    return [-1, 1e300, 0.001, '1'];
  }
  if (Array.isArray(validValue)) {
    return [[], ['a/b'], Array(5001).fill(validValue[0])];
  }
  if (field.endsWith('Id')) {
    return ['a/b', `${validValue}/events/a`, '..', '__name__', '', 1, OVERSIZED_TEXT];
  }
  // The size of a file has an error code of its own.
  return field === 'contentBase64' ? [1] : [1, OVERSIZED_TEXT];
}

/** Returns inputs that are not objects, and copies of `validInput` with one invalid field each. */
function listInvalidInputs(validInput) {
  const changedInputs = Object.entries(validInput).flatMap(([field, validValue]) =>
    listInvalidValues(field, validValue).map((value) => ({ ...validInput, [field]: value })),
  );
  return [null, 'a/b', [], ...changedInputs];
}

it('opens only the maintenance operations to a pilot with canMaintain', async () => {
  const operations = Object.keys(MEMBER_OPERATIONS)
    .filter((name) => !OPERATIONS_BY_ROLES[0][1].includes(name))
    .sort();

  const codes = await Promise.all(
    operations.map((operation) => getErrorCode(school.callOperation(maintainer, operation, null))),
  );

  expect(operations.filter((_, index) => codes[index] !== 'forbidden')).toEqual(MAINTAINER_OPERATIONS);
});

it('has an input for every operation', () => {
  expect(Object.keys(inputs).sort()).toEqual(Object.keys(MEMBER_OPERATIONS).sort());
});

describe.each(Object.keys(MEMBER_OPERATIONS))('%s', (operation) => {
  const [allowedRoles] = OPERATIONS_BY_ROLES.find(([, names]) => names.includes(operation)) ?? [['admin']];
  const callAs = (member) => school.callOperation(member, operation, inputs[operation]);

  it('refuses a signed-out caller', async () => {
    expect(await getErrorCode(callAs(null))).toBe('unauthenticated');
  });

  it(`lets a role in [${allowedRoles}] reach the input check`, async () => {
    const requests = allowedRoles.map((role) => school.callOperation(membersByRole.get(role), operation, null));

    expect(await listErrorCodes(requests)).toEqual(allowedRoles.map(() => 'invalid_input'));
  });

  it('refuses every other role, an inactive member and a member of another organization', async () => {
    const callers = [
      otherSchool.admin,
      ...(INACTIVE_MEMBER_OPERATIONS.includes(operation) ? [] : [inactiveAdmin]),
      ...difference(ROLES, allowedRoles).map((role) => membersByRole.get(role)),
    ];

    expect(await listErrorCodes(callers.map(callAs))).toEqual(callers.map(() => 'forbidden'));
    expect(MEMBER_OPERATIONS[operation].allowedRoles).toEqual(allowedRoles);
  });

  it('refuses malformed, oversized and path-like input', async () => {
    const requests = listInvalidInputs(inputs[operation]).map((input) =>
      school.callOperation(school.admin, operation, input),
    );

    expect(await listErrorCodes(requests)).toEqual(requests.map(() => 'invalid_input'));
  });
});

it.each([
  'createBooking',
  'cancelBooking',
  'checkInBooking',
  'updateAircraft',
  'updateMember',
  'saveCurrencyItem',
  'saveUnavailability',
  'updateSquawk',
  'joinStandby',
  'commitImport',
  'completeDeletion',
])("%s does not find another organization's ids", async (operation) => {
  expect(await getErrorCode(otherSchool.callOperation(otherSchool.admin, operation, inputs[operation]))).toBe(
    'not_found',
  );
});

const INPUTLESS_OPERATIONS = ['getPolicyUrl', 'getServerTime', 'recordTokenRevocation'];

it.each(difference(Object.keys(PUBLIC_OPERATIONS), INPUTLESS_OPERATIONS))(
  '%s refuses malformed and oversized input',
  async (operation) => {
    const requests = [null, {}, { email: 'a/b', token: 1 }, { email: OVERSIZED_TEXT, token: OVERSIZED_TEXT }].map(
      (input) => school.callPublicOperation(operation, input),
    );

    expect(await listErrorCodes(requests)).toEqual(requests.map(() => 'invalid_input'));
  },
);

it('recordTokenRevocation refuses a signed-out caller', async () => {
  expect(await getErrorCode(school.callPublicOperation('recordTokenRevocation', {}))).toBe('unauthenticated');
});

it.each(['getInvite', 'acceptInvite'])('%s refuses a path-like token', async (operation) => {
  expect(await getErrorCode(school.callPublicOperation(operation, { token: 'a/b' }))).toBe('invite_invalid');
});

it.each([[{ operation: 'constructor' }], [{ orgId: 'a/b' }], [{ requestId: 'a/b' }], [{ requestId: 'billing' }]])(
  'refuses a request with %j',
  async (fields) => {
    const data = {
      operation: 'createMember',
      orgId: school.id,
      requestId: randomUUID(),
      input: inputs.createMember,
      ...fields,
    };

    expect(
      await getErrorCode(routeMemberRequest({ ...services, now: NOW }, { auth: { uid: school.admin.userId }, data })),
    ).toBe('invalid_input');
  },
);

it('has stored nothing for any of the requests above', async () => {
  expect(await readAllDocuments(school)).toEqual(initialDocuments);
});
