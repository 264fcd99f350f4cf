import { LIMITS } from '@ramplight/domain';

// The text of an e-mail is { subject, body, actionLabel, footer }.

const ACCOUNT_EMAIL_FOOTER = "The link works once. If you didn't ask for it, you can ignore this e-mail.";

export const ACCOUNT_EMAIL_TEXTS = {
  sign_in: {
    subject: 'Sign in to Ramplight',
    body: 'Open this link on your phone to sign in.',
    actionLabel: 'Sign in',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
  email_change: {
    subject: 'Confirm your new Ramplight address',
    body: 'Open this link on your phone within an hour to sign in with this address from now on.',
    actionLabel: 'Use this address',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
  email_changed: {
    subject: 'Your Ramplight address has changed',
    body: 'You now sign in with another address, and this one no longer works.',
    footer: "If that wasn't you, call your flight school now.",
  },
  deleted: {
    subject: 'Your Ramplight data was deleted',
    body: 'Your flight school has completed your request. Completed flights stay for billing, without your name.',
    footer: 'If you asked more than one school, each tells you separately.',
  },
  deletion: {
    subject: 'Confirm the deletion of your Ramplight data',
    body: 'Open this link within an hour to send the request to your flight school.',
    actionLabel: 'Continue',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
  password_reset: {
    subject: 'Reset your Ramplight password',
    body: 'Open this link on your phone to choose a new password.',
    actionLabel: 'Choose a new password',
    footer: ACCOUNT_EMAIL_FOOTER,
  },
};

export function buildInviteText({ name }, invitee) {
  return {
    subject: `Join ${name} on Ramplight`,
    body: `Hello ${invitee.fullName}. ${name} uses Ramplight to book flights and keep track of currency. Open this invite on your phone to get started.`,
    actionLabel: 'Accept invite',
    footer: `This link works once and is valid for ${LIMITS.inviteValidityDays} days.`,
  };
}

/** For a guest, or anyone else who has no app to open. */
export function buildPlainEmailText({ name, phone }, { title, body }) {
  return {
    subject: `${name}: ${title}`,
    body,
    footer: phone ? `Questions? Call ${name} on ${phone}.` : `Sent for ${name}.`,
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
