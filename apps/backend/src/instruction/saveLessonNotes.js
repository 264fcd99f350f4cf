import {
  hasLessonNotes,
  INSTRUCTOR_AND_STAFF_ROLES,
  lessonNotesFormSchema,
  mergeEdit,
  saveLessonNotesSchema,
} from '@ramplight/domain';
import { readRecord, updateRecord } from '../firestore/records.js';
import { readMemberRecords } from '../members/memberDocuments.js';
import { writeNotification } from '../notifications/writeNotification.js';
import { commitRequest } from '../requests/receipts.js';
import { buildLessonNotesText } from '../text/userText.js';
import { assertLessonInstructor } from './studentRecords.js';

export const inputSchema = saveLessonNotesSchema;
export const allowedRoles = INSTRUCTOR_AND_STAFF_ROLES;

/** Writes or edits the notes of a completed lesson. The student is told when it gets its first. */
export function saveLessonNotes(context, { bookingId, ...input }) {
  return commitRequest(context, async (transactionContext) => {
    const lesson = await readRecord(transactionContext, 'lessons', bookingId);
    assertLessonInstructor(context.member, lesson);
    const { member: student } = await readMemberRecords(transactionContext, lesson.memberId);
    const notes = mergeEdit(input, lesson, lessonNotesFormSchema);
    updateRecord(transactionContext, 'lessons', { id: bookingId, ...notes });
    if (student.userId && hasLessonNotes(notes) && !hasLessonNotes(lesson)) {
      writeNotification(transactionContext, {
        memberId: student.id,
        category: 'bookingChange',
        ...buildLessonNotesText(lesson, context.organization.timezone),
        target: { type: 'booking', bookingId },
      });
    }
    return { bookingId };
  });
}
