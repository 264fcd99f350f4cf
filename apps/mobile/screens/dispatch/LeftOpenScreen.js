import { StyleSheet, View } from 'react-native';
import { BookingRow } from '../../components/booking/BookingRow';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { CardList, EmptyState, Hint, InlineActions, PendingScreen, Screen, TextButton } from '../../components/ui';
import { useBookingAction } from '../../hooks/useBookingAction';
import { usePendingBookings } from '../../hooks/usePendingBookings';
import { LEFT_OPEN_DAY_COUNT } from '../../lib/pastFlights';
import { ACTION_APPEARANCES } from '../../lib/text/bookingText';

const TITLE = 'Not flown';

/** The bookings of the past days that were never checked out. */
export function LeftOpenScreen() {
  const { startAction, actionSheetProps } = useBookingAction();
  const subscription = usePendingBookings();

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }

  const bookings = [...subscription.data.leftOpen].reverse();

  function renderBooking(booking) {
    const renderAction = (action) => (
      <TextButton
        key={action}
        requiresConnection
        label={ACTION_APPEARANCES[action].label}
        color={ACTION_APPEARANCES[action].isDestructive ? 'error' : 'primary'}
        onPress={() => startAction(action, booking)}
      />
    );
    return (
      <>
        <BookingRow booking={booking} />
        <View style={styles.actions}>
          <InlineActions>{['recordFlight', 'markNoShow', 'cancel'].map(renderAction)}</InlineActions>
        </View>
      </>
    );
  }

  return (
    <Screen title={TITLE} isScrollable={false} subscription={subscription}>
      <CardList
        sections={[{ items: bookings }]}
        renderRow={renderBooking}
        footer={
          bookings.length > 0 && (
            <Hint isCentered>From the last {LEFT_OPEN_DAY_COUNT} days. Older ones are on the board.</Hint>
          )
        }
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            tone="success"
            title="All accounted for"
            detail="Every recent booking was flown, cancelled or marked as a no-show."
          />
        }
      />
      <BookingActionSheet {...actionSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -12, paddingLeft: 56, paddingBottom: 8 },
});
