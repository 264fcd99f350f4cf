import { compact, pick } from 'es-toolkit';
import { getAircraftTypeKey } from '../aircraft/identity.js';
import { getNameKey } from '../names.js';
import { isInstructor } from '../roles.js';
import { listMemberFieldErrors } from './memberFields.js';
import { addProblems, createRepeatFinder, indexMembers, listMembersNamed } from './rowChecks.js';

// A problem with `matchId` says that the row looks like that member. Setting the row's `memberId` to it fills in the
// member's empty fields, and adds nobody.

export const DUPLICATE_CODE_BY_FIELD = { email: 'duplicate_email', billingAccountNo: 'duplicate_account_no' };
const IDENTIFIER_FIELDS = Object.keys(DUPLICATE_CODE_BY_FIELD);

/** Returns the one member with the row's name who has one of its identifiers, or else none that contradicts it. */
function findNameMatch(row, memberIndex) {
  const nameMatches = listMembersNamed(memberIndex, row.fullName);
  const owners = nameMatches.filter((member) =>
    IDENTIFIER_FIELDS.some((field) => row[field] && member[field] === row[field]),
  );
  const isCompatible = (member) => IDENTIFIER_FIELDS.every((field) => !row[field] || !member[field]);
  const candidates = owners.length > 0 ? owners : nameMatches.filter(isCompatible);
  return candidates.length === 1 ? candidates[0] : null;
}

/** Returns { errors, warnings } for what a row has in common with the stored members. */
function listMemberMatches(row, memberIndex) {
  const namesake = findNameMatch(row, memberIndex);
  const ownerErrors = IDENTIFIER_FIELDS.map((field) => ({ field, owner: memberIndex[field].get(row[field]) }))
    .filter(({ owner }) => owner && owner.id !== row.memberId)
    .map(({ field, owner }) => ({
      code: DUPLICATE_CODE_BY_FIELD[field],
      field,
      value: row[field],
      otherMemberName: owner.fullName,
      ...(owner === namesake && { matchId: owner.id }),
    }));
  const nameProblem = {
    field: 'fullName',
    value: row.fullName,
    otherMemberName: row.fullName,
    ...(namesake && { matchId: namesake.id }),
  };

  if (row.memberId) {
    return {
      errors:
        namesake?.id === row.memberId
          ? ownerErrors
          : [{ code: 'match_changed', field: 'fullName', value: row.fullName }],
    };
  }
  if (!row.email && !row.billingAccountNo && listMembersNamed(memberIndex, row.fullName).length > 0) {
    return { errors: [{ code: 'duplicate_name', ...nameProblem }] };
  }
  return {
    errors: ownerErrors,
    warnings: namesake && ownerErrors.length === 0 ? [{ code: 'possible_duplicate', ...nameProblem }] : [],
  };
}

/** Returns the function that gives { errors, warnings } for what a row has in common with the rows above it. */
function createFileMatcher() {
  const findRepeat = createRepeatFinder();
  const earlierRowsByName = new Map();
  return (row) => {
    const errors = Object.entries({ ...DUPLICATE_CODE_BY_FIELD, memberId: 'duplicate_match' })
      .map(([field, code]) => ({
        code,
        field,
        value: row[field],
        otherRowNumber: findRepeat(row, row[field] && `${field}:${row[field]}`),
      }))
      .filter(({ otherRowNumber }) => otherRowNumber);
    const nameKey = getNameKey(row.fullName ?? '');
    const earlierRow = earlierRowsByName.get(nameKey);
    if (nameKey && !earlierRow) {
      earlierRowsByName.set(nameKey, row);
    }
    const mayBeSame =
      earlierRow && errors.length === 0 && IDENTIFIER_FIELDS.every((field) => !row[field] || !earlierRow[field]);
    const warning = {
      code: 'possible_duplicate',
      field: 'fullName',
      value: row.fullName,
      otherRowNumber: earlierRow?.rowNumber,
    };
    return { errors, warnings: mayBeSame ? [warning] : [] };
  };
}

/** Returns people's rows with their problems. Without `today` no date is in the future, and without `fleet` every type is known. */
export function validateMemberRows(rows, { members = [], fleet = null, currencyDefinitions = [], today = null } = {}) {
  const memberIndex = indexMembers(members);
  const listFileMatches = createFileMatcher();
  const fleetTypeKeys = fleet && new Set(fleet.map(({ type }) => getAircraftTypeKey(type)));

  return rows.map((row) => {
    const matches = [listMemberMatches(row, memberIndex), listFileMatches(row)];
    const typeWarnings = row.endorsements
      .filter(({ aircraftType }) => fleetTypeKeys && !fleetTypeKeys.has(getAircraftTypeKey(aircraftType)))
      .map(({ aircraftType }) => ({ code: 'unknown_aircraft_type', field: 'endorsements', value: aircraftType }));
    return addProblems(
      row,
      [...listMemberFieldErrors(row, { currencyDefinitions, today }), ...matches.flatMap(({ errors }) => errors)],
      [...matches.flatMap(({ warnings = [] }) => warnings), ...typeWarnings],
    );
  });
}

/** Returns what `otherRow` adds to `row` when both are the same person. */
export function getMissingValues(row, otherRow) {
  const isEmpty = (value) => value === null || value.length === 0;
  const fields = ['email', 'phone', 'billingAccountNo', 'flightReviewLastDate', 'endorsements', 'customItems'];
  return {
    ...pick(
      otherRow,
      fields.filter((field) => isEmpty(row[field])),
    ),
    ...(!hasImportedMedical(row) && pick(otherRow, ['medicalClass', 'medicalExpiresAt'])),
  };
}

export function hasImportedMedical(row) {
  return Boolean(row.medicalExpiresAt) || row.medicalClass === 'not_required';
}

export function countRowDocuments(row) {
  const optionalDocuments = [row.active && isInstructor(row), hasImportedMedical(row), row.flightReviewLastDate];
  const memberAndProfileCount = 2;
  return memberAndProfileCount + compact(optionalDocuments).length + row.endorsements.length + row.customItems.length;
}
