import { formatDate } from '../time/format.js';
import { DUE_SOON_DAYS } from './expiry.js';
import { LANDING_KINDS } from './landings.js';

export const REMINDER_DAY_OFFSETS = [0, 7, DUE_SOON_DAYS];

const MAX_CATCH_UP_DAYS = 30;
const MAX_DAYS_WITHOUT_YEAR = 180;

/**
 * Returns the offset of the latest reminder that is due, or null. A reminder stays due until the next one replaces it,
 * so a job that skips a day still sends it.
 */
export function getDueReminderOffset({ daysRemaining, isIncomplete }) {
  if (isIncomplete || daysRemaining === null || daysRemaining < -MAX_CATCH_UP_DAYS) {
    return null;
  }
  return REMINDER_DAY_OFFSETS.find((dayOffset) => daysRemaining <= dayOffset) ?? null;
}

/** Returns a headline such as "Medical expires in 22 days" or "Night landings expired Mar 2". */
export function formatExpiryHeadline({ kind, label, expiresAt, daysRemaining }) {
  if (daysRemaining < 0) {
    return `${label} expired ${formatDate(expiresAt, -daysRemaining > MAX_DAYS_WITHOUT_YEAR ? 'MMM d, yyyy' : 'MMM d')}`;
  }
  const verb = LANDING_KINDS.includes(kind) ? 'expire' : 'expires';
  const relativeDay = ['today', 'tomorrow'][daysRemaining] ?? `in ${daysRemaining} days`;
  return `${label} ${verb} ${relativeDay}`;
}

export const RENEWAL_ADVICE = {
  medical: 'Add your new medical to keep flying solo.',
  flight_review: 'Book a flight review with an instructor to keep flying solo.',
  day_landings: 'You need 3 landings in 90 days to carry passengers.',
  night_landings: 'You need 3 full-stop night landings in 90 days to carry passengers at night.',
  endorsement: 'Ask an instructor to renew it to keep flying this type solo.',
  recent_experience: 'Fly this type again, or with an instructor once it has run out, to keep flying it solo.',
  custom: 'Renew it to stay current.',
};

/** Returns the text of a reminder, for the server's notifications and the phone's local ones. */
export function buildReminderText(currencyStatus) {
  const { kind, expiresAt, daysRemaining } = currencyStatus;
  const dateText = `The last valid day ${daysRemaining < 0 ? 'was' : 'is'} ${formatDate(expiresAt, 'MMMM d, yyyy')}.`;
  return { title: formatExpiryHeadline(currencyStatus), body: `${dateText} ${RENEWAL_ADVICE[kind]}` };
}

/** True for a reminder whose item has since been renewed, changed or dropped. */
export function isOutdatedReminder({ reminder }, statuses) {
  return (
    reminder !== null &&
    !statuses.some(({ key, expiresAt }) => key === reminder.statusKey && expiresAt === reminder.expiresAt)
  );
}
