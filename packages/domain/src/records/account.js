/**
 * An invite, stored under the SHA-256 hash of its token.
 * @typedef {object} Invite
 * @property {string} id
 * @property {string} orgId
 * @property {string} memberId
 * @property {?string} acceptedRequestId The request that accepted it.
 */
export const INVITE_DEFAULTS = { acceptedRequestId: null };

/**
 * A queued sign-in link or password reset e-mail.
 * @typedef {object} AccountEmail
 * @property {string} id
 * @property {'sign_in'|'password_reset'} kind
 * @property {string} email
 * @property {Date} deleteAt The expiry for the TTL policy.
 */

/**
 * The recent account e-mails to one address, stored under the hash of that address.
 * @typedef {object} EmailRateLimit
 * @property {string} id
 * @property {{ requestId: string, at: number }[]} requests
 * @property {Date} deleteAt The expiry for the TTL policy.
 */
export const EMAIL_RATE_LIMIT_DEFAULTS = { requests: [] };

/**
 * What the security rules know of a login, stored under its user id.
 * @typedef {object} User
 * @property {string} id
 * @property {number} tokensValidFrom The instant before which a sign-in is revoked.
 */
