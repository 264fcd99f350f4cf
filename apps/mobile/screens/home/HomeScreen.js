import {
  findAircraftProblem,
  getLocalMinute,
  isOutdatedReminder,
  isSelfDispatcher,
  listCurrencyStatuses,
} from '@ramplight/domain';
import { AircraftProblemNotice } from '../../components/booking/AircraftProblemNotice';
import { BookFlightButton } from '../../components/booking/BookFlightButton';
import { BookingList } from '../../components/booking/BookingList';
import { FlightKey } from '../../components/booking/FlightKey';
import { PrimaryActionButton } from '../../components/booking/PrimaryActionButton';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { BookAgainSection } from '../../components/home/BookAgainSection';
import { CurrencyWarnings } from '../../components/home/CurrencyWarnings';
import { InAppReminders } from '../../components/home/InAppReminders';
import { IneligibleBookingWarning } from '../../components/home/IneligibleBookingWarning';
import { NextFlightHero } from '../../components/home/NextFlightHero';
import { HoldNotice } from '../../components/members/HoldNotice';
import { Card, EmptyState, IconButton, PendingScreen, Screen, Section } from '../../components/ui';
import { useBookingAction } from '../../hooks/useBookingAction';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { PAGE_SIZE } from '../../hooks/usePagedSubscription';
import { usePrimaryAction } from '../../hooks/usePrimaryAction';
import { useRuleContext, useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { getNotificationsQuery } from '../../lib/api/notifications';
import { getFirstName } from '../../lib/text/commonText';

const NEXT_BOOKING_COUNT = 3;

function getGreeting(localMinute) {
  if (localMinute < 12 * 60) {
    return 'Good morning';
  }
  return localMinute < 17 * 60 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen({ navigation }) {
  const { organization, member, profile, timeZone, aircraftById } = useSession();
  const ruleContext = useRuleContext();
  const { startAction, actionSheetProps } = useBookingAction();
  const openTarget = useOpenTarget();
  const subscription = useUpcomingBookings(member.id);
  const nextBooking = subscription.data?.upcoming[0];
  const canDispatch =
    nextBooking && isSelfDispatcher(nextBooking, member) && (!member.hold || nextBooking.status === 'checked_out');
  const ownAction = usePrimaryAction(canDispatch ? nextBooking : undefined);
  const notifications = useSubscription({ latest: getNotificationsQuery(member.id, PAGE_SIZE) }).data?.latest ?? [];
  const statuses = listCurrencyStatuses({ ...useCurrencyFacts(), profile });
  const unread = notifications.filter(
    (notification) => !notification.readAt && !isOutdatedReminder(notification, statuses),
  );

  const headerProps = {
    overline: organization.name,
    title: `${getGreeting(getLocalMinute(ruleContext.now, timeZone))}, ${getFirstName(member.fullName)}`,
    actions: (
      <IconButton
        icon="bell-outline"
        label={`Notifications, ${unread.length} unread`}
        badgeCount={unread.length}
        onPress={() => navigation.navigate('Notifications')}
      />
    ),
  };
  if (!subscription.data) {
    return <PendingScreen source={subscription} shape="hero" {...headerProps} />;
  }
  const bookings = subscription.data.upcoming;
  const affectedBooking = bookings.find((booking) =>
    findAircraftProblem(booking, aircraftById.get(booking.aircraftId), ruleContext),
  );
  const laterBookings = bookings.slice(1, NEXT_BOOKING_COUNT);

  return (
    <Screen subscription={subscription} {...headerProps}>
      {nextBooking ? (
        <NextFlightHero booking={nextBooking} />
      ) : (
        <Card>
          <EmptyState
            isCompact
            icon="airplane-takeoff"
            title="No flights booked"
            detail="Pick a time and an aircraft."
          />
        </Card>
      )}
      {nextBooking?.status === 'checked_out' && <FlightKey booking={nextBooking} />}
      {ownAction && <PrimaryActionButton action={ownAction} onAction={(action) => startAction(action, nextBooking)} />}
      {member.hold ? (
        <HoldNotice memberId={member.id} />
      ) : (
        <BookFlightButton variant={ownAction ? 'outlined' : 'action'} />
      )}
      {affectedBooking && <AircraftProblemNotice booking={affectedBooking} showsDate onAction={startAction} />}
      <IneligibleBookingWarning bookings={bookings} />
      <CurrencyWarnings />
      {laterBookings.length > 0 && (
        <Section title="Coming up" action={{ label: 'See all', onPress: () => openTarget({ type: 'schedule' }) }}>
          <BookingList bookings={laterBookings} viewerId={member.id} />
        </Section>
      )}
      <InAppReminders notifications={unread} />
      {!member.hold && <BookAgainSection />}
      <BookingActionSheet {...actionSheetProps} />
    </Screen>
  );
}
