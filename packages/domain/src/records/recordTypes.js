import { mapValues } from 'es-toolkit';
import { ACCOUNT_EMAIL_DEFAULTS, EMAIL_RATE_LIMIT_DEFAULTS, INVITE_DEFAULTS } from './account.js';
import { AIRCRAFT_DEFAULTS, INSPECTION_DEFAULTS, SQUAWK_DEFAULTS } from './aircraft.js';
import { ANNOUNCEMENT_DEFAULTS } from './announcement.js';
import { FREE_BUSY_DAY_DEFAULTS, STANDBY_REQUEST_DEFAULTS, UNAVAILABILITY_DEFAULTS } from './availability.js';
import { BILLING_DELIVERY_DEFAULTS, BILLING_LINK_DEFAULTS } from './billing.js';
import { BOOKING_DEFAULTS, BOOKING_EVENT_DEFAULTS, DAY_SUMMARY_DEFAULTS, LATE_RESCHEDULE_DEFAULTS } from './booking.js';
import {
  CURRENCY_DEFINITION_DEFAULTS,
  CURRENCY_ITEM_DEFAULTS,
  CURRENCY_SUMMARY_DEFAULTS,
  ENDORSEMENT_DEFAULTS,
} from './currency.js';
import { INSTRUCTOR_DEFAULTS, MEMBER_DEFAULTS, MEMBER_PROFILE_DEFAULTS, ROSTER_PART_DEFAULTS } from './member.js';
import { DEFAULT_PREFERENCES, NOTIFICATION_DEFAULTS } from './notification.js';
import { IMPORT_JOB_DEFAULTS, ORGANIZATION_DEFAULTS } from './organization.js';
import { LESSON_DEFAULTS, STUDENT_RECORD_DEFAULTS } from './student.js';

/** By collection name, the name of its typedef and the values of the fields that a document may lack. */
const RECORD_TYPES = {
  accountEmails: { name: 'AccountEmail', defaults: ACCOUNT_EMAIL_DEFAULTS },
  aircraft: { name: 'Aircraft', defaults: AIRCRAFT_DEFAULTS },
  aircraftEvents: { name: 'AircraftEvent' },
  announcements: { name: 'Announcement', defaults: ANNOUNCEMENT_DEFAULTS },
  billingDeliveries: { name: 'BillingDelivery', defaults: BILLING_DELIVERY_DEFAULTS },
  bookings: { name: 'Booking', defaults: BOOKING_DEFAULTS },
  cancellationBatches: { name: 'CancellationBatch' },
  currencyDefinitions: { name: 'CurrencyDefinition', defaults: CURRENCY_DEFINITION_DEFAULTS },
  currencyItems: { name: 'CurrencyItem', defaults: CURRENCY_ITEM_DEFAULTS },
  daySummaries: { name: 'DaySummary', defaults: DAY_SUMMARY_DEFAULTS },
  deletionRequests: { name: 'DeletionRequest' },
  emailConfirmations: { name: 'EmailConfirmation' },
  emailRateLimits: { name: 'EmailRateLimit', defaults: EMAIL_RATE_LIMIT_DEFAULTS },
  endorsements: { name: 'Endorsement', defaults: ENDORSEMENT_DEFAULTS },
  events: { name: 'BookingEvent', defaults: BOOKING_EVENT_DEFAULTS },
  flightCharges: { name: 'FlightCharge' },
  freeBusy: { name: 'FreeBusyDay', defaults: FREE_BUSY_DAY_DEFAULTS },
  importJobs: { name: 'ImportJob', defaults: IMPORT_JOB_DEFAULTS },
  instructors: { name: 'Instructor', defaults: INSTRUCTOR_DEFAULTS },
  invites: { name: 'Invite', defaults: INVITE_DEFAULTS },
  keyInstructions: { name: 'KeyInstructions' },
  lateReschedules: { name: 'LateReschedule', defaults: LATE_RESCHEDULE_DEFAULTS },
  lessons: { name: 'Lesson', defaults: LESSON_DEFAULTS },
  memberProfiles: { name: 'MemberProfile', defaults: MEMBER_PROFILE_DEFAULTS },
  members: { name: 'Member', defaults: MEMBER_DEFAULTS },
  memberships: { name: 'Membership' },
  notifications: { name: 'Notification', defaults: NOTIFICATION_DEFAULTS },
  organizations: { name: 'Organization', defaults: ORGANIZATION_DEFAULTS },
  preferences: { name: 'Preferences', defaults: DEFAULT_PREFERENCES },
  requestReceipts: { name: 'RequestReceipt' },
  roster: { name: 'RosterPart', defaults: ROSTER_PART_DEFAULTS },
  slots: { name: 'Slot' },
  squawks: { name: 'Squawk', defaults: SQUAWK_DEFAULTS },
  standbyRequests: { name: 'StandbyRequest', defaults: STANDBY_REQUEST_DEFAULTS },
  studentRecords: { name: 'StudentRecord', defaults: STUDENT_RECORD_DEFAULTS },
  unavailabilities: { name: 'Unavailability', defaults: UNAVAILABILITY_DEFAULTS },
  users: { name: 'User' },
};

/** In the collection `private`, each document has its own type. */
const PRIVATE_RECORD_TYPES = {
  billing: { name: 'BillingLink', defaults: BILLING_LINK_DEFAULTS },
  currencyJob: { name: 'CurrencyJob' },
};

export function getRecordType(collectionPath, id) {
  const collectionName = collectionPath.split('/').at(-1);
  return collectionName === 'private' ? PRIVATE_RECORD_TYPES[id] : RECORD_TYPES[collectionName];
}

/** Returns a stored record with the default of each field that it lacks. Both sides call it wherever they read. */
export function applyRecordDefaults(collectionPath, storedRecord) {
  const { name, defaults } = getRecordType(collectionPath, storedRecord.id);
  const record = { ...defaults, ...storedRecord };
  if (name === 'Aircraft') {
    record.inspections = record.inspections.map((inspection) => ({ ...INSPECTION_DEFAULTS, ...inspection }));
  }
  // Until it is migrated, a landing entry of format 1 names its flight.
  if (name === 'CurrencyItem' && record.bookingId) {
    record.isFromFlight = true;
  }
  if (name === 'MemberProfile') {
    record.currency = { ...CURRENCY_SUMMARY_DEFAULTS, ...record.currency };
  }
  if (name === 'RosterPart') {
    record.profiles = mapValues(record.profiles, (profile) => applyRecordDefaults('memberProfiles', profile));
  }
  return record;
}
