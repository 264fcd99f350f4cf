import { partition } from 'es-toolkit';
import { useState } from 'react';
import { BlockSheet } from '../../components/availability/BlockSheet';
import { Button, CardList, EmptyState, Icon, IconTile, ListRow, PendingScreen, Screen } from '../../components/ui';
import { useMemberName } from '../../hooks/useMemberName';
import { useNow, useSession, useSessionStart } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getUnavailabilitiesQuery } from '../../lib/api/availability';
import { describeBlock } from '../../lib/text/availabilityText';
import { formatAircraftName } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';

/** The unavailable blocks of `params.memberId` or `params.aircraftId`. */
export function AvailabilityScreen({ navigation, route }) {
  const { memberId = null, aircraftId = null } = route.params;
  const { member, timeZone, aircraftById } = useSession();
  const now = useNow();
  const memberName = useMemberName(memberId);
  const [selectedId, setSelectedId] = useState(null);
  const subscription = useSubscription({ blocks: getUnavailabilitiesQuery(useSessionStart()) });
  const ownerName = aircraftId ? formatAircraftName({ aircraftId }, aircraftById) : memberName;
  const title = memberId === member.id ? 'My availability' : joinParts('Availability', ownerName);
  const openForm = (block) => navigation.navigate('EditUnavailability', { memberId, aircraftId, block });

  if (!subscription.data) {
    return <PendingScreen title={title} source={subscription} />;
  }
  const blocks = subscription.data.blocks.filter(
    ({ resourceId, lastEndAt }) => resourceId === (memberId ?? aircraftId) && lastEndAt > now,
  );
  const [weekly, oneOff] = partition(blocks, ({ rrule }) => Boolean(rrule));
  const selectedBlock = blocks.find(({ id }) => id === selectedId);

  return (
    <Screen
      title={title}
      isScrollable={false}
      subscription={subscription}
      footer={<Button requiresConnection icon="plus" label="Add unavailable time" onPress={openForm} />}
    >
      <CardList
        sections={[
          { title: 'Every week', items: weekly },
          { title: 'One-off', items: oneOff },
        ]}
        renderRow={(block) => (
          <ListRow
            leading={<IconTile icon={block.rrule ? 'repeat' : 'calendar-remove-outline'} tone="neutral" />}
            {...describeBlock(block, timeZone)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => setSelectedId(block.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title="Available at all times"
            detail="Add the times that can't be booked, once or every week."
          />
        }
      />
      {selectedBlock && <BlockSheet block={selectedBlock} onEdit={openForm} onClose={() => setSelectedId(null)} />}
    </Screen>
  );
}
