import { useNavigation } from '@react-navigation/native';
import { useAircraftHistory } from '../../hooks/useAircraftHistory';
import { Card, Hint, PendingContent, Section } from '../ui';
import { AircraftHistoryRow } from './AircraftHistoryRow';

const ENTRY_COUNT = 5;

/** The latest flights, sign-offs and meter changes of an aircraft. */
export function AircraftHistorySection({ aircraftId }) {
  const navigation = useNavigation();
  const history = useAircraftHistory(aircraftId, ENTRY_COUNT);
  const entries = history.data;
  const seeAllAction = { label: 'See all', onPress: () => navigation.navigate('AircraftHistory', { aircraftId }) };
  return (
    <Section title="History" action={entries?.length === ENTRY_COUNT && seeAllAction}>
      {!entries && <PendingContent source={history} shape="rows" isCompact />}
      {entries?.length === 0 && <Hint>Flights, sign-offs and meter changes appear here.</Hint>}
      {entries?.length > 0 && (
        <Card isList>
          {entries.map((entry) => (
            <AircraftHistoryRow key={entry.id} entry={entry} />
          ))}
        </Card>
      )}
    </Section>
  );
}
