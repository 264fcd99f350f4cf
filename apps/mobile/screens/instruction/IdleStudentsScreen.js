import { IDLE_DAY_COUNT } from '@ramplight/domain';
import { IdleStudentRow } from '../../components/instruction/IdleStudentRow';
import { CardList, EmptyState, Hint, PendingScreen, Screen } from '../../components/ui';
import { useIdleStudents } from '../../hooks/useIdleStudents';

const TITLE = 'Nothing booked';

export function IdleStudentsScreen({ route }) {
  const request = useIdleStudents(route.params.isWholeSchool);

  if (!request.data) {
    return <PendingScreen title={TITLE} source={request} />;
  }

  return (
    <Screen title={TITLE} isScrollable={false}>
      <CardList
        header={
          request.data.length > 0 && (
            <Hint>Students who haven't flown for {IDLE_DAY_COUNT} days and have no booking.</Hint>
          )
        }
        sections={[{ items: request.data }]}
        renderRow={(student) => <IdleStudentRow student={student} />}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            tone="success"
            title="Nobody needs a nudge"
            detail={`Each student has a booking, or has flown in the last ${IDLE_DAY_COUNT} days.`}
          />
        }
      />
    </Screen>
  );
}
