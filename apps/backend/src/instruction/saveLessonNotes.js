import { hasLessonNotes, INSTRUCTOR_AND_STAFF_ROLES, mergeEdit } from '@ramplight/domain';
import { lessonNotesFormSchema, saveLessonNotesSchema } from '@ramplight/domain/schemas';
import { readRecord, updateRecord } from '../firestore/records.js';
import { readMemberRecords } from '../members/memberDocuments.js';
import { commitRequest } from '../requests/receipts.js';
import { assertLessonInstructor, notifyOfLessonNotes } from './studentRecords.js';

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
    if (hasLessonNotes(notes) && !hasLessonNotes(lesson)) {
      notifyOfLessonNotes(transactionContext, student, lesson);
    }
    return { bookingId };
  });
}
