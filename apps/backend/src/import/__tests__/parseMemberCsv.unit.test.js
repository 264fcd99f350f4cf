import { importRowSchema, LIMITS } from '@ramplight/domain';
import { attempt, range } from 'es-toolkit';
import { parseMemberCsv } from '../parseMemberCsv.js';

const CLEAN_TEXT =
  'Name,Email,Role,Account number\nInés Duarte,ines@example.com,pilot,00417\nOmar Haddad,omar@example.com,student,418\n';
const CLEAN_ROWS = [
  { fullName: 'Inés Duarte', email: 'ines@example.com', role: 'pilot', billingAccountNo: '00417', errorCodes: [] },
  { fullName: 'Omar Haddad', email: 'omar@example.com', role: 'student', billingAccountNo: '418', errorCodes: [] },
];

function parseText(text, options) {
  return parseMemberCsv(Buffer.from(text), { today: '2027-03-10', ...options });
}

/** Returns the row of a file that has a name and one other cell. */
function parseCell(header, cell) {
  return parseText(`Name,${header}\nLena Wu,"${cell}"`).rows[0];
}

describe('file layout', () => {
  it.each([
    ['semicolons', (text) => text.replaceAll(',', ';')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['a sep= line', (text) => `sep=,\n${text}`],
    ['title rows', (text) => `Summit Aero, Inc.\nCustomer list\n\n${text}`],
    ['blank rows', (text) => text.replaceAll('\n', '\n,,,\n\n')],
    ['extra columns', (text) => text.replace(/^.+$/gm, ',$&,notes')],
    ['columns in reverse order', (text) => text.replace(/^.+$/gm, (line) => line.split(',').reverse().join(','))],
    ['other header wording', (text) => text.replace(/^.+/, 'CUSTOMER,E-mail address (main),User Type,Acct #')],
    ['padded cells', (text) => text.replaceAll(',', '\u00A0, ')],
    ['a repeated header', (text) => `${text}${text.split('\n')[0]}`],
    ['a report footer', (text) => `${text}TOTAL,,,\nPrinted at 10:42 AM\n`],
    ['separator lines', (text) => `\`\`\`\n${text}=====,-----\n\`\`\`\n`],
  ])('reads a file with %s like the clean file', (_, changeText) => {
    expect(parseText(changeText(CLEAN_TEXT)).rows).toMatchObject(CLEAN_ROWS);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { rows } = parseText('People\n\nName,Notes\nLena Wu,"two\nlines"\n\nOmar Haddad,');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('uses any column as the account number', () => {
    expect(
      parseText(CLEAN_TEXT, { columnMapping: { fullName: 0, billingAccountNo: 0 } }).rows[0].billingAccountNo,
    ).toBe('Inés Duarte');
  });

  it.each([
    ['Medical (class)', { medicalClass: 1 }],
    ['Medical (exam date)', {}],
    ['Flight review (due)', {}],
    ['Flight review (MM/DD/YYYY)', { flightReviewLastDate: 1 }],
  ])('matches the header %s as %j', (header, expected) => {
    expect(parseText(`Name,${header}\nLena Wu,`).columnMapping).toEqual({ fullName: 0, ...expected });
  });

  it.each([
    ['an empty file', ' \n', 'file_empty'],
    ['a header without rows', 'Name,Email\n', 'file_empty'],
    ['a header with only a footer', 'Name,Email\nTotal,0', 'file_empty'],
    ['a workbook', Buffer.from('504b030414000600', 'hex'), 'file_is_workbook'],
    ['UTF-16', Buffer.from(CLEAN_TEXT, 'utf16le'), 'file_not_utf8'],
    ['an unclosed quote', 'Name\n"Lena Wu\nOmar Haddad', 'file_unclosed_quote'],
    ['an unquoted comma in a name', 'Name,Account\nWu, Lena,417', 'file_extra_cells'],
    ['a file without a name column', 'Email\nlena@example.com', 'name_column_missing'],
    ['a file past the size limit', 'a'.repeat(LIMITS.importFileBytes + 1), 'file_too_large'],
  ])('refuses %s', (_, content, code) => {
    const [error] = attempt(() => parseText(content));

    expect(error).toMatchObject({ code });
  });

  it('says how many rows fit', () => {
    const [error] = attempt(() => parseText(['Name', ...range(2501).map((index) => `Pilot ${index}`)].join('\n')));

    expect(error).toMatchObject({ code: 'import_too_large', details: { rowCount: 2501, fittingRowCount: 2500 } });
  });
});

describe('cells', () => {
  it.each([
    ['Name\n"Wu, Lena"', 'Lena Wu'],
    ['Name\n"Hale, Tom, Jr."', 'Tom Hale, Jr.'],
    ['Name\n"Aerial Maps, LLC"', 'Aerial Maps, LLC'],
    ['Name\n李明', '李明'],
    ['Last name,First name\nWu,Lena', 'Lena Wu'],
    ['Last name,First name\nNull,Chris', 'Chris Null'],
    ['Customer,First Name,Last Name\nAerial Maps,,', 'Aerial Maps'],
  ])('reads the name in %j', (text, fullName) => {
    expect(parseText(text).rows).toMatchObject([{ fullName }]);
  });

  it.each([
    ['Role', 'CFI', { role: 'instructor' }],
    ['Role', 'Renter', { role: 'pilot' }],
    ['Role', 'Student Pilot', { role: 'student' }],
    ['Role', '', { role: 'pilot' }],
    ['Active Status', 'Not-active', { active: false }],
    ['E-mail 1 - Value', 'lena@example.com ::: wu@example.com', { email: 'lena@example.com' }],
    ['Main Email', 'Lena <Lena@Example.com>; wu@example.com', { email: 'lena@example.com' }],
    ['Email', 'N/A', { email: null }],
    ['Phone', 'NULL', { phone: null }],
    ['Endorsed types', 'C172, PA-28', { endorsements: [{ aircraftType: 'C172' }, { aircraftType: 'PA-28' }] }],
    ['Solo endorsed', 'No', { endorsements: [] }],
  ])('reads %s "%s"', (header, cell, expected) => {
    expect(parseCell(header, cell)).toMatchObject({ ...expected, errorCodes: [] });
  });

  it.each([
    ['Email', 'lena@', 'invalid_email'],
    ['Email', 'lena,wu@example.com', 'invalid_email'],
    ['Role', 'mechanic', 'unknown_role'],
    ['Role', 'Administrator', 'admin_role'],
    ['Active', 'maybe', 'invalid_boolean'],
    ['Account', '1.23457E+11', 'rounded_number'],
    ['Medical class', '3rd', 'missing_medical_expiry'],
    ['Medical expires', '2028-02-30', 'invalid_date'],
    ['Last BFR', '2027-03-11', 'date_in_future'],
    ['Solo endorsed', 'Yes', 'missing_aircraft_type'],
  ])('reports %s "%s" as %s', (header, cell, code) => {
    expect(parseCell(header, cell).errorCodes).toEqual([code]);
  });

  it('reports an undecodable character in its own row', () => {
    expect(parseText(Buffer.from(CLEAN_TEXT, 'latin1')).rows).toMatchObject([
      { errorCodes: ['invalid_character'] },
      { errorCodes: [] },
    ]);
  });

  it('reports a row without a name', () => {
    expect(parseText('Name,Email\n,lena@example.com').rows[0].errorCodes).toEqual(['missing_name']);
  });

  it('names the earlier row of each duplicate', () => {
    expect(parseText(`${CLEAN_TEXT}Lena Wu,INES@example.com,pilot,418`).rows[2].errors).toMatchObject([
      { code: 'duplicate_email', otherRowNumber: 2 },
      { code: 'duplicate_account_no', otherRowNumber: 3 },
    ]);
  });

  it.each([
    ['Medical expires', ' 1:11'],
    ['Endorsed types', 'C172;'],
    ['Phone', '555;'],
  ])('shortens a very long %s cell to a row error that can be edited', (header, fragment) => {
    const row = parseCell(header, `${fragment.repeat(20_000)}\nx`);

    expect(row.errorCodes).toEqual(['text_too_long']);
    expect(importRowSchema.safeParse(row).success).toBe(true);
  });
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
  ])('reads %s', (cell) => {
    expect(parseCell('Medical expires', cell).medicalExpiresAt).toBe('2028-03-31');
  });

  it.each([
    ['31/03/2028', '2028-04-05'],
    ['03/31/2028', '2028-05-04'],
  ])('reads 05/04/2028 above %s as %s', (otherCell, expected) => {
    expect(parseDates(['05/04/2028', otherCell]).rows[0].medicalExpiresAt).toBe(expected);
  });

  it('asks when day and month cannot be told apart', () => {
    expect(parseDates(['05/04/2028'])).toMatchObject({
      dateQuestions: [{ field: 'medicalExpiresAt', sample: '05/04/2028' }],
      rows: [{ errorCodes: ['invalid_date'] }],
    });
  });

  it('uses the answer', () => {
    expect(parseDates(['05/04/2028'], { dateOrders: { medicalExpiresAt: 'day_first' } }).rows[0].medicalExpiresAt).toBe(
      '2028-04-05',
    );
  });
});
