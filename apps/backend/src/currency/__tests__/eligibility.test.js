import { createScenario, getErrorCode, listNotifications, setUpServices } from '../../../test/scenario.js';
import { captureDomainError } from '../../requests/captureDomainError.js';
import { refreshOrganizationCurrency } from '../refreshOrganizationCurrency.js';

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId, student;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
  student = await school.addPilot({ role: 'student' });
});

function saveMedical(member, dayOffset, fields) {
  return school.callOperation(member, 'saveCurrencyItem', {
    memberId: member.id,
    kind: 'medical',
    medicalClass: 'third',
    expiresAt: school.getDate(dayOffset),
    ...fields,
  });
}

function endorseStudent(aircraftType = 'Cessna 172') {
  return school.callOperation(instructor, 'recordEndorsement', {
    memberId: student.id,
    aircraftType,
    date: school.getDate(),
  });
}

async function findItem(member, kind) {
  return (await school.listRecords('currencyItems')).find((item) => item.memberId === member.id && item.kind === kind);
}

describe('an instructor whose medical has expired', () => {
  it('is refused for a student, who is not told why', async () => {
    await saveMedical(instructor, 0);

    const error = await captureDomainError(school.addBooking(student, { aircraftId, instructorId: instructor.id }));

    expect(error).toEqual({ code: 'not_eligible', details: { failureCodes: ['no_pilot_in_command'] } });
  });

  it('can give a ground lesson', async () => {
    await saveMedical(instructor, -1);

    expect(await getErrorCode(school.addBooking(student, { instructorId: instructor.id }))).toBeNull();
  });

  it("is checked out only with staff's override", async () => {
    const bookingId = await school.addBooking(student, { aircraftId, instructorId: instructor.id });
    await saveMedical(instructor, -1);

    const codes = [
      await getErrorCode(school.checkOut(bookingId)),
      await getErrorCode(school.checkOut(bookingId, { overrideReason: 'Renewed yesterday' })),
    ];

    expect(codes).toEqual(['not_eligible', null]);
  });

  it('gets one flag in `instructors` from the daily job, and no date', async () => {
    await saveMedical(instructor, 0);
    school.now = school.getInstant('07:00');

    await refreshOrganizationCurrency(school.context);

    expect(await school.readRecord('instructors', instructor.id)).toEqual({
      id: instructor.id,
      fullName: 'Dana Ruiz',
      isCurrent: false,
      workingHours: null,
      teachingTypes: null,
    });
  });
});

describe('verification', () => {
  it('opens solo once both items are verified, where the rule is on', async () => {
    await school.callOperation(admin, 'updateOrganization', { ...school.organization, requiresVerification: true });
    const codeBefore = await getErrorCode(school.addBooking(pilot, { aircraftId }));

    for (const kind of ['medical', 'flight_review']) {
      await school.callOperation(instructor, 'verifyCurrencyItem', { itemId: (await findItem(pilot, kind)).id });
    }

    expect([codeBefore, await getErrorCode(school.addBooking(pilot, { aircraftId }))]).toEqual(['not_eligible', null]);
  });

  it('is refused for an item that changed after it was looked at', async () => {
    const { id: itemId, expiresAt } = await findItem(pilot, 'medical');
    await saveMedical(pilot, 900, { itemId });

    expect(
      await getErrorCode(
        school.callOperation(instructor, 'verifyCurrencyItem', { itemId, openedValues: { expiresAt } }),
      ),
    ).toBe('item_changed');
  });

  it('stays through a save without a change', async () => {
    const { id: itemId } = await findItem(pilot, 'medical');
    await school.callOperation(instructor, 'verifyCurrencyItem', { itemId });

    await saveMedical(pilot, 400, { itemId });

    expect(await findItem(pilot, 'medical')).toMatchObject({ verified: true });
  });
});

it.each([
  ['third', '2032-03-31', null],
  ['third', '2032-04-01', 'medical_too_long'],
  ['basic_med', '2031-03-31', null],
  ['basic_med', '2031-04-01', 'medical_too_long'],
])('answers a %s medical through %s with %s', async (medicalClass, expiresAt, expectedCode) => {
  expect(await getErrorCode(saveMedical(pilot, 0, { medicalClass, expiresAt }))).toBe(expectedCode);
});

