import { defineOperation } from './operations';

const LATEST_LESSON_COUNT = 3;

/** A member's totals and shared phone number, or null. Only they, their instructors and staff can read it. */
export function getStudentRecordQuery(memberId) {
  return { collectionPath: 'studentRecords', id: memberId };
}

/** A member's completed lessons with their notes, latest first. */
export function getLessonsQuery(memberId, maxCount) {
  return { collectionPath: 'lessons', filters: [['memberId', '==', memberId]], order: ['startAt', 'desc'], maxCount };
}

/** The last lessons of a student whom the caller is about to teach, stored so that Home shows the plan offline. */
export function getLatestLessonsQuery(memberId) {
  return { ...getLessonsQuery(memberId, LATEST_LESSON_COUNT), storageKey: memberId };
}

/** The lesson of a completed booking. */
export function getLessonQuery(bookingId) {
  return { collectionPath: 'lessons', id: bookingId };
}

/** Writes or edits the notes of one of the caller's lessons. */
export const saveLessonNotes = defineOperation('saveLessonNotes');

/** Sets an instructor's weekly hours. */
export const saveWorkingHours = defineOperation('saveWorkingHours');

/** Sets the types in which an instructor teaches. */
export const saveTeachingTypes = defineOperation('saveTeachingTypes');

/** Records whether the caller's instructors see their phone number. */
export const setPhoneSharing = defineOperation('setPhoneSharing');

/** Returns the { students } who have not flown for 14 days and have no booking. */
export const listIdleStudents = defineOperation('listIdleStudents');
