import { AIRCRAFT_CLASS_LABELS, IMPORT_ROLES, listAircraftTypes, MEDICAL_CLASS_LABELS } from '@ramplight/domain';
import { groupBy, orderBy, uniq } from 'es-toolkit';
import { AIRCRAFT_STATUS_LABELS } from './text/aircraftText';
import { ROLE_LABELS, toOptions } from './text/commonText';
import { toAircraftOption, toMemberOption } from './text/resourceOptions';

/** The problems of a value that means the same in every row. A name that fits two people does not. */
const REPEATABLE_CODES = [
  'unknown_role',
  'admin_role',
  'invalid_boolean',
  'unknown_medical_class',
  'missing_aircraft_type',
  'unknown_aircraft_type',
  'unknown_class',
  'missing_class',
  'unknown_status',
  'unconfirmed_status',
  'unknown_person',
  'unknown_aircraft',
];

const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Returns the values that a field of an import row can take, or undefined for a field that is typed. */
export function listFieldOptions(field, { fleet, instructors }) {
  const noneOption = { value: null, label: 'None' };
  return {
    role: toOptions(ROLE_LABELS, IMPORT_ROLES),
    medicalClass: [...toOptions(MEDICAL_CLASS_LABELS), noneOption],
    endorsements: [
      ...listAircraftTypes(fleet.map(({ type }) => type)).map((type) => ({ value: type, label: type })),
      { value: null, label: "Don't import it" },
    ],
    aircraftClass: toOptions(AIRCRAFT_CLASS_LABELS),
    status: toOptions(AIRCRAFT_STATUS_LABELS),
    aircraftId: [...fleet.map(toAircraftOption), noneOption],
    instructorId: [...instructors.map(toMemberOption), noneOption],
    unconfirmedStatus: [{ value: null, label: 'Import as confirmed' }],
    active: BOOLEAN_OPTIONS,
    canInstruct: BOOLEAN_OPTIONS,
    canMaintain: BOOLEAN_OPTIONS,
    hasTailwheel: BOOLEAN_OPTIONS,
    requiresEndorsement: BOOLEAN_OPTIONS,
  }[field];
}

/** Returns { key, problem, rows } for each value that is a problem in several rows, the most frequent first. */
export function listRepeatedProblems(rows, listName) {
  const occurrences = rows.flatMap((row) =>
    row[listName].filter(({ code }) => REPEATABLE_CODES.includes(code)).map((problem) => ({ problem, row })),
  );
  const groups = Object.entries(
    groupBy(occurrences, ({ problem: { code, field, value } }) => `${code}:${field}:${value}`),
  )
    .map(([key, group]) => ({ key, problem: group[0].problem, rows: uniq(group.map(({ row }) => row)) }))
    .filter((group) => group.rows.length > 1);
  return orderBy(groups, [(group) => group.rows.length], ['desc']);
}

/** Returns the changes that replace a problem's value in `row` with `choice`. */
export function buildFix(row, { field, value }, choice) {
  if (field !== 'endorsements') {
    return { [field]: choice };
  }
  const endorsements = row.endorsements.map((endorsement) =>
    endorsement.aircraftType === value ? { ...endorsement, aircraftType: choice } : endorsement,
  );
  return { endorsements: endorsements.filter(({ aircraftType }) => aircraftType) };
}

/** Returns the id of the member who seems to be the row's person, or undefined. */
export function findMatchId({ errors, warnings }) {
  return [...errors, ...warnings].find(({ matchId }) => matchId)?.matchId;
}

/** A row that only shares an e-mail address or a time with something stored is not that thing. */
export function isAlreadyStored({ errors }) {
  return errors.some(({ matchId, isAlreadyStored }) => matchId || isAlreadyStored);
}
