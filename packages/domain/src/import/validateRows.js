import { LIMITS } from '../limits.js';
import { isInstructor } from '../roles.js';
import { listFieldErrors } from './fieldErrors.js';

// An import row keeps the text of a cell that could not be read, such as role: 'mechanic'. Errors are therefore derived
// from the row alone, in the preview, after each fix in the app, and again at the commit.
// An error is { code, field, value }, plus `otherRowNumber` or `otherMemberName` for a duplicate.

/** Returns a function that reports whether a row repeats the `field` of a member or of an earlier row. */
function createDuplicateCheck(field, code, existingMembers) {
  const owners = new Map(existingMembers.map((member) => [member[field], { otherMemberName: member.fullName }]));
  return (row) => {
    const value = row[field];
    if (!value) {
      return [];
    }
    if (owners.has(value)) {
      return [{ code, field, value, ...owners.get(value) }];
    }
    owners.set(value, { otherRowNumber: row.rowNumber });
    return [];
  };
}

/** A row with neither e-mail nor account number can only be matched to an existing member by name. */
function createNameCheck(existingMembers) {
  const existingNames = new Set(existingMembers.map((member) => member.fullName.toLowerCase()));
  return ({ fullName, email, billingAccountNo }) => {
    const isDuplicate = !email && !billingAccountNo && existingNames.has(fullName?.toLowerCase());
    return isDuplicate
      ? [{ code: 'duplicate_name', field: 'fullName', value: fullName, otherMemberName: fullName }]
      : [];
  };
}

/** Returns the rows with `errors` and `errorCodes`. Without `today`, dates in the future are not reported. */
export function validateImportRows(rows, { existingMembers = [], today = null } = {}) {
  const duplicateChecks = [
    createDuplicateCheck('email', 'duplicate_email', existingMembers),
    createDuplicateCheck('billingAccountNo', 'duplicate_account_no', existingMembers),
    createNameCheck(existingMembers),
  ];
  return rows.map((row) => {
    const errors = [...listFieldErrors(row, today), ...duplicateChecks.flatMap((checkRow) => checkRow(row))];
    return { ...row, errors, errorCodes: [...new Set(errors.map((error) => error.code))] };
  });
}

export function hasImportedMedical(row) {
  return Boolean(row.medicalExpiresAt) || row.medicalClass === 'not_required';
}

function countRowDocuments(row) {
  const optionalDocuments = [row.active && isInstructor(row), hasImportedMedical(row), row.flightReviewLastDate];
  const memberAndProfileCount = 2;
  return memberAndProfileCount + optionalDocuments.filter(Boolean).length + row.endorsements.length;
}

/** Returns how many of the leading rows fit in one commit. */
export function countRowsWithinLimit(rows) {
  let documentCount = 0;
  for (const [index, row] of rows.entries()) {
    documentCount += countRowDocuments(row);
    if (documentCount > LIMITS.importDocumentCount) {
      return index;
    }
  }
  return rows.length;
}
