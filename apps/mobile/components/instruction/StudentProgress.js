import { formatDecimal, getStudentTotals } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useSession } from '../../hooks/useSession';
import { formatHours } from '../../lib/text/commonText';
import { Card, Hint, Row, Section, StatTile } from '../ui';
import { LessonRow } from './LessonRow';

export const SHOWN_LESSON_COUNT = 3;

/** A student's totals and latest lessons. `record` is their StudentRecord. */
export function StudentProgress({ memberId, record, lessons }) {
  const navigation = useNavigation();
  const { aircraftById } = useSession();
  const { dualHours, soloHours, landingCount, simulatorHours, groundHours } = getStudentTotals(record, aircraftById);
  const otherHours = compact([
    simulatorHours > 0 && `${formatHours(simulatorHours)} in the simulator`,
    groundHours > 0 && `${formatHours(groundHours)} of ground instruction`,
  ]);

  return (
    <>
      <Row isEven>
        <StatTile value={formatDecimal(dualHours)} label="Hours dual" />
        <StatTile value={formatDecimal(soloHours)} label="Hours solo" />
        <StatTile value={landingCount} label={landingCount === 1 ? 'Landing' : 'Landings'} />
      </Row>
      <Hint>As flown at this school{otherHours.length > 0 && `, besides ${otherHours.join(' and ')}`}.</Hint>
      <Section
        title="Lessons"
        action={
          lessons.length > SHOWN_LESSON_COUNT && {
            label: 'See all',
            onPress: () => navigation.navigate('Lessons', { memberId }),
          }
        }
      >
        {lessons.length > 0 ? (
          <Card isList>
            {lessons.slice(0, SHOWN_LESSON_COUNT).map((lesson) => (
              <LessonRow key={lesson.id} lesson={lesson} />
            ))}
          </Card>
        ) : (
          <Hint>Lessons and their notes appear here after check-in.</Hint>
        )}
      </Section>
    </>
  );
}
