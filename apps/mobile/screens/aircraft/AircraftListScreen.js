import { isAdmin, isInService, listInspectionStatuses } from '@ramplight/domain';
import { compact, partition } from 'es-toolkit';
import { NoAircraftState } from '../../components/aircraft/NoAircraftState';
import { CardList, IconButton, IconTile, ListRow, Screen, StatusChip, Text } from '../../components/ui';
import { useCurrentBlocks } from '../../hooks/useCurrentBlocks';
import { useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getUnresolvedSquawksQuery } from '../../lib/api/aircraft';
import { formatInspectionRemaining, getAircraftChip } from '../../lib/text/aircraftText';
import { formatCount } from '../../lib/text/commonText';

function listWarnings(aircraft, squawks, today) {
  const squawkCount = squawks.filter(({ aircraftId }) => aircraftId === aircraft.id).length;
  const inspections = listInspectionStatuses(aircraft, today).filter(({ status }) => status !== 'current');
  return compact([
    ...inspections.map((inspection) => `${inspection.label}: ${formatInspectionRemaining(inspection).toLowerCase()}`),
    squawkCount > 0 && formatCount(squawkCount, 'squawk'),
  ]);
}

export function AircraftListScreen({ navigation }) {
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
        onPress={() => navigation.navigate('AircraftDetail', { aircraftId: aircraft.id })}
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
