import { groupBy, uniq } from 'es-toolkit';
import { LIMITS } from '../limits.js';
import { getNameKey } from '../names.js';
import { dateSchema } from '../schemas/common.js';

// An import row keeps the text of a cell that could not be read, such as role: 'owner-operator'. Its problems are
// therefore derived from the row: in the preview, after each fix in the app, and again at the commit. A problem is
// { code, field, value }. An error stops the import, and a warning does not.

const REPLACEMENT_CHARACTER = '\uFFFD';

// Each check returns a code or null.

export function checkText(value, maxLength = LIMITS.nameLength) {
  if (typeof value !== 'string') {
    return null;
  }
  if (value.includes(REPLACEMENT_CHARACTER)) {
    return 'invalid_character';
  }
  return value.length > maxLength ? 'text_too_long' : null;
}

export function checkDate(value, latestDate) {
  if (value === null) {
    return null;
  }
  if (!dateSchema.safeParse(value).success) {
    return 'invalid_date';
  }
  return latestDate && value > latestDate ? 'date_in_future' : null;
}

export function checkBoolean(value) {
  return typeof value === 'boolean' ? null : 'invalid_boolean';
}

/** Returns the errors of a row's own values. `checksByField` maps a field to a function of the row. */
export function listFieldErrors(row, checksByField, today) {
  return Object.entries(checksByField)
    .map(([field, checkField]) => ({ code: checkText(row[field]) ?? checkField(row, today), field, value: row[field] }))
    .filter(({ code }) => code);
}

export function addProblems(row, errors, warnings = []) {
  return { ...row, errors, warnings, errorCodes: uniq(errors.map(({ code }) => code)) };
}

/** Returns a function that gives the number of the first row with a key, or undefined if `row` is that first one. */
export function createRepeatFinder() {
  const rowNumbersByKey = new Map();
  return (row, key) => {
    const firstRowNumber = rowNumbersByKey.get(key);
    if (key && firstRowNumber === undefined) {
      rowNumbersByKey.set(key, row.rowNumber);
    }
    return firstRowNumber;
  };
}

/** Indexes the members who are not deleted by e-mail address, by account number and by name. */
export function indexMembers(members) {
  const presentMembers = members.filter(({ isDeleted }) => !isDeleted);
  const indexBy = (field) =>
    new Map(presentMembers.filter((member) => member[field]).map((member) => [member[field], member]));
  return {
    email: indexBy('email'),
    billingAccountNo: indexBy('billingAccountNo'),
    name: new Map(Object.entries(groupBy(presentMembers, ({ fullName }) => `name:${getNameKey(fullName)}`))),
  };
}

export function listMembersNamed(memberIndex, name) {
  return (name && memberIndex.name.get(`name:${getNameKey(name)}`)) || [];
}
