import { isAdmin, isBillable, isInvitable } from '@ramplight/domain';
import { useNavigation } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import { useState } from 'react';
import { BookingList } from '../../components/booking/BookingList';
import { CancelledBookings } from '../../components/booking/CancelledBookings';
import { PrivilegeChips } from '../../components/currency/PrivilegeChips';
import { GuestSheet } from '../../components/members/GuestSheet';
import { InviteActions } from '../../components/members/InviteActions';
import { MemberActions } from '../../components/members/MemberActions';
import { RecordDeletionRow } from '../../components/members/RecordDeletionRow';
import {
  Avatar,
  Card,
  Hint,
  Icon,
  IconButton,
  ListRow,
  MenuRow,
  Notice,
  PendingScreen,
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
import { joinParts } from '../../lib/text/commonText';
import { describeMissingDetails, getAccessChip, getRoleLabel, isEmailRefused } from '../../lib/text/memberText';

const RECENT_BOOKING_COUNT = 5;

export function MemberDetailScreen({ route }) {
  return <MemberDetail memberId={route.params.memberId} />;
}

export function MemberDetail({ memberId }) {
  const navigation = useNavigation();
  const { organization, member } = useSession();
  const [isEditingGuest, setIsEditingGuest] = useState(false);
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
  const canEdit = (isAdmin(member) || viewedMember.isGuest) && !viewedMember.isDeleted;
  const canBill = isBillable(profile, organization);
  const permissions = joinParts(
    viewedMember.canSelfDispatch && 'Self check-out',
    viewedMember.canMaintain && 'Maintenance',
  );
  const missingText = describeMissingDetails(viewedMember, canBill);
  const handleEdit = () =>
    isAdmin(member) ? navigation.navigate('EditMember', { member: viewedMember }) : setIsEditingGuest(true);
  const closeGuestSheet = () => setIsEditingGuest(false);

  return (
    <Screen
      title="Person"
      subscription={subscription}
      actions={canEdit && <IconButton icon="pencil-outline" label="Edit person" onPress={handleEdit} />}
    >
      <Card isList>
        <ListRow
          leading={<Avatar fullName={viewedMember.fullName} size={52} />}
          title={viewedMember.fullName}
          titleVariant="heading"
          detail={joinParts(getRoleLabel(viewedMember), viewedMember.canInstruct && 'also instructs')}
          status={accessChip && <StatusChip {...accessChip} />}
        />
        {viewedMember.email && <ValueRow label="E-mail" value={viewedMember.email} />}
        {viewedMember.phone && (
          <ValueRow label="Phone" value={viewedMember.phone} onPress={() => callPhone(viewedMember.phone)} />
        )}
        {canBill && <ValueRow label="Account number" value={viewedMember.billingAccountNo ?? 'Guest account'} />}
        {missingText && (
          <ListRow
            leading={<Icon name="card-account-details-outline" color={canBill ? 'onSurfaceVariant' : 'warning'} />}
            title={missingText}
            titleVariant="body"
            titleColor={canBill ? 'onSurfaceVariant' : 'warning'}
            trailing={canEdit && <Icon name="chevron-right" />}
            onPress={canEdit ? handleEdit : undefined}
          />
        )}
        {permissions !== '' && <ValueRow label="Allowed" value={permissions} />}
      </Card>
      {isEmailRefused(viewedMember) && (
        <Notice
          tone="warning"
          icon="email-alert-outline"
          title="This address is refused"
          detail="Their mail server turned our last e-mail down. Check the spelling, or ask for another address."
        />
      )}
      {isAdmin(member) && isInvitable(viewedMember) && <InviteActions member={viewedMember} />}
      {viewedMember.active && <MemberActions viewedMember={viewedMember} />}
      {!viewedMember.isGuest && (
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
      )}
      <Card isList>
        <MenuRow
          icon="notebook-outline"
          title="Hours and lessons"
          onPress={() => navigation.navigate('Student', { memberId })}
        />
      </Card>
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
      {isAdmin(member) && !viewedMember.isDeleted && (
        <Card isList>
          <RecordDeletionRow member={viewedMember} />
        </Card>
      )}
      {isEditingGuest && <GuestSheet guest={viewedMember} onSelect={closeGuestSheet} onClose={closeGuestSheet} />}
    </Screen>
  );
}
