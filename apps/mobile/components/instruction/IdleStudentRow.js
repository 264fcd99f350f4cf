import { countDaysBetween } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { useFindTime } from '../../hooks/useFindTime';
import { useToday } from '../../hooks/useSession';
import { formatCount } from '../../lib/text/commonText';
import { ActionRow, Avatar } from '../ui';

/** A student from listIdleStudents. */
export function IdleStudentRow({ student: { id: memberId, fullName, lastFlownDate } }) {
  const navigation = useNavigation();
  const today = useToday();
  const findTime = useFindTime();

  return (
    <ActionRow
      leading={<Avatar fullName={fullName} />}
      title={fullName}
      detail={
        lastFlownDate
          ? `Last flew ${formatCount(countDaysBetween(lastFlownDate, today), 'day')} ago`
          : 'No flight here yet'
      }
      onPress={() => navigation.navigate('Student', { memberId })}
      action={{
        label: 'Find a time',
        accessibilityLabel: `Find a time: ${fullName}`,
        onPress: () => findTime(memberId),
      }}
    />
  );
}
