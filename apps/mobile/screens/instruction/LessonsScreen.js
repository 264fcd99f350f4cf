import { formatDate, getLocalDate } from '@ramplight/domain';
import { groupBy } from 'es-toolkit';
import { LessonRow } from '../../components/instruction/LessonRow';
import { CardList, PendingScreen, Screen } from '../../components/ui';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useSession } from '../../hooks/useSession';
import { getLessonsQuery } from '../../lib/api/instruction';

/** Every lesson of `params.memberId`, by month. */
export function LessonsScreen({ route }) {
  const { timeZone } = useSession();
  const subscription = usePagedSubscription((maxCount) => getLessonsQuery(route.params.memberId, maxCount));

  if (!subscription.data) {
    return <PendingScreen title="Lessons" source={subscription} />;
  }

  const lessonsByMonth = groupBy(subscription.data.records, ({ startAt }) =>
    formatDate(getLocalDate(startAt, timeZone), 'MMMM yyyy'),
  );

  return (
    <Screen title="Lessons" isScrollable={false} subscription={subscription}>
      <CardList
        sections={Object.entries(lessonsByMonth).map(([title, items]) => ({ title, items }))}
        renderRow={(lesson) => <LessonRow lesson={lesson} />}
        onEndReached={subscription.loadMore}
      />
    </Screen>
  );
}
