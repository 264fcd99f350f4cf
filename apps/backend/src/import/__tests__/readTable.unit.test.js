import { LIMITS } from '@ramplight/domain';
import { range } from 'es-toolkit';
import { parseMemberFile } from '../parseMemberFile.js';

const CLEAN_TEXT =
  'Name,Email,Role,Account number\nInés Duarte,ines@example.com,pilot,00417\nOmar Haddad,omar@example.com,student,418\n';
const CLEAN_ROWS = [
  { fullName: 'Inés Duarte', email: 'ines@example.com', role: 'pilot', billingAccountNo: '00417', errorCodes: [] },
  { fullName: 'Omar Haddad', email: 'omar@example.com', role: 'student', billingAccountNo: '418', errorCodes: [] },
];

function parseText(text, options) {
  return parseMemberFile(Buffer.from(text), { today: '2027-03-10', ...options });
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
  ])('reads a file with %s like the clean file', async (_, changeText) => {
    expect((await parseText(changeText(CLEAN_TEXT))).rows).toMatchObject(CLEAN_ROWS);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await parseText('People\n\nName,Notes\nLena Wu,"two\nlines"\n\nOmar Haddad,');

    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it('uses any column as the account number', async () => {
    expect(
      (await parseText(CLEAN_TEXT, { columnMapping: { fullName: 0, billingAccountNo: 0 } })).rows[0].billingAccountNo,
    ).toBe('Inés Duarte');
  });

  it.each([
    ['Medical (class)', { medicalClass: 1 }],
    ['Medical (exam date)', {}],
    ['Flight review (due)', {}],
    ['Flight review (MM/DD/YYYY)', { flightReviewLastDate: 1 }],
  ])('matches the header %s as %j', async (header, expected) => {
    expect((await parseText(`Name,${header}\nLena Wu,`)).columnMapping).toEqual({ fullName: 0, ...expected });
  });

  it.each([
    ['an empty file', ' \n', 'file_empty'],
    ['a header without rows', 'Name,Email\n', 'file_empty'],
    ['a header with only a footer', 'Name,Email\nTotal,0', 'file_empty'],
    ['a workbook', Buffer.from('504b030414000600', 'hex'), 'file_is_workbook'],
    ['UTF-16', Buffer.from(CLEAN_TEXT, 'utf16le'), 'file_not_utf8'],
    ['an unclosed quote', 'Name\n"Lena Wu\nOmar Haddad', 'file_unclosed_quote'],
    ['an unquoted comma in a name', 'Name,Account\nWu, Lena,417', 'file_extra_cells'],
    ['a file without a name column', 'Email\nlena@example.com', 'column_missing'],
    ['a file without a header', 'Lena Wu,Student,Active\nOmar Haddad,Pilot,Active', 'header_row_unknown'],
    ['millions of empty lines between rows', `Name${'\n'.repeat(4_000_000)}Lena Wu`, 'file_too_many_rows'],
    ['a file past the size limit', 'a'.repeat(LIMITS.importFileBytes + 1), 'file_too_large'],
  ])('refuses %s', async (_, content, code) => {
    await expect(parseText(content)).rejects.toMatchObject({ code });
  });

  it('says how many rows fit', async () => {
    const text = ['Name', ...range(2501).map((index) => `Pilot ${index}`)].join('\n');

    await expect(parseText(text)).rejects.toMatchObject({
      code: 'import_too_large',
      details: { rowCount: 2501, fittingRowCount: 2500 },
    });
  });

  it('does not take a row of values for the header', async () => {
    const text = 'Name,Kind,Standing\nLena Wu,Renter,Good\nOmar Haddad,Student,Active';

    expect((await parseText(text)).rows).toHaveLength(2);
  });

  it('reads every row of a file that is said to have no header', async () => {
    const options = { headerRowNumber: 0, columnMapping: { fullName: 0 } };

    expect((await parseText('Lena Wu,Student\nOmar Haddad,Pilot', options)).rows).toHaveLength(2);
  });

  it('lists the totals and page numbers that it skips', async () => {
    expect(await parseText(`${CLEAN_TEXT}Total Students,2\nPage 1 of 1`)).toMatchObject({
      rows: CLEAN_ROWS,
      skippedRows: [{ rowNumber: 4 }, { rowNumber: 5 }],
    });
  });
});
