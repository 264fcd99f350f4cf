import { findAircraftProblem, getLocalMinute, isOutdatedReminder, listCurrencyStatuses } from '@ramplight/domain';
import { AircraftProblemNotice } from '../../components/booking/AircraftProblemNotice';
import { BookFlightButton } from '../../components/booking/BookFlightButton';
import { BookingList } from '../../components/booking/BookingList';
import { BookAgainSection } from '../../components/home/BookAgainSection';
import { CurrencyWarnings } from '../../components/home/CurrencyWarnings';
import { InAppReminders } from '../../components/home/InAppReminders';
import { IneligibleBookingWarning } from '../../components/home/IneligibleBookingWarning';
import { NextFlightHero } from '../../components/home/NextFlightHero';
import { Card, EmptyState, IconButton, PendingScreen, Screen, Section } from '../../components/ui';
import { useBookingAction } from '../../hooks/useBookingAction';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { PAGE_SIZE } from '../../hooks/usePagedSubscription';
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
  const { startAction } = useBookingAction();
  const openTarget = useOpenTarget();
  const subscription = useUpcomingBookings(member.id);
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
  const [nextBooking, ...laterBookings] = bookings.slice(0, NEXT_BOOKING_COUNT);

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
      <BookFlightButton />
      {affectedBooking && <AircraftProblemNotice booking={affectedBooking} showsDate onAction={startAction} />}
      <IneligibleBookingWarning bookings={bookings} />
      <CurrencyWarnings />
      {laterBookings.length > 0 && (
        <Section title="Coming up" action={{ label: 'See all', onPress: () => openTarget({ type: 'schedule' }) }}>
          <BookingList bookings={laterBookings} viewerId={member.id} />
        </Section>
      )}
      <InAppReminders notifications={unread} />
      <BookAgainSection />
    </Screen>
  );
}
