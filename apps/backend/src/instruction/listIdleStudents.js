import {
  addDaysToDate,
  DomainError,
  getLastFlownDate,
  getLocalDate,
  IDLE_DAY_COUNT,
  INSTRUCTOR_AND_STAFF_ROLES,
  isStaff,
} from '@ramplight/domain';
import { listIdleStudentsSchema } from '@ramplight/domain/schemas';
import { orderBy, pick } from 'es-toolkit';
import { FieldPath } from 'firebase-admin/firestore';
import { getUpcomingBookingsQuery } from '../bookings/affectedBookings.js';
import { findRecordsById, getCollection } from '../firestore/records.js';

export const inputSchema = listIdleStudentsSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

async function readStudentIds(context, isWholeSchool) {
  const query = isWholeSchool
    ? getCollection(context, 'members').where('active', '==', true).where('role', '==', 'student')
    : getCollection(context, 'studentRecords').where(new FieldPath('lessonCounts', context.member.id), '>', 0);
  return (await query.select().get()).docs.map(({ id }) => id);
}

async function hasUpcomingBooking(context, memberId) {
  const query = getUpcomingBookingsQuery(context, { memberId });
  return !(await query.limit(1).select().get()).empty;
}

/**
 * Returns the caller's students, or the school's, who have not flown for 14 days and have no booking. Those who flew
 * most recently come first. An instructor cannot read other instructors' bookings, so the server decides.
 */
export async function listIdleStudents(context, { isWholeSchool }) {
  if (isWholeSchool && !isStaff(context.member)) {
    throw new DomainError('forbidden', 'Only staff can set isWholeSchool', { role: context.member.role });
  }
  const cutoffDate = addDaysToDate(getLocalDate(context.now, context.organization.timezone), -IDLE_DAY_COUNT);
  const profilesById = await findRecordsById(context, 'memberProfiles', await readStudentIds(context, isWholeSchool));
  const candidates = [...profilesById.values()]
    .filter(({ role, active, isGuest }) => role === 'student' && active && !isGuest)
    .map((profile) => ({ ...pick(profile, ['id', 'fullName']), lastFlownDate: getLastFlownDate(profile) }))
    .filter(({ lastFlownDate }) => lastFlownDate === null || lastFlownDate <= cutoffDate);
  const bookedFlags = await Promise.all(candidates.map(({ id }) => hasUpcomingBooking(context, id)));
  const students = candidates.filter((_, index) => !bookedFlags[index]);
  return { students: orderBy(students, [({ lastFlownDate }) => lastFlownDate ?? '', 'fullName'], ['desc', 'asc']) };
}
