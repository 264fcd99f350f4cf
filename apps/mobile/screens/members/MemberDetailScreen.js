import { isAdmin, isInstructor, isInvitable } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import { BookingList } from '../../components/booking/BookingList';
import { CancelledBookings } from '../../components/booking/CancelledBookings';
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

export function MemberDetailScreen({ route }) {
  return <MemberDetail memberId={route.params.memberId} />;
}

export function MemberDetail({ memberId }) {
  const navigation = useNavigation();
  const { member } = useSession();
  const callPhone = useCallPhone();
  const now = useNow();
  const subscription = useSubscription({
    viewedMember: getMemberQuery(memberId),
    profile: getProfileQuery(memberId),
    past: getPastBookingsQuery(memberId, useSessionStart(), PAGE_SIZE),
  });
  const { upcoming = [], cancelled = [], ended = [] } = useUpcomingBookings(memberId).data ?? {};

  if (!subscription.data) {
    return <PendingScreen title="Person" source={subscription} shape="hero" />;
  }
  const { viewedMember, profile, past } = subscription.data;
  const accessChip = getAccessChip(viewedMember, now);
  const recentBookings = unionBy(ended, past, ({ id }) => id).slice(0, RECENT_BOOKING_COUNT);
  const canEdit = isAdmin(member) && !viewedMember.isDeleted;

  return (
    <Screen
      title="Person"
      subscription={subscription}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label="Edit person"
            onPress={() => navigation.navigate('EditMember', { member: viewedMember })}
          />
        )
      }
    >
      <Card isList>
        <ListRow
          leading={<Avatar fullName={viewedMember.fullName} size={52} />}
          title={viewedMember.fullName}
          titleVariant="heading"
          detail={joinParts(ROLE_LABELS[viewedMember.role], viewedMember.canInstruct && 'also instructs')}
          status={accessChip && <StatusChip {...accessChip} />}
        />
        <ValueRow label="E-mail" value={viewedMember.email ?? 'None'} />
        <ValueRow
          label="Phone"
          value={viewedMember.phone ?? 'None'}
          onPress={viewedMember.phone ? () => callPhone(viewedMember.phone) : undefined}
        />
        <ValueRow
          label="Account number"
          value={viewedMember.billingAccountNo ?? 'None'}
          valueColor={viewedMember.billingAccountNo ? 'onSurface' : 'warning'}
        />
      </Card>
      {isAdmin(member) && isInvitable(viewedMember) && <InviteActions member={viewedMember} />}
      {viewedMember.active && (
        <Row>
          <ActionTile
            requiresConnection
            icon="airplane-plus"
            label="Book a flight"
            onPress={() => navigation.navigate('ChooseTime', { search: { memberId } })}
          />
          {isInstructor(viewedMember) && (
            <ActionTile
              icon="calendar-remove-outline"
              label="Availability"
              onPress={() => navigation.navigate('Availability', { memberId })}
            />
          )}
          {isInstructor(viewedMember) && (
            <ActionTile
              icon="swap-horizontal"
              label="Move lessons"
              onPress={() => navigation.navigate('ReplaceResource', { instructorId: memberId })}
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
      <CancelledBookings bookings={cancelled} viewerId={memberId} />
      {recentBookings.length > 0 && (
        <Section title="Recent">
          <BookingList bookings={recentBookings} viewerId={memberId} />
        </Section>
      )}
    </Screen>
  );
}
