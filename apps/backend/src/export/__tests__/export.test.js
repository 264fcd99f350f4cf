import { omit, pick, sortBy } from 'es-toolkit';
import Papa from 'papaparse';
import { commitRows, previewCsv } from '../../../test/importCsv.js';
import { createScenario, NOW, setUpServices } from '../../../test/scenario.js';
import { School } from '../../../test/School.js';

const services = setUpServices();
let school;
let admin;
let pilot;
let instructor;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, pilot, instructor, aircraftId } = await createScenario(services));
});

const COMPARED_FIELDS = [
  'fullName',
  'email',
  'phone',
  'role',
  'billingAccountNo',
  'active',
  'canInstruct',
  'soloEndorsed',
];

async function exportRows(operation, input) {
  const { text } = await school.callOperation(admin, operation, input);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

/** Returns the members of `source` other than admins, with their currency and without ids or verification, which an import resets. */
async function listMembers(source) {
  const members = (await source.listRecords('members')).filter(({ role }) => role !== 'admin');
  return Promise.all(
    sortBy(members, ['fullName']).map(async (member) => {
      const { currency } = await source.readRecord('memberProfiles', member.id);
      return {
        ...pick(member, COMPARED_FIELDS),
        ...omit(currency, ['unverifiedItems', 'verifiedMedicalExpiresAt', 'verifiedFlightReviewExpiresAt']),
        endorsements: sortBy(currency.endorsements, ['aircraftType']),
      };
    }),
  );
}

async function importIntoEmptySchool() {
  const target = await School.create(services, { now: NOW });
  const { text } = await school.callOperation(admin, 'exportMembers');
  const { importJobId, rows } = await previewCsv(target, text);
  await commitRows(target, { importJobId, rows: rows.filter(({ role }) => role !== 'admin') });
  return target;
}

function recordEndorsement(fields) {
  return school.callOperation(instructor, 'recordEndorsement', { memberId: pilot.id, date: '2027-01-05', ...fields });
}

describe('exportMembers', () => {
  it.each([
    [{ fullName: 'Ridge Survey, North', email: null, billingAccountNo: '00123', active: false }],
    [{ fullName: '=SUM(A1) "Ace"', phone: '+1 555 0100', billingAccountNo: "'-7" }],
    [{ fullName: 'Inés de la Cruz', role: 'dispatcher', canInstruct: true }],
    [{ fullName: 'Chris Null' }],
  ])('imports %j back unchanged', async (fields) => {
    await school.addPilot(fields);

    expect(await listMembers(await importIntoEmptySchool())).toEqual(await listMembers(school));
  });

  it.each([
    [[{ aircraftType: 'Cessna 172' }, { aircraftType: 'PA-28', date: '2027-02-01', expiresAt: '2028-01-31' }]],
    [[{ aircraftType: 'Cessna 172, G1000' }]],
  ])('imports the endorsements %j back unchanged', async (endorsements) => {
    for (const endorsement of endorsements) {
      await recordEndorsement(endorsement);
    }

    expect(await listMembers(await importIntoEmptySchool())).toEqual(await listMembers(school));
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps %s as text', async (phone) => {
    await school.addMember({ phone });

    expect(await exportRows('exportMembers')).toContainEqual(expect.objectContaining({ Phone: `'${phone}` }));
  });
});

describe('exportFlights', () => {
  beforeEach(async () => {
    const bookingId = await school.addBooking(pilot, { aircraftId, ...school.getInterval('21:00', '23:00') });
    await school.completeFlight(bookingId);
    await school.addBooking(pilot, { aircraftId });
  });

  it('lists the completed flights of a local date', async () => {
    expect(await exportRows('exportFlights', { firstDate: '2027-03-11', lastDate: '2027-03-11' })).toMatchObject([
      { Start: '9:00 PM', Pilot: 'Maya Chen', Aircraft: 'N172SP', 'Hobbs time': '1.5' },
    ]);
  });

  it('omits a flight before the range', async () => {
    expect(await exportRows('exportFlights', { firstDate: '2027-03-12', lastDate: '2027-03-31' })).toEqual([]);
  });
});

it("exports the date of each of the organization's own items", async () => {
  const definition = { label: 'Insurance', validity: 'date', entryRole: 'member', blocksSolo: false };
  const { definitionId } = await school.callOperation(admin, 'saveCurrencyDefinition', definition);
  await school.callOperation(pilot, 'saveCurrencyItem', {
    memberId: pilot.id,
    kind: 'custom',
    definitionId,
    expiresAt: '2027-12-31',
  });

  expect(await exportRows('exportMembers')).toContainEqual(
    expect.objectContaining({ 'E-mail': pilot.email, 'Insurance expires': '2027-12-31' }),
  );
});
