/**
 * @typedef {object} Announcement
 * @property {string} id
 * @property {string} text
 * @property {'everyone'|'students'|'instructors'} audience
 * @property {string} lastDate The last local date on which Home shows it.
 * @property {string} authorId Who last changed `text`.
 * @property {number} updatedAt
 * @property {?number} emailedAt
 */
export const ANNOUNCEMENT_DEFAULTS = { emailedAt: null };
