import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { commitRows, previewCsv } from '../../../test/importCsv.js';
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
    await commitRows(school, await previewCsv(school, CSV_TEXT, requestId));

    await previewCsv(school, CSV_TEXT, requestId);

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
  });
});
