import { formatDate, formatDecimal, LIMITS } from '@ramplight/domain';
import { compact } from 'es-toolkit';
import { METER_LABELS } from './aircraftText';
import { getClosureTitle, LIMIT_NOUNS } from './bookingText';
import { formatCount } from './commonText';
import { getFailureTitle } from './eligibilityText';
import { getEventParticiple } from './eventText';

const STATUS_PHRASES = {
  requested: 'still waiting for approval',
  confirmed: 'confirmed and not checked out',
  checked_out: 'already checked out',
  completed: 'already checked in',
  cancelled: 'already cancelled',
  no_show: 'marked as a no-show',
};

const UNAVAILABLE_TITLES = {
  aircraft: 'The aircraft is unavailable then',
  instructor: 'The instructor is unavailable then',
};

function describeUnavailableResource({ resource, closureReason, isOverdue, isDeparture }) {
  if (isOverdue) {
    return ["The aircraft isn't back yet", 'Its current flight is overdue. Choose a later time or another aircraft.'];
  }
  return [
    UNAVAILABLE_TITLES[resource] ?? getClosureTitle({ resourceId: resource, closureReason }),
    isDeparture ? "The flight can't leave until that ends or is lifted." : 'Choose another time.',
  ];
}

const PAST_CONFLICT_DETAIL = 'Check the times, or record, move or cancel the other booking first.';

function describeTakenSlot({ resource, isPast }) {
  return isPast
    ? [`The ${resource} has another booking then`, PAST_CONFLICT_DETAIL]
    : ['Slot just taken', `Someone else has booked the ${resource} for this time.`];
}

function describeBusyPilot({ isPast }) {
  return isPast
    ? ['The pilot has another booking then', PAST_CONFLICT_DETAIL]
    : ['You already have a booking then', 'Nobody can hold two bookings at once. Choose another time.'];
}

function describeMeterOrder({ meter, minimum, maximum }) {
  const sentences = compact([
    minimum !== null && `The flight before ended at ${formatDecimal(minimum)}.`,
    maximum !== null && `The flight after began at ${formatDecimal(maximum)}.`,
  ]);
  return [`${METER_LABELS[meter]} is out of order`, sentences.join(' ')];
}

function describeBriefingConflict({ resource, briefingMinutes, debriefingMinutes }) {
  const parts = compact([
    briefingMinutes && `${briefingMinutes} minutes before`,
    debriefingMinutes && `${debriefingMinutes} minutes after`,
  ]);
  const causes = {
    past: 'That would already have begun.',
    pilot: 'You are booked then.',
    instructor: "Your instructor isn't free then.",
  };
  return ['No room for the briefing', `A lesson also takes ${parts.join(' and ')}. ${causes[resource]}`];
}

const REQUIRED_COLUMN_NAMES = {
  fullName: 'a name',
  registration: 'a registration',
  type: 'a type',
  startTime: 'a start',
  endTime: 'an end',
  pilotName: 'a pilot',
};
const SPLIT_FILE = 'Split it into smaller files and import them one at a time.';
const SAVE_AS_CSV = 'In your spreadsheet, choose Save As, then "CSV UTF-8", and pick that file.';

