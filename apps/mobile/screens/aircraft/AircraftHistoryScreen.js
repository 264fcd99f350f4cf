import { formatDate, getLocalDate } from '@ramplight/domain';
import { groupBy } from 'es-toolkit';
import { AircraftHistoryRow } from '../../components/aircraft/AircraftHistoryRow';
import { CardList, PendingScreen, Screen } from '../../components/ui';
import { useAircraftHistory } from '../../hooks/useAircraftHistory';
import { PAGE_SIZE } from '../../hooks/usePagedSubscription';
import { useSession } from '../../hooks/useSession';

export function AircraftHistoryScreen({ route }) {
  const { aircraftId } = route.params;
  const { timeZone, aircraftById } = useSession();
  const title = `${aircraftById.get(aircraftId).registration} history`;
  const history = useAircraftHistory(aircraftId, PAGE_SIZE);

  if (!history.data) {
    return <PendingScreen title={title} source={history} />;
  }

  const entriesByMonth = groupBy(history.data, ({ at }) => formatDate(getLocalDate(at, timeZone), 'MMMM yyyy'));

  return (
    <Screen title={title} isScrollable={false} subscription={history}>
      <CardList
        sections={Object.entries(entriesByMonth).map(([month, items]) => ({ title: month, items }))}
        renderRow={(entry) => <AircraftHistoryRow entry={entry} />}
        onEndReached={history.loadMore}
      />
    </Screen>
  );
}
