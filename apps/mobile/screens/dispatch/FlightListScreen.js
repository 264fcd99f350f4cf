import { formatDate, HOUR_MS, isOverdue } from '@ramplight/domain';
import { partition, sortBy } from 'es-toolkit';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { FlightRow } from '../../components/dispatch/FlightRow';
import { CardList, EmptyState, PendingScreen, Screen } from '../../components/ui';
import { useBookingAction } from '../../hooks/useBookingAction';
import { usePendingBookings } from '../../hooks/usePendingBookings';
import { useRecordLookup } from '../../hooks/useRecordLookup';
import { useBookingProfiles } from '../../hooks/useRoster';
import { useNow, useToday } from '../../hooks/useSession';
import { combineSubscriptions, useSubscription } from '../../hooks/useSubscription';
import { getDayBookingsQuery } from '../../lib/api/bookings';
import { listFlightsToGo, listShownBookings } from '../../lib/boardRows';

function listOutSections(bookings, now) {
  const [overdue, others] = partition(sortBy(bookings, ['endAt']), (booking) => isOverdue(booking, now));
  return [
    { title: 'Overdue', items: overdue },
    { title: 'Due back', items: others },
  ];
}

function listScheduledSections(bookings, { date, today, now }) {
  const scheduled = sortBy(listFlightsToGo(bookings, date, today), ['startAt']);
  if (date !== today) {
    return [{ items: scheduled }];
  }
  const [started, upcoming] = partition(scheduled, ({ startAt }) => startAt < now);
  const [soon, later] = partition(upcoming, ({ startAt }) => startAt <= now + HOUR_MS);
  return [
    { title: 'Not left yet', items: started },
    { title: 'Next hour', items: soon },
    { title: 'Later', items: later },
  ];
}

/** The flights that are out, or those still to go on `params.date`, by time. */
export function FlightListScreen({ route }) {
  const today = useToday();
  const now = useNow();
  const { kind, date = today } = route.params;
  const isOut = kind === 'out';
  const { startAction, actionSheetProps } = useBookingAction();
  const pending = usePendingBookings();
  const day = useSubscription({ bookings: isOut ? null : getDayBookingsQuery(date) });
  const listedBookings = (isOut ? pending.data?.checkedOut : day.data?.bookings) ?? [];
  const profiles = useBookingProfiles(listedBookings);
  const recordLookup = useRecordLookup(profiles.data);
  const subscription = combineSubscriptions([pending, day, profiles], { bookings: listedBookings });
  const title = isOut ? 'Out now' : `To go · ${formatDate(date)}`;
  if (!subscription.data) {
    return <PendingScreen title={title} source={subscription} />;
  }
  const bookings = listShownBookings(subscription.data.bookings, recordLookup);

  const renderRow = (booking) => (
    <FlightRow
      booking={booking}
      at={isOut ? booking.endAt : booking.startAt}
      showsAction={booking.startAt <= now + HOUR_MS || isOut}
      recordLookup={recordLookup}
      onAction={startAction}
    />
  );

  return (
    <Screen title={title} isScrollable={false} subscription={subscription}>
      <CardList
        sections={isOut ? listOutSections(bookings, now) : listScheduledSections(bookings, { date, today, now })}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title={isOut ? 'Everything is on the ground' : 'No more departures this day'}
          />
        }
      />
      <BookingActionSheet {...actionSheetProps} />
    </Screen>
  );
}
