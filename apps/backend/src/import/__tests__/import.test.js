import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { estimateStoredSize, MAX_COMMIT_BYTES } from '../../../test/estimateCommitSize.js';
import { commitRows, importCsv, previewCsv } from '../../../test/importCsv.js';
import { readAllDocuments } from '../../../test/readAllDocuments.js';
import { createScenario, getErrorCode, setUpServices } from '../../../test/scenario.js';

const services = setUpServices();
let school;
let admin;
let aircraftId;

beforeEach(async () => {
  ({ school, admin, aircraftId } = await createScenario(services));
});

const CSV_TEXT = 'Name,Email,Account\nInes Duarte,ines@example.com,417\nOmar Haddad,omar@example.com,418';

async function listImportedNames() {
  const members = await school.listRecords('members');
  return members
    .filter(({ userId }) => !userId)
    .map(({ fullName }) => fullName)
    .sort();
}

describe('previewImport', () => {
  it('stores row numbers and codes, and no personal data', async () => {
    await previewCsv(school, `${CSV_TEXT}\nLena Wu,lena@example.com,417`);

    expect(await school.listRecords('importJobs')).toMatchObject([
      { rows: 3, state: 'previewed', errors: [{ rowNumber: 4, errorCodes: ['duplicate_account_no'] }] },
    ]);
    expect(JSON.stringify(await readAllDocuments(school))).not.toMatch(/Duarte|Lena|lena@/);
  });

  it('names the member that a row duplicates', async () => {
    const { rows } = await previewCsv(school, `Name,Email\nA. Stone,${admin.email.toUpperCase()}`);

    expect(rows[0].errors).toMatchObject([{ code: 'duplicate_email', otherMemberName: 'Avery Stone' }]);
  });

  it('does not reopen a committed job when its request is repeated', async () => {
    const requestId = randomUUID();
    await commitRows(school, await previewCsv(school, CSV_TEXT, { requestId }));

    await previewCsv(school, CSV_TEXT, { requestId });

    expect(await school.listRecords('importJobs')).toMatchObject([{ state: 'committed', importedCount: 2 }]);
  });
});

describe('commitImport', () => {
  it('lets an imported student fly solo on the first day', async () => {
    const preview = await previewCsv(
      school,
      'Name,Role,Medical expires,Endorsed types,Endorsement date\nOmar Haddad,student,2029-01-31,Cessna 172,2027-03-01',
    );

    const { memberIds } = await commitRows(school, preview);

    expect(await getErrorCode(school.addBooking(admin, { aircraftId, memberId: memberIds[0] }))).toBeNull();
  });

  it('writes no row when a conflict arises after the preview', async () => {
    const preview = await previewCsv(school, CSV_TEXT);
    await school.addMember({ billingAccountNo: '418' });

    expect(await getErrorCode(commitRows(school, preview))).toBe('import_has_errors');
    expect(await listImportedNames()).toEqual([]);
  });

  it('imports a row that was fixed after a failed commit', async () => {
    const preview = await previewCsv(school, `${CSV_TEXT}\nLena Wu,lena@example.com,417`);
    expect(await getErrorCode(commitRows(school, preview))).toBe('import_has_errors');
    preview.rows[2].billingAccountNo = '419';

    expect(await commitRows(school, preview)).toMatchObject({ importedCount: 3 });
  });

  it('refuses a row that the client changed to an admin', async () => {
    const preview = await previewCsv(school, CSV_TEXT);
    preview.rows[0].role = 'admin';

    expect(await getErrorCode(commitRows(school, preview))).toBe('import_has_errors');
  });

  it('imports once for a double tap', async () => {
    const preview = await previewCsv(school, CSV_TEXT);

    const [firstResult, secondResult] = await Promise.all([commitRows(school, preview), commitRows(school, preview)]);

    expect(secondResult).toEqual(firstResult);
    expect(await listImportedNames()).toEqual(['Ines Duarte', 'Omar Haddad']);
  });

  it('previews and commits a file at the limit', async () => {
    const lines = range(2500).map((index) => `Pilot ${index},pilot${index}@example.com,555-0100,A${index}`);
    const preview = await previewCsv(school, ['Name,Email,Phone,Account', ...lines].join('\n'));

    await commitRows(school, preview);

    expect(await listImportedNames()).toHaveLength(2500);
    expect(await estimateStoredSize(school, ['members', 'memberProfiles'])).toBeLessThan(MAX_COMMIT_BYTES);
  });

  it("stores the school's own items", async () => {
    await school.callOperation(admin, 'saveCurrencyDefinition', {
      label: 'Insurance',
      validity: 'date',
      entryRole: 'member',
      blocksSolo: false,
    });

    await importCsv(school, 'people', 'Name,Insurance expires\nLena Wu,2027-08-01');

    expect(await school.listRecords('currencyItems')).toContainEqual(
      expect.objectContaining({ label: 'Insurance', expiresAt: '2027-08-01', verified: false }),
    );
  });
});

describe('filling in a member', () => {
  const MEMBER_TEXT =
    'Name,Email,Phone,Account,Role,Medical expires,Flight review\nLena Wu,lena@example.com,555-0100,999,CFI,2029-01-31,2026-06-01';

  async function fillIn(member) {
    const preview = await previewCsv(school, MEMBER_TEXT);
    await commitRows(school, { ...preview, rows: [{ ...preview.rows[0], memberId: member.id }] });
  }

  it('sets only the fields that are empty', async () => {
    const member = await school.addMember({ fullName: 'Lena Wu', email: 'lena@example.com', billingAccountNo: '417' });

    await fillIn(member);

    expect(await school.readRecord('members', member.id)).toMatchObject({
      phone: '555-0100',
      billingAccountNo: '417',
      role: 'pilot',
    });
  });

  it('adds only the items that they lack', async () => {
    const member = await school.addPilot({
      fullName: 'Lena Wu',
      email: 'lena@example.com',
      medicalExpiresAt: '2027-06-30',
      flightReviewDate: null,
    });

    await fillIn(member);

    expect((await school.readRecord('memberProfiles', member.id)).currency).toMatchObject({
      medicalExpiresAt: '2027-06-30',
      flightReviewDate: '2026-06-01',
    });
  });

  it('is refused for a member with another name', async () => {
    const parent = await school.addMember({ fullName: 'Tom Wu', email: 'lena@example.com' });

    expect(await getErrorCode(fillIn(parent))).toBe('import_has_errors');
  });
});

describe('aircraft', () => {
  const AIRCRAFT_HEADER = 'Tail number,Type,Class,Hobbs,Tach,Last annual,Last 100-hour tach';

  it('are stored with their inspections', async () => {
    await importCsv(school, 'aircraft', `${AIRCRAFT_HEADER}\nN52PA,Piper Archer,ASEL,3412.6,2980.1,2026-11-02,2950`);

    expect((await school.listRecords('aircraft')).find(({ registration }) => registration === 'N52PA')).toMatchObject({
      aircraftClass: 'asel',
      hobbs: 3412.6,
      inspections: [
        { kind: 'annual', lastDate: '2026-11-02' },
        { kind: 'hundred_hour', lastInspectionHours: 2950 },
      ],
    });
  });

  it('are refused when the registration was added after the preview', async () => {
    const preview = await previewCsv(school, `${AIRCRAFT_HEADER}\nN52PA,Piper Archer,ASEL,1,1,,`, { kind: 'aircraft' });
    await school.addAircraft({ registration: 'N-52PA' });

    expect(await getErrorCode(commitRows(school, preview))).toBe('import_has_errors');
  });
});
