import { countDaysBetween, formatDate, getLocalDate, getWeekdayIndex } from '@ramplight/domain';
import { unionBy } from 'es-toolkit';
import { useState } from 'react';
import { BookFlightButton } from '../../components/booking/BookFlightButton';
import { BookingRow } from '../../components/booking/BookingRow';
import { CancelledBookings } from '../../components/booking/CancelledBookings';
import { StandbySection } from '../../components/booking/StandbySection';
import { CardList, EmptyState, Inset, PendingContent, Screen, SegmentedControl } from '../../components/ui';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useSession, useSessionStart, useToday } from '../../hooks/useSession';
import { useUpcomingBookings } from '../../hooks/useUpcomingBookings';
import { getPastBookingsQuery } from '../../lib/api/bookings';
import { groupIntoSections } from '../../lib/sections';
import { toOptions } from '../../lib/text/commonText';

const PERIOD_OPTIONS = toOptions({ upcoming: 'Upcoming', past: 'Past' });

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar-blank-outline',
    title: 'Nothing booked yet',
    detail: 'Your next flights will appear here.',
  },
  past: { icon: 'history', title: 'No past flights', detail: 'Flights appear here once they have ended.' },
};

function getSectionTitle(date, today, period) {
  const weekIndex = Math.floor((countDaysBetween(today, date) + getWeekdayIndex(today)) / 7);
  const weekTitle = period === 'upcoming' ? ['This week', 'Next week'][Math.max(0, weekIndex)] : null;
  return weekTitle ?? formatDate(date, 'MMMM yyyy');
}

export function MyScheduleScreen() {
  const { member, timeZone } = useSession();
  const today = useToday();
  const sessionStart = useSessionStart();
  const [period, setPeriod] = useState('upcoming');
  const current = useUpcomingBookings(member.id);
  const isUpcoming = period === 'upcoming';
  const past = usePagedSubscription((maxCount) =>
    isUpcoming ? null : getPastBookingsQuery(member.id, sessionStart, maxCount),
  );
  const subscription = isUpcoming || !current.data ? current : past;
  const toolbar = <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />;

  function listSections() {
    const bookings = isUpcoming
      ? current.data.upcoming
      : unionBy(current.data.ended, past.data.records, ({ id }) => id);
    return groupIntoSections(bookings, ({ startAt }) =>
      getSectionTitle(getLocalDate(startAt, timeZone), today, period),
    );
  }

  return (
    <Screen title="My schedule" isScrollable={false} subscription={subscription} toolbar={toolbar}>
      {subscription.data ? (
        <CardList
          key={period}
          sections={listSections()}
          renderRow={(booking) => <BookingRow booking={booking} viewerId={member.id} />}
          emptyState={<EmptyState {...EMPTY_STATES[period]} />}
          footer={
            isUpcoming && (
              <>
                <StandbySection />
                <CancelledBookings bookings={current.data.cancelled} viewerId={member.id} />
                <BookFlightButton />
              </>
            )
          }
          onEndReached={isUpcoming ? undefined : past.loadMore}
        />
      ) : (
        <Inset>
          <PendingContent source={subscription} />
        </Inset>
      )}
    </Screen>
  );
}
