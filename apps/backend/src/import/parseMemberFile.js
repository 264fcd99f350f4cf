import { countRowDocuments, CUSTOM_FIELD_PREFIX, LIMITS, validateMemberRows } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { getCustomItemHeaders, MEMBER_HEADERS } from './headerPatterns.js';
import { parseBoolean, parseEmail, parseMedicalClass, parseName, parseRoles, splitList } from './parseCells.js';
import { buildTooLargeError, readColumns } from './readColumns.js';

const DATE_FIELDS = ['medicalExpiresAt', 'flightReviewLastDate', 'endorsementDate', 'endorsementExpiresAt'];
const NAME_FIELDS = ['fullName', 'firstName', 'lastName'];

const getCustomField = ({ id }) => `${CUSTOM_FIELD_PREFIX}${id}`;

function buildFormat(currencyDefinitions) {
  const customHeaders = currencyDefinitions.map((definition) => [
    getCustomField(definition),
    getCustomItemHeaders(definition),
  ]);
  return {
    headerPatterns: { ...MEMBER_HEADERS, ...Object.fromEntries(customHeaders) },
    requiredFields: [NAME_FIELDS],
    dateFields: [...DATE_FIELDS, ...currencyDefinitions.map(getCustomField)],
    flagFields: ['isInstructor', 'canMaintain'],
    // Each row needs more than one document, so any further row cannot fit.
    maxRowCount: LIMITS.importDocumentCount,
  };
}

/** One date applies to every type. Several dates pair with the types in order. */
function parseEndorsements({ getCell, parseDate }) {
  const typesCell = getCell('endorsedTypes');
  if (parseBoolean(typesCell, false) === false) {
    return [];
  }
  function getDate(field, index, monthDay) {
    const dates = splitList(getCell(field));
    return parseDate(dates.length === 1 ? dates[0] : dates[index], field, monthDay);
  }
  const listedTypes = compact(splitList(typesCell, { splitsAtCommas: !typesCell.includes(';') }));
  // A longer list stays whole, so that it fails validation instead of losing entries.
  const aircraftTypes =
    listedTypes.length > LIMITS.importEndorsementCount
      ? [listedTypes.join('; ').slice(0, LIMITS.noteLength)]
      : listedTypes;
  return aircraftTypes.map((aircraftType, index) => ({
    aircraftType,
    date: getDate('endorsementDate', index, 'first'),
    expiresAt: getDate('endorsementExpiresAt', index, 'last'),
  }));
}

/** Combines the role with the Instructor, Mechanic and Certificate type columns. A dispatcher who instructs stays a dispatcher. */
function parseRoleFields({ getCell }) {
  const { role, isMechanic } = parseRoles(getCell('role'));
  const instructorFlag = parseBoolean(getCell('isInstructor'), false);
  const isStudent = role === 'pilot' && parseRoles(getCell('certificateType')).role === 'student';
  const hasInstructorRole = instructorFlag === true && role !== 'dispatcher';
  return {
    role: (hasInstructorRole && 'instructor') || (isStudent && 'student') || role,
    canInstruct: (!hasInstructorRole && instructorFlag) || parseBoolean(getCell('canInstruct'), false),
    canMaintain: isMechanic || parseBoolean(getCell('canMaintain'), false),
  };
}

function parseRow(record, currencyDefinitions) {
  const { rowNumber, getCell, getDate } = record;
  return {
    rowNumber,
    memberId: null,
    fullName: parseName({
      fullName: getCell('fullName'),
      firstName: getCell('firstName'),
      lastName: getCell('lastName'),
    }),
    email: parseEmail(getCell('email')),
    phone: splitList(getCell('phone'))[0] || null,
    ...parseRoleFields(record),
    billingAccountNo: getCell('billingAccountNo') || null,
    active: parseBoolean(getCell('active'), true),
    medicalClass: parseMedicalClass(getCell('medicalClass')),
    medicalExpiresAt: getDate('medicalExpiresAt', 'last'),
    flightReviewLastDate: getDate('flightReviewLastDate', 'first'),
    endorsements: parseEndorsements(record),
    customItems: currencyDefinitions
      .map((definition) => ({
        definitionId: definition.id,
        date: getDate(getCustomField(definition), definition.validity === 'date' ? 'last' : 'first'),
      }))
      .filter(({ date }) => date),
  };
}

/** Returns `toRow` of each of `items`. It stops, and fails, as soon as the rows need more documents than one commit holds. */
export function mapWithinDocumentLimit(items, toRow, rowCount = items.length) {
  let documentCount = 0;
  return items.map((item, index) => {
    const row = toRow(item);
    documentCount += countRowDocuments(row);
    if (documentCount > LIMITS.importDocumentCount) {
      throw buildTooLargeError(rowCount, index);
    }
    return row;
  });
}

/** Reads a file of people. Returns its validated `rows`, and the layout of readColumns. `options` are those of both. */
export async function parseMemberFile(bytes, options = {}) {
  const { currencyDefinitions = [] } = options;
  const { records, rowCount, layout } = await readColumns(bytes, buildFormat(currencyDefinitions), options);
  const rows = mapWithinDocumentLimit(records, (record) => parseRow(record, currencyDefinitions), rowCount);
  return { ...layout, rows: validateMemberRows(rows, options) };
}
