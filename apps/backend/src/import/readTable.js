import { DomainError, LIMITS } from '@ramplight/domain';
import { isEqual, orderBy } from 'es-toolkit';
import Papa from 'papaparse';
import { removeFormulaEscape } from './formulaEscape.js';
import { matchColumns } from './matchColumns.js';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 1000;

// U+FFFD stands for a letter that could not be decoded.
const LETTER_OR_DIGIT = /[\p{L}\p{N}\uFFFD]/u;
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

/**
 * Also replaces non-breaking spaces and removes zero-width characters, which pasted text often carries. Truncation
 * bounds the parsing time of a cell, and leaves it too long for any field.
 */
function cleanCell(cell) {
  const text = cell.replace(/[\u200B\uFEFF]/g, '').replace(/[^\S\n]+/g, ' ');
  return removeFormulaEscape(text.trim()).slice(0, LIMITS.noteLength).normalize();
}

function cleanRow(cells) {
  return cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
}

/** Title rows defeat a delimiter guess, so the header is the row and delimiter that match the most fields. */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      matchCount: Object.keys(matchColumns(cells.slice(0, MAX_COLUMN_COUNT))).length,
      cellCount: cells.filter((cell) => cell.trim()).length,
    })),
  );
  return orderBy(candidates, ['matchCount', 'cellCount'], ['desc', 'desc'])[0];
}

/** Accounting reports end with a total, or with the time at which they were printed. */
function isReportFooter(cells) {
  const [firstValue, ...otherValues] = cells.filter(Boolean);
  return /^(grand )?totals?:?$/i.test(firstValue) || (otherValues.length === 0 && /\d:\d\d/.test(firstValue));
}

/** False for a blank row, a separator line, a repeated header and a footer. */
function isDataRow(cells, headers) {
  return cells.some((cell) => LETTER_OR_DIGIT.test(cell)) && !isEqual(cells, headers) && !isReportFooter(cells);
}

/** An unquoted delimiter, as in the name Wu, Lena, moves every later value of its row into the wrong column. */
function assertNoExtraCells(records, headers) {
  const shiftedRecord = records.find(({ cells }) => cells.slice(headers.length).some(Boolean));
  if (shiftedRecord) {
    throw new DomainError('file_extra_cells', 'Row has more cells than the header', {
      rowNumber: shiftedRecord.rowNumber,
    });
  }
}

/** Returns the headers of a CSV file and the data rows below them as { rowNumber, cells }. */
export function readTable(bytes) {
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new DomainError('file_empty', 'File has no content');
  }
  const { delimiter, rowIndex: headerIndex } = findHeader(text);
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  if (errors.length > 0) {
    throw new DomainError('file_unclosed_quote', 'Quoted cell is malformed', { rowNumber: errors[0].row + 1 });
  }

  const headers = cleanRow(data[headerIndex]);
  const records = data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cleanRow(cells) }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => isDataRow(cells, headers));
  if (records.length === 0) {
    throw new DomainError('file_empty', 'File has no rows below its header');
  }
  assertNoExtraCells(records, headers);
  return { headers, records };
}
