export const ROLES = ['pilot', 'student', 'instructor', 'dispatcher', 'admin'];
export const STAFF_ROLES = ['dispatcher', 'admin'];
export const INSTRUCTOR_AND_STAFF_ROLES = ['instructor', ...STAFF_ROLES];
export const ADMIN_ROLES = ['admin'];

export function isStaff(member) {
  return STAFF_ROLES.includes(member.role);
}

export function isAdmin(member) {
  return member.role === 'admin';
}

export function isInstructorOrStaff(member) {
  return INSTRUCTOR_AND_STAFF_ROLES.includes(member.role);
}

/** True for staff, and for a member who looks after the aircraft. */
export function isMaintainer(member) {
  return isStaff(member) || member.canMaintain;
}

export function canGroundAircraft(member) {
  return isInstructorOrStaff(member) || isMaintainer(member);
}

/** A guest has no login, and no part in running the school. */
export function canBeGuest({ userId, role, isDeleted }) {
  return !userId && !isDeleted && (role === 'pilot' || role === 'student');
}

/** A dispatcher can edit a guest's address, and must not redirect the invite of someone with an account. */
export function canMarkAsGuest(caller, member) {
  return canBeGuest(member) && (isAdmin(caller) || !member.billingAccountNo);
}

/** True for an active member, not a guest, who has an e-mail address and no login yet. */
export function isInvitable({ active, email, userId, isGuest }) {
  return active && Boolean(email) && !userId && !isGuest;
}

export function isBookableInstructor(member) {
  return Boolean(member?.active) && isInstructor(member);
}

/** True for an instructor, and for a dispatcher or admin who also teaches. */
export function isInstructor(member) {
  return member.role === 'instructor' || (isStaff(member) && member.canInstruct);
}
