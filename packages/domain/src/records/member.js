/**
 * @typedef {object} Member
 * @property {string} id
 * @property {string} orgId
 * @property {?string} userId The login. Null until an invite is accepted.
 * @property {string} fullName
 * @property {'pilot'|'student'|'instructor'|'dispatcher'|'admin'} role
 * @property {boolean} canInstruct True for a dispatcher or admin who also teaches.
 * @property {boolean} canSelfDispatch True when the member checks their own solo flights out and in.
 * @property {boolean} canMaintain True when the member looks after the aircraft.
 * @property {boolean} isGuest
 * @property {?{ reason: string, at: number }} hold
 * @property {?WorkingDay[]} workingHours Of an instructor. Null sets no limit.
 * @property {?string[]} teachingTypes Of an instructor. Null stands for every type.
 * @property {?boolean} sharesPhone Whether their instructors see `phone`. Null until they have been asked.
 * @property {?string} email
 * @property {?string} phone
 * @property {?string} billingAccountNo
 * @property {boolean} active
 * @property {boolean} soloEndorsed
 * @property {?{ tokenHash: string, expiresAt: number }} invite The open invite.
 * @property {?string} refusedEmail The address at which the last e-mail to them failed permanently.
 * @property {?{ tokenHash: string, createdAt: number }} calendarFeed
 * @property {boolean} isDeleted True from the start of their deletion.
 */
export const MEMBER_DEFAULTS = {
  userId: null,
  canInstruct: false,
  canSelfDispatch: false,
  canMaintain: false,
  isGuest: false,
  hold: null,
  workingHours: null,
  teachingTypes: null,
  sharesPhone: null,
  email: null,
  phone: null,
  billingAccountNo: null,
  soloEndorsed: false,
  invite: null,
  refusedEmail: null,
  calendarFeed: null,
  isDeleted: false,
};

/**
 * The part of a member that instructors can read, stored under the member's id.
 * @typedef {object} MemberProfile
 * @property {string} id
 * @property {string} fullName
 * @property {string} role
 * @property {boolean} canInstruct
 * @property {boolean} active
 * @property {boolean} soloEndorsed
 * @property {boolean} hasAccountNo
 * @property {boolean} isGuest
 * @property {boolean} isOnHold Without the reason, which instructors may not read.
 * @property {?WorkingDay[]} workingHours
 * @property {?string[]} teachingTypes
 * @property {CurrencySummary} currency
 */
export const MEMBER_PROFILE_DEFAULTS = {
  canInstruct: false,
  soloEndorsed: false,
  hasAccountNo: false,
  isGuest: false,
  isOnHold: false,
  workingHours: null,
  teachingTypes: null,
};

/**
 * One of the documents that together hold the profiles of all active members.
 * @typedef {object} RosterPart
 * @property {string} id
 * @property {Object<string, MemberProfile>} profiles By member id.
 */
export const ROSTER_PART_DEFAULTS = { profiles: {} };

/** An entry lacks its `id` while only a change, and not yet the whole profile, has been copied to it. */
export function listRosterProfiles(rosterParts) {
  return rosterParts.flatMap(({ profiles }) => Object.values(profiles)).filter(({ id }) => id);
}

/**
 * A member who can be booked as an instructor, stored under the member's id. Every member can read it.
 * @typedef {object} Instructor
 * @property {string} id
 * @property {string} fullName
 * @property {boolean} isCurrent False when their recorded medical or flight review has expired as of today.
 * @property {?WorkingDay[]} workingHours
 * @property {?string[]} teachingTypes
 */
export const INSTRUCTOR_DEFAULTS = { isCurrent: true, workingHours: null, teachingTypes: null };

/**
 * @typedef {object} WorkingDay
 * @property {number} weekday 0 is Monday.
 * @property {number} startMinute Minutes after local midnight.
 * @property {number} endMinute
 */

/**
 * A login's link to a member, stored under the organization's id.
 * @typedef {object} Membership
 * @property {string} id
 * @property {string} memberId
 * @property {string} organizationName
 * @property {boolean} active
 */

/**
 * @typedef {object} DeletionRequest
 * @property {string} id Equal to `memberId`.
 * @property {string} memberId
 * @property {number} requestedAt
 * @property {'open'|'done'} state
 */
