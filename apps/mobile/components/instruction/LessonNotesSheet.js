import { formatDateTime } from '@ramplight/domain';
import { lessonNotesFormSchema } from '@ramplight/domain/schemas';
import { pick } from 'es-toolkit';
import { useEditForm } from '../../hooks/useEditForm';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { saveLessonNotes } from '../../lib/api/instruction';
import { joinParts } from '../../lib/text/commonText';
import { FormSheet } from '../form';
import { LessonNotesFields } from './LessonNotesFields';

export function LessonNotesSheet({ lesson, onClose }) {
  const { timeZone } = useSession();
  const studentName = useMemberName(lesson.memberId);
  const form = useEditForm(lessonNotesFormSchema, pick(lesson, ['summary', 'nextPlan']));
  const submission = useSubmit(saveLessonNotes, { successMessage: 'Notes saved', onSuccess: onClose });

  return (
    <FormSheet
      title="Lesson notes"
      subtitle={joinParts(studentName, formatDateTime(lesson.startAt, timeZone))}
      form={form}
      submission={submission}
      submitLabel="Save notes"
      onSubmit={(values) => submission.submit({ ...values, bookingId: lesson.id })}
      onClose={onClose}
    >
      <LessonNotesFields form={form} />
    </FormSheet>
  );
}
