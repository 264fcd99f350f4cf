import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

function saveItem(member, input, requestId) {
  const medical = { memberId: pilot.id, kind: 'medical', medicalClass: 'third', expiresAt: '2029-01-31' };
  return school.callOperation(member, 'saveCurrencyItem', { ...medical, ...input }, requestId);
}

function recordEndorsement(member, memberId, date = school.getDate()) {
  return school.callOperation(member, 'recordEndorsement', { memberId, aircraftType: 'Cessna 172', date });
}

describe('currency items', () => {
  it("makes an instructor's entry read-only to the pilot", async () => {
    const { itemId } = await saveItem(instructor);

    expect(await getErrorCode(saveItem(pilot, { itemId }))).toBe('item_read_only');
    expect(await getErrorCode(school.callOperation(pilot, 'deleteCurrencyItem', { itemId }))).toBe('item_read_only');
  });

  it('does not replace a read-only item whose id is the requestId', async () => {
    const { itemId } = await saveItem(instructor);

    expect(await getErrorCode(saveItem(pilot, {}, itemId))).toBe('request_id_reused');
  });

  it('clears verified when the pilot edits', async () => {
    const { itemId } = await saveItem(pilot);
    await school.callOperation(instructor, 'verifyCurrencyItem', { itemId });
    expect(await school.readRecord('currencyItems', itemId)).toMatchObject({ verified: true });

    await saveItem(pilot, { itemId, expiresAt: '2030-01-31', verified: true });

    expect(await school.readRecord('currencyItems', itemId)).toMatchObject({ verified: false });
  });

  it('lets nobody verify their own item', async () => {
    const { itemId } = await saveItem(instructor, { memberId: instructor.id });

    expect(await getErrorCode(school.callOperation(instructor, 'verifyCurrencyItem', { itemId }))).toBe(
      'self_attestation',
    );
  });

  it("refuses a pilot's entry for another member", async () => {
    expect(await getErrorCode(saveItem(pilot, { memberId: instructor.id }))).toBe('forbidden');
  });

  it.each([
    [{ medicalClass: 'not_required' }, 'forbidden'],
    [{ expiresAt: null }, 'invalid_input'],
    [{ expiresAt: '2029-02-30' }, 'invalid_input'],
    [{ kind: 'flight_review', lastDate: '2027-03-11' }, 'date_in_future'],
  ])("refuses a pilot's %j with %s", async (input, code) => {
    expect(await getErrorCode(saveItem(pilot, input))).toBe(code);
  });

  it('blocks solo until staff enter an item that only they may enter', async () => {
    const { definitionId } = await school.callOperation(admin, 'saveCurrencyDefinition', {
      label: 'Insurance',
      validity: 'date',
      entryRole: 'staff',
      blocksSolo: true,
    });
    expect(await getErrorCode(saveItem(pilot, { kind: 'custom', definitionId }))).toBe('forbidden');
    expect(await getErrorCode(school.addBooking(pilot, { aircraftId }))).toBe('not_eligible');

    await saveItem(admin, { kind: 'custom', definitionId });

    expect(await getErrorCode(school.addBooking(pilot, { aircraftId }))).toBeNull();
  });

  it('counts an older landing again when a recent one is deleted', async () => {
    const saveLanding = (lastDate) => saveItem(pilot, { kind: 'day_landings', count: 1, lastDate });
    for (const date of ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04']) {
      await saveLanding(date);
    }
    const { itemId } = await saveLanding('2027-03-05');

    await school.callOperation(pilot, 'deleteCurrencyItem', { itemId });

    const { currency } = await school.readRecord('memberProfiles', pilot.id);
    expect(currency.landingEntries.map(({ date }) => date)).toEqual(['2027-03-04', '2027-03-03', '2027-03-02']);
  });
});

describe('endorsements', () => {
  it('lets an endorsed student book solo', async () => {
    const student = await school.addPilot({ role: 'student' });

    await recordEndorsement(instructor, student.id);

    expect(await getErrorCode(school.addBooking(student, { aircraftId }))).toBeNull();
  });

  it('revokes the earlier endorsements for the type too', async () => {
    await recordEndorsement(instructor, pilot.id, school.getDate(-10));
    const { endorsementId } = await recordEndorsement(instructor, pilot.id);

    await school.callOperation(instructor, 'revokeEndorsement', { endorsementId });

    expect(await school.readRecord('members', pilot.id)).toMatchObject({ soloEndorsed: false });
  });

  it('lets nobody endorse themself', async () => {
    expect(await getErrorCode(recordEndorsement(instructor, instructor.id))).toBe('self_attestation');
  });

  it('refuses an admin who does not teach', async () => {
    expect(await getErrorCode(recordEndorsement(admin, pilot.id))).toBe('forbidden');
  });
});
