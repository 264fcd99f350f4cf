import { INSPECTION_PRESETS } from '@ramplight/domain';
import { pick } from 'es-toolkit';
import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

// In each test, `opened` holds the values with which a form opened before someone else saved.

const ANNUAL = { kind: 'annual', ...INSPECTION_PRESETS.annual, lastDate: '2026-03-05', isRequired: true };

const services = setUpServices();
let school, admin, pilot, instructor, aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

function saveForm(operation, opened, edits) {
  return school.callOperation(admin, operation, { ...opened, ...edits, openedValues: opened });
}

it('changes only the phone of a member whom someone else deactivated and renumbered', async () => {
  const opened = { ...pilot, memberId: pilot.id };
  await saveForm('updateMember', opened, { active: false, billingAccountNo: '777' });

  await saveForm('updateMember', opened, { phone: '555-0100' });

  expect(await school.readRecord('members', pilot.id)).toMatchObject({
    active: false,
    billingAccountNo: '777',
    phone: '555-0100',
  });
});

it('refuses a second edit of the same field and reports the stored value', async () => {
  const opened = { ...pilot, memberId: pilot.id };
  await saveForm('updateMember', opened, { phone: '555-0100' });

  await expect(saveForm('updateMember', opened, { phone: '555-0199' })).rejects.toMatchObject({
    code: 'record_changed',
    details: { storedValues: { phone: '555-0100' } },
  });
});

describe('an inspection', () => {
  let opened;

  beforeEach(async () => {
    opened = {
      aircraftId,
      ...ANNUAL,
      ...(await school.callOperation(admin, 'saveInspection', { aircraftId, ...ANNUAL })),
    };
  });

  const signOff = () => saveForm('saveInspection', opened, { lastDate: '2027-03-09', isNewSignOff: true });
  const makeAdvisory = () => saveForm('saveInspection', opened, { isRequired: false });

  it.each([
    ['a sign-off when an earlier edit form is saved', signOff, makeAdvisory],
    ['an edit when an earlier sign-off form is saved', makeAdvisory, signOff],
  ])('keeps %s', async (_, saveFirst, saveSecond) => {
    await saveFirst();

    await saveSecond();

    const { inspections } = await school.readRecord('aircraft', aircraftId);
    expect(inspections).toMatchObject([{ lastDate: '2027-03-09', isRequired: false }]);
  });
});

it('keeps both edits of the rules', async () => {
  await saveForm('updateOrganization', school.organization, { maxDaysAhead: 30 });

  await saveForm('updateOrganization', school.organization, { cancelNoticeHours: 12 });

  expect((await school.loadContext()).organization).toMatchObject({ maxDaysAhead: 30, cancelNoticeHours: 12 });
});

it('keeps a grounding when an earlier aircraft form is saved', async () => {
  const opened = pick(await school.readRecord('aircraft', aircraftId), ['status', 'rateCode']);
  await school.callOperation(admin, 'reportSquawk', { aircraftId, description: 'Flat tire', isGrounding: true });

  await school.callOperation(admin, 'updateAircraft', {
    aircraftId,
    changes: { ...opened, rateCode: 'DRY' },
    openedValues: opened,
  });

  expect(await school.readRecord('aircraft', aircraftId)).toMatchObject({ status: 'maintenance', rateCode: 'DRY' });
});

it.each([
  {
    operation: 'saveCurrencyDefinition',
    collectionPath: 'currencyDefinitions',
    getValues: () => ({ label: 'Insurance', validity: 'date', entryRole: 'member', blocksSolo: false }),
    edits: [{ blocksSolo: true }, { label: 'Liability' }],
  },
  {
    operation: 'saveCurrencyItem',
    collectionPath: 'currencyItems',
    getValues: () => ({ memberId: instructor.id, kind: 'day_landings', lastDate: '2027-03-01', count: 1 }),
    edits: [{ count: 2 }, { lastDate: '2027-03-02' }],
  },
  {
    operation: 'saveUnavailability',
    collectionPath: 'unavailabilities',
    getValues: () => ({ aircraftId, label: null, ...school.getInterval('10:00', '12:00') }),
    edits: [{ label: 'Oil change' }, { endAt: Date.parse('2027-03-11T20:00Z') }],
  },
])('keeps both edits through $operation', async ({ operation, collectionPath, getValues, edits }) => {
  const ids = await school.callOperation(admin, operation, getValues());
  const opened = { ...getValues(), ...ids };
  await saveForm(operation, opened, edits[0]);

  await saveForm(operation, opened, edits[1]);

  expect(await school.readRecord(collectionPath, Object.values(ids)[0])).toMatchObject({ ...edits[0], ...edits[1] });
});

it('does not send a typed token to a billing address that someone else saved', async () => {
  const opened = { isEnabled: false, url: 'https://first.example.com/' };
  await school.callOperation(admin, 'saveBillingLink', opened);
  await saveForm('saveBillingLink', opened, { url: 'https://second.example.com/' });

  expect(await getErrorCode(saveForm('saveBillingLink', opened, { token: 'secret' }))).toBe('record_changed');
});
