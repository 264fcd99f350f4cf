/** Every code that an operation can fail with. The app chooses the user's text by this code. */
export const ERROR_CODES = [
  // Requests
  'unauthenticated',
  'forbidden',
  'invalid_input',
  'not_found',
  'internal',
  'request_id_reused',
  'record_changed',
  // Booking
  'slot_taken',
  'pilot_busy',
  'resource_unavailable',
  'invalid_time_range',
  'time_not_on_slot',
  'booking_too_long',
  'too_far_ahead',
  'start_in_past',
  'not_eligible',
  'invalid_instructor',
  'invalid_transition',
  'booking_changed',
  'bookings_affected',
  'booking_started',
  'nothing_to_move',
  'member_on_hold',
  'booking_limit',
  'outside_working_hours',
  'type_not_taught',
  'briefing_not_free',
  'no_occurrence',
  'occurrence_booked',
  'outside_closure',
  // Dispatch and billing
  'no_show_too_early',
  'aircraft_checked_out',
  'earlier_booking_open',
  'early_check_out_unconfirmed',
  'check_out_too_early',
  'self_check_out_too_early',
  'booking_ended',
  'squawk_unreviewed',
  'squawks_unread',
  'flight_in_future',
  'meter_out_of_order',
  'low_reading_unconfirmed',
  'long_flight_unconfirmed',
  'inspection_overdue',
  'meter_reading_missing',
  'meter_decreased',
  'next_flight_changed',
  'next_flight_below',
  'account_no_missing',
  'billing_link_disabled',
  'billing_retry_unavailable',
  'nothing_to_settle',
  // Currency
  'date_in_future',
  'item_read_only',
  'item_changed',
  'self_attestation',
  'medical_too_long',
  'duplicate_item_name',
  // Administration
  'duplicate_registration',
  'duplicate_email',
  'duplicate_account_no',
  'last_admin',
  'member_checked_out',
  'inspection_limit',
  'duplicate_inspection',
  'simulator_type_shared',
  'not_a_guest',
  'inspection_above_tach',
  'grounding_squawk_open',
  // Accounts
  'invite_invalid',
  'invite_expired',
  'invite_used',
  'invite_revoked',
  'invite_wrong_account',
  'invite_requires_sign_in',
  'not_invitable',
  'already_member',
  'email_not_sent',
  'email_refused',
  'email_in_use',
  'link_expired',
  'recent_sign_in_required',
  'deletion_started',
  'end_date_passed',
  'email_rate_limited',
  // Import and export
  'file_empty',
  'file_too_large',
  'file_is_workbook',
  'file_too_many_rows',
  'header_row_unknown',
  'column_missing',
  'report_too_large',
  'file_not_utf8',
  'file_unclosed_quote',
  'file_extra_cells',

  'import_too_large',
  'import_has_errors',
  'export_too_large',
];

/** An expected failure. `details` is JSON, goes to the client, and is appended to the message as name=value pairs. */
export class DomainError extends Error {
  constructor(code, description, details = {}) {
    if (!ERROR_CODES.includes(code)) {
      throw new TypeError(`Unknown error code: code=${code}`);
    }
    const pairs = Object.entries(details).map(([name, value]) => `${name}=${JSON.stringify(value)}`);
    super(pairs.length > 0 ? `${description}: ${pairs.join(', ')}` : description);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
