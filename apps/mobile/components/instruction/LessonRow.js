import { getLocalDate, isStaff } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemberName } from '../../hooks/useMemberName';
import { useSession } from '../../hooks/useSession';
import { formatAircraftName, formatInstructorName } from '../../lib/text/bookingText';
import { formatHours, joinParts } from '../../lib/text/commonText';
import { DateTile, Hint, ListRow } from '../ui';

/** A lesson in a student's record. Its people and staff can open its booking. */
export function LessonRow({ lesson }) {
  const navigation = useNavigation();
  const { member, timeZone, aircraftById } = useSession();
  const instructorName = useMemberName(lesson.instructorId);
  const canOpen = isStaff(member) || [lesson.memberId, lesson.instructorId].includes(member.id);

  return (
    <ListRow
      leading={<DateTile date={getLocalDate(lesson.startAt, timeZone)} tone="neutral" />}
      title={joinParts(
        formatAircraftName(lesson, aircraftById),
        formatHours(lesson.aircraftId ? lesson.hobbsTime : lesson.groundTime),
        formatInstructorName(lesson, instructorName),
      )}
      detail={lesson.summary ?? (!lesson.nextPlan && 'No notes')}
      detailColor={lesson.summary ? 'onSurface' : 'onSurfaceVariant'}
      onPress={canOpen ? () => navigation.navigate('BookingDetail', { bookingId: lesson.id }) : undefined}
    >
      {lesson.nextPlan && <Hint>Next time: {lesson.nextPlan}</Hint>}
    </ListRow>
  );
}
