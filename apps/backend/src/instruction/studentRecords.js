import {
  DomainError,
  getGroundTime,
  getHobbsTime,
  getRecordDifference,
  isCompletedLesson,
  isInstructor,
} from '@ramplight/domain';
import { mapValues, pick } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { mergeRecord } from '../firestore/records.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { buildLessonNotesText } from '../text/notificationText.js';

/** Moves the pilot's record by the change of one booking. It reads nothing, so a student's bookings do not contend. */
export function writeStudentRecordChanges(transactionContext, { before, after }) {
  const difference = getRecordDifference({ before, after });
  if (Object.keys(difference).length > 0) {
    const increments = mapValues(difference, (amounts) => mapValues(amounts, (amount) => FieldValue.increment(amount)));
    mergeRecord(transactionContext, 'studentRecords', { id: after.memberId, ...increments });
  }
  if (isCompletedLesson(after)) {
    mergeRecord(transactionContext, 'lessons', {
      ...pick(after, ['id', 'memberId', 'instructorId', 'aircraftId', 'startAt']),
      hobbsTime: getHobbsTime(after),
      groundTime: getGroundTime(after),
    });
  }
}

function getSharedPhone(member) {
  return member?.sharesPhone ? member.phone : null;
}

export function writeSharedPhone(transactionContext, { before, after }) {
  if (getSharedPhone(before) !== getSharedPhone(after)) {
    mergeRecord(transactionContext, 'studentRecords', { id: after.id, phone: getSharedPhone(after) });
  }
}

/** A lesson's notes are its instructor's alone, whatever the caller's role. */
export function assertLessonInstructor(member, { id, instructorId }) {
  if (member.id !== instructorId || !isInstructor(member)) {
    throw new DomainError('forbidden', 'Caller is not the instructor of the lesson', { bookingId: id });
  }
}

export function notifyOfLessonNotes(transactionContext, student, lesson) {
  if (student.userId) {
    writeNotification(transactionContext, {
      memberId: student.id,
      category: 'bookingChange',
      ...buildLessonNotesText(lesson, transactionContext.organization.timezone),
      target: { type: 'booking', bookingId: lesson.id },
    });
  }
}
