import { formatInterval, isWeatherCancellation, LIMITS } from '@ramplight/domain';

// All text that the backend shows to users. A notification names no member, so a data deletion has no name to find in it.

export const DELETED_MEMBER_NAME = 'Former member';
export const REDACTED_TEXT = '[removed]';

// The text of an e-mail or a page is { subject, body, actionLabel, footer }.

const ACCOUNT_EMAIL_FOOTER = "The link works once. If you didn't ask for it, you can ignore this e-mail.";

export const ACCOUNT_EMAIL_TEXTS = {
  sign_in: {
    subject: 'Sign in to Ramplight',
    body: 'Open this link on your phone to sign in.',
    actionLabel: 'Sign in',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
  password_reset: {
    subject: 'Reset your Ramplight password',
    body: 'Open this link on your phone to choose a new password.',
    actionLabel: 'Choose a new password',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
};

export const LINK_PAGE_TEXT = {
  subject: 'Continue in the app',
  body: "If Ramplight doesn't open by itself, tap the button.",
  actionLabel: 'Open Ramplight',
  footer: 'This link works on a phone or tablet that has Ramplight installed.',
};

export function buildInviteText({ name }, invitee) {
  return {
    subject: `Join ${name} on Ramplight`,
    body: `Hello ${invitee.fullName}. ${name} uses Ramplight to book flights and keep track of currency. Open this invite on your phone to get started.`,
    actionLabel: 'Accept invite',
    footer: `This link works once and is valid for ${LIMITS.inviteValidityDays} days.`,
  };
}

export function buildNotificationEmailText({ name }, { title, body }) {
  return {
    subject: title,
    body,
    actionLabel: 'Open in Ramplight',
    footer: `Sent for ${name}. You can turn these e-mails off in the app's Settings.`,
  };
}

// The text of a notification is { title, body }.

export const DELETION_REQUEST_TEXT = {
  title: 'Data deletion requested',
  body: 'A member has asked for their data to be deleted.',
};

export function buildStandbyText({ registration }, interval, timeZone) {
  return {
    title: `${registration} is free`,
    body: `${formatInterval(interval, timeZone)}. The first to book it gets it.`,
  };
}

const TITLE_BY_EVENT_KIND = {
  created: 'New booking',
  requested: 'New booking request',
  approved: 'Booking approved',
  declined: 'Booking request declined',
  rescheduled: 'Booking rescheduled',
  reassigned: 'Instructor changed',
  cancelled: 'Booking cancelled',
  late_cancel_waived: 'Late cancellation waived',
  no_show: 'Booking marked as a no-show',
  checked_out: 'Checked out',
  check_out_undone: 'Check-out undone',
  extended: 'Booking extended',
  checked_in: 'Checked in',
  corrected: 'Flight readings corrected',
};

/** Returns null for an event that is not notified. */
export function buildBookingChangeText({ before, after, event }, timeZone) {
  const body = [formatInterval(after, timeZone), event.details?.registration].filter(Boolean).join(' · ');
  if (isWeatherCancellation(after)) {
    return { title: 'Cancelled for weather', body: `${body}. See the next free times.` };
  }
  const hasNewAircraft = event.kind === 'reassigned' && after.aircraftId !== before.aircraftId;
  const title = hasNewAircraft ? 'Aircraft changed' : TITLE_BY_EVENT_KIND[event.kind];
  return title ? { title, body } : null;
}

export function buildRemovedFromLessonText(booking, timeZone) {
  return { title: 'You are no longer on a lesson', body: formatInterval(booking, timeZone) };
}
