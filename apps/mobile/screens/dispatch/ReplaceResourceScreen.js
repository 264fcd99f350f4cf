import { SCHEDULED_STATUSES } from '@ramplight/domain';
import { useState } from 'react';
import { ReplacementProposals } from '../../components/dispatch/ReplacementProposals';
import { ReplacementResults } from '../../components/dispatch/ReplacementResults';
import { Button, EmptyState, PendingScreen, ProgressScreen, Screen, SubmitButton } from '../../components/ui';
import { useNow, useSessionStart } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getAircraftBookingsQuery, getBookingReference, getUpcomingBookingsQuery } from '../../lib/api/bookings';
import { applyReplacements } from '../../lib/api/dispatch';

const TITLE = 'Repair the schedule';

/**
 * Proposes a replacement for each booking of `params.aircraftId` or `params.instructorId`, optionally only those in
 * `params.bookingIds`.
 */
export function ReplaceResourceScreen({ navigation, route }) {
  const { aircraftId, instructorId, bookingIds } = route.params;
  const now = useNow();
  const sessionStart = useSessionStart();
  const field = aircraftId ? 'aircraftId' : 'instructorId';
  const subscription = useSubscription({
    bookings: aircraftId
      ? getAircraftBookingsQuery(aircraftId, sessionStart)
      : getUpcomingBookingsQuery(instructorId, sessionStart),
  });
  const [outcomes, setOutcomes] = useState(null);

  function sendProposals(client, proposals) {
    return applyReplacements(
      client,
      proposals.map(({ booking, replacementId }) => ({ ...getBookingReference(booking), [field]: replacementId })),
    );
  }
  const submission = useSubmit(sendProposals, {
    onSuccess: (results, proposals) =>
      setOutcomes(proposals.map((proposal, index) => ({ ...proposal, error: results[index].error }))),
  });

  if (!subscription.data) {
    return <PendingScreen title={TITLE} source={subscription} />;
  }
  const isAffected = (booking) =>
    booking[field] === route.params[field] &&
    booking.endAt > now &&
    SCHEDULED_STATUSES.includes(booking.status) &&
    (!bookingIds || bookingIds.includes(booking.id));
  const bookings = subscription.data.bookings.filter(isAffected);

  if (submission.isSubmitting) {
    return <ProgressScreen title={TITLE} message="Moving the bookings…" />;
  }
  // The live list no longer shows the bookings that did move, so the same proposals are sent again.
  if (submission.isUnresolved) {
    return (
      <Screen
        title={TITLE}
        footer={<SubmitButton submission={submission} onPress={() => submission.submit(submission.input)} />}
      >
        <EmptyState
          icon="cloud-question-outline"
          tone="warning"
          title="We didn't hear back"
          detail="The bookings may have moved. Try again to find out; none is moved twice."
        />
      </Screen>
    );
  }
  if (outcomes) {
    return (
      <ReplacementResults
        title={TITLE}
        outcomes={outcomes}
        remainingCount={bookings.length}
        onReview={() => setOutcomes(null)}
        onDone={navigation.goBack}
      />
    );
  }
  if (bookings.length === 0) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          icon="calendar-check-outline"
          tone="success"
          title="No bookings are affected"
          detail="There is nothing to move."
        />
      </Screen>
    );
  }
  return <ReplacementProposals title={TITLE} bookings={bookings} field={field} submission={submission} />;
}
