import { getCompletedHours, hasLessonNotes } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useMemberName } from '../../hooks/useMemberName';
import { useNow, useSession } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useSubscription } from '../../hooks/useSubscription';
import { getLatestLessonsQuery } from '../../lib/api/instruction';
import { formatAircraftName, getNotablePurpose, getStatusAppearance } from '../../lib/text/bookingText';
import { formatCount, formatHours, joinParts } from '../../lib/text/commonText';
import { PilotSheet } from '../booking/PilotSheet';
import { LessonNotesSheet } from '../instruction/LessonNotesSheet';
import { ActionRow, Card, Section, StatusChip, TimeTile } from '../ui';

function TodaysLessonRow({ booking, onAddNotes }) {
  const navigation = useNavigation();
  const { aircraftById } = useSession();
  const now = useNow();
  const studentName = useMemberName(booking.memberId) ?? 'Student';
  const isCompleted = booking.status === 'completed';
  const lessons = useSubscription({ lessons: isCompleted ? getLatestLessonsQuery(booking.memberId) : null }).data
    ?.lessons;
  const lesson = lessons?.find(({ id }) => id === booking.id);
  const lacksNotes = lesson && !hasLessonNotes(lesson);
  const purpose = getNotablePurpose(booking);
  const chip =
    booking.status === 'confirmed'
      ? purpose && { tone: 'neutral', label: purpose }
      : pick(getStatusAppearance(booking, now), ['tone', 'label']);

  return (
    <ActionRow
      leading={<TimeTile at={booking.startAt} />}
      title={studentName}
      detail={joinParts(
        formatAircraftName(booking, aircraftById),
        isCompleted && formatHours(getCompletedHours(booking)),
      )}
      status={chip && !lacksNotes && <StatusChip {...chip} />}
      action={
        lacksNotes && {
          label: 'Add notes',
          accessibilityLabel: `Add notes: ${studentName}`,
          onPress: () => onAddNotes(lesson),
        }
      }
      onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

/** Every lesson that the member teaches today. */
export function TodaysLessons({ lessons }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const { openSheet, isOpen, closeSheet, sheetValue } = useSheets();
  const bookAction = { label: 'Book a lesson', requiresConnection: true, onPress: () => openSheet('student') };
  const bookLesson = (memberId) => navigation.navigate('ChooseTime', { search: { memberId, instructorId: member.id } });

  return (
    <Section title={`Today · ${formatCount(lessons.length, 'lesson')}`} action={bookAction}>
      <Card isList>
        {lessons.map((booking) => (
          <TodaysLessonRow key={booking.id} booking={booking} onAddNotes={(lesson) => openSheet('notes', lesson)} />
        ))}
      </Card>
      {isOpen('notes') && <LessonNotesSheet lesson={sheetValue} onClose={closeSheet} />}
      {isOpen('student') && (
        <PilotSheet value={null} excludedId={member.id} onSelect={bookLesson} onClose={closeSheet} />
      )}
    </Section>
  );
}
