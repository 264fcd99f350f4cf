import { LIMITS } from '@ramplight/domain';

export const ACCOUNT_ERRORS = {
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
};
