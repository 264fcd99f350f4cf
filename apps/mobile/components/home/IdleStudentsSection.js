import { useNavigation } from '@react-navigation/native';
import { useIdleStudents } from '../../hooks/useIdleStudents';
import { IdleStudentRow } from '../instruction/IdleStudentRow';
import { Card, Section } from '../ui';

const SHOWN_COUNT = 3;

/** The instructor's students who have stopped flying, if any. */
export function IdleStudentsSection() {
  const navigation = useNavigation();
  const students = useIdleStudents(false).data ?? [];

  if (students.length === 0) {
    return null;
  }

  return (
    <Section
      title="Nothing booked"
      action={
        students.length > SHOWN_COUNT && {
          label: 'See all',
          accessibilityLabel: 'See all with nothing booked',
          onPress: () => navigation.navigate('IdleStudents', { isWholeSchool: false }),
        }
      }
    >
      <Card isList>
        {students.slice(0, SHOWN_COUNT).map((student) => (
          <IdleStudentRow key={student.id} student={student} />
        ))}
      </Card>
    </Section>
  );
}
