import { LIMITS } from '@ramplight/domain';
import { normalizeWords } from './matchColumns.js';

const ROLE_PATTERNS = [
  [
    'pilot',
    /^(((private|commercial|rental|renter|sport)?pilot)|renter|rental|customer|client|(club)?member|owner|ppl|cpl|atp)s?$/,
  ],
  ['student', /^(student(pilot)?|trainee|learner)s?$/],
  ['instructor', /^((chief|certified|certificated)?(flight)?instructor|(cfii?|mei)+|fi)s?$/],
  ['dispatcher', /^(dispatch(er)?|frontdesk)s?$/],
  ['admin', /^admin(istrator)?s?$/],
];

const BOOLEAN_PATTERNS = [
  [true, /^(yes|y|true|t|1|x|active|enabled|current)$/],
  [false, /^(no|n|false|f|0|inactive|notactive|disabled|archived|former|suspended)$/],
];

const MEDICAL_CLASS_PATTERNS = [
  ['first', /^(class)?(1|1st|first|i)(class)?(medical)?$/],
  ['second', /^(class)?(2|2nd|second|ii)(class)?(medical)?$/],
  ['third', /^(class)?(3|3rd|third|iii)(class)?(medical)?$/],
  ['basic_med', /^basic(med)?$/],
  ['not_required', /^notrequired$/],
];

// After a comma these are part of the name, so "Ridge Survey, LLC" is not "Last, First".
const NAME_SUFFIX = /^(jr|sr|ii|iii|iv|md|phd|dds|esq|cfii?|llc|llp|lp|inc|ltd|co|corp)$/;

const EMPTY_VALUE_MARKER = /^(n\/a|#n\/a|none|[-–—]+)$/i;
// Case matters here, because "Null" is a surname.
const DATABASE_NULL_MARKER = /^(NULL|null)$/;

/** Returns '' for the markers that people type in place of a missing value. */
export function clearEmptyMarker(cell) {
  return EMPTY_VALUE_MARKER.test(cell) || DATABASE_NULL_MARKER.test(cell) ? '' : cell;
}

/** Returns the value whose pattern matches, `emptyValue` for an empty cell, or else the cell's own text. */
function parseKeyword(cell, patterns, emptyValue) {
  if (!cell) {
    return emptyValue;
  }
  return patterns.find(([, pattern]) => pattern.test(normalizeWords(cell)))?.[0] ?? cell;
}

export function parseRole(cell) {
  return parseKeyword(cell, ROLE_PATTERNS, 'pilot');
}

export function parseBoolean(cell, emptyValue) {
  return parseKeyword(cell, BOOLEAN_PATTERNS, emptyValue);
}

export function parseMedicalClass(cell) {
  return parseKeyword(cell, MEDICAL_CLASS_PATTERNS, null);
}

function reorderLastFirst(name) {
  const [lastName, firstName, ...suffixes] = name.split(',').map((part) => part.trim());
  const isSuffix = (part) => NAME_SUFFIX.test(normalizeWords(part));
  const isLastFirst = Boolean(firstName) && !isSuffix(firstName) && suffixes.every(isSuffix);
  return isLastFirst ? [`${firstName} ${lastName}`.trim(), ...suffixes].join(', ') : name;
}

/** Prefers separate first and last names, and otherwise reads the whole name, which may be "Last, First". */
export function parseName({ fullName, firstName, lastName }) {
  const hasBothParts = Boolean(firstName && lastName);
  const name = fullName && !hasBothParts ? reorderLastFirst(fullName) : `${firstName} ${lastName}`;
  return name.replace(/\s+/g, ' ').trim() || null;
}

/** Splits at semicolons, line breaks and the " ::: " of Google Contacts, and optionally at commas. */
export function splitList(cell, { splitsAtCommas = false } = {}) {
  // A cell that readTable truncated stays whole, so that it fails validation instead of losing entries.
  if (cell.length >= LIMITS.noteLength) {
    return [cell];
  }
  return cell.split(splitsAtCommas ? /:::|[;\n,]/ : /:::|[;\n]/).map((entry) => entry.trim());
}

/** Returns the first address of a cell, without a display name or "mailto:". */
export function parseEmail(cell) {
  const entries = splitList(cell, { splitsAtCommas: true }).filter(Boolean);
  // Text such as "jo,weber@example.com" is a typing error, not a list, and must stay invalid.
  const firstEntry = entries.every((entry) => entry.includes('@')) ? (entries[0] ?? '') : cell;
  const address = /<([^<>]+)>/.exec(firstEntry)?.[1] ?? firstEntry;
  return address.replace(/^mailto:/i, '').toLowerCase() || null;
}
