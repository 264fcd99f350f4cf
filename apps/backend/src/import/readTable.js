import { DomainError, LIMITS } from '@ramplight/domain';
import { compact, isEqual, maxBy, orderBy, partition, sumBy } from 'es-toolkit';
import { removeFormulaEscape } from './formulaEscape.js';
import { matchColumns, normalizeWords } from './matchColumns.js';
import { readCsv } from './readCsv.js';
import { readWorkbook } from './readWorkbook.js';

const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 1000;
const MAX_LISTED_ROW_COUNT = 50;
const MAX_ROW_TEXT_LENGTH = 100;

// U+FFFD stands for a letter that could not be decoded.
const LETTER_OR_DIGIT = /[\p{L}\p{N}\uFFFD]/u;

// The first bytes of a ZIP container (.xlsx, .ods, .numbers) and of an OLE container (.xls).
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

// These are values as often as they are headers, so they do not show that a row is the header.
const VALUE_WORD =
  /^(student|pilot|instructor|cfi|mechanic|customer|client|member|user|active|enabled|tailwheel|cancell?ed|first|last)$/;
const DATA_CELL = /@|^[\d\s()+.,:/-]{3,}([ap]m?)?$/i;

const TOTAL_LABEL = /^(grand |sub-? ?)?totals?(:.*| (for|of) .*| (\w+s|people|count|staff|aircraft)(:? \d+|:)?)?$/i;
const PAGE_LABEL = /^page \d+( ?(of|\/) ?\d+)?$/i;

/**
 * Also replaces non-breaking spaces and removes zero-width characters, which pasted text often carries, and the ="…"
 * that keeps leading zeros in a spreadsheet. Truncation bounds the parsing time of a cell, and leaves it too long for
 * any field.
 */
function cleanCell(cell) {
  if (cell === '') {
    return cell;
  }
  const text = cell
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  return removeFormulaEscape(text.replace(/^="([^"]*)"$/, '$1'))
    .slice(0, LIMITS.noteLength)
    .normalize();
}

function cleanRow(cells) {
  return cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
}

/** Returns { rowIndex, score } for the first row that looks most like a header. A score below 1 shows nothing. */
function findHeader(rows, headerPatterns) {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(cleanRow)
    .map((cells, rowIndex) => {
      const matchedCells = Object.values(matchColumns(cells, headerPatterns)).map((index) => cells[index]);
      const clearCount = matchedCells.filter((cell) => !VALUE_WORD.test(normalizeWords(cell))).length;
      return {
        rowIndex,
        score: clearCount - cells.filter((cell) => DATA_CELL.test(cell)).length,
        width: compact(cells).length,
      };
    });
  return orderBy(candidates, ['score', 'width'], ['desc', 'desc'])[0] ?? { rowIndex: 0, score: 0 };
}

/** Rates rows first by their header, and then by their number of cells. */
function rateRows(rows, headerPatterns) {
  const cellCount = sumBy(rows.slice(0, HEADER_SEARCH_ROW_COUNT), (cells) => Math.min(cells.length, MAX_COLUMN_COUNT));
  return Math.max(0, findHeader(rows, headerPatterns).score) * MAX_COLUMN_COUNT * HEADER_SEARCH_ROW_COUNT + cellCount;
}

/** Returns the `rows` of a CSV file, or of the chosen sheet of a workbook, which by default is the one that fits best. */
async function readRows(bytes, headerPatterns, chosenSheetIndex) {
  if (bytes.length > LIMITS.importFileBytes) {
    throw new DomainError('file_too_large', 'File exceeds the size limit', { byteCount: bytes.length });
  }
  const rateSheet = (rows) => rateRows(rows, headerPatterns);
  if (!WORKBOOK_SIGNATURES.includes(Buffer.from(bytes.subarray(0, 4)).toString('hex'))) {
    return {
      rows: readCsv(bytes, { previewRowCount: HEADER_SEARCH_ROW_COUNT, rateRows: rateSheet }),
      sheetNames: [],
      sheetIndex: null,
    };
  }
  const sheets = await readWorkbook(bytes);
  const sheet = sheets[chosenSheetIndex] ?? maxBy(sheets, ({ rows }) => rateSheet(rows));
  return { rows: sheet?.rows ?? [], sheetNames: sheets.map(({ name }) => name), sheetIndex: sheets.indexOf(sheet) };
}

/** Reports end their pages with a total, a page number, or the time at which they were printed. */
function isReportFooter(cells) {
  const [firstValue, ...otherValues] = compact(cells);
  const isLabel = TOTAL_LABEL.test(firstValue) || cells.some((cell) => PAGE_LABEL.test(cell));
  return (
    (isLabel && !cells.some((cell) => cell.includes('@'))) || (otherValues.length === 0 && /\d:\d\d/.test(firstValue))
  );
}

/** An unquoted delimiter, as in the name Wu, Lena, moves every later value of its row into the wrong column. */
function assertNoExtraCells(records, headers, layout) {
  const shiftedRecord = headers.length > 0 && records.find(({ cells }) => cells.slice(headers.length).some(Boolean));
  if (shiftedRecord) {
    throw new DomainError('file_extra_cells', 'Row has more cells than the header', {
      ...layout,
      rowNumber: shiftedRecord.rowNumber,
    });
  }
}

function describeRows(records) {
  return records
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map(({ rowNumber, cells }) => ({ rowNumber, text: compact(cells).join(', ').slice(0, MAX_ROW_TEXT_LENGTH) }));
}

/**
 * Reads a CSV or .xlsx file. Returns its `headers`, its data rows as `records` of { rowNumber, cells }, and the `layout`
 * from which the user can choose another sheet or header row. An error about the content carries that layout too.
 */
export async function readTable(bytes, headerPatterns, options) {
  const { rows, ...sheets } = await readRows(bytes, headerPatterns, options.sheetIndex);
  const header = findHeader(rows, headerPatterns);
  const headerRowNumber = options.headerRowNumber ?? (header.score > 0 ? header.rowIndex + 1 : null);
  const filledRows = rows
    .map((cells, index) => ({ rowNumber: index + 1, cells: cleanRow(cells) }))
    .filter(({ cells }) => cells.some((cell) => LETTER_OR_DIGIT.test(cell)));
  const layout = { ...sheets, headerRowNumber, firstRows: describeRows(filledRows.slice(0, HEADER_SEARCH_ROW_COUNT)) };
  if (filledRows.length > 0 && headerRowNumber === null) {
    throw new DomainError('header_row_unknown', 'No row is recognizable as the header', layout);
  }

  const headers = cleanRow(rows[headerRowNumber - 1] ?? []);
  const [records, skippedRows] = partition(
    filledRows.filter(({ rowNumber }) => rowNumber !== headerRowNumber),
    ({ rowNumber, cells }) => rowNumber > headerRowNumber && !isEqual(cells, headers) && !isReportFooter(cells),
  );
  if (records.length === 0) {
    throw new DomainError('file_empty', 'File has no rows below its header', layout);
  }
  assertNoExtraCells(records, headers, layout);
  return {
    headers,
    records,
    layout: { ...layout, skippedRows: describeRows(skippedRows), skippedRowCount: skippedRows.length },
  };
}
