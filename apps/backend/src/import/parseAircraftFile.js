import { LIMITS, validateAircraftRows } from '@ramplight/domain';
import { AIRCRAFT_HEADERS } from './headerPatterns.js';
import { parseBoolean, parseHours, parseKeyword } from './parseCells.js';
import { buildTooLargeError, readColumns } from './readColumns.js';

const DATE_FIELDS = ['annualDate', 'transponderDate', 'staticDate', 'eltDate'];

const FORMAT = {
  headerPatterns: AIRCRAFT_HEADERS,
  requiredFields: [['registration'], ['type', 'make', 'model']],
  dateFields: DATE_FIELDS,
  maxRowCount: LIMITS.fleetSize,
};

const CLASS_PATTERNS = [
  ['asel', /^(a?sel|(airplane)?single(engine)?(land)?)$/],
  ['amel', /^(a?mel|(airplane)?(multi|twin)(engine)?(land)?)$/],
  ['ases', /^(a?ses|(airplane)?single(engine)?sea)$/],
  ['ames', /^(a?mes|(airplane)?(multi|twin)(engine)?sea)$/],
  ['helicopter', /^((rotorcraft)?helicopter|rotorcraft)$/],
  ['glider', /^(glider|sailplane)$/],
  ['simulator', /^((flight)?sim(ulator)?|[ab]?atd|ftd)$/],
];

const STATUS_PATTERNS = [
  ['available', /^(available|active|inservice|airworthy|online|up)$/],
  ['maintenance', /^((in)?maintenance|grounded|down|offline|outofservice)$/],
  ['retired', /^(retired|inactive|sold|deleted|archived)$/],
];

/** A model such as "Cessna 172" already holds its make. */
function parseType({ getCell }) {
  const [make, model] = ['make', 'model'].map(getCell);
  const makeAndModel = model.toLowerCase().startsWith(make.toLowerCase()) ? model : `${make} ${model}`.trim();
  return (make && model ? makeAndModel : getCell('type') || makeAndModel) || null;
}

function parseRow(record) {
  const { rowNumber, getCell, getDate } = record;
  return {
    rowNumber,
    registration: getCell('registration').toUpperCase() || null,
    type: parseType(record),
    aircraftClass: parseKeyword(getCell('aircraftClass'), CLASS_PATTERNS, null),
    hasTailwheel: parseBoolean(getCell('hasTailwheel'), false),
    rateCode: getCell('rateCode') || null,
    status: parseKeyword(getCell('status'), STATUS_PATTERNS, 'available'),
    requiresEndorsement: parseBoolean(getCell('requiresEndorsement'), false),
    hobbs: parseHours(getCell('hobbs')),
    tach: parseHours(getCell('tach')),
    hundredHourTach: parseHours(getCell('hundredHourTach')),
    ...Object.fromEntries(DATE_FIELDS.map((field) => [field, getDate(field, 'first')])),
  };
}

/** Reads a file of aircraft. Returns its validated `rows`, and the layout of readColumns. `options` are those of both. */
export async function parseAircraftFile(bytes, options = {}) {
  const { records, rowCount, layout } = await readColumns(bytes, FORMAT, options);
  if (rowCount > records.length) {
    throw buildTooLargeError(rowCount, records.length);
  }
  return { ...layout, rows: validateAircraftRows(records.map(parseRow), options) };
}