describe("the organization's own items", () => {
  const saveDefinition = (fields) =>
    school.callOperation(admin, 'saveCurrencyDefinition', {
      label: "Renter's insurance",
      validity: 'date',
      entryRole: 'member',
      blocksSolo: true,
      ...fields,
    });
  const saveOwnItem = (member, definitionId) =>
    school.callOperation(member, 'saveCurrencyItem', {
      memberId: member.id,
      kind: 'custom',
      definitionId,
      expiresAt: school.getDate(30),
    });

  it("refuses an instructor's own entry of an instructor-only item", async () => {
    const { definitionId } = await saveDefinition({ entryRole: 'instructor' });

    expect(await getErrorCode(saveOwnItem(instructor, definitionId))).toBe('forbidden');
  });

  it.each(['RENTER’S  insurance', 'Medical'])('refuses a second item named "%s"', async (label) => {
    await saveDefinition();

    expect(await getErrorCode(saveDefinition({ label }))).toBe('duplicate_item_name');
  });

  it('makes an entry read-only to its pilot when the item becomes staff-only', async () => {
    const { definitionId } = await saveDefinition();
    const { itemId } = await saveOwnItem(pilot, definitionId);

    await saveDefinition({ definitionId, entryRole: 'staff' });

    expect(await getErrorCode(school.callOperation(pilot, 'deleteCurrencyItem', { itemId }))).toBe('item_read_only');
  });
});

describe('a change of type', () => {
  const changeType = (type, input) =>
    school.callOperation(admin, 'updateAircraft', { aircraftId, changes: { type }, ...input });
  const listEndorsedTypes = async () =>
    (await school.readRecord('memberProfiles', student.id)).currency.endorsements.map(
      ({ aircraftType }) => aircraftType,
    );

  beforeEach(() => endorseStudent());

  it("takes the only aircraft's endorsements and recent experience rule along", async () => {
    await school.callOperation(admin, 'saveRecentExperienceRule', { aircraftType: 'Cessna 172', dayCount: 30 });

    await changeType('Skyhawk');

    expect(await getErrorCode(school.addBooking(student, { aircraftId }))).toBeNull();
    expect(await school.listRecords('endorsements')).toMatchObject([{ aircraftType: 'Skyhawk' }]);
    expect((await school.loadContext()).organization.recentExperienceRules).toEqual([
      { aircraftType: 'Skyhawk', dayCount: 30 },
    ]);
  });

  it('leaves endorsements alone when another aircraft has the new name', async () => {
    await school.addAircraft({ registration: 'N29RT', type: 'Cessna 182' });

    await changeType('Cessna 182');

    expect(await listEndorsedTypes()).toEqual(['Cessna 172']);
  });

  it.each([
    [false, 'Cessna 172'],
    [true, 'Skyhawk'],
  ])(
    'with includesSiblings=%s leaves a second aircraft and the endorsements as %s',
    async (includesSiblings, expectedType) => {
      const sibling = await school.addAircraft({ registration: 'N734QD' });

      await changeType('Skyhawk', { includesSiblings });

      expect([(await school.readRecord('aircraft', sibling.id)).type, ...(await listEndorsedTypes())]).toEqual([
        expectedType,
        expectedType,
      ]);
    },
  );
});

describe('revoking the endorsement of a student with a solo booking', () => {
  let endorsementId, bookingId;

  const revokeEndorsement = (member, affectedBookings) =>
    school.callOperation(member, 'revokeEndorsement', { endorsementId, affectedBookings });

  beforeEach(async () => {
    ({ endorsementId } = await endorseStudent());
    bookingId = await school.addBooking(student, { aircraftId });
  });

  it('shows the instructor the booking first', async () => {
    expect(await captureDomainError(revokeEndorsement(instructor))).toMatchObject({
      code: 'bookings_affected',
      details: { bookings: [{ id: bookingId }] },
    });
  });

  it('notifies the student', async () => {
    await revokeEndorsement(instructor, { bookingIds: [bookingId], shouldCancel: false });

    expect(await listNotifications(school, student)).toMatchObject([
      { title: 'Your Cessna 172 endorsement was revoked', body: expect.stringContaining('Thu, Mar 11') },
    ]);
  });

  it('stays on the record', async () => {
    await revokeEndorsement(instructor, { bookingIds: [bookingId], shouldCancel: false });
    expect(await school.readRecord('endorsements', endorsementId)).toMatchObject({ revokedBy: instructor.id });
  });

  it('does not let an instructor cancel the booking with it', async () => {
    const decision = { bookingIds: [bookingId], shouldCancel: true };

    expect(await getErrorCode(revokeEndorsement(instructor, decision))).toBe('forbidden');
  });

  it('lets staff cancel the booking with it', async () => {
    await revokeEndorsement(admin, { bookingIds: [bookingId], shouldCancel: true });

    expect(await school.readRecord('bookings', bookingId)).toMatchObject({ status: 'cancelled' });
  });
});
