import { compact, deburr, escapeRegExp, upperFirst } from 'es-toolkit';
import { REDACTED_TEXT } from '../text/deletionText.js';

const SEPARATOR = '[\\s()./\\p{Pd}]{0,3}';
const LOCAL_DIGIT_COUNT = 7;
const AREA_DIGIT_COUNT = 3;

/** Matches a phone number by its digits: with its country and area codes, or without any, and with any extension. */
function buildPhonePattern(phone) {
  const digits = [...(/\d[\d\s()./-]*/.exec(phone)?.[0] ?? '').replace(/\D/g, '')];
  if (digits.length < LOCAL_DIGIT_COUNT) {
    return escapeRegExp(phone);
  }
  const areaDigits = digits.slice(-LOCAL_DIGIT_COUNT - AREA_DIGIT_COUNT, -LOCAL_DIGIT_COUNT);
  const areaPattern = `(?:\\+?\\d{1,3}${SEPARATOR})?\\(?${areaDigits.join(SEPARATOR)}${SEPARATOR}`;
  const noAreaPattern = `(?<!\\d{${AREA_DIGIT_COUNT}}${SEPARATOR})`;
  const prefix = areaDigits.length > 0 ? `(?:${areaPattern}|${noAreaPattern})` : '';
  return `${prefix}${digits.slice(-LOCAL_DIGIT_COUNT).join(SEPARATOR)}(?:x\\d+)?`;
}

function createRedactor(patterns, flags) {
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(?:${patterns.join('|')})(?![\\p{L}\\p{N}])`, flags);
  return (text) => (patterns.length > 0 ? text.replace(pattern, REDACTED_TEXT) : text);
}

const listSpellings = (name) => [name, deburr(name)];

/**
 * Returns the functions that remove a member from text. One word of a name can be anybody's, or an ordinary word such
 * as "brake". So only `redactOwnText`, which is for what the member wrote, removes those, and only where capitalized.
 */
export function createRedactors({ fullName, email, phone }) {
  const nameParts = fullName.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const fullNames = fullName.includes(' ') ? listSpellings(fullName) : [];
  const redactText = createRedactor(
    [...compact([email, ...fullNames]).map(escapeRegExp), ...(phone ? [buildPhonePattern(phone)] : [])],
    'giu',
  );
  const redactNameParts = createRedactor(
    nameParts
      .flatMap(listSpellings)
      .flatMap((part) => [upperFirst(part), upperFirst(part.toLowerCase()), part.toUpperCase()]),
    'gu',
  );
  return { redactText, redactOwnText: (text) => redactNameParts(redactText(text)) };
}
