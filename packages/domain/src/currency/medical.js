import { addMonthsToDate, getCalendarMonthEnd } from '../time/calendarDate.js';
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

const BASIC_MED_EXAM_MONTHS = 48;
const BASIC_MED_COURSE_MONTHS = 24;

/** A medical expires on the date entered. */
export function getMedicalCurrency({ medicalClass, expiresAt, today }) {
  return getExpiryStatus({ expiresAt: medicalClass === 'not_required' ? NO_EXPIRY : expiresAt, today });
}

/** Returns the expiry for private privileges, which is the same for all three classes, per 14 CFR 61.23(d). */
export function suggestMedicalExpiry({ examDate, isUnder40AtExam }) {
  const monthCount = isUnder40AtExam ? VALIDITY_MONTHS_UNDER_40 : VALIDITY_MONTHS_FROM_40;
  return { expiresAt: getCalendarMonthEnd(examDate, monthCount) };
}

/** The exam lasts 48 months to the day, and the course 24 calendar months, per 14 CFR 61.23(c)(3). */
export function suggestBasicMedExpiry({ examDate, courseDate }) {
  const expiries = [
    addMonthsToDate(examDate, BASIC_MED_EXAM_MONTHS),
    getCalendarMonthEnd(courseDate, BASIC_MED_COURSE_MONTHS),
  ];
  return { expiresAt: expiries.sort()[0] };
}

/** Returns the latest expiry that a medical which exists on `today` can have. */
export function getLatestMedicalExpiry(medicalClass, today) {
  return getCalendarMonthEnd(today, medicalClass === 'basic_med' ? BASIC_MED_EXAM_MONTHS : VALIDITY_MONTHS_UNDER_40);
}
