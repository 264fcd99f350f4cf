import { formatTimeRange, LIMITS, PRIVACY_TOPICS, PURPOSE_LABELS } from '@ramplight/domain';
import { compact } from 'es-toolkit';

// The text of the web pages and the calendar feed. A page is { subject, body, actionLabel, footer }.

export const LINK_PAGE_TEXT = {
  subject: 'Continue in the app',
  body: "If Ramplight doesn't open by itself, tap the button.",
  actionLabel: 'Open Ramplight',
  footer: 'This link works on a phone or tablet that has Ramplight installed.',
};

export function buildPrivacyPageText(contact) {
  return {
    subject: 'Privacy policy',
    body: 'Ramplight keeps the schedule and the pilot records of your flight school, which decides how they are used.',
    sections: Object.values(PRIVACY_TOPICS),
    actionLabel: 'Request deletion',
    footer: `Questions? Ask your flight school${contact ? `, or write to ${contact}` : ''}.`,
  };
}

const DELETION_FOOTER = 'Completed flights stay for billing, without your name.';

export const DELETION_PAGE_TEXTS = {
  form: {
    subject: 'Delete your Ramplight data',
    body: "Enter the address that your flight school has for you. We'll e-mail you a link to confirm.",
    emailLabel: 'E-mail',
    actionLabel: 'Send link',
    footer: DELETION_FOOTER,
  },
  invalidEmail: { body: "That isn't an e-mail address. Check it and try again." },
  rateLimited: {
    body: `We send at most ${LIMITS.accountEmailsPerHour} e-mails an hour to one address. Try again later.`,
  },
  sent: {
    subject: 'Check your e-mail',
    body: 'If a flight school has that address, a link is on its way. It works for an hour.',
    footer: DELETION_FOOTER,
  },
  confirm: {
    subject: 'Request deletion?',
    body: 'An admin at each flight school that has your address will remove your name, contact details, currency and notes, cancel your future bookings and end your access.',
    actionLabel: 'Request deletion',
    footer: DELETION_FOOTER,
  },
  expired: {
    subject: 'This link no longer works',
    body: 'It is valid for an hour, and works once.',
    actionLabel: 'Get a new link',
    footer: DELETION_FOOTER,
  },
};

/** `results` has { organizationName, error } for each organization that was asked. */
export function buildDeletionResultText(results) {
  const describeResult = ({ organizationName, error }) =>
    `${organizationName}: ${error ? 'you are its only admin. Make someone else an admin, and ask again.' : 'an admin will complete your request.'}`;
  return {
    subject: results.every(({ error }) => error) ? 'Nothing was requested' : 'Deletion requested',
    body: results.map(describeResult).join('\n') || 'No flight school has your address.',
    footer: 'Until it is completed, you can withdraw a request in the app or at the front desk.',
  };
}

export function buildCalendarEventText(booking, { aircraft, otherName, timeZone }) {
  const hasBriefing = booking.briefingMinutes + booking.debriefingMinutes > 0;
  const activity = aircraft ? `Flight in ${aircraft.registration}` : 'Ground lesson';
  return {
    summary: compact([
      activity,
      otherName && `with ${otherName}`,
      booking.status === 'requested' && '(requested)',
    ]).join(' '),
    description: compact([
      hasBriefing && `Booked ${formatTimeRange(booking, timeZone)}, plus briefing time.`,
      PURPOSE_LABELS[booking.purpose],
      booking.destination && `To ${booking.destination}`,
      booking.note,
    ]).join('\n'),
  };
}
