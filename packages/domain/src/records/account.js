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
 * A queued e-mail about an account.
 * @typedef {object} AccountEmail
 * @property {string} id
 * @property {'sign_in'|'password_reset'|'email_change'|'email_changed'|'deletion'|'deleted'} kind
 * @property {string} email
 * @property {?string} userId The login whose address is to change.
 * @property {Date} deleteAt The expiry for the TTL policy.
 */
export const ACCOUNT_EMAIL_DEFAULTS = { userId: null };

/**
 * What the holder of an e-mailed token may confirm, stored under the SHA-256 hash of that token.
 * @typedef {object} EmailConfirmation
 * @property {string} id
 * @property {'email_change'|'deletion'} kind
 * @property {string} email The address that the token was sent to.
 * @property {?string} userId The login whose address is to change.
 * @property {?string} previousEmail Its address when the token was sent.
 * @property {boolean} isNoticeQueued True once the e-mail that tells `previousEmail` of the change is queued.
 * @property {number} createdAt
 * @property {Date} deleteAt The expiry, also for the TTL policy.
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
