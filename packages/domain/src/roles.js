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

/** True for an active member who has an e-mail address and no login yet. */
export function isInvitable({ active, email, userId }) {
  return active && Boolean(email) && !userId;
}

export function isBookableInstructor(member) {
  return Boolean(member?.active) && isInstructor(member);
}

/** True for an instructor, and for a dispatcher or admin who also teaches. */
export function isInstructor(member) {
  return member.role === 'instructor' || (isStaff(member) && member.canInstruct);
}
