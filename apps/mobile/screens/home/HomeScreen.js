import {
  getLocalMinute,
  isInstructor,
  isOutdatedReminder,
  isSelfDispatcher,
  listCurrencyStatuses,
} from '@ramplight/domain';
import { difference } from 'es-toolkit';
import { AircraftProblemNotice } from '../../components/booking/AircraftProblemNotice';
import { BookFlightButton } from '../../components/booking/BookFlightButton';
import { BookingList } from '../../components/booking/BookingList';
import { FlightKey } from '../../components/booking/FlightKey';
import { PrimaryActionButton } from '../../components/booking/PrimaryActionButton';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { AnnouncementBanners } from '../../components/home/AnnouncementBanners';
import { BookAgainSection } from '../../components/home/BookAgainSection';
import { ClosureBanners } from '../../components/home/ClosureBanners';
import { CurrencyWarnings } from '../../components/home/CurrencyWarnings';
import { IdleStudentsSection } from '../../components/home/IdleStudentsSection';
import { InAppReminders } from '../../components/home/InAppReminders';
import { IneligibleBookingWarning } from '../../components/home/IneligibleBookingWarning';
import { NextFlightHero } from '../../components/home/NextFlightHero';
import { SelfCheckOutWarning } from '../../components/home/SelfCheckOutWarning';
import { TimeOffers } from '../../components/home/TimeOffers';
import { TodaysLessons } from '../../components/home/TodaysLessons';
import { PhoneSharingPrompt } from '../../components/instruction/PhoneSharing';
import { HoldNotice } from '../../components/members/HoldNotice';
import { Card, EmptyState, IconButton, PendingScreen, Screen, Section } from '../../components/ui';
import { useAircraftProblemFinder } from '../../hooks/useAircraftProblem';
import { useBookingAction } from '../../hooks/useBookingAction';
import { useCurrencyFacts } from '../../hooks/useCurrencyFacts';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { PAGE_SIZE } from '../../hooks/usePagedSubscription';
import { usePrimaryAction } from '../../hooks/usePrimaryAction';
import { useIsOffline } from '../../hooks/useServices';
import { useRuleContext, useSession, useToday } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { getNotificationsQuery } from '../../lib/api/notifications';
import { listTodaysLessons } from '../../lib/instructorLessons';
import { getFirstName } from '../../lib/text/nameText';
import { listTimeOffers } from '../../lib/timeOffers';

const NEXT_BOOKING_COUNT = 3;

function getGreeting(localMinute) {
  if (localMinute < 12 * 60) {
    return 'Good morning';
  }
  return localMinute < 17 * 60 ? 'Good afternoon' : 'Good evening';
}

/** True for the member's lesson of today, and for a flight that they check out themself. */
function isDispatchedFromHome(booking, member, today) {
  if (booking.instructorId === member.id) {
    return booking.localDates[0] <= today;
  }
  return isSelfDispatcher(booking, member) && (!member.hold || booking.status === 'checked_out');
}

export function HomeScreen({ navigation }) {
  const findProblem = useAircraftProblemFinder();
  const { organization, member, profile, timeZone } = useSession();
  const ruleContext = useRuleContext();
  const { startAction, actionSheetProps } = useBookingAction();
  const openTarget = useOpenTarget();
  const subscription = useUpcomingBookings(member.id);
  const nextBooking = subscription.data?.upcoming[0];
  const today = useToday();
  const isOffline = useIsOffline();
  const ownAction = usePrimaryAction(
    nextBooking && isDispatchedFromHome(nextBooking, member, today) ? nextBooking : undefined,
  );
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
  const timeOffers = listTimeOffers(notifications, bookings, ruleContext.now);
  const affectedBooking = bookings.find(findProblem);
  const todaysLessons = listTodaysLessons(subscription.data, member, today);
  const laterBookings = difference(bookings.slice(1), todaysLessons).slice(0, NEXT_BOOKING_COUNT - 1);

  return (
    <Screen subscription={subscription} {...headerProps}>
      <AnnouncementBanners />
      <ClosureBanners />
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
      {ownAction && <PrimaryActionButton action={ownAction} booking={nextBooking} onAction={startAction} />}
      <HoldNotice memberId={member.id} />
      {!member.hold && !(ownAction && (todaysLessons.length > 0 || isOffline)) && (
        <BookFlightButton variant={ownAction ? 'outlined' : 'action'} />
      )}
      <TimeOffers notifications={timeOffers} />
      {todaysLessons.length > 0 && <TodaysLessons lessons={todaysLessons} />}
      {affectedBooking && <AircraftProblemNotice booking={affectedBooking} showsDate onAction={startAction} />}
      <IneligibleBookingWarning bookings={bookings} />
      <SelfCheckOutWarning bookings={bookings} />
      <CurrencyWarnings />
      {isInstructor(member) && <IdleStudentsSection />}
      {laterBookings.length > 0 && (
        <Section title="Coming up" action={{ label: 'See all', onPress: () => openTarget({ type: 'schedule' }) }}>
          <BookingList bookings={laterBookings} viewerId={member.id} />
        </Section>
      )}
      <PhoneSharingPrompt bookings={bookings} />
      <InAppReminders notifications={difference(unread, timeOffers)} />
      {!member.hold && <BookAgainSection />}
      <BookingActionSheet {...actionSheetProps} />
    </Screen>
  );
}
