import { DomainError, LIMITS } from '@ramplight/domain';
import { isEqual, orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { removeFormulaEscape } from './formulaEscape.js';
import { matchColumns } from './matchColumns.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 30;

// The first bytes of a ZIP container (.xlsx, .ods, .numbers) and of an OLE container (.xls).
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

function decodeText(bytes) {
  if (bytes.length > LIMITS.importFileBytes) {
    throw new DomainError('file_too_large', 'File exceeds the size limit', { byteCount: bytes.length });
  }
  if (WORKBOOK_SIGNATURES.includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'))) {
    throw new DomainError('file_is_workbook', 'File is a spreadsheet workbook, not CSV');
  }
  const text = new TextDecoder().decode(bytes);
  if (text.includes('\0')) {
    throw new DomainError('file_not_utf8', 'File contains NUL characters');
  }
  // Excel hides a leading "sep=;" line, so it does not count as a row.
  return text.replace(/\r\n?/g, '\n').replace(/^sep=.\n/i, '');
}

/** Also replaces non-breaking spaces and removes zero-width characters, which pasted text often carries. */
function cleanCell(cell) {
  const text = cell
    .normalize()
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ');
  return removeFormulaEscape(text.trim());
}

/** Title rows defeat a delimiter guess, so the header is the row and delimiter that match the most fields. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      matchCount: Object.keys(matchColumns(cells)).length,
      cellCount: cells.filter((cell) => cell.trim()).length,
    })),
  );
  return orderBy(candidates, ['matchCount', 'cellCount'], ['desc', 'desc'])[0];
}

/** Returns the headers of a CSV file and its records below them as { rowNumber, cells }, without blank rows. */
export function readTable(bytes) {
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new DomainError('file_empty', 'File has no content');
  }
  const { delimiter, rowIndex: headerIndex } = findHeader(text);
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n', transform: cleanCell });
  if (errors.length > 0) {
    throw new DomainError('file_unclosed_quote', 'Quoted cell is malformed', { rowNumber: errors[0].row + 1 });
  }

  const headers = data[headerIndex];
  const records = data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some(Boolean) && !isEqual(cells, headers));
  if (records.length === 0) {
    throw new DomainError('file_empty', 'File has no rows below its header');
  }
  return { headers, records };
}
