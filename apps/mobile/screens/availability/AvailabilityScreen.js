import { DAY_MS } from '@ramplight/domain';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { TeachingCard } from '../../components/availability/TeachingCard';
import { UnavailabilitySheet } from '../../components/availability/UnavailabilitySheet';
import { Button, CardList, EmptyState, Icon, IconTile, ListRow, PendingScreen, Screen } from '../../components/ui';
import { useMemberName } from '../../hooks/useMemberName';
import { useNow, useSession, useSessionStart, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { getUnavailabilitiesQuery } from '../../lib/api/availability';
import { describeUnavailability } from '../../lib/text/availabilityText';
import { formatAircraftName } from '../../lib/text/bookingText';
import { joinParts } from '../../lib/text/commonText';

/** The unavailabilities of `params.memberId` or `params.aircraftId`. */
export function AvailabilityScreen({ navigation, route }) {
  const { memberId = null, aircraftId = null } = route.params;
  const { member, timeZone, instructors, aircraftById } = useSession();
  const today = useToday();
  const instructor = instructors.find(({ id }) => id === memberId);
  const now = useNow();
  const memberName = useMemberName(memberId);
  const [selectedId, setSelectedId] = useState(null);
  const subscription = useSubscription({ unavailabilities: getUnavailabilitiesQuery(useSessionStart()) });
  const ownerName = aircraftId ? formatAircraftName({ aircraftId }, aircraftById) : memberName;
  const title = memberId === member.id ? 'My availability' : joinParts('Availability', ownerName);
  const openForm = (unavailability) =>
    navigation.navigate('EditUnavailability', { memberId, aircraftId, unavailability });

  if (!subscription.data) {
    return <PendingScreen title={title} source={subscription} />;
  }
  const unavailabilities = subscription.data.unavailabilities.filter(
    ({ resourceId, lastEndAt }) => resourceId === (memberId ?? aircraftId) && lastEndAt > now,
  );
  const [weekly, oneOff] = partition(unavailabilities, ({ rrule }) => Boolean(rrule));
  const [later, current] = partition(weekly, ({ startAt }) => startAt > now + 7 * DAY_MS);
  const selectedUnavailability = unavailabilities.find(({ id }) => id === selectedId);

  return (
    <Screen
      title={title}
      isScrollable={false}
      subscription={subscription}
      footer={<Button requiresConnection icon="plus" label="Add unavailable time" onPress={openForm} />}
    >
      <CardList
        header={instructor && <TeachingCard instructor={instructor} />}
        sections={[
          { title: 'Every week', items: current },
          { title: 'Every week, starting later', items: later },
          { title: 'One-off', items: oneOff },
        ]}
        renderRow={(unavailability) => (
          <ListRow
            leading={<IconTile icon={unavailability.rrule ? 'repeat' : 'calendar-remove-outline'} tone="neutral" />}
            {...describeUnavailability(unavailability, timeZone, today)}
            trailing={<Icon name="chevron-right" />}
            onPress={() => setSelectedId(unavailability.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            isCompact={Boolean(instructor)}
            title="No time is blocked"
            detail="Add the times that can't be booked, once or every week."
          />
        }
      />
      {selectedUnavailability && (
        <UnavailabilitySheet
          unavailability={selectedUnavailability}
          onEdit={openForm}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
