import { LIMITS } from '@ramplight/domain';
import { intersection, xor } from 'es-toolkit';
import { useState } from 'react';
import { UnsentFlightRow } from '../../components/billing/UnsentFlightRow';
import { CardList, EmptyState, Notice, PendingScreen, Screen, SubmitControls, TextButton } from '../../components/ui';
import { usePagedSubscription } from '../../hooks/usePagedSubscription';
import { useSubmit } from '../../hooks/useSubmit';
import { getUnsentFlightsQuery, sendUnsentFlights } from '../../lib/api/billing';
import { formatCount } from '../../lib/text/commonText';

const TITLE = 'Unsent flights';

/** Sends chosen flights that were checked in while the billing link was off. None starts ticked: they may have been billed by hand. */
export function UnsentFlightsScreen({ navigation }) {
  const subscription = usePagedSubscription(getUnsentFlightsQuery, LIMITS.unsentFlightsPerRequest);
  const [chosenIds, setChosenIds] = useState([]);
  const submission = useSubmit(sendUnsentFlights, {
    successMessage: ({ queuedCount }) => `Sending ${formatCount(queuedCount, 'flight')} to billing`,
    onSuccess: () => navigation.goBack(),
  });

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }
  const flights = subscription.data.records;
  const flightIds = flights.map(({ id }) => id);
  const bookingIds = intersection(flightIds, chosenIds);
  const hasSelection = bookingIds.length > 0;
  const footer = (flights.length > 0 || submission.isUnresolved) && (
    <SubmitControls
      submission={submission}
      label={`Send ${formatCount(bookingIds.length, 'flight')}`}
      disabledReason={hasSelection ? null : 'Choose the flights to send'}
      onPress={() => submission.submit(submission.isUnresolved ? submission.input : { bookingIds })}
    />
  );
  const header = flights.length > 0 && (
    <>
      <Notice
        tone="primary"
        icon="receipt-text-clock-outline"
        title="Checked in while the link was off"
        detail="Leave out any that you have billed another way. Each is sent once."
      />
      <TextButton
        disabledReason={submission.isUnresolved ? 'Waiting for an answer' : null}
        label={hasSelection ? 'Select none' : `Select all ${flights.length}`}
        onPress={() => setChosenIds(hasSelection ? [] : flightIds)}
      />
    </>
  );

  return (
    <Screen title={TITLE} isScrollable={false} subscription={subscription} footer={footer}>
      <CardList
        header={header}
        sections={[{ items: flights }]}
        renderRow={(booking) => (
          <UnsentFlightRow
            booking={booking}
            isChecked={chosenIds.includes(booking.id)}
            disabled={submission.isUnresolved}
            onChange={() => setChosenIds(xor(chosenIds, [booking.id]))}
          />
        )}
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title="Nothing is waiting"
            detail="Every flight has gone to billing."
          />
        }
        onEndReached={subscription.loadMore}
      />
    </Screen>
  );
}
