import { formatDate, IMPORT_FIELD_LABELS, LIMITS } from '@ramplight/domain';
import { toOptions } from './commonText';

const FIELD_LABELS = { ...IMPORT_FIELD_LABELS, endorsements: 'Endorsement' };

function describeOwner({ otherRowNumber, otherMemberName }) {
  return otherRowNumber ? `is also on row ${otherRowNumber}` : `already belongs to ${otherMemberName}`;
}

const ROW_ERROR_MESSAGES = {
  missing_name: () => 'The name is missing.',
  invalid_email: ({ value }) => `“${value}” is not an e-mail address.`,
  duplicate_email: (error) => `${error.value} ${describeOwner(error)}.`,
  duplicate_account_no: (error) => `Account number ${error.value} ${describeOwner(error)}.`,
  duplicate_name: ({ value }) =>
    `${value} is already a member. If this is someone else, add an e-mail address or account number.`,
  unknown_role: ({ value }) => `“${value}” is not a role. Choose one.`,
  admin_role: () => "A file can't create an admin. Choose another role and change it afterwards.",
  invalid_boolean: ({ field, value }) => `${FIELD_LABELS[field]}: “${value}” is not yes or no.`,
  unknown_medical_class: ({ value }) => `“${value}” is not a medical class.`,
  missing_medical_expiry: () => 'The medical has a class but no expiry date.',
  medical_too_long: ({ value }) => `No medical lasts until ${formatDate(value, 'MMM d, yyyy')}. Check the year.`,
  missing_aircraft_type: ({ value }) => `The endorsement says “${value}”. Enter the aircraft type that it is for.`,
  missing_endorsement_date: ({ value }) => `A student's ${value} endorsement needs its date.`,
  invalid_date: ({ field, value }) => `${FIELD_LABELS[field]}: “${value}” is not a date.`,
  date_in_future: ({ field, value }) => `${FIELD_LABELS[field]}: ${formatDate(value, 'MMM d, yyyy')} is in the future.`,
  invalid_character: ({ field }) =>
    `${FIELD_LABELS[field]} has a character that couldn't be read. Retype it, or save the file as “CSV UTF-8” and pick it again.`,
  text_too_long: ({ field }) => `${FIELD_LABELS[field]} is longer than ${LIMITS.nameLength} characters.`,
  rounded_number: ({ field, value }) =>
    `${FIELD_LABELS[field]}: a spreadsheet rounded this to “${value}”. Type the full number.`,
};

export function describeRowError(error) {
  return ROW_ERROR_MESSAGES[error.code]?.(error) ?? 'This row has a problem.';
}

/** Returns how a date such as "05/04/2026" reads in each order, as picker options. */
export function listDateOrderOptions(sample) {
  const [firstPart, secondPart] = sample.match(/\d+/g).map((part) => part.padStart(2, '0'));
  const formatDay = (month, day) => formatDate(`2000-${month}-${day}`, 'MMMM d');
  return toOptions({ month_first: formatDay(firstPart, secondPart), day_first: formatDay(secondPart, firstPart) });
}

const TEMPLATE_FIELDS = [
  'fullName',
  'email',
  'phone',
  'role',
  'billingAccountNo',
  'active',
  'medicalClass',
  'medicalExpiresAt',
  'flightReviewLastDate',
  'endorsedTypes',
  'endorsementDate',
];

export const IMPORT_TEMPLATE = {
  fileName: 'people-template.csv',
  text: `${TEMPLATE_FIELDS.map((field) => IMPORT_FIELD_LABELS[field]).join(',')}\r\n`,
};
