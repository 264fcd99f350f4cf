import { IMPORT_ROW_SCHEMAS } from '@ramplight/domain/schemas';
import { parseMemberFile } from '../parseMemberFile.js';

const CLEAN_TEXT =
  'Name,Email,Role,Account number\nInés Duarte,ines@example.com,pilot,00417\nOmar Haddad,omar@example.com,student,418\n';

function parseText(text, options) {
  return parseMemberFile(Buffer.from(text), { today: '2027-03-10', ...options });
}

/** Returns the row of a file that has a name and one other cell. */
async function parseCell(header, cell) {
  return (await parseText(`Name,${header}\nLena Wu,"${cell}"`)).rows[0];
}

describe('cells', () => {
  it.each([
    ['Name\n"Wu, Lena"', 'Lena Wu'],
    ['Name\n"Hale, Tom, Jr."', 'Tom Hale, Jr.'],
    ['Name\n"Aerial Maps, LLC"', 'Aerial Maps, LLC'],
    ['Name\n李明', '李明'],
    ['Last name,First name\nWu,Lena', 'Lena Wu'],
    ['Last name,First name\nNull,Chris', 'Chris Null'],
    ['Customer,First Name,Last Name\nAerial Maps,,', 'Aerial Maps'],
  ])('reads the name in %j', async (text, fullName) => {
    expect((await parseText(text)).rows).toMatchObject([{ fullName }]);
  });

  it.each([
    ['Role', 'CFI', { role: 'instructor' }],
    ['Role', 'Renter', { role: 'pilot' }],
    ['Role', 'Student Pilot', { role: 'student' }],
    ['Role', '', { role: 'pilot' }],
    ['Role', 'Student, Instructor', { role: 'instructor' }],
    ['Role', 'Renter;Student', { role: 'student' }],
    ['Role', 'Staff,Renter', { role: 'pilot' }],
    ['Role', 'Mechanic', { role: 'pilot', canMaintain: true }],
    ['Instructor', 'Yes', { role: 'instructor' }],
    ['Mechanic', 'Y', { canMaintain: true }],
    ['Certificate Type', 'Student', { role: 'student' }],
    ['Status', 'Pending', { active: false }],
    ['Account', '=""00123""', { billingAccountNo: '00123' }],
    ['Medical expires', '46843', { medicalExpiresAt: '2028-03-31' }],
    ['Medical expires', '02/2028', { medicalExpiresAt: '2028-02-29' }],
    ['Last FAA Flight Review', 'May 2026', { flightReviewLastDate: '2026-05-01' }],
    ['Active Status', 'Not-active', { active: false }],
    ['E-mail 1 - Value', 'lena@example.com ::: wu@example.com', { email: 'lena@example.com' }],
    ['Main Email', 'Lena <Lena@Example.com>; wu@example.com', { email: 'lena@example.com' }],
    ['Email', 'N/A', { email: null }],
    ['Phone', 'NULL', { phone: null }],
    ['Endorsed types', 'C172, PA-28', { endorsements: [{ aircraftType: 'C172' }, { aircraftType: 'PA-28' }] }],
    ['Solo endorsed', 'No', { endorsements: [] }],
  ])('reads %s "%s"', async (header, cell, expected) => {
    expect(await parseCell(header, cell)).toMatchObject({ ...expected, errorCodes: [] });
  });

  it.each([
    ['Email', 'lena@', 'invalid_email'],
    ['Email', 'lena,wu@example.com', 'invalid_email'],
    ['Role', 'Line crew', 'unknown_role'],
    ['Endorsed types', 'A;'.repeat(490), 'text_too_long'],
    ['Role', 'Administrator', 'admin_role'],
    ['Active', 'maybe', 'invalid_boolean'],
    ['Account', '1.23457E+11', 'rounded_number'],
    ['Medical class', '3rd', 'missing_medical_expiry'],
    ['Medical expires', '2028-02-30', 'invalid_date'],
    ['Last BFR', '2027-03-11', 'date_in_future'],
    ['Solo endorsed', 'Yes', 'missing_aircraft_type'],
  ])('reports %s "%s" as %s', async (header, cell, code) => {
    expect((await parseCell(header, cell)).errorCodes).toEqual([code]);
  });

  it('reports an undecodable character in its own row', async () => {
    expect((await parseText(Buffer.from(CLEAN_TEXT, 'latin1'))).rows).toMatchObject([
      { errorCodes: ['invalid_character'] },
      { errorCodes: [] },
    ]);
  });

  it('reports a row without a name', async () => {
    expect((await parseText('Name,Email\n,lena@example.com')).rows[0].errorCodes).toEqual(['missing_name']);
  });

  it('names the earlier row of each duplicate', async () => {
    expect((await parseText(`${CLEAN_TEXT}Lena Wu,INES@example.com,pilot,418`)).rows[2].errors).toMatchObject([
      { code: 'duplicate_email', otherRowNumber: 2 },
      { code: 'duplicate_account_no', otherRowNumber: 3 },
    ]);
  });

  it.each([
    ['Medical expires', ' 1:11'],
    ['Endorsed types', 'C172;'],
    ['Phone', '555;'],
  ])('shortens a very long %s cell to a row error that can be edited', async (header, fragment) => {
    const row = await parseCell(header, `${fragment.repeat(20_000)}\nx`);

    expect(row.errorCodes).toEqual(['text_too_long']);
    expect(IMPORT_ROW_SCHEMAS.people.safeParse(row).success).toBe(true);
  });
});

