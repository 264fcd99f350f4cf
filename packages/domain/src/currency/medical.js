import { getCalendarMonthEnd } from '../time/calendarDate.js';
import { getExpiryStatus, NO_EXPIRY } from './expiry.js';

export const MEDICAL_CLASS_LABELS = {
  first: 'First class',
  second: 'Second class',
  third: 'Third class',
  basic_med: 'BasicMed',
  not_required: 'Not required',
};
export const MEDICAL_CLASSES = Object.keys(MEDICAL_CLASS_LABELS);

const VALIDITY_MONTHS_UNDER_40 = 60;
const VALIDITY_MONTHS_FROM_40 = 24;

/** A medical expires on the date entered. */
export function getMedicalCurrency({ medicalClass, expiresAt, today }) {
  return getExpiryStatus({ expiresAt: medicalClass === 'not_required' ? NO_EXPIRY : expiresAt, today });
}

/** Returns the expiry for private privileges, which is the same for all three classes, per 14 CFR 61.23(d). */
export function suggestMedicalExpiry({ examDate, isUnder40AtExam }) {
  const monthCount = isUnder40AtExam ? VALIDITY_MONTHS_UNDER_40 : VALIDITY_MONTHS_FROM_40;
  return { expiresAt: getCalendarMonthEnd(examDate, monthCount) };
}
