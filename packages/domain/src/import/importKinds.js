import { omit } from 'es-toolkit';
import { validateAircraftRows } from './aircraftRows.js';
import { validateBookingRows } from './bookingRows.js';
import { validateMemberRows } from './memberRows.js';

export const CUSTOM_FIELD_PREFIX = 'custom:';

/** By kind of file, the fields that a column can be matched to, with the header that exports and templates use. */
export const IMPORT_FIELD_LABELS = {
  people: {
    fullName: 'Name',
    firstName: 'First name',
    lastName: 'Last name',
    email: 'E-mail',
    phone: 'Phone',
    role: 'Role',
    billingAccountNo: 'Account number',
    active: 'Active',
    canInstruct: 'Also instructs',
    medicalClass: 'Medical class',
    medicalExpiresAt: 'Medical expires',
    flightReviewLastDate: 'Flight review date',
    endorsedTypes: 'Endorsed types',
    endorsementDate: 'Endorsement date',
    endorsementExpiresAt: 'Endorsement expires',
    canMaintain: 'Mechanic',
    isInstructor: 'Instructor',
    certificateType: 'Certificate type',
  },
  aircraft: {
    registration: 'Registration',
    type: 'Type',
    make: 'Make',
    model: 'Model',
    aircraftClass: 'Class',
    hasTailwheel: 'Tailwheel',
    rateCode: 'Rate code',
    status: 'Status',
    requiresEndorsement: 'Requires endorsement',
    hobbs: 'Hobbs',
    tach: 'Tach',
    annualDate: 'Last annual',
    hundredHourTach: 'Last 100-hour tach',
    transponderDate: 'Last transponder',
    staticDate: 'Last static',
    eltDate: 'Last ELT',
  },
  bookings: {
    startDate: 'Date',
    startTime: 'Start',
    endDate: 'End date',
    endTime: 'End',
    registration: 'Aircraft',
    pilotName: 'Pilot',
    firstName: 'First name',
    lastName: 'Last name',
    pilotEmail: 'E-mail',
    pilotAccountNo: 'Account number',
    instructorName: 'Instructor',
    status: 'Status',
    isCancelled: 'Cancelled',
    purpose: 'Purpose',
    destination: 'Destination',
    note: 'Note',
  },
};

export const IMPORT_KINDS = Object.keys(IMPORT_FIELD_LABELS);

/** Returns the labels of a kind's fields. People also have one for each of the organization's own items. */
export function getImportFieldLabels(kind, currencyDefinitions) {
  const customEntries = currencyDefinitions.map(({ id, label, validity }) => [
    `${CUSTOM_FIELD_PREFIX}${id}`,
    `${label} ${validity === 'date' ? 'expires' : 'date'}`,
  ]);
  return { ...IMPORT_FIELD_LABELS[kind], ...(kind === 'people' && Object.fromEntries(customEntries)) };
}

const VALIDATORS = { people: validateMemberRows, aircraft: validateAircraftRows, bookings: validateBookingRows };

/** Returns `rows` with their `errors`, `errorCodes` and `warnings`. */
export function validateImportRows(kind, rows, facts) {
  return VALIDATORS[kind](rows, facts);
}

/** Returns a row without what its validation added. */
export function omitProblems(row) {
  return omit(row, ['errors', 'errorCodes', 'warnings', 'draft']);
}
