import { hash } from 'node:crypto';
import {
  addDaysToDate,
  addProblems,
  getNameKey,
  getNextSlotStart,
  getRegistrationKey,
  getSlotStart,
  hasReadableTimes,
  HOUR_MS,
  LIMITS,
  listBookingFieldErrors,
  PURPOSE_LABELS,
} from '@ramplight/domain';
import { compact, pick } from 'es-toolkit';
import { BOOKING_HEADERS } from './headerPatterns.js';
import { normalizeWords } from './matchColumns.js';
import { parseBoolean, parseEmail, parseKeyword, parseName } from './parseCells.js';
import { parseInstant } from './parseTimes.js';
import { readColumns } from './readColumns.js';

const FORMAT = {
  headerPatterns: BOOKING_HEADERS,
  requiredFields: [
    ['startTime', 'startDate'],
    ['endTime', 'endDate'],
    ['pilotName', 'pilotEmail', 'pilotAccountNo', 'lastName'],
  ],
  dateFields: ['startDate', 'startTime', 'endDate', 'endTime'],
  maxRowCount: LIMITS.importLineCount,
};

const PURPOSE_PATTERNS = [
  ['discovery_flight', /^(discovery|intro|introductory)(flight)?$/],
  ['checkride', /^(checkride|practicaltest)$/],
  ['flight_review', /^((biennial)?flightreview|bfr)$/],
  ['maintenance_flight', /^(maintenance|ferry)flight$/],
];

const CANCELLED_STATUS = /^(?!not).*(cancel|delet|noshow|declin|denied|reject|void)/;
const CONFIRMED_STATUS = /^(confirmed|approved|booked|scheduled|reserved|active|open|ok|notcancell?ed|)$/;
const UTC_HEADER = /\b(utc|gmt|zulu)\b|\(z\)/i;
const NO_RESOURCE = /^(solo|no (instructor|aircraft)|ground( lesson| school)?)$/i;

// An end before its start is on the next day only if that makes a plausible night flight.
const MAX_OVERNIGHT_MS = 8 * HOUR_MS;

function parseInterval(record, timeZone) {
  const start = parseInstant(record, { dateField: 'startDate', timeField: 'startTime', timeZone });
  const parseEnd = (defaultDate) =>
    parseInstant(record, { dateField: 'endDate', timeField: 'endTime', defaultDate, timeZone });
  const end = parseEnd(start.date);
  const isReversed = Number.isFinite(start.instant) && end.hasOwnDate === false && end.instant < start.instant;
  const nextDayEnd = isReversed ? parseEnd(addDaysToDate(start.date, 1)).instant : Infinity;
  return { startAt: start.instant, endAt: nextDayEnd - start.instant <= MAX_OVERNIGHT_MS ? nextDayEnd : end.instant };
}

function parseRow(record, timeZone) {
  const { rowNumber, getCell } = record;
  const getResource = (field) => getCell(field).replace(NO_RESOURCE, '');
  const status = normalizeWords(getCell('status'));
  const purpose = parseKeyword(getCell('purpose'), PURPOSE_PATTERNS, null);
  return {
    rowNumber,
    ...parseInterval(record, timeZone),
    registration: getResource('registration').toUpperCase() || null,
    pilotName: parseName({
      fullName: getCell('pilotName'),
      firstName: getCell('firstName'),
      lastName: getCell('lastName'),
    }),
    pilotEmail: parseEmail(getCell('pilotEmail')),
    pilotAccountNo: getCell('pilotAccountNo') || null,
    instructorName: parseName({ fullName: getResource('instructorName'), firstName: '', lastName: '' }),
    isCancelled: CANCELLED_STATUS.test(status) || parseBoolean(getCell('isCancelled'), false) !== false,
    unconfirmedStatus: CONFIRMED_STATUS.test(status) ? null : getCell('status'),
    purpose: Object.hasOwn(PURPOSE_LABELS, purpose) ? purpose : null,
    destination: getCell('destination') || null,
    note: getCell('note') || null,
  };
}

function listResourceKeys({ registration, pilotName, pilotEmail, pilotAccountNo, instructorName }) {
  return compact([
    registration && `aircraft:${getRegistrationKey(registration)}`,
    ...compact([pilotName, pilotEmail, pilotAccountNo, instructorName]).map(getNameKey),
  ]);
}

/** Widens times to the half hour. Where only that would make two rows overlap, the end of the first rounds down instead. */
function roundTimes(rows, timeZone) {
  const listSlotKeys = (row, instant) =>
    listResourceKeys(row).map((key) => `${key}:${getSlotStart(instant, timeZone)}`);
  const isRoundable = (row) => hasReadableTimes(row) && row.endAt > row.startAt;
  const latestStartBySlot = new Map();
  for (const row of rows.filter((candidate) => isRoundable(candidate) && !candidate.isCancelled)) {
    listSlotKeys(row, row.startAt).forEach((key) =>
      latestStartBySlot.set(key, Math.max(row.startAt, latestStartBySlot.get(key) ?? 0)),
    );
  }

  return rows.map((row) => {
    if (!isRoundable(row)) {
      return { ...row, fileInterval: null };
    }
    const startAt = getSlotStart(row.startAt, timeZone);
    const earlierEnd = getSlotStart(row.endAt, timeZone);
    const isFollowed =
      earlierEnd > startAt && listSlotKeys(row, row.endAt).some((key) => latestStartBySlot.get(key) >= row.endAt);
    const endAt = isFollowed ? earlierEnd : getNextSlotStart(row.endAt, timeZone);
    const isRounded = startAt !== row.startAt || endAt !== row.endAt;
    return { ...row, startAt, endAt, fileInterval: isRounded ? pick(row, ['startAt', 'endAt']) : null };
  });
}

/** The key lets a second import recognize the row, whatever has become of its booking since. */
function addImportKey(row) {
  return {
    ...row,
    importKey: hash('sha256', JSON.stringify([row.startAt, row.endAt, ...listResourceKeys(row)])).slice(0, 32),
  };
}

/**
 * Reads a file of bookings, past and cancelled ones included. Returns its `rows` with the errors of their own values,
 * and the layout of readColumns. A row whose times were rounded has the original ones as `fileInterval`.
 */
export async function parseBookingFile(bytes, { timeZone, ...options }) {
  const { records, layout } = await readColumns(bytes, FORMAT, options);
  const timeIndexes = FORMAT.dateFields.map((field) => layout.columnMapping[field]);
  const isInUtc = layout.columns.some(({ index, header }) => timeIndexes.includes(index) && UTC_HEADER.test(header));
  const rows = records.map((record) => addImportKey(parseRow(record, isInUtc ? 'UTC' : timeZone)));
  return {
    ...layout,
    rows: roundTimes(rows, timeZone).map((row) => addProblems(row, listBookingFieldErrors(row, timeZone))),
  };
}
