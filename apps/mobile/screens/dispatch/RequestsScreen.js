import { formatDate, isExpiredRequest } from '@ramplight/domain';
import { StyleSheet } from 'react-native';
import { BookingRow } from '../../components/booking/BookingRow';
import { BookingActionSheet } from '../../components/dispatch/BookingActionSheet';
import { CardList, EmptyState, PendingScreen, RequestButton, Row, Screen, TextButton } from '../../components/ui';
import { useBookingAction } from '../../hooks/useBookingAction';
import { usePendingBookings } from '../../hooks/usePendingBookings';
import { useNow } from '../../hooks/useSession';
import { getBookingReference } from '../../lib/api/bookings';
import { approveBooking } from '../../lib/api/dispatch';
import { groupIntoSections } from '../../lib/sections';
import { describeApproval } from '../../lib/text/bookingText';

const TITLE = 'Requests to approve';

export function RequestsScreen() {
  const subscription = usePendingBookings();
  const now = useNow();
  const { startAction, actionSheetProps } = useBookingAction();

  function renderRequest(booking) {
    return (
      <>
        <BookingRow booking={booking} />
        <Row gap={20} style={styles.actions}>
          <RequestButton
            key={booking.id}
            label="Approve"
            request={approveBooking}
            input={getBookingReference(booking)}
            successMessage={describeApproval}
          />
          <TextButton
            requiresConnection
            label="Decline"
            color="error"
            onPress={() => startAction('decline', booking)}
          />
        </Row>
      </>
    );
  }

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }
  const requests = subscription.data.requested.filter((booking) => !isExpiredRequest(booking, now));

  return (
    <Screen title={TITLE} isScrollable={false} subscription={subscription}>
      <CardList
        sections={groupIntoSections(requests, ({ localDates }) => formatDate(localDates[0], 'MMMM'))}
        renderRow={renderRequest}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            tone="success"
            title="No requests waiting"
            detail="New ones appear here and on the board."
          />
        }
      />
      <BookingActionSheet {...actionSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -12, paddingLeft: 56 },
});
