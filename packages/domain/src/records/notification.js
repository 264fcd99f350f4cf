/**
 * @typedef {object} Notification
 * @property {string} id
 * @property {string} memberId The recipient.
 * @property {'bookingChange'|'currency'|'standby'|'organization'|'safety'|'announcement'|'account'} category
 * @property {string} title
 * @property {string} body
 * @property {boolean} hasFreeText True when `body` quotes a name or a note, which a data deletion must search.
 * @property {{ type: string }} target What the app opens. Its other fields depend on `type`.
 * @property {?{ statusKey: string, expiresAt: string }} reminder The expiry that a currency reminder is about.
 * @property {?string} subjectId Another member whom it is about, and with whose data it is deleted.
 * @property {string[]} namedPilotIds The pilots whom `body` names to their instructor. It is deleted with their data too.
 * @property {number} createdAt
 * @property {?number} readAt
 * @property {?number} emailedAt
 */
export const NOTIFICATION_DEFAULTS = {
  hasFreeText: false,
  reminder: null,
  subjectId: null,
  namedPilotIds: [],
  readAt: null,
  emailedAt: null,
};

/**
 * Per category, the channels that a member can turn off, stored under the member's id. The in-app list is always on.
 * @typedef {object} Preferences
 * @property {string} id
 * @property {boolean} bookingChangeEmail
 * @property {boolean} currencyEmail
 * @property {boolean} currencyDevice
 * @property {boolean} flightReminderDevice
 * @property {boolean} standbyEmail
 * @property {boolean} organizationEmail
 * @property {boolean} announcementEmail
 * @property {boolean} updateDevice Whether the phone shows the notifications that arrive while the app is closed.
 */
export const DEFAULT_PREFERENCES = {
  bookingChangeEmail: true,
  currencyEmail: true,
  currencyDevice: true,
  flightReminderDevice: true,
  standbyEmail: true,
  organizationEmail: true,
  announcementEmail: true,
  updateDevice: true,
};
