import { LIMITS } from '@ramplight/domain';
import { buildDateCell, buildWorkbook } from '../../../test/buildWorkbook.js';
import { parseMemberFile } from '../parseMemberFile.js';

const TWO_SHEETS = buildWorkbook({
  Notes: [['Exported on Monday']],
  Members: [
    ['Name', 'Account', 'Medical expires'],
    ['Lena Wu', 417, buildDateCell(46843)],
  ],
  Former: [['Name'], ['Omar Haddad']],
});

it('reads the sheet that fits best', async () => {
  expect(await parseMemberFile(TWO_SHEETS)).toMatchObject({
    sheetNames: ['Notes', 'Members', 'Former'],
    sheetIndex: 1,
    rows: [{ fullName: 'Lena Wu', billingAccountNo: '417', medicalExpiresAt: '2028-03-31' }],
  });
});

it('reads the chosen sheet', async () => {
  expect((await parseMemberFile(TWO_SHEETS, { sheetIndex: 2 })).rows).toMatchObject([{ fullName: 'Omar Haddad' }]);
});

it('reads a failed lookup as an empty cell', async () => {
  const workbook = buildWorkbook({
    Members: [
      ['Name', 'Account'],
      ['Lena Wu', { xml: 't="e"><v>#N/A</v>' }],
    ],
  });

  expect((await parseMemberFile(workbook)).rows).toMatchObject([{ billingAccountNo: null }]);
});

it.each([
  ['that unpacks past the limit', ' '.repeat(LIMITS.importUnpackedBytes + 1), 'file_too_large'],
  [
    'with one very distant cell',
    '<worksheet><sheetData><row r="90000"><c r="XFD90000"><v>1</v></c></row></sheetData></worksheet>',
    'file_too_many_rows',
  ],
])('refuses a sheet %s', async (_, xml, code) => {
  await expect(parseMemberFile(buildWorkbook({ Members: xml }))).rejects.toMatchObject({ code });
});
