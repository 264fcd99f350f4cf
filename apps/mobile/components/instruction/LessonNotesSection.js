import { hasLessonNotes, isInstructor } from '@ramplight/domain';
import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getLessonQuery } from '../../lib/api/instruction';
import { Card, Hint, ListRow, Section } from '../ui';
import { LessonNotesSheet } from './LessonNotesSheet';

/** The notes of a completed lesson, which its instructor can write. */
export function LessonNotesSection({ booking }) {
  const { member } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const lesson = useSubscription({ lesson: getLessonQuery(booking.id) }).data?.lesson;
  const canWrite = booking.instructorId === member.id && isInstructor(member);

  if (!lesson || (!canWrite && !hasLessonNotes(lesson))) {
    return null;
  }

  const label = hasLessonNotes(lesson) ? 'Edit' : 'Add';
  const renderNote = (title, text) => text && <ListRow title={title} detail={text} detailColor="onSurface" />;

  return (
    <Section
      title="Lesson notes"
      action={
        canWrite && {
          label,
          accessibilityLabel: `${label} notes`,
          requiresConnection: true,
          onPress: () => setIsEditing(true),
        }
      }
    >
      {hasLessonNotes(lesson) ? (
        <Card isList>
          {renderNote('What we did', lesson.summary)}
          {renderNote('Next time', lesson.nextPlan)}
        </Card>
      ) : (
        <Hint>Write down what you did, and what comes next.</Hint>
      )}
      {isEditing && <LessonNotesSheet lesson={lesson} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
