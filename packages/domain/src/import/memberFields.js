import { getLatestMedicalExpiry, MEDICAL_CLASSES } from '../currency/medical.js';
import { hasVisibleText } from '../names.js';
import { emailSchema } from '../schemas/common.js';
import { checkBoolean, checkDate, checkText, listFieldErrors } from './rowChecks.js';

/** A file never creates an admin. */
export const IMPORT_ROLES = ['pilot', 'student', 'instructor', 'dispatcher'];

// A spreadsheet shows a long number as 1.23457E+11 and saves that text, which has lost digits.
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
// A column such as "Solo endorsed" may hold a flag, but an endorsement is for one aircraft type.
const AFFIRMATIVE_FLAG = /^(yes|y|true|t|x|1)$/i;

function checkRole(role) {
  if (role === 'admin') {
    return 'admin_role';
  }
  return IMPORT_ROLES.includes(role) ? null : 'unknown_role';
}

function checkMedicalExpiry({ medicalClass, medicalExpiresAt }, today) {
  const isTooLate = today && medicalExpiresAt > getLatestMedicalExpiry(medicalClass, today);
  const requiresExpiry = MEDICAL_CLASSES.includes(medicalClass) && medicalClass !== 'not_required';
  return requiresExpiry && !medicalExpiresAt
    ? 'missing_medical_expiry'
    : (checkDate(medicalExpiresAt) ?? (isTooLate ? 'medical_too_long' : null));
}

const FIELD_CHECKS = {
  fullName: (row) => (row.fullName && hasVisibleText(row.fullName) ? null : 'missing_name'),
  email: (row) => (!row.email || emailSchema.safeParse(row.email).success ? null : 'invalid_email'),
  phone: (row) => (SCIENTIFIC_NOTATION.test(row.phone) ? 'rounded_number' : null),
  billingAccountNo: (row) => (SCIENTIFIC_NOTATION.test(row.billingAccountNo) ? 'rounded_number' : null),
  role: (row) => checkRole(row.role),
  active: (row) => checkBoolean(row.active),
  canInstruct: (row) => checkBoolean(row.canInstruct),
  canMaintain: (row) => checkBoolean(row.canMaintain),
  medicalClass: (row) =>
    !row.medicalClass || MEDICAL_CLASSES.includes(row.medicalClass) ? null : 'unknown_medical_class',
  medicalExpiresAt: checkMedicalExpiry,
  flightReviewLastDate: (row, today) => checkDate(row.flightReviewLastDate, today),
};

function checkEndorsement({ aircraftType, date, expiresAt }, role, today) {
  // A student's endorsement expires 90 days after its date, so the date cannot be omitted.
  const missingDateCode = role === 'student' && !date ? 'missing_endorsement_date' : null;
  const missingTypeCode = AFFIRMATIVE_FLAG.test(aircraftType) ? 'missing_aircraft_type' : null;
  return [
    { code: checkText(aircraftType) ?? missingTypeCode ?? missingDateCode, value: aircraftType },
    { code: checkDate(date, today), value: date },
    { code: checkDate(expiresAt), value: expiresAt },
  ].map((result) => ({ ...result, field: 'endorsements' }));
}

function checkCustomItem({ definitionId, date }, { currencyDefinitions, today }) {
  const definition = currencyDefinitions.find(({ id }) => id === definitionId);
  const code = definition ? checkDate(date, definition.validity === 'date' ? null : today) : 'unknown_item';
  return { code, field: 'customItems', value: date, label: definition?.label };
}

/** Returns an error for each value of a person's row that is not valid on its own. */
export function listMemberFieldErrors(row, { currencyDefinitions, today }) {
  const itemResults = [
    ...row.endorsements.flatMap((endorsement) => checkEndorsement(endorsement, row.role, today)),
    ...row.customItems.map((item) => checkCustomItem(item, { currencyDefinitions, today })),
  ];
  return [...listFieldErrors(row, FIELD_CHECKS, today), ...itemResults.filter(({ code }) => code)];
}
