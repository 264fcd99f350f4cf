import { formatDate, formatDecimal, LIMITS } from '@ramplight/domain';

export const ADMINISTRATION_ERRORS = {
  date_in_future: () => ['That date is in the future', 'Choose today or an earlier date.'],
  item_read_only: () => ["You can't change this entry", 'Add a newer one, or ask the front desk.'],
  item_changed: () => ['This entry has just changed', 'Check it again before you verify it.'],
  medical_too_long: ({ latestDate }) => [
    "A medical can't last that long",
    `Choose ${formatDate(latestDate, 'MMM d, yyyy')} or earlier.`,
  ],
  duplicate_item_name: ({ label }) => [`${label} is already tracked`, 'Edit that item, or choose another name.'],
  self_attestation: () => ["You can't sign off your own records", 'Ask another instructor.'],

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
};
