import { isAdmin, isInService, listInspectionStatuses } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { compact, partition } from 'es-toolkit';
import { NoAircraftState } from '../../components/aircraft/NoAircraftState';
import {
  CardList,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  Screen,
  SplitView,
  StatusChip,
  Text,
} from '../../components/ui';
import { useCurrentBlocks } from '../../hooks/useCurrentBlocks';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getUnresolvedSquawksQuery } from '../../lib/api/aircraft';
import { formatInspectionRemaining, getAircraftChip } from '../../lib/text/aircraftText';
import { formatCount } from '../../lib/text/commonText';
import { AircraftDetail } from './AircraftDetailScreen';

function listWarnings(aircraft, squawks, today) {
  const squawkCount = squawks.filter(({ aircraftId }) => aircraftId === aircraft.id).length;
  const inspections = listInspectionStatuses(aircraft, today).filter(({ status }) => status !== 'current');
  return compact([
    ...inspections.map((inspection) => `${inspection.label}: ${formatInspectionRemaining(inspection).toLowerCase()}`),
    squawkCount > 0 && formatCount(squawkCount, 'squawk'),
  ]);
}

export function AircraftListScreen() {
  const { selectedId, selectId } = useDetailSelection('AircraftDetail', 'aircraftId');
  return (
    <SplitView
      detail={selectedId && <AircraftDetail key={selectedId} aircraftId={selectedId} />}
      placeholder={{
        icon: 'airplane',
        title: 'Choose an aircraft',
        detail: 'Its inspections, squawks and history appear here.',
      }}
    >
      <AircraftList selectedId={selectedId} onSelect={selectId} />
    </SplitView>
  );
}

function AircraftList({ selectedId, onSelect }) {
  const navigation = useNavigation();
  const { member, fleet } = useSession();
  const today = useToday();
  const blocksByAircraftId = useCurrentBlocks();
  const subscription = useSubscription({ squawks: getUnresolvedSquawksQuery() });
  const [retired, active] = partition(fleet, ({ status }) => status === 'retired');

  function renderAircraft(aircraft) {
    const warningText =
      aircraft.status !== 'retired' && listWarnings(aircraft, subscription.data?.squawks ?? [], today).join('\n');
    return (
      <ListRow
        leading={<IconTile icon="airplane" tone={isInService(aircraft, today) ? 'primary' : 'neutral'} />}
        title={aircraft.registration}
        detail={aircraft.type}
        status={<StatusChip {...getAircraftChip(aircraft, today, blocksByAircraftId.get(aircraft.id))} />}
        titleColor={aircraft.id === selectedId ? 'primary' : undefined}
        trailing={aircraft.id === selectedId && <Icon name="chevron-right" color="primary" />}
        onPress={() => onSelect(aircraft.id)}
      >
        {warningText ? (
          <Text variant="detail" color="warning">
            {warningText}
          </Text>
        ) : null}
      </ListRow>
    );
  }

  return (
    <Screen
      title="Aircraft"
      isScrollable={false}
      subscription={subscription}
      actions={
        isAdmin(member) &&
        fleet.length > 0 && (
          <IconButton icon="plus" label="Add aircraft" onPress={() => navigation.navigate('EditAircraft')} />
        )
      }
    >
      <CardList
        sections={[{ items: active }, { title: 'Retired', items: retired }]}
        renderRow={renderAircraft}
        emptyState={<NoAircraftState />}
      />
    </Screen>
  );
}
