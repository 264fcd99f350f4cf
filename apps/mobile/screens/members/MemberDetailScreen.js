import { isAdmin, isInstructor, isInvitable } from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { BookingList } from '../../components/booking/BookingList';
import { PrivilegeChips } from '../../components/currency/PrivilegeChips';
import { InviteActions } from '../../components/members/InviteActions';
import {
  ActionTile,
  Avatar,
  Card,
  Hint,
  IconButton,
  ListRow,
  PendingScreen,
  Row,
  Screen,
  Section,
  StatusChip,
  ValueRow,
} from '../../components/ui';
import { useCallPhone } from '../../hooks/useCallPhone';
import { PAGE_SIZE } from '../../hooks/usePagedSubscription';
import { useNow, useSession, useSessionStart } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { getPastBookingsQuery } from '../../lib/api/bookings';
import { getMemberQuery, getProfileQuery } from '../../lib/api/members';
import { joinParts, ROLE_LABELS } from '../../lib/text/commonText';
import { getAccessChip } from '../../lib/text/memberText';

const RECENT_BOOKING_COUNT = 5;

export function MemberDetailScreen({ navigation, route }) {
  const { memberId } = route.params;
  const { member } = useSession();
  const callPhone = useCallPhone();
  const now = useNow();
  const subscription = useSubscription({
    person: getMemberQuery(memberId),
    profile: getProfileQuery(memberId),
    past: getPastBookingsQuery(memberId, useSessionStart(), PAGE_SIZE),
  });
  const { upcoming = [], ended = [] } = useUpcomingBookings(memberId).data ?? {};

  if (!subscription.data) {
    return <PendingScreen title="Person" source={subscription} shape="hero" />;
  }
  const { person, profile, past } = subscription.data;
  const accessChip = getAccessChip(person, now);
  const recentBookings = unionBy(ended, past, ({ id }) => id).slice(0, RECENT_BOOKING_COUNT);
  const canEdit = isAdmin(member) && !person.isDeleted;

  return (
    <Screen
      title="Person"
      subscription={subscription}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label="Edit person"
            onPress={() => navigation.navigate('EditMember', { person })}
          />
        )
      }
    >
      <Card isList>
        <ListRow
          leading={<Avatar fullName={person.fullName} size={52} />}
          title={person.fullName}
          titleVariant="heading"
          detail={joinParts(ROLE_LABELS[person.role], person.canInstruct && 'also instructs')}
          status={accessChip && <StatusChip {...accessChip} />}
        />
        <ValueRow label="E-mail" value={person.email ?? 'None'} />
        <ValueRow
          label="Phone"
          value={person.phone ?? 'None'}
          onPress={person.phone ? () => callPhone(person.phone) : undefined}
        />
        <ValueRow
          label="Account number"
          value={person.billingAccountNo ?? 'None'}
          valueColor={person.billingAccountNo ? 'onSurface' : 'warning'}
        />
      </Card>
      {isAdmin(member) && isInvitable(person) && <InviteActions person={person} />}
      {person.active && (
        <Row>
          <ActionTile
            requiresConnection
            icon="airplane-plus"
            label="Book a flight"
            onPress={() => navigation.navigate('ChooseTime', { search: { memberId } })}
          />
          {isInstructor(person) && (
            <ActionTile
              icon="calendar-remove-outline"
              label="Availability"
              onPress={() => navigation.navigate('Availability', { memberId })}
            />
          )}
          {isInstructor(person) && (
            <ActionTile
              icon="swap-horizontal"
              label="Move lessons"
              onPress={() => navigation.navigate('RepairSchedule', { instructorId: memberId })}
            />
          )}
        </Row>
      )}
      <Section
        title="Currency"
        action={{
          label: 'Open',
          accessibilityLabel: 'Open currency',
          onPress: () => navigation.navigate('MemberCurrency', { memberId }),
        }}
      >
        <PrivilegeChips profile={profile} />
      </Section>
      <Section title="Upcoming">
        {upcoming.length > 0 ? (
          <BookingList bookings={upcoming} viewerId={memberId} />
        ) : (
          <Card>
            <Hint>Nothing is booked.</Hint>
          </Card>
        )}
      </Section>
      {recentBookings.length > 0 && (
        <Section title="Recent">
          <BookingList bookings={recentBookings} viewerId={memberId} />
        </Section>
      )}
    </Screen>
  );
}