describe('people who may be here already', () => {
  const members = [{ id: 'lena', fullName: 'Lena Wu', email: 'wu@example.com', billingAccountNo: null }];

  it('warns about two rows that nothing tells apart', async () => {
    expect((await parseText('Name\nLena Wu\nLena Wu')).rows[1]).toMatchObject({
      errors: [],
      warnings: [{ code: 'possible_duplicate', otherRowNumber: 2 }],
    });
  });

  it('offers a namesake whom the row does not contradict', async () => {
    expect((await parseText('Name,Account\nLena Wu,417', { members })).rows[0].warnings).toMatchObject([
      { code: 'possible_duplicate', matchId: 'lena' },
    ]);
  });

  it('does not match a child to the parent whose address they share', async () => {
    const [error] = (await parseText('Name,Email\nTim Wu,wu@example.com', { members })).rows[0].errors;

    expect(error.code).toBe('duplicate_email');
    expect(error).not.toHaveProperty('matchId');
  });
});

it('only warns about an endorsement for no type in the fleet', async () => {
  expect(
    (await parseText('Name,Endorsements\nLena Wu,Complex', { fleet: [{ type: 'Cessna 172' }] })).rows,
  ).toMatchObject([{ errors: [], warnings: [{ code: 'unknown_aircraft_type' }] }]);
});

it('refuses a name of invisible characters', async () => {
  expect((await parseText('Name,Email\n\u2060\u3164,lena@example.com')).rows[0].errorCodes).toEqual(['missing_name']);
});

describe('dates', () => {
  const parseDates = (cells, options) =>
    parseText(['Name,Medical expires', ...cells.map((cell) => `Lena Wu,${cell}`)].join('\n'), options);

  it.each([
    '2028-03-31',
    '2028/3/31',
    '3/31/2028',
    '31.03.28',
    '31-Mar-28',
    'March 31st, 2028',
    '20280331',
    '2028-03-31T00:00:00Z',
    '3/31/2028 12:00 AM',
  ])('reads %s', async (cell) => {
    expect((await parseCell('Medical expires', cell)).medicalExpiresAt).toBe('2028-03-31');
  });

  it.each([
    ['31/03/2028', '2028-04-05'],
    ['03/31/2028', '2028-05-04'],
  ])('reads 05/04/2028 above %s as %s', async (otherCell, expected) => {
    expect((await parseDates(['05/04/2028', otherCell])).rows[0].medicalExpiresAt).toBe(expected);
  });

  it('asks when day and month cannot be told apart', async () => {
    expect(await parseDates(['05/04/2028'])).toMatchObject({
      dateQuestions: [{ field: 'medicalExpiresAt', sample: '05/04/2028' }],
      rows: [{ errorCodes: ['invalid_date'] }],
    });
  });

  it('uses the answer', async () => {
    expect(
      (await parseDates(['05/04/2028'], { dateOrders: { medicalExpiresAt: 'day_first' } })).rows[0].medicalExpiresAt,
    ).toBe('2028-04-05');
  });
});
