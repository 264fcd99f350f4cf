import { countRowsWithinLimit, DomainError, LIMITS, validateImportRows } from '@ramplight/domain';
import { matchColumns } from './matchColumns.js';
import {
  clearEmptyMarker,
  parseBoolean,
  parseEmail,
  parseMedicalClass,
  parseName,
  parseRole,
  splitList,
} from './parseCells.js';
import { detectDateOrder, parseDateCell } from './parseDates.js';
import { readTable } from './readTable.js';

const DATE_FIELDS = ['medicalExpiresAt', 'flightReviewLastDate', 'endorsementDate', 'endorsementExpiresAt'];
const NAME_FIELDS = ['fullName', 'firstName', 'lastName'];
const SAMPLE_COUNT = 2;
const SAMPLE_SEARCH_ROW_COUNT = 200;

function describeColumns({ headers, records }) {
  const sampleRecords = records.slice(0, SAMPLE_SEARCH_ROW_COUNT);
  return headers
    .map((header, index) => ({
      index,
      header,
      samples: sampleRecords
        .map(({ cells }) => cells[index])
        .filter(Boolean)
        .slice(0, SAMPLE_COUNT),
    }))
    .filter(({ header, samples }) => header || samples.length > 0);
}

/** A column's own values decide its order. Failing that, the file's other date columns do, and then the user's answer. */
function resolveDateOrders(listDateCells, answers = {}) {
  const fileDateOrder = detectDateOrder(DATE_FIELDS.flatMap(listDateCells)).dateOrder;
  const dateOrders = {};
  const dateQuestions = [];
  for (const field of DATE_FIELDS) {
    const { dateOrder, sample } = detectDateOrder(listDateCells(field));
    dateOrders[field] = dateOrder ?? fileDateOrder ?? answers[field] ?? null;
    if (!dateOrder && !fileDateOrder) {
      dateQuestions.push({ field, sample, dateOrder: dateOrders[field] });
    }
  }
  return { dateOrders, dateQuestions };
}

/** One date applies to every type. Several dates pair with the types in order. */
function parseEndorsements(getCell, dateOrders) {
  const getDate = (field, index) => {
    const dates = splitList(getCell(field));
    return parseDateCell(dates.length === 1 ? dates[0] : dates[index], dateOrders[field]);
  };
  const typesCell = getCell('endorsedTypes');
  if (parseBoolean(typesCell, false) === false) {
    return [];
  }
  const aircraftTypes = splitList(typesCell, { splitsAtCommas: !typesCell.includes(';') }).filter(Boolean);
  return aircraftTypes.map((aircraftType, index) => ({
    aircraftType,
    date: getDate('endorsementDate', index),
    expiresAt: getDate('endorsementExpiresAt', index),
  }));
}

function parseRow(rowNumber, getCell, dateOrders) {
  return {
    rowNumber,
    fullName: parseName({
      fullName: getCell('fullName'),
      firstName: getCell('firstName'),
      lastName: getCell('lastName'),
    }),
    email: parseEmail(getCell('email')),
    phone: splitList(getCell('phone'))[0] || null,
    role: parseRole(getCell('role')),
    billingAccountNo: getCell('billingAccountNo') || null,
    active: parseBoolean(getCell('active'), true),
    canInstruct: parseBoolean(getCell('canInstruct'), false),
    medicalClass: parseMedicalClass(getCell('medicalClass')),
    medicalExpiresAt: parseDateCell(getCell('medicalExpiresAt'), dateOrders.medicalExpiresAt),
    flightReviewLastDate: parseDateCell(getCell('flightReviewLastDate'), dateOrders.flightReviewLastDate),
    endorsements: parseEndorsements(getCell, dateOrders),
  };
}

/** Fails when the rows need more documents than one commit holds. */
export function assertRowsWithinLimit(rows, rowCount = rows.length) {
  const fittingRowCount = countRowsWithinLimit(rows);
  if (fittingRowCount < rowCount) {
    throw new DomainError('import_too_large', 'Rows exceed the document limit of one commit', {
      rowCount,
      fittingRowCount,
    });
  }
}

/**
 * Reads a member file. Returns its validated `rows`, its `columns` with samples, the `columnMapping` used, and a
 * `dateQuestions` entry for each date column whose order neither the file nor `options.dateOrders` decides.
 */
export function parseMemberCsv(bytes, options = {}) {
  const table = readTable(bytes);
  const columns = describeColumns(table);
  const columnMapping = options.columnMapping ?? matchColumns(table.headers);
  if (NAME_FIELDS.every((field) => columnMapping[field] === undefined)) {
    throw new DomainError('name_column_missing', 'No column is matched to a name field', { columns, columnMapping });
  }

  // Each row needs more than one document, so the rest cannot fit and is not parsed.
  const records = table.records.slice(0, LIMITS.importDocumentCount);
  const getCell = ({ cells }, field) => clearEmptyMarker(cells[columnMapping[field]] ?? '');

  const listDateCells = (field) => records.flatMap((record) => splitList(getCell(record, field)));
  const { dateOrders, dateQuestions } = resolveDateOrders(listDateCells, options.dateOrders);

  const rows = records.map((record) => parseRow(record.rowNumber, (field) => getCell(record, field), dateOrders));
  assertRowsWithinLimit(rows, table.records.length);
  return { rows: validateImportRows(rows, options), columns, columnMapping, dateQuestions };
}
