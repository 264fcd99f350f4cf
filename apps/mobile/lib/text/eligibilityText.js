import { formatCount } from './commonText';
import { describeRemedy, describeValidity, isLandingStatus } from './currencyText';
import { formatShortDate } from './timeText';

const FIXED_FAILURES = {
  member_inactive: { title: 'Membership inactive', detail: 'An admin can make this member active again.' },
  member_on_hold: { title: 'On hold', detail: 'The front desk can lift the hold.' },
  instructor_on_hold: { title: 'Your account is on hold', detail: 'The front desk can check this lesson out.' },
  account_no_missing: { title: 'No account number', detail: 'An admin needs to set yours before you can check out.' },
  guest_solo: { title: 'Instructor required', detail: 'A guest flies with an instructor.' },
  aircraft_unavailable: { title: 'Aircraft out of service', detail: 'Choose another aircraft.' },
  no_pilot_in_command: { title: 'Choose another instructor', detail: "This instructor can't take this flight." },
  class_missing: {
    title: 'Passenger currency is not checked',
    detail: 'This aircraft has no class yet, so go by the logbook.',
  },
  instructor_required: { title: 'Instructor required', detail: 'A ground lesson needs an instructor.' },
};

const FAILURE_TITLES = {
  medical_expired: 'Medical expired',
  medical_missing: 'No medical on file',
  flight_review_expired: 'Flight review expired',
  flight_review_missing: 'No flight review on file',
  endorsement_expired: 'Endorsement expired',
  endorsement_missing: 'Instructor required',
  medical_unverified: 'Medical not verified',
  flight_review_unverified: 'Flight review not verified',
  recent_experience_expired: 'Not flown recently',
  recent_experience_missing: 'Not flown recently',
  instructor_medical_missing: "Instructor's medical not on file",
  instructor_flight_review_missing: "Instructor's flight review not on file",
  custom_expired: 'A required item has expired',
  custom_missing: 'A required item is not on file',
  instructor_medical_expired: "Instructor's medical expired",
  instructor_flight_review_expired: "Instructor's flight review expired",
};

/** Returns the title for a failure code from the server. */
export function getFailureTitle(code) {
  return FAILURE_TITLES[code] ?? FIXED_FAILURES[code]?.title ?? 'Not eligible for this flight';
}

/** Returns the title of an eligibility check that did not pass. */
export function getCheckTitle(check) {
  if (isLandingStatus(check)) {
    return check.kind === 'day_landings' ? 'No passengers' : 'No passengers at night';
  }
  if (check.kind === 'custom') {
    return `${check.label} ${check.expiresAt === null ? 'not on file' : 'expired'}`;
  }
  return check.result === 'covered' && check.code === 'endorsement_missing'
    ? 'Not endorsed for solo'
    : getFailureTitle(check.code);
}

function getCheckDetail(check, today) {
  if (check.result === 'covered') {
    return 'Not needed with an instructor on board.';
  }
  if (isLandingStatus(check)) {
    return `${describeRemedy(check)}.`;
  }
  if (check.isUnverified) {
    return 'Show it to an instructor or the front desk before you fly solo.';
  }
  if (check.kind === 'recent_experience') {
    return `Solo needs a flight or an endorsement in the ${check.aircraftType} within ${formatCount(check.dayCount, 'day')}.`;
  }
  if (check.expiresAt === null && check.subject === 'instructor') {
    return 'Nothing shows that they can be pilot in command.';
  }
  if (check.expiresAt === null) {
    return check.kind === 'endorsement'
      ? `Flying the ${check.aircraftType} solo needs an instructor's endorsement.`
      : 'A solo flight needs it on file.';
  }
  const date = formatShortDate(check.expiresAt, today);
  return check.expiresAt < today ? `It ran out on ${date}.` : `It runs out on ${date}, before this flight.`;
}

/** Returns the { title, detail } of an eligibility check. */
export function describeCheck(check, today) {
  if (check.result === 'passed') {
    return { title: check.label, detail: describeValidity(check, today) };
  }
  return FIXED_FAILURES[check.code] ?? { title: getCheckTitle(check), detail: getCheckDetail(check, today) };
}
