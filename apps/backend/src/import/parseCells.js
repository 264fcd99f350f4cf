import { hasVisibleText, LIMITS } from '@ramplight/domain';
import { round } from 'es-toolkit';
import { normalizeWords } from './matchColumns.js';

/** Of several roles in one cell, the first in this list wins. */
const ROLE_PATTERNS = [
  ['instructor', /^((chief|certified|certificated)?(flight)?instructor|(cfii?|mei)+|fi)s?$/],
  ['student', /^(student(pilot)?|trainee|learner)s?$/],
  ['dispatcher', /^(dispatch(er)?|frontdesk)s?$/],
  [
    'pilot',
    /^(((private|commercial|rental|renter|sport)?pilot)|renter|rental|customer|client|(club)?member|owner|ppl|cpl|atp|mechanic)s?$/,
  ],
  ['admin', /^admin(istrator)?s?$/],
];

const BOOLEAN_PATTERNS = [
  [true, /^(yes|y|true|t|1|x|active|enabled|current)$/],
  [
    false,
    /^(no|n|false|f|0|inactive|notactive|disabled|archived|former|suspended|deleted|pending|deactivated|terminated)$/,
  ],
];

const MAX_ROLE_COUNT = 10;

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
export function parseKeyword(cell, patterns, emptyValue) {
  if (!cell) {
    return emptyValue;
  }
  return patterns.find(([, pattern]) => pattern.test(normalizeWords(cell)))?.[0] ?? cell;
}

/** Returns { role, isMechanic } for a cell with any number of roles. Without a known one, `role` is the cell's text. */
export function parseRoles(cell) {
  const words = [cell, ...cell.split(/[,;/|&+\n]| and /i, MAX_ROLE_COUNT)].map(normalizeWords);
  const role = ROLE_PATTERNS.find(([, pattern]) => words.some((word) => pattern.test(word)))?.[0];
  return { role: role ?? (cell || 'pilot'), isMechanic: words.includes('mechanic') };
}

const GROUPED_NUMBER = /^\d{1,3}([, '’]\d{3})+(\.\d+)?$/;
const DECIMAL_COMMA_NUMBER = /^\d{1,3}([. '’]\d{3})+,\d+$/;

/** Reads a meter such as 3412.6, "3,412.6 h" or 3.412,6. Returns null for an empty cell, and the text of any other. */
export function parseHours(cell) {
  const text = cell.replace(/ ?(h|hrs?|hours?)\.?$/i, '');
  let digits = text.replace(',', '.');
  if (GROUPED_NUMBER.test(text)) {
    digits = text.replace(/[^\d.]/g, '');
  } else if (DECIMAL_COMMA_NUMBER.test(text)) {
    digits = text.replace(/[^\d,]/g, '').replace(',', '.');
  }
  // Three decimals could be a thousands group. More than that are a spreadsheet's rounding error.
  return /^\d+(\.(\d{0,2}|\d{4,}))?$/.test(digits) ? round(Number(digits), 2) : cell || null;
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
  return hasVisibleText(name) ? name.replace(/\s+/g, ' ').trim() : null;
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
