import { isInstructor } from '../roles.js';

export const AUDIENCE_LABELS = { everyone: 'Everyone', students: 'Students', instructors: 'Instructors' };

/** Returns the audiences of announcements that a member is in. The security rules say the same. */
export function listAudiences(member) {
  return ['everyone', member.role === 'student' && 'students', isInstructor(member) && 'instructors'].filter(Boolean);
}
