import { formatDate, SCHEDULED_STATUSES } from '@ramplight/domain';
import { useState } from 'react';
import { ReplacementProposals } from '../../components/dispatch/ReplacementProposals';
import { ReplacementResults } from '../../components/dispatch/ReplacementResults';
import { ReturnDateQuestion } from '../../components/dispatch/ReturnDateQuestion';
import {
  Button,
  Card,
  EmptyState,
  PendingScreen,
  ProgressScreen,
  Screen,
  SubmitButton,
  ValueRow,
} from '../../components/ui';
import { useMemberName } from '../../hooks/useMemberName';
import { useNow, useSession, useSessionStart } from '../../hooks/useSession';
import { useSubmit } from '../../hooks/useSubmit';
import { useSubscription } from '../../hooks/useSubscription';
import { getAircraftBookingsQuery, getBookingReference, getScheduleQuery } from '../../lib/api/bookings';
import { applyReplacements } from '../../lib/api/dispatch';
import { listBookingsBefore, NO_RETURN_DATE } from '../../lib/returnDates';

const TITLE = 'Repair the schedule';

/**
 * Proposes a replacement for each booking of `params.aircraftId` or `params.instructorId`, either those in
 * `params.bookingIds` or those before the day on which it is back.
 */
export function ReplaceResourceScreen({ navigation, route }) {
  const { aircraftId, instructorId, bookingIds } = route.params;
  const now = useNow();
  const sessionStart = useSessionStart();
  const field = aircraftId ? 'aircraftId' : 'instructorId';
  const subscription = useSubscription({
    bookings: aircraftId
      ? getAircraftBookingsQuery(aircraftId, sessionStart)
      : getScheduleQuery(instructorId, sessionStart),
  });
  const [outcomes, setOutcomes] = useState(null);
  const aircraft = useSession().aircraftById.get(aircraftId);
  const instructorName = useMemberName(instructorId);
  const asksReturnDate = !bookingIds && aircraft?.status !== 'retired';
  const [returnDate, setReturnDate] = useState(asksReturnDate ? null : NO_RETURN_DATE);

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
  const futureBookings = subscription.data.bookings.filter(isAffected);
  if (!returnDate && futureBookings.length > 0) {
    return (
      <Screen title={TITLE} subscription={subscription}>
        <ReturnDateQuestion
          name={aircraft?.registration ?? instructorName}
          bookings={futureBookings}
          onSelect={setReturnDate}
        />
      </Screen>
    );
  }
  const bookings = listBookingsBefore(futureBookings, returnDate);
  const header = asksReturnDate && futureBookings.length > 0 && (
    <Card isList>
      <ValueRow
        label="Back on"
        value={returnDate === NO_RETURN_DATE ? 'Not coming back' : formatDate(returnDate)}
        onPress={() => setReturnDate(null)}
      />
    </Card>
  );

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
        remainingCount={bookings.filter((booking) => !booking.keptResourceIds.includes(booking[field])).length}
        onReview={() => setOutcomes(null)}
        onDone={navigation.goBack}
      />
    );
  }
  if (bookings.length === 0) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
        {header}
        <EmptyState
          icon="calendar-check-outline"
          tone="success"
          title="No bookings are affected"
          detail="There is nothing to move."
        />
      </Screen>
    );
  }
  return (
    <ReplacementProposals title={TITLE} header={header} bookings={bookings} field={field} submission={submission} />
  );
}