/** For each error code, a function from the error's details to [title, detail]. */
export const ERROR_MESSAGES = {
  // Connection and sign-in
  timeout: () => ['That took too long', 'Check your connection and try again.'],
  unreachable: () => ["Can't reach Ramplight", 'Check your connection and try again.'],
  wrong_credentials: () => ['Wrong e-mail or password', 'Check them and try again.'],
  account_disabled: () => ['This account is disabled', 'Contact your flight school.'],
  too_many_attempts: () => ['Too many attempts', 'Wait a few minutes, or sign in with a link.'],
  weak_password: () => ['That password is too easy to guess', 'Choose a longer one.'],
  link_expired: () => ['This link no longer works', 'It has expired or was already used. Ask for a new one.'],
  link_wrong_email: () => ["That address doesn't match", 'Enter the address that the link was sent to.'],
  email_rate_limited: () => [
    'Too many e-mails',
    `We send up to ${LIMITS.accountEmailsPerHour} an hour to one address. Try again later.`,
  ],

  // Requests
  unauthenticated: () => ['You are signed out', 'Sign in again to continue.'],
  forbidden: () => ["You don't have access to this", 'Ask the front desk if you think you should.'],
  invalid_input: () => ["Something here isn't valid", 'Check what you entered and try again.'],
  not_found: () => ['That no longer exists', 'It may have been removed. Go back and try again.'],
  internal: () => ['Something went wrong', 'Please try again in a moment.'],
  request_id_reused: () => ['An earlier try was saved', 'Check what it changed before you try again.'],
  record_changed: () => [
    'Someone else changed this too',
    'Nothing was saved. Save again to replace what they entered.',
  ],

  // Booking
  slot_taken: describeTakenSlot,
  pilot_busy: describeBusyPilot,
  resource_unavailable: describeUnavailableResource,
  invalid_time_range: () => ['The end must be after the start', 'Choose a later end.'],
  time_not_on_slot: () => ['Times go in half hours', 'Choose a time on the hour or half hour.'],
  booking_too_long: ({ maxBookingHours }) => [
    'That booking is too long',
    `A booking can last up to ${formatCount(maxBookingHours, 'hour')}.`,
  ],
  too_far_ahead: ({ maxDaysAhead }) => [
    "That's too far ahead",
    `You can book up to ${formatCount(maxDaysAhead, 'day')} ahead.`,
  ],
  start_in_past: () => ['That time has passed', 'Choose a later start.'],
  not_eligible: ({ failureCodes }) => [getFailureTitle(failureCodes[0]), "The flight can't go ahead like this."],
  invalid_instructor: () => ["That instructor can't take this booking", 'Choose another instructor.'],
  invalid_transition: ({ status }) => [
    `This booking is ${STATUS_PHRASES[status] ?? 'no longer open to this'}`,
    'Nothing was changed.',
  ],
  booking_changed: ({ lastEventKind }) => [
    `This booking was just ${getEventParticiple(lastEventKind)}`,
    'Someone else got there first, so your change was not saved.',
  ],
  bookings_affected: () => ['The bookings have changed', 'Check the list and confirm again.'],

  booking_started: () => ['This booking has already started', 'Ask your instructor or the front desk to move it.'],
  nothing_to_move: () => ['Nothing to move', 'Change the time, the aircraft or the instructor first.'],
  outside_working_hours: () => ["The instructor doesn't work then", 'Choose another time, or ask them to book it.'],
  type_not_taught: ({ aircraftType }) => [
    `The instructor doesn't teach in the ${aircraftType}`,
    'Choose another instructor or aircraft.',
  ],
  briefing_not_free: describeBriefingConflict,
  no_occurrence: () => ['This would block nothing', 'None of the chosen days is still to come before the end date.'],
  occurrence_booked: ({ bookingCount }) => [
    `That day now has ${formatCount(bookingCount, 'booking')}`,
    'Add a one-off block, which lets you move or cancel what is booked.',
  ],
  member_on_hold: () => ['Your account is on hold', 'Ask the front desk to lift it.'],
  booking_limit: ({ kind, limit }) => [
    'Booking limit reached',
    `You can hold ${formatCount(limit, LIMIT_NOUNS[kind])} at a time. Cancel one, or ask the front desk.`,
  ],

  // Dispatch and billing
  no_show_too_early: () => ["It's too early for a no-show", 'Wait until 30 minutes after the start.'],
  aircraft_checked_out: () => ['This aircraft is still checked out', 'Check its current flight in first.'],
  earlier_booking_open: ({ resource }) => [
    'Another booking comes first',
    `${resource === 'participant' ? 'The pilot or the instructor' : 'This aircraft'} is booked before this flight. Move one of them to leave early.`,
  ],
  check_out_too_early: () => [
    "It's too early to check out",
    `A booking can leave up to ${formatCount(LIMITS.earlyCheckOutHours / 24, 'day')} early. Reschedule it instead.`,
  ],
  self_check_out_too_early: () => ["It's too early to check out", 'You can do so from an hour before the start.'],
  booking_ended: () => ['This booking has ended', 'Book another time to fly.'],
  squawk_unreviewed: () => [
    'A squawk says this aircraft is unsafe',
    "It can't be checked out until the squawk has been reviewed.",
  ],
  squawks_unread: () => ['There is a new squawk', 'Read it, and confirm again.'],
  flight_in_future: () => ["This flight hasn't happened yet", 'It must have ended by now.'],
  meter_out_of_order: describeMeterOrder,
  low_reading_unconfirmed: ({ meter, previousReading }) => [
    `${METER_LABELS[meter]} is below its last reading, ${formatDecimal(previousReading)}`,
    'Check the reading and confirm it.',
  ],
  next_flight_changed: () => ['The next flight has just changed', 'Nothing was saved. Check it and save again.'],
  next_flight_below: () => [
    'The next flight would end before it began',
    'Correct its in readings first, or save without correcting it.',
  ],
  early_check_out_unconfirmed: () => ["This booking hasn't started yet", 'Confirm that it leaves early.'],
  long_flight_unconfirmed: () => ['That is longer than the booking', 'Check the readings and confirm them.'],
  inspection_overdue: ({ label }) => [
    `${label} inspection is overdue`,
    "The aircraft can't be booked or checked out until it is signed off.",
  ],
  meter_reading_missing: () => ['A reading is missing', 'Enter both Hobbs and tach.'],
  meter_decreased: ({ minimum }) => ["A meter can't go backwards", `Enter ${formatDecimal(minimum)} or more.`],
  account_no_missing: () => [
    'No account number',
    "An admin needs to set this member's account number before check-in.",
  ],
  billing_link_disabled: () => ['The billing link is off', 'An admin can turn it on under More, Billing link.'],
  billing_retry_unavailable: () => ['Already on its way', 'This flight has been sent, or is being sent now.'],

  // Currency
  date_in_future: () => ['That date is in the future', 'Choose today or an earlier date.'],
  item_read_only: () => ["You can't change this entry", 'Add a newer one, or ask the front desk.'],
  item_changed: () => ['This entry has just changed', 'Check it again before you verify it.'],
  medical_too_long: ({ latestDate }) => [
    "A medical can't last that long",
    `Choose ${formatDate(latestDate, 'MMM d, yyyy')} or earlier.`,
  ],
  duplicate_item_name: ({ label }) => [`${label} is already tracked`, 'Edit that item, or choose another name.'],
  self_attestation: () => ["You can't sign off your own records", 'Ask another instructor.'],

  // Administration
  duplicate_registration: ({ registration }) => [
    `${registration} is already in your fleet`,
    'Each registration can be added once.',
  ],
  duplicate_email: ({ otherMemberName }) => ['That e-mail address is taken', `It belongs to ${otherMemberName}.`],
  duplicate_account_no: ({ otherMemberName }) => ['That account number is taken', `It belongs to ${otherMemberName}.`],
  last_admin: () => ['This is the only admin', 'Make someone else who can sign in an admin first.'],
  deletion_started: () => ['The deletion has started', "It can't be withdrawn any more."],
  end_date_passed: () => ['That end date has passed', 'Choose today or a later date.'],
  member_checked_out: () => ['This member is on a flight', 'Check that flight in first.'],
  inspection_limit: () => ['Too many inspections', `An aircraft can have up to ${LIMITS.inspectionsPerAircraft}.`],
  duplicate_inspection: ({ label }) => [`${label} is already tracked`, 'Sign that one off, or edit it.'],
  simulator_type_shared: ({ registration, type }) => [
    'A simulator needs a type of its own',
    `${registration} would share “${type}” with an aircraft, and count towards its endorsements.`,
  ],
  not_a_guest: () => ['This person is now a member', 'An admin can edit their details.'],
  inspection_above_tach: ({ tach }) => ["That is above the aircraft's tach", `Enter ${formatDecimal(tach)} or less.`],
  grounding_squawk_open: () => ['A squawk still grounds this aircraft', 'Resolve or defer it first.'],

  // Invites
  invite_invalid: () => ["This invite link isn't complete", 'Open the link in your invite e-mail again.'],
  invite_expired: () => [
    'This invite has expired',
    `Invites last ${LIMITS.inviteValidityDays} days. Ask your flight school for a new one.`,
  ],
  invite_used: () => ['This invite was already used', 'If that was you, sign in with your e-mail address.'],
  invite_revoked: () => ['This invite was withdrawn', 'Look for a newer invite, or ask your flight school for one.'],
  invite_wrong_account: () => ['This invite is for another account', 'Sign out, then accept it.'],
  invite_requires_sign_in: () => ['You already have an account', 'Sign in to accept this invite.'],
  not_invitable: () => [
    "This person can't be invited",
    'They need an e-mail address, an active membership and no login yet.',
  ],
  already_member: () => ["You're already a member here", 'Sign in to continue.'],
  email_not_sent: () => ["The e-mail couldn't be sent", 'The mail server did not take it. Try again in a moment.'],
  email_refused: () => ['That address is refused', 'Check its spelling, or ask for another one.'],
  email_in_use: () => ['That address already has an account', 'Sign in with it, or choose another address.'],
  recent_sign_in_required: () => ['That took too long', 'Enter your password and send it again.'],
  wrong_current_password: () => [
    'Your current password is wrong',
    'If you forgot it, sign out and tap “Forgot password?”.',
  ],

  // Import and export
  file_empty: () => ['There is nothing to import', 'It needs a header row and at least one row below it.'],
  file_too_large: ({ isUnpacked }) =>
    isUnpacked ? ['This workbook is too large to open', SAVE_AS_CSV] : ['This file is larger than 5 MB', SPLIT_FILE],
  file_too_many_rows: () => [
    'This file has too many rows or columns',
    `It can have ${formatCount(LIMITS.importLineCount, 'line')}, empty ones included. ${SPLIT_FILE}`,
  ],
  file_is_workbook: () => [
    "This workbook can't be read",
    'Save it as .xlsx without a password, or as "CSV UTF-8", and pick that file.',
  ],
  file_not_utf8: () => ["This file isn't UTF-8 text", SAVE_AS_CSV],
  file_unclosed_quote: ({ rowNumber }) => [
    `Row ${rowNumber} has a stray quotation mark`,
    'Fix that cell and pick the file again.',
  ],
  file_extra_cells: ({ rowNumber }) => [
    `Row ${rowNumber} has more cells than the header`,
    'A comma inside a name or note is the usual cause. Put that cell in quotation marks and pick the file again.',
  ],
  header_row_unknown: () => [
    "We couldn't find the header row",
    'Choose the row that names the columns, or say that there is none.',
  ],
  column_missing: ({ field }) => [
    `We couldn't find ${REQUIRED_COLUMN_NAMES[field]} column`,
    'Choose the column that holds it.',
  ],
  import_too_large: ({ rowCount, fittingRowCount }) => [
    'Too many rows for one import',
    `This file has ${formatCount(rowCount, 'row')}, and the first ${formatCount(fittingRowCount, 'row')} fit. Split it and import each part.`,
  ],
  import_has_errors: ({ firstRowNumber }) => [
    'Nothing was imported',
    `Row ${firstRowNumber} now has a problem. Fix it and confirm again.`,
  ],
  report_too_large: () => [
    'Too many bookings for one report',
    `A report covers up to ${formatCount(LIMITS.reportBookingCount, 'booking')}. Choose a shorter range.`,
  ],
  export_too_large: () => [
    'Too many flights for one file',
    `A file holds up to ${formatCount(LIMITS.exportFlightCount, 'flight')}. Choose a shorter range.`,
  ],
};

/** Returns the { title, detail } to show for an error. A library's own message never reaches the user. */
export function describeError({ code, details = {} }) {
  const [title, detail] = (ERROR_MESSAGES[code] ?? ERROR_MESSAGES.internal)(details);
  return { title, detail };
}

export function formatErrorSentence(error) {
  const { title, detail } = describeError(error);
  return `${title}. ${detail}`;
}

/** As describeError, for a time that was already taken when it was chosen. `pilotName` names a pilot other than the user. */
export function describeKnownConflict(error, pilotName) {
  if (error.code === 'slot_taken') {
    return { title: `The ${error.details.resource} is booked then`, detail: 'Choose another time.' };
  }
  const message = describeError(error);
  return error.code === 'pilot_busy' && pilotName
    ? { ...message, title: `${pilotName} already has a booking then` }
    : message;
}
