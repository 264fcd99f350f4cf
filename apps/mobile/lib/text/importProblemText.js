import { formatDate, IMPORT_FIELD_LABELS, LIMITS } from '@ramplight/domain';
import { getFailureTitle } from './eligibilityText';
import { formatRowInterval } from './importText';

export const ROW_FIELD_LABELS = {
  ...IMPORT_FIELD_LABELS.bookings,
  ...IMPORT_FIELD_LABELS.people,
  ...IMPORT_FIELD_LABELS.aircraft,
  endorsements: 'Endorsement',
  memberId: 'Pilot',
  instructorId: 'Instructor',
  aircraftId: 'Aircraft',
  unconfirmedStatus: 'Status',
  startAt: 'Start',
  endAt: 'End',
};

const getLabel = ({ label, field }) => label ?? ROW_FIELD_LABELS[field];

function describeOwner({ otherRowNumber, otherMemberName }) {
  return otherRowNumber ? `is also on row ${otherRowNumber}` : `already belongs to ${otherMemberName}`;
}

function describeOverlap({ isAlreadyStored, resource, otherRowNumber, interval }, timeZone) {
  const locationText = otherRowNumber ? `on row ${otherRowNumber}` : 'in the schedule';
  return isAlreadyStored
    ? 'This booking is already in the schedule.'
    : `The ${resource} is also booked ${locationText}: ${formatRowInterval(interval, timeZone)}.`;
}

const VALUE_MESSAGES = {
  missing_value: (problem) => `${getLabel(problem)} is missing.`,
  invalid_boolean: (problem) => `${getLabel(problem)}: “${problem.value}” is not yes or no.`,
  invalid_number: (problem) => `${getLabel(problem)}: “${problem.value}” is not a reading such as 3412.6.`,
  invalid_date: (problem) => `${getLabel(problem)}: “${problem.value}” is not a date.`,
  invalid_time: (problem) => `${getLabel(problem)}: “${problem.value}” is not a date with a time.`,
  date_in_future: (problem) => `${getLabel(problem)}: ${formatDate(problem.value, 'MMM d, yyyy')} is in the future.`,
  invalid_character: (problem) =>
    `${getLabel(problem)} has a character that couldn't be read. Retype it, or save the file as “CSV UTF-8” and pick it again.`,
  text_too_long: (problem) =>
    `${getLabel(problem)} is longer than ${problem.field === 'note' ? LIMITS.noteLength - 1 : LIMITS.nameLength} characters.`,
  rounded_number: (problem) =>
    `${getLabel(problem)}: a spreadsheet rounded this to “${problem.value}”. Type the full number.`,
};

const MEMBER_MESSAGES = {
  missing_name: () => 'The name is missing.',
  invalid_email: ({ value }) => `“${value}” is not an e-mail address.`,
  duplicate_email: (problem) => `${problem.value} ${describeOwner(problem)}.`,
  duplicate_account_no: (problem) => `Account number ${problem.value} ${describeOwner(problem)}.`,
  duplicate_name: ({ value }) =>
    `${value} is already a member. If this is someone else, add an e-mail address or account number.`,
  possible_duplicate: ({ value, otherRowNumber }) =>
    otherRowNumber
      ? `Row ${otherRowNumber} has the same name. Both will be added.`
      : `${value} is already a member. This row adds a second one.`,
  duplicate_match: ({ otherRowNumber }) => `Row ${otherRowNumber} fills in the same member.`,
  match_changed: () => 'This row no longer matches the member that it was to fill in.',
  unknown_role: ({ value }) => `“${value}” is not a role.`,
  admin_role: () => "A file can't create an admin. Choose another role and change it afterwards.",
  unknown_medical_class: ({ value }) => `“${value}” is not a medical class.`,
  missing_medical_expiry: () => 'The medical has a class but no expiry date.',
  medical_too_long: ({ value }) => `No medical lasts until ${formatDate(value, 'MMM d, yyyy')}. Check the year.`,
  missing_aircraft_type: ({ value }) => `The endorsement says “${value}”, which is not an aircraft type.`,
  missing_endorsement_date: ({ value }) => `A student's ${value} endorsement needs its date.`,
  unknown_aircraft_type: ({ value }) => `The endorsement “${value}” matches no type in your fleet.`,
  unknown_item: () => 'One of your currency items has been removed. Check the columns again.',
};

const AIRCRAFT_MESSAGES = {
  duplicate_registration: ({ value, otherRowNumber }) =>
    `${value} is ${otherRowNumber ? `also on row ${otherRowNumber}` : 'already in your fleet'}.`,
  inspection_above_tach: () =>
    'The last 100-hour is above the tach. Enter the reading at which it was done, not when it is due.',
  unknown_class: ({ value }) => `“${value}” is not a class.`,
  unknown_status: ({ value }) => `“${value}” is not a status.`,
  simulator_type_shared: ({ value }) => `A simulator and an aircraft can't both have the type “${value}”.`,
  missing_class: ({ value }) => `${value} has no class, so passenger currency isn't checked in it.`,
  missing_rate_code: ({ value }) => `It has no rate code, so it is billed as “${value}”.`,
};

const BOOKING_MESSAGES = {
  unknown_person: ({ field, value }) => `No ${field === 'instructorId' ? 'instructor' : 'member'} matches “${value}”.`,
  ambiguous_person: ({ value }) => `More than one person matches “${value}”. Choose which.`,
  unknown_aircraft: ({ value }) => `No aircraft matches “${value}”.`,
  choice_removed: (problem) => `${getLabel(problem)}: your choice is no longer available.`,
  invalid_time_range: () => 'It ends before it starts.',
  time_not_on_slot: () => 'Its times must be on the half hour.',
  booking_too_long: () => 'It is longer than a booking may be.',
  unconfirmed_status: ({ value }) => `Its status is “${value}”. Confirm it, or leave it out.`,
  own_instructor: () => 'The pilot and the instructor are the same person.',
  nothing_booked: () => 'It has no aircraft and no instructor.',
  start_in_past: () => 'Its start has passed.',
  overlap: describeOverlap,
  blocked_time: ({ interval }, timeZone) => `The time is blocked: ${formatRowInterval(interval, timeZone)}.`,
  not_eligible: ({ value }) => `${getFailureTitle(value)}.`,
  other_name: ({ value }) => `It goes by the e-mail or account number, whose member isn't called “${value}”.`,
  too_far_ahead: () => 'It is further ahead than members can book.',
  booking_limit: () => "It is over the pilot's booking limit.",
  unsuited_instructor: () => "It is outside the instructor's hours or types.",
  outside_opening_hours: () => 'It starts outside your opening hours.',
};

const PROBLEM_MESSAGES = { ...VALUE_MESSAGES, ...MEMBER_MESSAGES, ...AIRCRAFT_MESSAGES, ...BOOKING_MESSAGES };

/** Returns an error or a warning of an import row in the user's words. */
export function describeRowProblem(problem, timeZone) {
  return PROBLEM_MESSAGES[problem.code]?.(problem, timeZone) ?? 'This row has a problem.';
}
