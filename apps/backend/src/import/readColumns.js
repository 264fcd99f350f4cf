import { DomainError } from '@ramplight/domain';
import { compact, memoize, pickBy, range, uniq } from 'es-toolkit';
import { matchColumns } from './matchColumns.js';
import { clearEmptyMarker, parseBoolean, splitList } from './parseCells.js';
import { detectDateOrder, parseDateCell } from './parseDates.js';
import { readTable } from './readTable.js';

const SAMPLE_COUNT = 2;
const SAMPLE_SEARCH_ROW_COUNT = 200;

function listSampleCells(records, index) {
  return compact(records.slice(0, SAMPLE_SEARCH_ROW_COUNT).map(({ cells }) => clearEmptyMarker(cells[index] ?? '')));
}

function describeColumns({ headers, records }) {
  const columnCount = Math.max(
    headers.length,
    ...records.slice(0, SAMPLE_SEARCH_ROW_COUNT).map(({ cells }) => cells.length),
  );
  return range(columnCount)
    .map((index) => ({
      index,
      header: headers[index] ?? '',
      samples: listSampleCells(records, index).slice(0, SAMPLE_COUNT),
    }))
    .filter(({ header, samples }) => header || samples.length > 0);
}

/** A header such as "Instructor" can also stand above names, so a yes/no field needs a column with a yes or a no. */
function matchFields({ headers, records }, { headerPatterns, flagFields = [] }) {
  function holdsFlags(index) {
    const cells = listSampleCells(records, index);
    return cells.length === 0 || cells.some((cell) => typeof parseBoolean(cell) === 'boolean');
  }
  return pickBy(
    matchColumns(headers, headerPatterns),
    (index, field) => !flagFields.includes(field) || holdsFlags(index),
  );
}

/** A column's own values decide its order. Failing that, the file's other date columns do, and then the user's answer. */
function resolveDateOrders(cellsByField, answers = {}) {
  const fileDateOrder = detectDateOrder(Object.values(cellsByField).flat()).dateOrder;
  const dateOrders = {};
  const dateQuestions = [];
  for (const [field, cells] of Object.entries(cellsByField)) {
    const { dateOrder, sample } = detectDateOrder(cells);
    dateOrders[field] = dateOrder ?? fileDateOrder ?? answers[field] ?? null;
    if (!dateOrder && !fileDateOrder) {
      dateQuestions.push({ field, sample, dateOrder: dateOrders[field] });
    }
  }
  return { dateOrders, dateQuestions };
}

/**
 * Reads a file and matches its columns to the fields of `format`: { headerPatterns, requiredFields, dateFields,
 * flagFields, maxRowCount }, where each entry of `requiredFields` lists alternatives. Returns the data rows as
 * `records` of { rowNumber, getCell(field), getDate(field, monthDay), parseDate(text, field, monthDay) }, the
 * `rowCount` before `maxRowCount`, and the `layout` for the user to check.
 */
export async function readColumns(bytes, format, options) {
  const table = await readTable(bytes, format.headerPatterns, options);
  const columnMapping = options.columnMapping ?? matchFields(table, format);
  const layout = { ...table.layout, columns: describeColumns(table), columnMapping };
  const missingFields = format.requiredFields.find((fields) =>
    fields.every((field) => columnMapping[field] === undefined),
  );
  if (missingFields) {
    throw new DomainError('column_missing', 'No column is matched to a required field', {
      ...layout,
      field: missingFields[0],
    });
  }

  const tableRecords = table.records.slice(0, format.maxRowCount);
  const getCell = ({ cells }, field) => clearEmptyMarker(cells[columnMapping[field]] ?? '');
  const listDateCells = (field) =>
    uniq(uniq(tableRecords.map((record) => getCell(record, field))).flatMap((cell) => splitList(cell)));
  const { dateOrders, dateQuestions } = resolveDateOrders(
    Object.fromEntries(format.dateFields.map((field) => [field, listDateCells(field)])),
    options.dateOrders,
  );
  // Parsing a date is slow, and a file repeats few of them many times.
  const parseKey = memoize((key) => parseDateCell(...JSON.parse(key)));
  const parseDate = (text, field, monthDay = null) =>
    text ? parseKey(JSON.stringify([text, dateOrders[field], monthDay])) : null;
  const records = tableRecords.map((record) => ({
    rowNumber: record.rowNumber,
    getCell: (field) => getCell(record, field),
    getDate: (field, monthDay) => parseDate(getCell(record, field), field, monthDay),
    parseDate,
  }));
  return { records, rowCount: table.records.length, layout: { ...layout, dateQuestions } };
}

export function buildTooLargeError(rowCount, fittingRowCount) {
  return new DomainError('import_too_large', 'Rows exceed the limit of one import', { rowCount, fittingRowCount });
}
