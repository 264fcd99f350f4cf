import { compact, escapeRegExp } from 'es-toolkit';
import { REDACTED_TEXT } from '../text/userText.js';

const SEPARATOR = '[\\s().-]{0,3}';
const LOCAL_DIGIT_COUNT = 7;
const AREA_DIGIT_COUNT = 3;

/** Matches a phone number by its digits, with or without its area code and country code. An extension is ignored. */
function buildPhonePattern(phone) {
  const digits = [...(/\d[\d\s().-]*/.exec(phone)?.[0] ?? '').replace(/\D/g, '')];
  if (digits.length < LOCAL_DIGIT_COUNT) {
    return escapeRegExp(phone);
  }
  const areaDigits = digits.slice(-LOCAL_DIGIT_COUNT - AREA_DIGIT_COUNT, -LOCAL_DIGIT_COUNT);
  const prefix =
    areaDigits.length > 0 ? `(?:(?:\\+?\\d{1,3}${SEPARATOR})?\\(?${areaDigits.join(SEPARATOR)}${SEPARATOR})?` : '';
  return prefix + digits.slice(-LOCAL_DIGIT_COUNT).join(SEPARATOR);
}

function createRedactor(patterns) {
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(?:${compact(patterns).join('|')})(?![\\p{L}\\p{N}])`, 'giu');
  return (text) => text?.replace(pattern, REDACTED_TEXT) ?? null;
}

/**
 * Returns the functions that remove a member from text. A first name or a surname alone can be anybody's, so only
 * `redactOwnText`, which is for what the member wrote, removes those.
 */
export function createRedactors({ fullName, email, phone }) {
  const patterns = [email && escapeRegExp(email), escapeRegExp(fullName), phone && buildPhonePattern(phone)];
  const nameParts = fullName.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  return { redactText: createRedactor(patterns), redactOwnText: createRedactor([...patterns, ...nameParts]) };
}
