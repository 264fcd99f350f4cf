import { formatDate, getLocalDate } from '@ramplight/domain';
import { groupBy } from 'es-toolkit';
import { AircraftHistoryRow } from '../../components/aircraft/AircraftHistoryRow';
import { CardList, PendingScreen, Screen } from '../../components/ui';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useSession } from '../../hooks/useSession';
import { mergeAircraftHistory } from '../../lib/aircraftHistory';
import { getAircraftEventsQuery } from '../../lib/api/aircraft';
import { getAircraftFlightsQuery } from '../../lib/api/bookings';

export function AircraftHistoryScreen({ route }) {
  const { aircraftId } = route.params;
  const { timeZone, aircraftById } = useSession();
  const title = `${aircraftById.get(aircraftId).registration} history`;
  const flights = usePagedSubscription((maxCount) => getAircraftFlightsQuery(aircraftId, maxCount));
  const events = usePagedSubscription((maxCount) => getAircraftEventsQuery(aircraftId, maxCount));

  if (!flights.data || !events.data) {
    return <PendingScreen title={title} source={flights.data ? events : flights} />;
  }
  const isComplete = [flights, events].every(({ data, maxCount }) => data.records.length < maxCount);
  const entries = mergeAircraftHistory(
    { flights: flights.data.records, events: events.data.records },
    isComplete ? Infinity : Math.max(flights.maxCount, events.maxCount),
  );
  const entriesByMonth = groupBy(entries, ({ at }) => formatDate(getLocalDate(at, timeZone), 'MMMM yyyy'));

  return (
    <Screen title={title} isScrollable={false} subscription={flights}>
      <CardList
        sections={Object.entries(entriesByMonth).map(([month, items]) => ({ title: month, items }))}
        renderRow={(entry) => <AircraftHistoryRow entry={entry} />}
        onEndReached={() => [flights, events].forEach(({ loadMore }) => loadMore())}
      />
    </Screen>
  );
}
